import { describe, expect } from 'vitest';
import { standingOf } from '../../domain/requests/wording';
import { ELIGIBLE, GROUP, HOUR, MINUTE, OTHER_GROUP, POSTER_AND_ADMINS, START, test } from './support/studio';

describe('a claim', () => {
  test('gives the class to the claimer, records a cover, and tells the poster and admins who asked', async ({
    studio,
  }) => {
    for (const uid of ['admin', 'rival']) await studio.setProfile(uid, { watched_groups: [GROUP] });
    const request = await studio.post({ pay_minor: 4500 });
    await studio.settle();
    await request.act('sub', 'claimRequest');

    expect(await request.read()).toMatchObject({
      status: 'claimed',
      claimed_by: 'sub',
      claimer_name: 'Zoë Sandoval',
      claimed_at: START,
    });
    expect(await request.covers()).toMatchObject([
      { user_id: 'sub', status: 'claimed', pay_minor: 4500, currency: 'USD' },
    ]);
    expect(await studio.news()).toEqual({ claimed: ['admin', 'poster'] });
    await expect(request.act('rival', 'claimRequest')).rejects.toThrow(/^Already covered$/);
  });

  test('is taken until the last moment before the start', async ({ studio }) => {
    const request = await studio.post();
    await studio.newsAt(request.start - 1);
    expect(await request.attempt('sub', 'claimRequest')).toBe('ok');
  });

  test('may not overlap a cover in any group, but may be back to back', async ({ studio }) => {
    await studio.join('sub', OTHER_GROUP);
    const held = await studio.covered({ by: 'outsider', group_id: OTHER_GROUP });
    const claimAt = async (minutes: number) =>
      (await studio.post({ starts_at: held.start + minutes * MINUTE })).attempt('sub', 'claimRequest');
    for (const minutes of [-59, 30, 59]) expect(await claimAt(minutes)).toBe('overlap');
    for (const minutes of [-60, 60]) expect(await claimAt(minutes)).toBe('ok');
    await held.act('sub', 'releaseClaim');
    expect(await claimAt(0)).toBe('ok');
  });
});

describe('release', () => {
  test('reopens the class, tells the poster, and alerts again those who have not passed', async ({
    studio,
  }) => {
    const request = await studio.covered();
    await request.pass('rival');
    await request.act('sub', 'releaseClaim');
    expect(await request.read()).toMatchObject({
      status: 'open',
      phase: 'all',
      claimed_by: null,
      revision: 1,
    });
    expect(await request.covers()).toMatchObject([{ status: 'released' }]);
    expect(await studio.news()).toEqual({ released: ['poster'], new_request: ['admin', 'owner'] });

    await request.act('rival', 'claimRequest');
    const { entries } = await request.private('history');
    expect(entries.map(({ user_id, kind }) => `${user_id} ${kind}`)).toEqual([
      'sub claimed',
      'sub released',
      'rival claimed',
    ]);
  });

  test.for([
    [4 * HOUR, 'ok'],
    [4 * HOUR - 1, 'too_late_to_release'],
  ])('%i ms before the class: %s', async ([ahead, answer], { studio }) => {
    expect(await (await studio.covered({ ahead })).attempt('sub', 'releaseClaim')).toBe(answer);
  });
});

