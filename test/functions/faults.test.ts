import { describe, expect } from 'vitest';
import { crashesAfter } from './support/crash';
import {
  DAY,
  ELIGIBLE,
  GROUP,
  HOUR,
  MINUTE,
  POSTER_AND_ADMINS,
  type Studio,
  test,
  times,
} from './support/studio';

/** Long enough for work that a dead function had taken to be taken again. */
async function recover(studio: Studio) {
  await studio.advance(5 * MINUTE);
  return studio.news();
}

describe('a crash', () => {
  test.for([2, 4, 6])(
    'after write %i of alerting 300 people loses no alert, and repeats no Inbox item',
    async (writes, { studio }) => {
      const [member, profile] = [await studio.member('rival'), await studio.doc('profiles/rival')];
      const crowd = times(296, (index) => `teacher${index}`);
      await studio.seed(
        Object.fromEntries(
          crowd.flatMap((id) => [
            [`memberships/${GROUP}_${id}`, { ...member, user_id: id }],
            [`profiles/${id}`, { ...profile, id, mail_off: ['new_request'] }],
          ]),
        ),
      );
      await studio.post({ ahead: 5 * DAY });

      expect(await crashesAfter(writes, studio, studio.advance)).toBe(true);
      await expect
        .poll(async () => (await studio.db.collection('notifications').limit(1).get()).size)
        .toBe(1);
      const [{ ref }] = (await studio.db.collection('notifications').limit(1).get()).docs;
      await ref.update({ read: true });

      const everyone = [...ELIGIBLE, ...crowd].sort();
      expect(await recover(studio)).toEqual({ new_request: everyone });
      expect((await ref.get()).get('read')).toBe(true);
      expect(new Set(studio.pushes.map(({ userId }) => userId))).toEqual(new Set(everyone));
      // Sending and recording it cannot be one step, so the 50 under way at the crash may go twice.
      expect(studio.pushes.length).toBeLessThanOrEqual(350);
    },
  );

  test.for([0, 1, 2, 3, 4])(
    'after write %i of a sweep is made good by the next',
    async (writes, { studio }) => {
      await studio.post({ ahead: HOUR, title: 'Yin' });
      studio.clock.now = (await studio.covered({ ahead: HOUR })).end;
      expect(await crashesAfter(writes, studio, studio.advance)).toBe(true);
      expect(await recover(studio)).toEqual({ reminder_ack: ['sub'], expired: POSTER_AND_ADMINS });
      expect(await studio.all('tallies')).toMatchObject([{ had_covered: 1 }, { covered: 1 }]);
      expect([studio.pushesTo('sub')[0], await studio.all('events')]).toEqual(['reminder_ack normal', []]);
    },
  );

  test.for([
    [1, 'sweep'],
    [2, 'sweep'],
    [3, 'sweep'],
    [1, 'retry'],
  ])('after write %i of a removal is made good by a %s', async ([writes, remedy], { studio }) => {
    const [asked, held] = [await studio.post({ by: 'sub' }), await studio.covered()];
    expect(await crashesAfter(writes, studio, () => studio.remove('sub'))).toBe(true);
    expect(await studio.member('sub')).toBeUndefined();

    await (remedy === 'retry' ? studio.remove('sub') : studio.advance(5 * MINUTE));
    expect([await asked.read(), await held.read()]).toMatchObject([
      { status: 'cancelled' },
      { flags: ['removed'] },
    ]);
    expect(await recover(studio)).toEqual({ substitute_left: ['poster'], poster_left: ['admin', 'owner'] });
  });

  test.for([
    [1, 'sweep'],
    [3, 'sweep'],
    [1, 'retry'],
  ])('after write %i of deleting a group is made good by a %s', async ([writes, remedy], { studio }) => {
    const held = await studio.covered();
    const deleteGroup = () => studio.act('owner', 'deleteGroup', { group_id: GROUP });
    expect(await crashesAfter(writes, studio, deleteGroup)).toBe(true);
    await (remedy === 'retry' ? deleteGroup() : studio.advance(5 * MINUTE));
    expect(await studio.news()).toEqual({ cancelled: ['sub'] });
    expect([await held.read(), await held.private('handoff'), await held.covers()]).toMatchObject([
      undefined,
      undefined,
      [{ status: 'cancelled' }],
    ]);
  });
});

test.for([
  ['request', () => ({ 'requests/0': { status: 'open', poster_id: 'poster', due_at: 0 } })],
  [
    'request that only fails when written',
    (request) => ({ 'requests/0': { ...request, id: 'a/b', due_at: 0 } }),
  ],
  ['event', () => ({ 'events/0': { due_at: 0, work: 'none' } })],
  ['membership', () => ({ [`memberships/${GROUP}_0`]: { group_id: GROUP, role: 'admin' } })],
  [
    'profile',
    () => ({
      'profiles/poster': {
        id: 'poster',
        display_name: 'Paula',
        timezone: 'Atlantis',
        quiet_hours: 'nights',
        away: [7],
      },
    }),
  ],
  [
    'pass',
    ({ id }) => ({ [`passes/${id}_dancer`]: { request_id: id, user_id: 'dancer', created_at: 'today' } }),
  ],
])('one malformed %s stops nothing else', async ([, documents], { studio }) => {
  const request = await studio.post({ ahead: 13 * HOUR });
  await studio.seed(documents(await request.read()));
  expect(await studio.news()).toEqual({ new_request: ELIGIBLE });
  expect(await studio.newsAt(request.start - 12 * HOUR)).toEqual({ nudge: ELIGIBLE });
  expect(await studio.newsAt(request.start)).toEqual({ expired: POSTER_AND_ADMINS });
  expect(studio.mailsTo('poster')).toHaveLength(1);
});
