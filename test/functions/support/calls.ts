import { randomUUID } from 'node:crypto';
import { codeIn } from '../../../dev/switchboard/client';
import { addressOf, GROUP, HOUR, type Studio } from './studio';

const group_id = GROUP;

const onRequest =
  (who: string, prepare, more = {}) =>
  async (studio: Studio) => [who, await (await prepare(studio)).input(more)];
const byId = (who: string, prepare) => async (studio: Studio) => [
  who,
  { request_id: (await prepare(studio)).id },
];
const onInvite =
  (who: string, more = {}) =>
  async (studio: Studio) => [who, { invite_id: await studio.invite('outsider'), ...more }];

const open = (studio: Studio) => studio.post();
const covered = (studio: Studio) => studio.covered();
const coveredUntil = (hoursAfterStart: number) => async (studio: Studio) => {
  const request = await studio.covered();
  await studio.newsAt(request.start + hoursAfterStart * HOUR);
  return request;
};

/** For every callable: sets the scene, and gives a caller and an input with which it goes through. */
export const CALLS = {
  sendCode: () => [null, { email: addressOf('sub') }],
  async redeemCode(studio: Studio) {
    await studio.act(null, 'sendCode', { email: addressOf('sub') });
    return [null, { email: addressOf('sub'), code: codeIn(studio.mails[0]) }];
  },
  exportData: () => ['sub', {}],
  deleteAccount: () => ['sub', {}],
  sendReport: async (studio: Studio) => [
    'sub',
    { report_id: randomUUID(), request_id: (await studio.post()).id, reason: 'Spam' },
  ],

  createGroup: () => [
    'sub',
    { group_id: randomUUID(), name: 'Sunday Rotation', timezone: 'Europe/Lisbon', currency: 'EUR' },
  ],
  updateGroup: () => ['admin', { group_id, name: 'Harbor Movement', priority_window_min: 60 }],
  handOverGroup: () => ['owner', { group_id, user_id: 'sub' }],
  deleteGroup: () => ['owner', { group_id }],
  updateMember: () => [
    'owner',
    { group_id, user_id: 'sub', role: 'admin', is_priority: true, qualified_formats: ['Barre'] },
  ],
  removeMember: () => ['admin', { group_id, user_id: 'sub' }],

  checkInvites: () => ['admin', { group_id, emails: [addressOf('sub')] }],
  inviteMembers: () => ['admin', { group_id, invites: [{ email: addressOf('outsider') }] }],
  answerInvite: async (studio: Studio) => {
    await studio.person('newcomer', 'Nia');
    return ['newcomer', { invite_id: await studio.invite('newcomer'), accept: true }];
  },
  resendInvite: onInvite('admin'),
  revokeInvite: onInvite('admin'),

  saveDraft: async (studio: Studio) => ['poster', await studio.form()],
  async discardDraft(studio: Studio) {
    const draft = { request_id: randomUUID() };
    await studio.act('poster', 'saveDraft', draft);
    return ['poster', draft];
  },
  publishRequest: async (studio: Studio) => ['poster', await studio.form({ sos: false })],
  publishRequests: async (studio: Studio) => [
    'poster',
    { classes: [await studio.form(), await studio.form()] },
  ],
  editRequest: onRequest('poster', covered, { studio: 'Annex' }),
  sendSos: byId('poster', open),
  cancelRequest: byId('poster', covered),
  claimRequest: onRequest('sub', open),
  confirmClaim: onRequest('sub', coveredUntil(-24)),
  releaseClaim: onRequest('sub', covered),
  flagClaim: onRequest('sub', coveredUntil(-3)),
  reopenRequest: onRequest('admin', covered),
  markNoShow: byId('poster', coveredUntil(1)),
};
