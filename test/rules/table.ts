import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  type Firestore,
  getCount,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore/lite';
import {
  ADMINS,
  MEMBERS,
  PAID_MARK,
  passOn,
  PROFILE,
  SAVED_CLASS,
  SCENE,
  SERVER_ONLY,
  STUDIO,
} from './scene';

/** An operation, and exactly who may do it. */
export interface Row {
  name: string;
  run(db: Firestore, uid: string): Promise<unknown>;
  allowed: string[];
  /** The document that it writes. */
  target?(uid: string): string;
  /** For a row about fields, which only the owner need try. */
  triedBy?: string[];
}

const get = (path: string, allowed: string[]): Row => ({
  name: `get ${path}`,
  run: (db) => getDoc(doc(db, path)),
  allowed,
});

const list = (path: string, filters: object, allowed: string[], fetch = getDocs): Row => ({
  name: `${fetch === getCount ? 'count' : 'list'} ${path} ${JSON.stringify(filters)}`,
  run: (db) =>
    fetch(
      query(
        collection(db, path),
        ...Object.entries(filters).map(([field, value]) => where(field, '==', value)),
      ),
    ),
  allowed,
});

const writing =
  (verb: string, write) =>
  (path: string, data: object | null, allowed: string[], note = ''): Row => ({
    name: `${verb} ${path} ${note}`.trim(),
    run: (db) => write(doc(db, path), data),
    target: () => path,
    allowed,
  });
const set = writing('set', setDoc);
const update = (path: string, data: object, allowed: string[]) =>
  writing('update', updateDoc)(path, data, allowed, JSON.stringify(data));
const remove = (path: string, allowed: string[]) => writing('delete', deleteDoc)(path, null, allowed);

const unwritable = (path: string) => [
  set(path, SCENE[path], []),
  set(`${path}New`, SCENE[path], []),
  remove(path, []),
];

/** The owner saves one of their documents with one field changed. */
const saving = (path: string, field: string, value: unknown, what: string, accepted = false): Row => ({
  ...set(path, { ...SCENE[path], [field]: value }, accepted ? ['member'] : [], `with ${field} ${what}`),
  triedBy: ['member'],
});

const textLimits = (path: string, limits: Record<string, number>) =>
  Object.entries(limits).flatMap(([field, most]) => [
    saving(path, field, 'é'.repeat(most), `of ${most} characters`, true),
    saving(path, field, 'é'.repeat(most + 1), 'too long'),
    saving(path, field, ['text'], 'not text'),
  ]);

const listLimits = (path: string, limits: Record<string, number>) =>
  Object.entries(limits).flatMap(([field, most]) => [
    saving(path, field, Array(most).fill('x'), `of ${most} items`, true),
    saving(path, field, Array(most + 1).fill('x'), 'too long'),
    saving(path, field, 'text', 'not a list'),
  ]);

function ownDocuments(name: string, data: object, idField: string, limits = {}) {
  const [parent, path] = [`profiles/member/${name}`, `profiles/member/${name}/kept`];
  return [
    get(path, ['member']),
    list(parent, {}, ['member']),
    remove(path, ['member']),
    set(path, data, ['member']),
    set(`${parent}/new`, { ...data, [idField]: 'new' }, ['member']),
    saving(path, 'role', 'admin', 'added'),
    saving(path, idField, 'other', 'not its own'),
    ...textLimits(path, limits),
  ];
}

const IN_CHARGE = ['poster', ...ADMINS];

/** Who reads each request, its handoff, its history and its contact. */
const REQUEST_READERS = {
  draft: [['poster'], ['poster'], ['poster'], []],
  draftWithNoGroup: [['poster'], ['poster'], ['poster'], []],
  headStart: [
    ['poster', 'priority', 'priorityAdmin'],
    ['poster', 'priorityAdmin'],
    ['poster', 'priorityAdmin'],
    [],
  ],
  open: [MEMBERS, IN_CHARGE, IN_CHARGE, []],
  claimed: [MEMBERS, [...IN_CHARGE, 'claimer'], IN_CHARGE, ['poster', 'claimer']],
  cancelled: [MEMBERS, IN_CHARGE, IN_CHARGE, []],
  endedHoursAgo23: [MEMBERS, [...IN_CHARGE, 'claimer'], IN_CHARGE, []],
  endedHoursAgo25: [MEMBERS, IN_CHARGE, IN_CHARGE, []],
  closedBySweep: [MEMBERS, IN_CHARGE, IN_CHARGE, []],
  bothRemoved: [MEMBERS, ADMINS, ADMINS, []],
};

const passing = (requestId: string, allowed: string[]): Row => ({
  name: `pass on requests/${requestId}`,
  run: (db, uid) => setDoc(doc(db, `passes/${requestId}_${uid}`), passOn(requestId, uid)),
  target: (uid) => `passes/${requestId}_${uid}`,
  allowed,
});

