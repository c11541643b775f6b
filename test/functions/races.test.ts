import { randomUUID } from 'node:crypto';
import { describe } from 'vitest';
import { sweep } from '../../functions/src/sweep';
import { CALLS } from './support/calls';
import {
  addressOf,
  ELIGIBLE,
  GROUP,
  HOUR,
  POSTER_AND_ADMINS,
  type Studio,
  test,
  times,
} from './support/studio';

const group_id = GROUP;

/**
 * Starts all of the work at once. Each piece's first transaction is held, after its reads and before its
 * commit, until the others have read too, so that they truly collide.
 */
function collide({ db }: Studio, ...work: (() => Promise<unknown>)[]) {
  const runTransaction = db.runTransaction.bind(db);
  let [waitingFor, release] = [work.length, () => {}];
  const allHaveRead = new Promise<void>((resolve) => (release = resolve));
  db.runTransaction = (body, options) =>
    runTransaction((tx) => body(tx).finally(() => (--waitingFor > 0 ? allHaveRead : release())), options);
  return Promise.all(work.map((start) => start()));
}

const race = (studio: Studio, ...calls) =>
  collide(studio, ...calls.map((call) => () => studio.attempt(...call)));

async function contested(studio: Studio, fields = {}) {
  const request = await studio.post(fields);
  await studio.settle();
  const input = await request.input();
  const outcome = async () => {
    const { status, flags } = await request.read();
    return [status, ...flags, ...(await request.covers()).map((cover) => `cover ${cover.status}`)].join(', ');
  };
  return { request, input, outcome, claim: ['sub', 'claimRequest', input] };
}

