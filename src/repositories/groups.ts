import { where } from 'firebase/firestore';
import { groupSchema, inviteSchema, membershipSchema } from '../../domain/model/groups';
import { documentAt, queryOf } from './source';

const pending = where('status', '==', 'pending');

export const membershipsOf = (uid: string) =>
  queryOf('memberships', membershipSchema, 'memberships', [where('user_id', '==', uid)]);

export const groupById = (groupId: string) =>
  documentAt(`group/${groupId}`, groupSchema, `groups/${groupId}`);

export const membersOf = (groupId: string) =>
  queryOf(`members/${groupId}`, membershipSchema, 'memberships', [where('group_id', '==', groupId)]);

export const invitesTo = (email: string) =>
  queryOf('invites', inviteSchema, 'invites', [where('email', '==', email), pending]);

export const invitesFrom = (groupId: string) =>
  queryOf(`sentInvites/${groupId}`, inviteSchema, 'invites', [where('group_id', '==', groupId), pending]);