export const TABLE: Record<string, Row[]> = {
  profiles: [
    get('profiles/member', ['member']),
    list('profiles', {}, []),
    list('profiles', { id: 'member' }, ['member']),
    set('profiles/invitee', { ...PROFILE, id: 'invitee' }, ['invitee']),
    update('profiles/member', { display_name: 'Mia B' }, ['member']),
    remove('profiles/member', []),
    saving('profiles/member', 'role', 'admin', 'added'),
    saving('profiles/member', 'plan', 'paid', 'added'),
    saving('profiles/member', 'id', 'admin', 'not its own'),
    saving('profiles/member', 'display_name', '  ', 'blank'),
    ...textLimits('profiles/member', { display_name: 80, timezone: 64, push_token: 4096, phone: 16 }),
    ...listLimits('profiles/member', { formats: 30, away: 20 }),
  ],
  studios: ownDocuments('studios', STUDIO, 'id', { name: 500, address: 500, door_code: 500 }),
  'saved classes': ownDocuments('savedClasses', SAVED_CLASS, 'id', {
    title: 500,
    regulars_notes: 500,
    music: 500,
    mat_orientation: 500,
    notes: 500,
  }),
  'paid marks': ownDocuments('paidMarks', PAID_MARK, 'cover_id'),
  groups: [get('groups/g', MEMBERS), list('groups', {}, []), ...unwritable('groups/g')],
  memberships: [
    get('memberships/g_member', MEMBERS),
    list('memberships', { group_id: 'g' }, MEMBERS),
    list('memberships', { user_id: 'member' }, ['member']),
    ...unwritable('memberships/g_member'),
    set('memberships/g_invitee', { group_id: 'g', user_id: 'invitee', role: 'member' }, []),
    ...[{ role: 'admin' }, { is_priority: true }, { qualified_formats: [] }].map((change) =>
      update('memberships/g_member', change, []),
    ),
  ],
  tallies: [
    get('tallies/g_claimer', MEMBERS),
    list('tallies', { group_id: 'g' }, MEMBERS),
    ...unwritable('tallies/g_claimer'),
  ],
  invites: [
    get('invites/sent', [...ADMINS, 'invitee']),
    list('invites', { group_id: 'g' }, ADMINS),
    list('invites', { email: 'invitee@example.test' }, ['invitee']),
    ...unwritable('invites/sent'),
  ],
  requests: [
    ...Object.entries(REQUEST_READERS).flatMap(([id, readers]) =>
      ['', '/private/handoff', '/private/history', '/private/contact'].map((part, index) =>
        get(`requests/${id}${part}`, readers[index]),
      ),
    ),
    list('requests', { group_id: 'g', phase: 'all' }, MEMBERS),
    list('requests', { group_id: 'g', phase: 'priority' }, ['priority', 'priorityAdmin']),
    list('requests', { group_id: 'g', poster_id: 'poster' }, ['poster']),
    list('requests', { group_id: 'g', poster_id: 'formerPoster' }, []),
    list('requests', { poster_id: 'poster', status: 'draft' }, ['poster']),
    list('requests', { group_id: 'g' }, []),
    list('requests', { phase: 'all' }, []),
    list('requests/claimed/private', {}, []),
    {
      name: 'list every private document',
      run: (db) => getDocs(collectionGroup(db, 'private')),
      allowed: [],
    },
    ...[
      'draft',
      'open',
      'claimed/private/handoff',
      'claimed/private/history',
      'claimed/private/contact',
    ].flatMap((path) => unwritable(`requests/${path}`)),
  ],
  covers: [
    get('covers/live', [...ADMINS, 'claimer']),
    get('covers/keptAfterRemoval', [...ADMINS, 'formerClaimer']),
    get('covers/ofDeletedGroup', ['claimer']),
    list('covers', { group_id: 'g' }, ADMINS),
    list('covers', { user_id: 'formerClaimer' }, ['formerClaimer']),
    ...unwritable('covers/live'),
  ],
  passes: [
    get('passes/open_member', ['member']),
    // Denied like one that exists, so that a denial says nothing.
    get('passes/open_claimer', []),
    list('passes', { user_id: 'member' }, ['member']),
    list('passes', { request_id: 'open' }, []),
    list('passes', { request_id: 'open' }, [], getCount),
    passing('open', MEMBERS),
    passing('headStart', ['priority', 'priorityAdmin']),
    ...['draft', 'claimed', 'cancelled', 'missing'].map((id) => passing(id, [])),
    set('passes/open_member', passOn('open', 'member'), ['member']),
    saving('passes/open_member', 'user_id', 'claimer', 'of someone else'),
    set('passes/open_claimer', passOn('open', 'member'), [], 'under someone else’s id'),
    saving('passes/open_member', 'reason', 'busy', 'added'),
    remove('passes/open_member', ['member']),
    remove('passes/open_claimer', ['claimer']),
    remove('passes/claimed_member', []),
  ],
  notifications: [
    get('notifications/unread', ['member']),
    list('notifications', { user_id: 'member' }, ['member']),
    update('notifications/unread', { read: true }, ['member']),
    update('notifications/unread', { read: 'yes' }, []),
    update('notifications/unread', { read: true, kind: 'claimed' }, []),
    update('notifications/unread', { user_id: 'admin' }, []),
    set('notifications/new', SCENE['notifications/unread'], []),
    remove('notifications/unread', []),
  ],
  acknowledgements: [
    get('coverAcks/waiting_claimer', ['claimer']),
    list('coverAcks', { user_id: 'claimer' }, ['claimer']),
    update('coverAcks/waiting_claimer', { acknowledged_at: 2 }, ['claimer']),
    update('coverAcks/waiting_claimer', { acknowledged_at: 'now' }, []),
    update('coverAcks/waiting_claimer', { acknowledged_at: 2, title: 'Other' }, []),
    update('coverAcks/done_claimer', { acknowledged_at: 2 }, []),
    set('coverAcks/new_claimer', SCENE['coverAcks/waiting_claimer'], []),
    remove('coverAcks/waiting_claimer', []),
  ],
  'everything else': SERVER_ONLY.flatMap((name) => [
    get(`${name}/member`, []),
    set(`${name}/member`, SCENE[`${name}/member`], []),
  ]),
};
