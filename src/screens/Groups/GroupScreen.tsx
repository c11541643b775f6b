import { useNavigation } from '@react-navigation/native';
import { describeFormats } from '../../../domain/formats';
import { plural } from '../../../domain/text';
import { zoneName } from '../../../domain/time';
import {
  Button,
  Card,
  LinkRow,
  Screen,
  SectionHeading,
  SwitchRow,
  Text,
  ValueRow,
} from '../../components/common';
import { NameCard } from '../../components/NameCard';
import { useProfileSettings } from '../../components/useProfileSettings';
import type { ScreenProps } from '../../routes';
import { InGroup, type GroupView } from '../../components/InGroup';
import { RoleBadges } from './RoleBadges';
import { RemoveButton } from './RemoveButton';

function GroupPage({ group, me }: GroupView) {
  const navigation = useNavigation();
  const { offline, listSwitch } = useProfileSettings();
  const isAdmin = me.role === 'admin';
  const open =
    (screen: 'Members' | 'Invite' | 'GroupSettings' | 'Board' | 'Insights' | 'GiveAndTake') => () =>
      navigation.navigate(screen, { groupId: group.id });

  return (
    <Screen
      title="Group"
      footer={isAdmin && <Button kind="main" icon="invite" label="Invite people" onPress={open('Invite')} />}
    >
      <NameCard
        large
        name={group.name}
        detail={`${plural(group.member_count, 'member')} · ${zoneName(group.timezone)} time`}
      >
        <RoleBadges group={group} member={me} />
      </NameCard>
      <Card rows>
        <LinkRow icon="groups" label="Members" onPress={open('Members')} />
        {isAdmin && <LinkRow icon="board" label="Coverage board" onPress={open('Board')} />}
        {isAdmin && <LinkRow icon="chart" label="Insights" onPress={open('Insights')} />}
        <LinkRow icon="swap" label="Give and take" onPress={open('GiveAndTake')} />
        {isAdmin && <LinkRow icon="settings" label="Group settings" onPress={open('GroupSettings')} />}
      </Card>

      <SectionHeading title="You in this group" />
      <Card rows>
        <ValueRow label="You cover" value={describeFormats(me.qualified_formats)} />
        {me.is_priority && (
          <ValueRow label="Head start" value={plural(group.priority_window_min, 'minute')} />
        )}
        {isAdmin && (
          <SwitchRow
            label="Tell me of each claim"
            detail="To update your booking system."
            {...listSwitch('watched_groups', group.id)}
          />
        )}
        <SwitchRow
          label="Mute this group"
          detail="SOS and changes still get through."
          {...listSwitch('muted_groups', group.id)}
        />
      </Card>
      {offline && (
        <Text variant="small" muted>
          Connect to make changes
        </Text>
      )}
      {group.owner_id === me.user_id ? (
        <Text variant="small" muted>
          To leave, first open a member and hand the group over.
        </Text>
      ) : (
        <RemoveButton group={group} me={me} member={me} />
      )}
    </Screen>
  );
}

export const GroupScreen = ({ route }: ScreenProps<'Group'>) => (
  <InGroup {...route.params}>{(view) => <GroupPage {...view} />}</InGroup>
);
