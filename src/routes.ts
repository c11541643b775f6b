import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

type OfGroup = { groupId: string };
type OfRequest = { id: string };

export type TabRoutes = {
  Dashboard: undefined;
  Feed: undefined;
  Calendar: undefined;
  Inbox: undefined;
  Groups: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  // Account
  Welcome: undefined;
  SignUp: undefined;
  SignIn: undefined;
  RequestCode: { email?: string; forgotPassword?: boolean };
  EnterCode: { email: string; code?: string; forgotPassword?: boolean };
  ProveAddress: { email?: string; code?: string; sendNow?: boolean };
  Starting: undefined;
  FirstRun: undefined;

  // Requests
  RequestDetail: OfRequest;
  /** `id` edits a draft or a published request; `copyOf` posts an earlier one again. */
  RequestForm:
    { id?: string; copyOf?: string; groupId?: string; savedClassId?: string; date?: string } | undefined;
  Door: OfRequest;
  AfterCover: OfRequest;

  // Timetable
  QuickPost: undefined;
  MyClasses: undefined;
  SavedClass: { id: string } | undefined;
  Studio: { id: string };
  TimeOff: undefined;

  // Reports
  Board: OfGroup;
  Insights: OfGroup;
  GiveAndTake: OfGroup;
  MyCovers: undefined;

  // Groups
  Group: OfGroup;
  Members: OfGroup;
  Member: OfGroup & { userId: string };
  Invite: OfGroup;
  GroupSettings: OfGroup;

  // Settings
  Settings: undefined;
  Profile: undefined;
  Password: { code?: string } | undefined;
  NewPassword: { code?: string } | undefined;
  AlertSettings: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = StackScreenProps<StackRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation types `useNavigation`
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
