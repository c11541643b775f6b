import type { ComponentType } from 'react';
import type { ScreenProps, StackRoutes, TabRoutes } from '../routes';
import { CalendarScreen } from '../screens/Calendar/CalendarScreen';
import { DashboardScreen } from '../screens/Dashboard/DashboardScreen';
import { FeedScreen } from '../screens/Feed/FeedScreen';
import { GroupScreen } from '../screens/Groups/GroupScreen';
import { GroupSettingsScreen } from '../screens/Groups/GroupSettingsScreen';
import { GroupsScreen } from '../screens/Groups/GroupsScreen';
import { InviteScreen } from '../screens/Groups/InviteScreen';
import { MemberScreen } from '../screens/Groups/MemberScreen';
import { MembersScreen } from '../screens/Groups/MembersScreen';
import { InboxScreen } from '../screens/Inbox/InboxScreen';
import { BoardScreen } from '../screens/Reports/BoardScreen';
import { GiveAndTakeScreen } from '../screens/Reports/GiveAndTakeScreen';
import { InsightsScreen } from '../screens/Reports/InsightsScreen';
import { MyCoversScreen } from '../screens/Reports/MyCoversScreen';
import { AfterCoverSheet } from '../screens/Request/AfterCoverSheet';
import { DoorScreen } from '../screens/Request/DoorScreen';
import { RequestDetailScreen } from '../screens/Request/RequestDetailScreen';
import { RequestFormScreen } from '../screens/Request/RequestFormScreen';
import { AlertSettingsScreen } from '../screens/Settings/AlertSettingsScreen';
import { DeleteAccountScreen } from '../screens/Settings/DeleteAccountScreen';
import { NewPasswordScreen, PasswordScreen } from '../screens/Settings/PasswordScreen';
import { PrivacyScreen } from '../screens/Settings/PrivacyScreen';
import { ProfileScreen } from '../screens/Settings/ProfileScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { MyClassesScreen } from '../screens/Timetable/MyClassesScreen';
import { QuickPostScreen } from '../screens/Timetable/QuickPostScreen';
import { SavedClassScreen } from '../screens/Timetable/SavedClassScreen';
import { StudioScreen } from '../screens/Timetable/StudioScreen';
import { TimeOffScreen } from '../screens/Timetable/TimeOffScreen';

export type StackScreens = { [Name in keyof StackRoutes]?: ComponentType<ScreenProps<Name>> };

export const tabScreens: Partial<Record<keyof TabRoutes, ComponentType>> = {
  Dashboard: DashboardScreen,
  Feed: FeedScreen,

  Calendar: CalendarScreen,
  Inbox: InboxScreen,

  // Groups
  Groups: GroupsScreen,
};

export const stackScreens: StackScreens = {
  // Requests and timetable
  Door: DoorScreen,
  RequestDetail: RequestDetailScreen,
  RequestForm: RequestFormScreen,
  MyClasses: MyClassesScreen,
  QuickPost: QuickPostScreen,
  SavedClass: SavedClassScreen,
  Studio: StudioScreen,
  TimeOff: TimeOffScreen,

  // Reports
  Board: BoardScreen,
  Insights: InsightsScreen,
  GiveAndTake: GiveAndTakeScreen,
  MyCovers: MyCoversScreen,

  // Groups and settings
  Group: GroupScreen,
  GroupSettings: GroupSettingsScreen,
  Invite: InviteScreen,
  Member: MemberScreen,
  Members: MembersScreen,
  AlertSettings: AlertSettingsScreen,
  DeleteAccount: DeleteAccountScreen,
  Password: PasswordScreen,
  Privacy: PrivacyScreen,
  Profile: ProfileScreen,
  Settings: SettingsScreen,
  NewPassword: NewPasswordScreen,
};

/** These show a sheet over the screen that opened them. */
export const sheetScreens: StackScreens = { AfterCover: AfterCoverSheet };
