import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { Group, Invite } from '../../../domain/model/groups';
import { plural } from '../../../domain/text';
import { List, Screen, type HelpTopic } from '../../components/common';
import { NameCard } from '../../components/NameCard';
import { listState } from '../../components/listState';
import {
  selectAccount,
  selectGroups,
  selectGroupsStatus,
  selectInvites,
  selectMembership,
  useAppSelector,
  useRetry,
} from '../../store';
import { NewGroupSheet } from './NewGroupSheet';
import { RoleBadges } from './RoleBadges';
import { ReceivedInvite } from './ReceivedInvite';

const HELP: HelpTopic[] = [
  {
    icon: 'groups',
    title: 'People you trust',
    body: 'A request reaches only the members of its group. You can be in one for each studio.',
  },
  {
    icon: 'invite',
    title: 'Joining',
    body: 'An admin invites your email address, and the invite waits for you here.',
  },
  {
    icon: 'priority',
    title: 'Formats and priority',
    body: 'Admins choose which formats each member can cover, and who gets a head start on new requests.',
  },
];

function GroupCard({ group }: { group: Group }) {
  const navigation = useNavigation();
  const me = useAppSelector((state) => selectMembership(state, group.id));
  return (
    <NameCard
      name={group.name}
      detail={plural(group.member_count, 'member')}
      onPress={() => navigation.navigate('Group', { groupId: group.id })}
    >
      {me && <RoleBadges group={group} member={me} />}
    </NameCard>
  );
}

export function GroupsScreen() {
  const groups = useAppSelector(selectGroups);
  const invites = useAppSelector(selectInvites);
  const status = useAppSelector(selectGroupsStatus);
  const email = useAppSelector(selectAccount)?.email;
  const retry = useRetry();
  const [creating, setCreating] = useState(false);
  const create = { label: 'Create group', onPress: () => setCreating(true) };

  return (
    <Screen
      title="Groups"
      body="list"
      help={HELP}
      add={groups.length + invites.length > 0 ? create : undefined}
    >
      <List<Group | Invite>
        sections={[
          { key: 'invites', title: 'Invites', count: invites.length, tone: 'attention', data: invites },
          { key: 'groups', title: 'Your groups', count: groups.length, data: groups },
        ]}
        keyOf={({ id }) => id}
        renderItem={(item) =>
          'email' in item ? <ReceivedInvite invite={item} /> : <GroupCard group={item} />
        }
        empty={{
          icon: 'groups',
          title: 'No groups yet',
          message: `Start one for the people you cover with, or ask an admin to invite ${email}.`,
          action: create,
        }}
        {...listState({ status, retry })}
      />
      {creating && <NewGroupSheet onClose={() => setCreating(false)} />}
    </Screen>
  );
}
