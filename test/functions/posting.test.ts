import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { DAY, ELIGIBLE, GROUP, HOUR, iso, MINUTE, OTHER_GROUP, SECRETS, START, test } from './support/studio';

const THE_REST = ['admin', 'owner', 'rival'];

test('publishing opens the request, keeps its secrets in the handoff, and alerts the eligible', async ({
  studio,
}) => {
  const request = await studio.post({ status: 'claimed', poster_id: 'owner' });
  expect(await request.read()).toMatchObject({
    status: 'open',
    phase: 'all',
    sos: false,
    poster_id: 'poster',
    timezone: 'America/New_York',
    expected_attendance: null,
  });
  expect(await request.private('handoff')).toEqual(SECRETS);
  expect(await studio.news()).toEqual({ new_request: ELIGIBLE });
  expect(studio.pushesTo('sub')).toEqual(['new_request normal']);
});

test('the membership’s formats decide who is eligible, whatever their case or spacing', async ({
  studio,
}) => {
  await studio.setMember('dancer', { qualified_formats: ['Aerial Silks'] });
  await studio.setProfile('sub', { formats: ['Aerial Silks'] });
  await studio.post({ format: ' aerial  silks' });
  expect(await studio.news()).toEqual({ new_request: ['admin', 'dancer', 'owner', 'rival'] });
});

describe('a draft', () => {
  test('may be incomplete, has no phase, is its poster’s alone, and alerts nobody until published', async ({
    studio,
  }) => {
    const form = await studio.form();
    await studio.act('poster', 'saveDraft', {
      request_id: form.request_id,
      group_id: GROUP,
      title: '',
      ...SECRETS,
    });
    const [draft] = await studio.all('requests');
    expect([draft.status, draft.phase, draft.door_code, await studio.news()]).toEqual([
      'draft',
      undefined,
      undefined,
      {},
    ]);
    for (const name of ['saveDraft', 'publishRequest', 'discardDraft'])
      expect(await studio.attempt('owner', name, form)).toBe('id_taken');
    expect(await studio.attempt('sub', 'claimRequest', { ...form, revision: 0 })).toBe('not_found');

    await studio.act('poster', 'publishRequest', form);
    expect(await studio.news()).toEqual({ new_request: ELIGIBLE });
    expect(await studio.attempt('poster', 'discardDraft', form)).toBe('already_published');
    expect(await studio.attempt('owner', 'publishRequest', form)).toBe('id_taken');
  });

  test('leaves nothing when discarded', async ({ studio }) => {
    const before = await studio.versions();
    const draft = { request_id: randomUUID(), ...SECRETS };
    for (const name of ['saveDraft', 'discardDraft']) await studio.act('poster', name, draft);
    expect(await studio.versions()).toEqual(before);
  });
});