// Each race spends seconds waiting on the emulator's locks, so they wait side by side.
describe.concurrent('at the same moment', () => {
  test('100 claims give one winner, and “Already covered” to all the others', async ({ studio, expect }) => {
    const { request, input, outcome } = await contested(studio);
    const [member, uids] = [await studio.member('rival'), times(100, (index) => `teacher${index}`)];
    await studio.seed(
      Object.fromEntries(uids.map((user_id) => [`memberships/${GROUP}_${user_id}`, { ...member, user_id }])),
    );

    const answers = await Promise.all(uids.map((uid) => studio.attempt(uid, 'claimRequest', input)));

    expect(answers.toSorted()).toEqual([...times(99, () => 'already_covered'), 'ok']);
    expect((await request.read()).claimed_by).toBe(uids[answers.indexOf('ok')]);
    expect([await outcome(), await studio.news()]).toEqual([
      'claimed, cover claimed',
      { claimed: ['poster'] },
    ]);
  });

  // Each outcome is both answers, then what became of the request and its covers.
  test.for([
    [
      'another claim',
      'rival',
      'claimRequest',
      ['ok already_covered: claimed, cover claimed', 'already_covered ok: claimed, cover claimed'],
    ],
    ['its own double tap', 'sub', 'claimRequest', ['ok ok: claimed, cover claimed']],
    [
      'a cancellation',
      'poster',
      'cancelRequest',
      ['ok ok: cancelled, cover cancelled', 'cancelled ok: cancelled'],
    ],
    ['an edit', 'poster', 'editRequest', ['ok ok: claimed, changed, cover claimed', 'changed ok: open']],
    [
      'the claimer’s removal',
      'admin',
      'removeMember',
      ['ok ok: claimed, removed, cover claimed', 'not_found ok: open'],
    ],
  ])('a claim and %s', async ([, who, name, outcomes], { studio, expect }) => {
    const { input, outcome, claim } = await contested(studio);
    const answers = await race(studio, claim, [
      who,
      name,
      { ...input, group_id, user_id: 'sub', studio: 'Annex' },
    ]);
    expect(`${answers.join(' ')}: ${await outcome()}`).toBeOneOf(outcomes);
  });

  test('a claim just before the start and the sweep that expires the class', async ({ studio, expect }) => {
    const { request, outcome, claim } = await contested(studio, { ahead: HOUR });
    const sweepAtStart = () => sweep({ ...studio.server, now: async () => request.start });
    studio.clock.now = request.start - 1;
    const [answer] = await collide(studio, () => studio.attempt(...claim), sweepAtStart);
    expect([answer, await outcome(), await studio.newsAt(request.start)]).toBeOneOf([
      ['ok', 'claimed, cover claimed', { claimed: ['poster'] }],
      ['started', 'expired', { expired: POSTER_AND_ADMINS }],
    ]);
  });

  test('one person’s claims on two overlapping classes', async ({ studio, expect }) => {
    const [first, second] = [
      await contested(studio, { ahead: HOUR }),
      await contested(studio, { ahead: HOUR, by: 'owner' }),
    ];
    expect((await race(studio, first.claim, second.claim)).sort()).toEqual(['ok', 'overlap']);
  });

  test.for([
    ['publishRequest', { new_request: ELIGIBLE }],
    ['sendSos', { sos: ELIGIBLE }],
    ['inviteMembers', { invite: ['outsider'] }],
    ['markNoShow', { no_show: ['sub'] }],
  ])('%s, tapped twice, happens once', async ([name, news], { studio, expect }) => {
    const [who, input] = await CALLS[name](studio);
    await studio.settle();
    expect(await race(studio, [who, name, input], [who, name, input])).toEqual(['ok', 'ok']);
    expect(await studio.news()).toEqual(news);
  });

  test('one class posted from two devices', async ({ studio, expect }) => {
    const form = await studio.form();
    const answers = await race(
      studio,
      ...times(2, () => ['poster', 'publishRequest', { ...form, request_id: randomUUID() }]),
    );
    expect(answers.sort()).toEqual(['duplicate', 'ok']);
  });

  test('two sweeps', async ({ studio, expect }) => {
    await studio.post({ ahead: HOUR, title: 'Yin' });
    studio.clock.now = (await studio.covered({ ahead: HOUR })).end;
    await collide(studio, studio.advance, studio.advance);
    expect(await studio.news()).toEqual({ reminder_ack: ['sub'], expired: POSTER_AND_ADMINS });
    expect([studio.pushes.length, (await studio.doc(`tallies/${GROUP}_sub`)).covered]).toEqual([4, 1]);
  });

  test('one code redeemed twice', async ({ studio, expect }) => {
    const [, input] = await CALLS.redeemCode(studio);
    expect((await race(studio, ...times(2, () => [null, 'redeemCode', input]))).sort()).toEqual([
      'code_expired',
      'ok',
    ]);
  });

  test('two guesses at a code with one try left', async ({ studio, expect }) => {
    const [, { code }] = await CALLS.redeemCode(studio);
    const guess = [
      null,
      'redeemCode',
      { email: addressOf('sub'), code: code.replace(/\d/, (digit) => (Number(digit) + 1) % 10) },
    ];
    for (const earlier of times(4, () => guess)) await studio.attempt(...earlier);
    expect((await race(studio, guess, guess)).sort()).toEqual(['too_many_tries', 'wrong_code']);
  });

  test('an invite accepted and revoked', async ({ studio, expect }) => {
    const input = { invite_id: await studio.invite('outsider'), accept: true };
    const answers = await race(studio, ['outsider', 'answerInvite', input], ['admin', 'revokeInvite', input]);
    expect([
      ...answers,
      (await studio.doc(`invites/${input.invite_id}`)).status,
      Boolean(await studio.member('outsider')),
    ]).toBeOneOf([
      ['ok', 'invite_used', 'accepted', true],
      ['invite_revoked', 'ok', 'revoked', false],
    ]);
  });

  test.for([
    ['owner', ['ok owner_stays: sub', 'ok ok: sub']],
    ['sub', ['ok owner_stays: sub', 'no_such_member ok: owner']],
  ])(
    'a group handed over while the %s leaves keeps an owner',
    async ([leaver, outcomes], { studio, expect }) => {
      const answers = await race(
        studio,
        ['owner', 'handOverGroup', { group_id, user_id: 'sub' }],
        [leaver, 'removeMember', { group_id, user_id: leaver }],
      );
      const { owner_id } = await studio.doc(`groups/${GROUP}`);
      expect(`${answers.join(' ')}: ${owner_id}`).toBeOneOf(outcomes);
      expect(await studio.member(owner_id)).toMatchObject({ role: 'admin' });
    },
  );
});
