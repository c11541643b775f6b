import type { ComponentType } from 'react';
import type { Group, Membership } from '../../../domain/model/groups';
import { EmptyState, Screen } from '../../components/common';
import { selectGroup, selectMembership, useAppSelector } from '../../store';

export interface ReportProps {
  title: string;
  group: Group;
  admin: Membership;
}

interface Props {
  title: string;
  groupId: string;
  report: ComponentType<ReportProps>;
}

/** Shows a group's report for as long as the person is its admin. */
export function AdminReport({ title, groupId, report: Report }: Props) {
  const group = useAppSelector((state) => selectGroup(state, groupId));
  const member = useAppSelector((state) => selectMembership(state, groupId));
  if (group && member?.role === 'admin') return <Report title={title} group={group} admin={member} />;
  return (
    <Screen title={title}>
      <EmptyState
        icon="lock"
        title="For this group’s admins"
        message="Ask its owner if you need to see this."
      />
    </Screen>
  );
}
