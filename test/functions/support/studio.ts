import { test as base } from 'vitest';
import { DAY, MINUTE } from '../../../domain/time';
import { addressOf, preset, START } from './project';

export { DAY, HOUR, MINUTE } from '../../../domain/time';
export { addressOf, START };

export const GROUP = '11111111-1111-4111-8111-111111111111';
export const OTHER_GROUP = '22222222-2222-4222-8222-222222222222';

/** Each uid is that person's part. `outsider` owns the other group; the rest joined GROUP in this order. */
export const NAMES = {
  owner: 'Olive Okafor',
  poster: 'Paula Petit',
  admin: 'Adam Ardent',
  sub: 'Zoë Sandoval',
  rival: 'Rita Rossi',
  dancer: 'Dana Duval',
  outsider: 'Otto Olsen',
};

/** Who is eligible for the poster's yoga class. The dancer is listed for Dance only. */
export const ELIGIBLE = ['admin', 'owner', 'rival', 'sub'];
export const POSTER_AND_ADMINS = ['admin', 'owner', 'poster'];

export const SECRETS = { door_code: '0042#', regulars_notes: 'Marguerite has a new hip' };

export const iso = (at: number) => new Date(at).toISOString();
export const times = <T>(count: number, make: (index: number) => T) =>
  Array.from({ length: count }, (_, index) => make(index));

const openCopy = preset(async ({ person, act, join, clock }) => {
  clock.now -= 7 * DAY;
  const people = {};
  for (const [uid, name] of Object.entries(NAMES)) people[uid] = await person(uid, name);
  await act('owner', 'createGroup', { group_id: GROUP, name: 'Harbor Yoga', timezone: 'America/New_York' });
  await act('outsider', 'createGroup', {
    group_id: OTHER_GROUP,
    name: 'Alfama Barre',
    timezone: 'Europe/Lisbon',
    currency: 'EUR',
  });
  const settings = {
    admin: { role: 'admin' },
    sub: { qualified_formats: ['Yoga'] },
    dancer: { qualified_formats: ['Dance'] },
  };
  for (const uid of ['poster', 'admin', 'sub', 'rival', 'dancer']) {
    clock.now += MINUTE;
    await join(people.owner, GROUP, people[uid], settings[uid]);
  }
});

async function openStudio() {
  const project = await openCopy();
  const { act, attempt, all, advance, clock, db } = project;
  const seen = new Set<string>();

  const form = ({ ahead, ...fields } = {}) =>
    project.classInput(GROUP, {
      ...SECRETS,
      ...(ahead !== undefined && { starts_at: clock.now + ahead }),
      ...fields,
    });

  /** A published request, to read and to act on at its current revision. */
  async function handleOf(id: string) {
    const read = () => project.doc(`requests/${id}`);
    const { starts_at, duration_min } = await read();
    const input = async (more = {}) => ({ request_id: id, revision: (await read()).revision, ...more });
    return {
      id,
      start: starts_at,
      end: starts_at + duration_min * MINUTE,
      read,
      input,
      private: (name: string) => project.doc(`requests/${id}/private/${name}`),
      covers: async () => (await all('covers')).filter((cover) => cover.request_id === id),
      act: async (who, name, more?) => act(who, name, await input(more)),
      attempt: async (who, name, more?) => attempt(who, name, await input(more)),
      pass: async (user_id: string) =>
        project.seed({
          [`passes/${id}_${user_id}`]: {
            request_id: id,
            user_id,
            after_sos: (await read()).sos,
            created_at: clock.now,
          },
        }),
    };
  }

  /** Empties the outbox, and gives the Inbox items made since the last look. */
  async function items() {
    await advance();
    return (await all('notifications')).filter(({ id }) => !seen.has(id) && seen.add(id));
  }

  /** The same, as who got each kind. */
  async function news() {
    const byKind: Record<string, string[]> = {};
    for (const { kind, user_id } of await items()) byKind[kind] = [...(byKind[kind] ?? []), user_id].sort();
    return byKind;
  }

  /** Puts all alerts so far behind us. */
  async function settle() {
    await items();
    project.mails.length = project.pushes.length = 0;
  }

  async function post({ by = 'poster', ...fields } = {}) {
    const input = await form(fields);
    await act(by, 'publishRequest', input);
    return handleOf(input.request_id);
  }

  const invite = (uid: string, group_id = GROUP) =>
    project.invite(
      { uid: group_id === GROUP ? 'owner' : 'outsider', emailVerified: true },
      group_id,
      addressOf(uid),
    );

  return {
    ...project,
    form,
    handleOf,
    items,
    news,
    settle,
    post,
    invite,
    join: async (uid: string, group_id = GROUP) =>
      act(uid, 'answerInvite', { invite_id: await invite(uid, group_id), accept: true }),
    /** A request that `sub` has claimed, with its alerts settled. */
    async covered(fields = {}) {
      const request = await post(fields);
      await request.act('sub', 'claimRequest');
      await settle();
      return request;
    },
    newsAt(at: number) {
      clock.now = at;
      return news();
    },
    setMember: (user_id: string, settings) =>
      act('owner', 'updateMember', { group_id: GROUP, user_id, ...settings }),
    remove: (user_id: string) => act('owner', 'removeMember', { group_id: GROUP, user_id }),
    setProfile: (uid: string, fields) => db.doc(`profiles/${uid}`).update(fields),
    member: (uid: string) => project.doc(`memberships/${GROUP}_${uid}`),
    mailsTo: (uid: string) => project.mails.filter(({ to }) => to === addressOf(uid)),
    /** Each as `sos high`. */
    pushesTo: (uid: string) =>
      project.pushes
        .filter(({ userId }) => userId === uid)
        .map(({ payload, priority }) => `${payload.kind} ${priority}`),
  };
}

export type Studio = Awaited<ReturnType<typeof openStudio>>;

/** Gives each test a studio of its own, with the clock stopped at START. */
export const test = base.extend<{ studio: Studio }>({
  // eslint-disable-next-line no-empty-pattern
  async studio({}, use) {
    const studio = await openStudio();
    await use(studio);
    await studio.close();
  },
});
