import { describe, expect } from 'vitest';
import { ACTION_NAMES } from '../../domain/actions';
import { CALLS } from './support/calls';
import { GROUP, HOUR, MINUTE, test } from './support/studio';

/** A code is single-use, so these two start afresh. codes.test.ts has their retries. */
const RETRIED = ACTION_NAMES.filter((name) => !name.endsWith('Code'));

const contentsOf = async (studio) =>
  Object.entries(await studio.dump()).flatMap(([path, { updated_at, ...data }]) =>
    path.startsWith('events/') ? [] : { path, data },
  );

test.for(RETRIED)(
  '%s, retried after a lost reply, succeeds and does nothing more',
  async (name, { studio }) => {
    const [who, input] = await CALLS[name](studio);
    await studio.act(who, name, input);
    await studio.settle();
    const done = await contentsOf(studio);

    for (const delay of [1000, 2 * MINUTE]) {
      studio.clock.now += delay;
      expect(await studio.attempt(who, name, input)).toBe('ok');
    }
    expect(await studio.news()).toEqual({});
    expect(await contentsOf(studio)).toEqual(done);
    expect(studio.mails).toEqual([]);
  },
);

describe('a late retry undoes nothing newer', () => {
  test.for([
    ['releaseClaim', 'sub'],
    ['reopenRequest', 'poster'],
  ])('%s, once the class is claimed again', async ([name, who], { studio }) => {
    const request = await studio.covered();
    const first = await request.input();
    await studio.act(who, name, first);
    await request.act('sub', 'claimRequest');
    expect(await studio.attempt(who, name, first)).toBe('ok');
    expect(await request.read()).toMatchObject({ status: 'claimed', claimed_by: 'sub' });
  });

  test('claimRequest, once the class is released', async ({ studio }) => {
    const request = await studio.covered();
    await request.act('sub', 'releaseClaim');
    expect(await request.attempt('sub', 'claimRequest', { revision: 0 })).toBe('changed');
  });

  test('editRequest and publishRequest, after another edit', async ({ studio }) => {
    const form = await studio.form();
    await studio.act('poster', 'publishRequest', form);
    const request = await studio.handleOf(form.request_id);
    for (const title of ['Second', 'Third']) await request.act('poster', 'editRequest', { title });
    expect(await request.attempt('poster', 'editRequest', { revision: 0, title: 'Second' })).toBe('changed');
    expect(await studio.attempt('poster', 'publishRequest', form)).toBe('ok');
    expect(await studio.attempt('poster', 'saveDraft', form)).toBe('already_published');
    expect(await request.read()).toMatchObject({ title: 'Third', status: 'open' });
  });

  test('publishRequest, once the class is cancelled and its time has gone', async ({ studio }) => {
    const form = await studio.form({ ahead: HOUR });
    await studio.act('poster', 'publishRequest', form);
    await studio.act('poster', 'cancelRequest', form);
    studio.clock.now += 2 * HOUR;
    expect(await studio.attempt('poster', 'publishRequest', form)).toBe('ok');
    expect(await studio.all('requests')).toMatchObject([{ status: 'cancelled' }]);
  });

  test('flagClaim, once the substitute has said that they are coming after all', async ({ studio }) => {
    const request = await studio.covered({ ahead: 3 * HOUR });
    await request.act('sub', 'flagClaim');
    await request.act('sub', 'confirmClaim');
    await request.attempt('sub', 'flagClaim', { revision: 0 });
    expect((await request.read()).flags).toEqual([]);
  });

  test('createGroup, once the group is renamed', async ({ studio }) => {
    await studio.act('admin', 'updateGroup', { group_id: GROUP, name: 'Renamed' });
    await studio.act('owner', 'createGroup', {
      group_id: GROUP,
      name: 'Harbor Yoga',
      timezone: 'America/New_York',
    });
    expect(await studio.doc(`groups/${GROUP}`)).toMatchObject({ name: 'Renamed', member_count: 6 });
  });
});

test.for([{ title: 'Yin' }, { door_code: '9999' }, { sos: true }])(
  'a form changed to %o after a lost reply is not passed off as posted',
  async (change, { studio }) => {
    const form = await studio.form();
    await studio.act('poster', 'publishRequest', form);
    expect(await studio.refusal('poster', 'publishRequest', { ...form, ...change })).toEqual({
      reason: 'already_published',
      request_id: form.request_id,
    });
  },
);

test('the id of a class that is over does not pass a new class off as posted', async ({ studio }) => {
  const form = await studio.form();
  const { request_id } = form;
  await studio.act('poster', 'publishRequest', form);
  await studio.act('poster', 'editRequest', { request_id, revision: 0, title: 'Yin' });
  await studio.act('poster', 'cancelRequest', { request_id });
  const later = { ...form, starts_at: new Date(Date.parse(form.starts_at) + HOUR).toISOString() };
  expect(await studio.attempt('poster', 'publishRequest', later)).toBe('already_published');
});
