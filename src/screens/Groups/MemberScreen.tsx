import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { describeFormats } from '../../../domain/formats';
import { whyNotChangeRole, whyNotRemove } from '../../../domain/groups';
import { formatsInput } from '../../../domain/inputs';
import type { Membership } from '../../../domain/model/groups';
import { REFUSALS } from '../../../domain/refusals';
import { listWords, plural } from '../../../domain/text';
import { formatIn } from '../../../domain/time';
import { ActionButton } from '../../components/ActionButton';
import {
  Banner,
  Button,
  Card,
  Column,
  Placeholder,
  Screen,
  SwitchField,
  ValueRow,
} from '../../components/common';
import { NameCard } from '../../components/NameCard';
import { EditScreen } from '../../components/EditScreen';
import { FormatsField } from '../../components/FormatFields';
import { listState } from '../../components/listState';
import { ReportSheet } from '../../components/ReportSheet';
import type { ScreenProps } from '../../routes';
import { useAction, useMembers } from '../../store';
import { InGroup, type GroupView } from '../../components/InGroup';
import { RoleBadges } from './RoleBadges';
import { RemoveButton } from './RemoveButton';

type MemberView = GroupView & { member: Membership };

const resolver = zodResolver(
  z.object({ qualified_formats: formatsInput, is_priority: z.boolean(), isAdmin: z.boolean() }),
);

function Heading({ group, member }: MemberView) {
  return (
    <NameCard
      large
      name={member.display_name}
      detail={`Joined ${formatIn(member.joined_at, group.timezone, 'MMMM yyyy')}`}
    >
      <RoleBadges group={group} member={member} />
    </NameCard>
  );
}

function Actions({ group, me, member }: MemberView) {
  const [reporting, setReporting] = useState(false);
  const { user_id, display_name } = member;
  if (user_id === me.user_id) return null;
  return (
    <Column gap="sm">
      {!whyNotChangeRole(group, me, member) && (
        <ActionButton
          label="Hand over the group"
          action="handOverGroup"
          input={{ group_id: group.id, user_id }}
          question={{
            title: `Make ${display_name} the owner?`,
            message: 'You stay an admin. Only they can then change roles, delete the group or hand it back.',
            confirmLabel: 'Hand over',
            danger: true,
          }}
          done={`${display_name} now owns the group`}
        />
      )}
      {!whyNotRemove(group, me, member) && <RemoveButton group={group} me={me} member={member} />}
      <Button kind="quiet" icon="flag" label="Report this person" onPress={() => setReporting(true)} />
      {reporting && <ReportSheet subject={{ user_id }} onClose={() => setReporting(false)} />}
    </Column>
  );
}

function MemberEditor(view: MemberView) {
  const { group, me, member } = view;
  const { group_id, user_id, qualified_formats, is_priority, profile_formats } = member;
  const update = useAction('updateMember');
  const form = useForm({
    resolver,
    values: { qualified_formats, is_priority, isAdmin: member.role === 'admin' },
    resetOptions: { keepDirtyValues: true },
  });
  const chosen = form.watch('qualified_formats');

  return (
    <EditScreen
      title="Member"
      form={form}
      action={update}
      toInput={({ isAdmin, ...changes }) => ({
        group_id,
        user_id,
        ...changes,
        ...(isAdmin !== undefined && { role: isAdmin ? ('admin' as const) : ('member' as const) }),
      })}
    >
      <Heading {...view} />
      <Card rows>
        <SwitchField
          control={form.control}
          name="is_priority"
          label="Priority"
          detail={`Sees new requests ${plural(group.priority_window_min, 'minute')} before the others.`}
        />
        {!whyNotChangeRole(group, me, member) && (
          <SwitchField
            control={form.control}
            name="isAdmin"
            label="Admin"
            detail="Manages members and can read handoffs."
          />
        )}
      </Card>
      <FormatsField
        control={form.control}
        name="qualified_formats"
        label="Qualified formats"
        suggestions={profile_formats}
        hint={
          chosen.length > 0
            ? 'Only these requests reach them.'
            : 'All formats: with none chosen, every request reaches them.'
        }
      />
      {profile_formats.some((format) => !chosen.includes(format)) && (
        <Banner
          message={`Their profile says they teach ${listWords(profile_formats)}.`}
          action={{
            label: 'Use these',
            onPress: () => form.setValue('qualified_formats', profile_formats, { shouldDirty: true }),
          }}
        />
      )}
      <Actions {...view} />
    </EditScreen>
  );
}

function Member({ userId, ...inGroup }: GroupView & { userId: string }) {
  const members = useMembers(inGroup.group.id);
  const member = members.items.find(({ user_id }) => user_id === userId);
  if (!member)
    return (
      <Screen title="Member">
        <Placeholder
          empty={{ icon: 'person', title: 'Not a member', message: REFUSALS.no_such_member }}
          {...listState(members)}
        />
      </Screen>
    );

  const view = { ...inGroup, member };
  if (view.me.role === 'admin') return <MemberEditor {...view} />;
  return (
    <Screen title="Member">
      <Heading {...view} />
      <Card rows>
        <ValueRow label="Covers" value={describeFormats(member.qualified_formats)} />
      </Card>
      <Actions {...view} />
    </Screen>
  );
}

export const MemberScreen = ({ route: { params } }: ScreenProps<'Member'>) => (
  <InGroup groupId={params.groupId}>{(view) => <Member {...view} userId={params.userId} />}</InGroup>
);
