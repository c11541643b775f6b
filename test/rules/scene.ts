import { DAY, HOUR } from '../../domain/time';

// One group, `g`, with every kind of person and document. Each uid says who that person is.

export const MEMBERS = ['member', 'priority', 'admin', 'priorityAdmin', 'poster', 'claimer'];
export const ADMINS = ['admin', 'priorityAdmin'];
/** `outsider` is a priority admin of another group. */
export const PEOPLE = [...MEMBERS, 'formerPoster', 'formerClaimer', 'invitee', 'outsider'];

const membership = (group_id: string, user_id: string) => [
  `memberships/${group_id}_${user_id}`,
  {
    group_id,
    user_id,
    role: /admin|outsider/i.test(user_id) ? 'admin' : 'member',
    is_priority: /priority|outsider/.test(user_id),
  },
];

const open = {
  group_id: 'g',
  poster_id: 'poster',
  status: 'open',
  phase: 'all',
  claimed_by: null,
  handoff_state: 'open',
  starts_at: Date.now() + 2 * DAY,
  duration_min: 240,
};
const claimed = { ...open, status: 'claimed', claimed_by: 'claimer' };
const endedAgo = (hours: number) => ({
  ...claimed,
  status: 'completed',
  starts_at: Date.now() - (hours + 4) * HOUR,
});

const REQUESTS = {
  draft: { group_id: 'g', poster_id: 'poster', status: 'draft' },
  draftWithNoGroup: { group_id: null, poster_id: 'poster', status: 'draft' },
  headStart: { ...open, phase: 'priority' },
  open,
  claimed,
  cancelled: { ...open, status: 'cancelled' },
  endedHoursAgo23: endedAgo(23),
  endedHoursAgo25: endedAgo(25),
  closedBySweep: { ...endedAgo(1), handoff_state: 'closed' },
  bothRemoved: { ...claimed, poster_id: 'formerPoster', claimed_by: 'formerClaimer' },
};

export const PROFILE = {
  id: 'member',
  display_name: 'Mia',
  formats: ['Yoga'],
  timezone: 'Europe/Lisbon',
  hour12: false,
  push_token: null,
  calendar_sync: true,
  phone: null,
  mail_off: [],
  muted_groups: [],
  quiet_hours: { from: '22:00', until: '07:00' },
  away: [],
  watched_groups: [],
  blocked_inviters: [],
  created_at: 1,
};
export const STUDIO = { id: 'kept', name: 'Harbor', address: null, door_code: '0042#', updated_at: 1 };
export const SAVED_CLASS = {
  id: 'kept',
  group_id: 'g',
  studio_id: 'kept',
  title: 'Flow',
  format: 'Yoga',
  weekday: 1,
  time: '06:15',
  weekly: true,
  duration_min: 60,
  level: 'all',
  expected_attendance: null,
  pay_minor: null,
  regulars_notes: null,
  music: null,
  mat_orientation: null,
  notes: null,
  updated_at: 1,
};
export const PAID_MARK = { cover_id: 'kept', date: '2027-03-01', paid_at: 1 };

export const passOn = (request_id: string, user_id: string) => ({
  request_id,
  user_id,
  after_sos: false,
  created_at: 1,
});

export const SERVER_ONLY = [
  'events',
  'signInCodes',
  'groupIds',
  'quotas',
  'slots',
  'reports',
  'anythingElse',
  'profiles/member/anythingElse',
  'requests/open/private',
];

export const SCENE = {
  ...Object.fromEntries([
    ...MEMBERS.map((uid) => membership('g', uid)),
    membership('elsewhere', 'outsider'),
    ...Object.entries(REQUESTS).flatMap(([id, request]) => [
      [`requests/${id}`, request],
      ...['handoff', 'history', 'contact'].map((name) => [
        `requests/${id}/private/${name}`,
        { private: true },
      ]),
    ]),
    ...SERVER_ONLY.map((collection) => [`${collection}/member`, { user_id: 'member', group_id: 'g' }]),
  ]),
  'profiles/member': PROFILE,
  'profiles/member/studios/kept': STUDIO,
  'profiles/member/savedClasses/kept': SAVED_CLASS,
  'profiles/member/paidMarks/kept': PAID_MARK,
  'groups/g': { id: 'g', owner_id: 'admin' },
  'tallies/g_claimer': { group_id: 'g', user_id: 'claimer', covered: 1 },
  'invites/sent': { group_id: 'g', email: 'invitee@example.test', status: 'pending' },
  'covers/live': { group_id: 'g', user_id: 'claimer', poster_id: 'poster' },
  'covers/keptAfterRemoval': { group_id: 'g', user_id: 'formerClaimer', poster_id: 'poster' },
  'covers/ofDeletedGroup': { group_id: 'deleted', user_id: 'claimer', poster_id: 'poster' },
  'passes/open_member': passOn('open', 'member'),
  'passes/claimed_member': passOn('claimed', 'member'),
  'notifications/unread': { user_id: 'member', kind: 'sos', read: false },
  'coverAcks/waiting_claimer': { user_id: 'claimer', title: 'Flow', acknowledged_at: null },
  'coverAcks/done_claimer': { user_id: 'claimer', title: 'Flow', acknowledged_at: 1 },
};