describe('“I can’t make it”', () => {
  test('flags the claim, alerts the poster and admins at high priority, and ends as “Didn’t happen”', async ({
    studio,
  }) => {
    const request = await studio.covered({ ahead: 4 * HOUR - 1 });
    await request.act('sub', 'flagClaim');
    expect(standingOf(await request.read()).tone).toBe('attention');
    expect(await studio.news()).toEqual({ cant_make_it: POSTER_AND_ADMINS });
    for (const uid of POSTER_AND_ADMINS) expect(studio.pushesTo(uid)).toEqual(['cant_make_it high']);

    expect(await studio.newsAt(request.end)).toEqual({});
    expect([await request.read(), ...(await request.covers())].map((each) => standingOf(each).label)).toEqual(
      ["Didn't happen", "Didn't happen"],
    );
    expect([await studio.all('tallies'), await studio.all('coverAcks')]).toEqual([[], []]);
  });

  test('can be taken back', async ({ studio }) => {
    const request = await studio.covered({ ahead: HOUR });
    for (const name of ['flagClaim', 'confirmClaim']) await request.act('sub', name);
    expect(standingOf(await request.read()).tone).toBe('covered');
    await studio.newsAt(request.end);
    expect(await request.covers()).toMatchObject([{ status: 'completed' }]);
  });
});

describe('reopening', () => {
  test.for([
    ['poster', { reopened: ['sub'], new_request: ['admin', 'owner', 'rival'] }],
    ['admin', { reopened: ['poster', 'sub'], new_request: ['owner', 'rival'] }],
  ])('by the %s works at any hour, and clears the flag', async ([who, news], { studio }) => {
    const request = await studio.covered({ ahead: MINUTE });
    await request.act('sub', 'flagClaim');
    await studio.settle();
    await request.act(who, 'reopenRequest');
    expect(await request.read()).toMatchObject({ status: 'open', claimed_by: null, flags: [] });
    expect(await request.covers()).toMatchObject([{ status: 'reopened' }]);
    expect(await studio.news()).toEqual(news);
  });

  test('a class that has started asks nobody to cover it', async ({ studio }) => {
    const request = await studio.covered({ ahead: MINUTE });
    studio.clock.now = request.start;
    await request.act('poster', 'reopenRequest');
    expect(await studio.news()).toEqual({ reopened: ['sub'], expired: POSTER_AND_ADMINS });
  });
});

describe('SOS', () => {
  test('reaches every eligible member at high priority, those who passed too, once', async ({ studio }) => {
    const request = await studio.post();
    await request.pass('rival');
    await studio.settle();
    await request.act('poster', 'sendSos');
    expect(await studio.news()).toEqual({ sos: ELIGIBLE });
    studio.clock.now += MINUTE;
    await request.act('poster', 'sendSos');
    expect([await studio.news(), studio.pushesTo('rival')]).toEqual([{}, ['sos high']]);
    expect(await request.read()).toMatchObject({ sos: true, sos_at: START, phase: 'all' });
  });

  test('can be how a request is posted, which skips the head start', async ({ studio }) => {
    await studio.setMember('sub', { is_priority: true });
    expect(await (await studio.post({ sos: true })).read()).toMatchObject({
      sos: true,
      sos_at: START,
      phase: 'all',
    });
    expect(await studio.news()).toEqual({ sos: ELIGIBLE });
  });

  test('alerts again at high priority when reopened, sparing only those who passed since the SOS', async ({
    studio,
  }) => {
    const request = await studio.post();
    await request.pass('rival');
    await request.act('poster', 'sendSos');
    await request.pass('admin');
    await request.act('sub', 'claimRequest');
    await studio.settle();
    await request.act('poster', 'reopenRequest');
    expect(await studio.news()).toEqual({ reopened: ['sub'], sos: ['owner', 'rival'] });
    expect(studio.pushesTo('rival')).toEqual(['sos high']);
  });
});

test.for([
  ['post', {}, []],
  ['covered', { cancelled: ['sub'] }, [{ status: 'cancelled' }]],
])('cancelling (%s) tells only a substitute, and clears passes', async ([make, news, covers], { studio }) => {
  const request = await studio[make]();
  await request.pass('rival');
  await studio.settle();
  await request.act('poster', 'cancelRequest');
  expect(await request.read()).toMatchObject({ status: 'cancelled', claimed_by: null });
  expect([await studio.news(), await studio.all('passes')]).toEqual([news, []]);
  expect(await request.covers()).toMatchObject(covers);
});
