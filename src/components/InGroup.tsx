import type { ReactNode } from 'react';
import type { Group, Membership } from '../../domain/model/groups';
import { REFUSALS } from '../../domain/refusals';
import { EmptyState, LoadingState, Screen } from './common';
import { selectGroup, selectGroupsStatus, selectMembership, useAppSelector } from '../store';

export interface GroupView {
  group: Group;
  me: Membership;
}

interface Props {
  groupId: string;
  adminOnly?: boolean;
  children: (view: GroupView) => ReactNode;
}

/** A group's screens stay open while a person is removed or loses a role, so each checks here. */
export function InGroup({ groupId, adminOnly, children }: Props) {
  const group = useAppSelector((state) => selectGroup(state, groupId));
  const me = useAppSelector((state) => selectMembership(state, groupId));
  const loading = useAppSelector(selectGroupsStatus) === 'loading';
  if (group && me && (!adminOnly || me.role === 'admin')) return children({ group, me });
  return (
    <Screen title="Group">
      {loading ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon="lock"
          title="Not available"
          message={group ? REFUSALS.not_admin : REFUSALS.not_member}
        />
      )}
    </Screen>
  );
}
