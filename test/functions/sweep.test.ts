import { describe, expect } from 'vitest';
import { standingOf } from '../../domain/requests/wording';
import { DAY, ELIGIBLE, HOUR, MINUTE, POSTER_AND_ADMINS, SECRETS, type Studio, test } from './support/studio';

/** Sweeps just before, at and just after each mark, and gives what was said at each, by hours before class. */
async function timeline(studio: Studio, { start }) {
  const said = {};
  for (const hours of [48, 24, 12, 3].filter((mark) => start - mark * HOUR > studio.clock.now)) {
    const mark = start - hours * HOUR;
    expect(await studio.newsAt(mark - 1)).toEqual({});
    const news = await studio.newsAt(mark);
    if (Object.keys(news).length > 0) said[hours] = news;
    expect(await studio.newsAt(mark + MINUTE)).toEqual({});
  }
  return said;
}

const labelOf = async (request) => standingOf(await request.read()).label;

test('an open request is “Not covered” from its start, and the poster and admins are told', async ({
  studio,
}) => {
  const request = await studio.post({ ahead: HOUR });
  await studio.settle();
  expect(await studio.newsAt(request.start - 1)).toEqual({});
  expect(await studio.newsAt(request.start)).toEqual({ expired: POSTER_AND_ADMINS });
  expect([(await request.read()).status, await labelOf(request)]).toEqual(['expired', 'Not covered']);
});

test('a claimed class completes at its end, with the after-cover reminder waiting', async ({ studio }) => {
  const request = await studio.covered({ ahead: HOUR });
  expect([await studio.newsAt(request.end - 1), await studio.all('coverAcks')]).toEqual([{}, []]);
  expect(await studio.newsAt(request.end)).toEqual({ reminder_ack: ['sub'] });
  expect(studio.pushes).toMatchObject([
    { userId: 'sub', payload: { body: expect.stringContaining('solicit') } },
  ]);
  expect([await request.read(), ...(await request.covers())]).toMatchObject([
    { status: 'completed' },
    { status: 'completed' },
  ]);

  const ack = studio.db.doc(`coverAcks/${request.id}_sub`);
  expect((await ack.get()).data()).toMatchObject({
    request_id: request.id,
    user_id: 'sub',
    acknowledged_at: null,
  });
  await ack.update({ acknowledged_at: 1 });
  for (const [wait, state] of [
    [DAY - 1, 'open'],
    [DAY, 'closed'],
  ]) {
    await studio.newsAt(request.end + wait);
    expect((await request.read()).handoff_state).toBe(state);
  }
  expect((await ack.get()).get('acknowledged_at')).toBe(1);
});

test.for(['completed', 'expired', 'cancelled'])(
  'the handoff of a class that is %s is erased 30 days after it',
  async (status, { studio }) => {
    const request = await (status === 'expired' ? studio.post() : studio.covered());
    if (status === 'cancelled') await request.act('poster', 'cancelRequest');
    await studio.newsAt(request.end + 30 * DAY - 1);
    expect(await request.private('handoff')).toEqual(SECRETS);
    await studio.newsAt(request.end + 30 * DAY);
    expect(await request.private('handoff')).toBeUndefined();
    expect(await request.read()).toMatchObject({ status, due_at: null });
  },
);

describe('chasing', () => {
  const [nudge, warning] = [{ nudge: ['admin', 'owner', 'sub'] }, { uncovered: POSTER_AND_ADMINS }];

  test.for([
    [72, { 48: nudge, 24: warning, 12: nudge, 3: warning }],
    [24, { 12: nudge, 3: warning }],
    [5, { 3: warning }],
  ])(
    'posted %i hours ahead, each mark still to come fires once and spares who passed',
    async ([hours, expected], { studio }) => {
      const request = await studio.post({ ahead: hours * HOUR });
      expect(await studio.news()).toEqual({ new_request: ELIGIBLE });
      await request.pass('rival');
      expect(await timeline(studio, request)).toEqual(expected);

      const seenByPoster = [await request.read(), await request.private('history'), studio.mailsTo('poster')];
      expect(JSON.stringify(seenByPoster)).not.toMatch(/rival|Rita|pass/i);
    },
  );

  test('goes on after a release, without the marks that went by meanwhile', async ({ studio }) => {
    const request = await studio.covered({ ahead: 72 * HOUR });
    await studio.newsAt(request.start - 30 * HOUR);
    await request.act('sub', 'releaseClaim');
    expect(await studio.news()).not.toHaveProperty('nudge');
    expect(await timeline(studio, request)).toEqual({ 24: warning, 12: { nudge: ELIGIBLE }, 3: warning });
  });

  test('gathers the classes that are due together into one nudge, each person’s own', async ({ studio }) => {
    const first = await studio.post({ ahead: 72 * HOUR });
    const second = await studio.post({ by: 'owner', starts_at: first.start });
    await first.pass('rival');
    await studio.settle();
    studio.clock.now = first.start - 48 * HOUR;
    const nudges = (await studio.items()).map(({ user_id, request_ids }) => [
      user_id,
      request_ids.toSorted(),
    ]);
    const both = [first.id, second.id].sort();
    expect(nudges.sort()).toEqual(
      Object.entries({ admin: both, owner: [first.id], poster: [second.id], rival: [second.id], sub: both }),
    );
  });
});

describe('“Still on?”', () => {
  test('is asked a day before, and with no answer by 12 hours the poster is told', async ({ studio }) => {
    const request = await studio.covered();
    expect(await timeline(studio, request)).toEqual({
      24: { still_on: ['sub'] },
      12: { not_confirmed: ['poster'] },
    });
    expect(await labelOf(request)).toBe('Not confirmed');
    await request.act('sub', 'confirmClaim');
    expect(await labelOf(request)).toBe('Confirmed');
  });

  test('is answered in one call, which the poster sees', async ({ studio }) => {
    const request = await studio.covered();
    const seen = await request.input();
    await studio.newsAt(request.start - DAY);
    await studio.act('sub', 'confirmClaim', seen);
    expect([await labelOf(request), await studio.news()]).toEqual(['Confirmed', { confirmed: ['poster'] }]);
    expect(await timeline(studio, request)).toEqual({});
  });

  test('is not asked of someone who claimed within the day', async ({ studio }) => {
    expect(await timeline(studio, await studio.covered({ ahead: DAY }))).toEqual({});
  });
});