describe('the head start', () => {
  test.for([
    ['lasts the group’s window', {}, 30 * MINUTE],
    ['can last a day', { window: 1440 }, DAY],
    ['ends 90 minutes before the class', { window: 1440, ahead: 5 * HOUR }, 210 * MINUTE],
    ['applies at exactly 2 hours', { ahead: 2 * HOUR }, 30 * MINUTE],
  ])('%s', async ([, { window = 30, ahead = 5 * DAY }, lasts], { studio }) => {
    await studio.setMember('sub', { is_priority: true });
    await studio.act('owner', 'updateGroup', { group_id: GROUP, priority_window_min: window });
    const request = await studio.post({ ahead });
    expect(await studio.news()).toEqual({ new_request: ['sub'] });

    expect(await studio.newsAt(START + lasts - 1)).not.toHaveProperty('new_request');
    expect((await request.read()).phase).toBe('priority');
    for (const who of ['rival', 'owner'])
      expect(await request.attempt(who, 'claimRequest')).toBe('head_start');

    expect(await studio.newsAt(START + lasts)).toEqual({ new_request: THE_REST });
    expect((await request.read()).phase).toBe('all');
    expect(await request.attempt('rival', 'claimRequest')).toBe('ok');
  });

  test.for([
    ['under 2 hours', 'sub', 30, 2 * HOUR - 1],
    ['with a window of 0', 'sub', 0, DAY],
    ['when only the poster has priority', 'poster', 30, DAY],
    ['when no priority member teaches the format', 'dancer', 30, DAY],
  ])('is skipped %s', async ([, favoured, priority_window_min, ahead], { studio }) => {
    await studio.setMember(favoured, { is_priority: true });
    await studio.act('owner', 'updateGroup', { group_id: GROUP, priority_window_min });
    expect((await (await studio.post({ ahead })).read()).phase).toBe('all');
    expect(await studio.news()).toEqual({ new_request: ELIGIBLE });
  });

  test.for([
    ['a claim', 'sub', 'claimRequest', { claimed: ['poster'] }],
    ['an SOS', 'poster', 'sendSos', { sos: ELIGIBLE }],
    ['moving the class near', 'poster', 'editRequest', { new_request: THE_REST }],
  ])('is ended by %s, and does not end twice', async ([, who, name, news], { studio }) => {
    await studio.setMember('sub', { is_priority: true });
    const request = await studio.post();
    await studio.settle();
    await request.act(who, name, { starts_at: iso(START + HOUR) });
    expect([(await request.read()).phase, await studio.news()]).toEqual(['all', news]);
    expect(await studio.newsAt(START + 30 * MINUTE)).toEqual({});
  });

  test('is not cut short because every priority member passed', async ({ studio }) => {
    await studio.setMember('sub', { is_priority: true });
    const request = await studio.post();
    const before = await request.read();
    await studio.settle();
    await request.pass('sub');
    expect([await studio.newsAt(START + 29 * MINUTE), await request.read()]).toEqual([{}, before]);
  });
});

describe('a double booking', () => {
  test.for(['post', 'covered'])(
    'is refused in any group, and points to the request (%s)',
    async (make, { studio }) => {
      await studio.join('poster', OTHER_GROUP);
      const first = await studio[make]();
      const twin = await studio.form({
        group_id: OTHER_GROUP,
        starts_at: first.start,
        title: 'vinyasa  FLOW',
      });
      expect(await studio.refusal('poster', 'publishRequest', twin)).toEqual({
        reason: 'duplicate',
        request_id: first.id,
      });
      await first.act('poster', 'cancelRequest');
      expect(await studio.attempt('poster', 'publishRequest', twin)).toBe('ok');
    },
  );

  test('is neither another poster’s class nor one in another room, and cannot be made by an edit', async ({
    studio,
  }) => {
    const first = await studio.post();
    await studio.post({ by: 'sub', starts_at: first.start });
    const second = await studio.post({ studio: 'Annex', starts_at: first.start });
    expect(await second.attempt('poster', 'editRequest', { studio: 'Harbor Studio' })).toBe('duplicate');
    await first.act('poster', 'editRequest', { title: 'Yin' });
    expect(await second.attempt('poster', 'editRequest', { studio: 'Harbor Studio' })).toBe('ok');
  });
});

test('in a post of several classes a refused one holds up no other, and a retry adds only what is missing', async ({
  studio,
}) => {
  const [good, foreign] = [await studio.form(), await studio.form({ group_id: OTHER_GROUP })];
  const twin = { ...good, request_id: randomUUID() };
  expect(await studio.act('poster', 'publishRequests', { classes: [foreign, good, twin] })).toEqual({
    posted: [good.request_id],
    refused: {
      [foreign.request_id]: { reason: 'not_member' },
      [twin.request_id]: { reason: 'duplicate', request_id: good.request_id },
    },
  });
  await studio.join('poster', OTHER_GROUP);
  await studio.settle();
  expect((await studio.act('poster', 'publishRequests', { classes: [foreign, good] })).refused).toEqual({});
  expect(await studio.all('requests')).toHaveLength(2);
  expect(await studio.news()).toEqual({ new_request: ['outsider'] });
});
