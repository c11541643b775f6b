import { createSelector } from '@reduxjs/toolkit';
import { whyNotAnswer } from '../../../domain/groups';
import type { Viewer } from '../../../domain/requests/permissions';
import { selectUid } from '../slices/session';
import { selectNow } from '../slices/time';
import type { RootState } from '../store';
import { selectProfile } from './account';
import { allOfKind, createListSelector, indexBy } from './lists';

type GroupId = string | null | undefined;

export const selectMemberships = allOfKind('memberships');
export const selectMembershipsByGroup = indexBy(selectMemberships, (membership) => membership.group_id);

export const selectMembership = (state: RootState, groupId: GroupId) =>
  selectMembershipsByGroup(state).get(groupId ?? '');

export const selectViewer = createSelector([selectUid, selectMembership], (user_id, membership): Viewer => ({
  user_id,
  membership: membership ?? null,
}));

export const selectGroups = createListSelector(
  [allOfKind('group'), selectMembershipsByGroup],
  (groups, mine) => groups.filter(({ id }) => mine.has(id)).sort((a, b) => a.name.localeCompare(b.name)),
);

const selectGroupsById = indexBy(selectGroups, (group) => group.id);
export const selectGroup = (state: RootState, groupId: GroupId) => selectGroupsById(state).get(groupId ?? '');

/** The invites that this person can still answer. */
export const selectInvites = createListSelector(
  [allOfKind('invites'), selectProfile, selectNow],
  (invites, profile, now) =>
    invites
      .filter(
        (invite) => !whyNotAnswer(invite, now) && !profile?.blocked_inviters.includes(invite.invited_by),
      )
      .sort((a, b) => b.sent_at - a.sent_at),
);
