import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { describeFormats } from '../../../domain/formats';
import { whyNotAnswer } from '../../../domain/groups';
import type { Invite, Membership } from '../../../domain/model/groups';
import { matchKey } from '../../../domain/text';
import { formatDay } from '../../../domain/time';
import { ActionButton } from '../../components/ActionButton';
import { Badge, Input, List, Row, Screen } from '../../components/common';
import { NameCard } from '../../components/NameCard';
import { listState } from '../../components/listState';
import type { ScreenProps } from '../../routes';
import { selectNow, useAppSelector, useGroupInvites, useMembers, useReader } from '../../store';
import { InGroup, type GroupView } from '../../components/InGroup';
import { RoleBadges } from './RoleBadges';

const SEARCH_FROM = 10;

function SentInvite({ invite }: { invite: Invite }) {
  const { email } = invite;
  const { timezone } = useReader();
  const lapsed = useAppSelector((state) => whyNotAnswer(invite, selectNow(state)) === 'invite_lapsed');
  const input = { invite_id: invite.id };
  const question = {
    title: 'Revoke this invite?',
    message: `${email} will no longer be able to join.`,
    confirmLabel: 'Revoke',
    danger: true,
  };
  const actions = (
    <Row>
      {lapsed && <Badge tone="attention" label="Lapsed" />}
      <ActionButton
        compact
        label="Resend"
        accessibilityLabel={`Resend to ${email}`}
        action="resendInvite"
        input={input}
        done={`Sent again to ${email}`}
      />
      <ActionButton
        compact
        label="Revoke"
        accessibilityLabel={`Revoke ${email}`}
        action="revokeInvite"
        input={input}
        question={question}
        done="Invite revoked"
      />
    </Row>
  );
  return (
    <NameCard
      icon="mail"
      name={email}
      detail={`Sent ${formatDay(invite.sent_at, timezone)} · ${describeFormats(invite.qualified_formats)}`}
      footer={actions}
    />
  );
}

function Members({ group, me }: GroupView) {
  const navigation = useNavigation();
  const members = useMembers(group.id);
  const invites = useGroupInvites(group.id);
  const [query, setQuery] = useState('');
  const groupId = group.id;
  const searchable = query !== '' || members.items.length + invites.items.length >= SEARCH_FROM;
  const matches = (item: Membership | Invite) =>
    ['email' in item ? item.email : item.display_name, ...item.qualified_formats].some((text) =>
      matchKey(text).includes(matchKey(query)),
    );

  return (
    <Screen
      title="Members"
      body="list"
      add={
        me.role === 'admin'
          ? { label: 'Invite people', onPress: () => navigation.navigate('Invite', { groupId }) }
          : undefined
      }
    >
      <List<Membership | Invite>
        header={
          searchable && (
            <Input
              label="Search"
              placeholder="A name or a format"
              value={query}
              onChangeText={setQuery}
              autoCorrect={false}
            />
          )
        }
        sections={[
          {
            key: 'members',
            title: 'In the group',
            count: members.items.length,
            data: members.items.filter(matches),
          },
          {
            key: 'invites',
            title: 'Invited',
            count: invites.items.length,
            data: invites.items.filter(matches),
          },
        ]}
        keyOf={(item) => ('email' in item ? item.id : item.user_id)}
        renderItem={(item) =>
          'email' in item ? (
            <SentInvite invite={item} />
          ) : (
            <NameCard
              name={item.display_name}
              detail={describeFormats(item.qualified_formats)}
              onPress={() => navigation.navigate('Member', { groupId, userId: item.user_id })}
            >
              <RoleBadges group={group} member={item} />
            </NameCard>
          )
        }
        empty={{
          icon: 'search',
          title: 'Nobody matches',
          message: 'Try part of a name, an address or a format.',
        }}
        {...listState(members.status === 'ready' ? invites : members)}
      />
    </Screen>
  );
}

export const MembersScreen = ({ route }: ScreenProps<'Members'>) => (
  <InGroup {...route.params}>{(view) => <Members {...view} />}</InGroup>
);
