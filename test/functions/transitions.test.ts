import { expect } from 'vitest';
import { type Studio, test } from './support/studio';

const after = (make: string, step) => async (studio: Studio) => {
  const request = await studio[make]();
  await step(request, studio);
  return request;
};

const STATES = {
  open: (studio: Studio) => studio.post(),
  claimed: (studio: Studio) => studio.covered(),
  cancelled: after('covered', (request) => request.act('poster', 'cancelRequest')),
  expired: after('post', (request, studio) => studio.newsAt(request.start)),
  completed: after('covered', (request, studio) => studio.newsAt(request.end)),
  'open at its start, before the sweep': after('post', (request, { clock }) => (clock.now = request.start)),
  'claimed at its end, before the sweep': after('covered', (request, { clock }) => (clock.now = request.end)),
};

const WHILE_LIVE = [
  'rival claimRequest',
  'poster editRequest',
  'poster sendSos',
  'poster reopenRequest',
  'sub releaseClaim',
  'sub flagClaim',
  'sub confirmClaim',
];
const tooLate = (reason: string) => ({ [reason]: [...WHILE_LIVE, 'poster cancelRequest'] });

/** For each state, the calls that meet each refusal. */
const REFUSALS = {
  open: {
    own_request: ['poster claimRequest'],
    not_qualified: ['dancer claimRequest'],
    not_poster: ['owner editRequest', 'owner sendSos', 'owner cancelRequest', 'sub cancelRequest'],
    not_claimer: ['sub releaseClaim', 'sub flagClaim', 'sub confirmClaim'],
    not_claimed: ['poster reopenRequest'],
    not_completed: ['poster markNoShow'],
  },
  claimed: {
    already_covered: ['rival claimRequest', 'owner claimRequest'],
    not_open: ['poster sendSos'],
    not_poster: ['sub editRequest', 'sub cancelRequest', 'sub reopenRequest', 'rival reopenRequest'],
    not_claimer: ['rival releaseClaim', 'poster releaseClaim', 'owner flagClaim', 'poster confirmClaim'],
    release_instead: ['sub flagClaim'],
    not_completed: ['poster markNoShow'],
  },
  cancelled: { cancelled: WHILE_LIVE, not_completed: ['poster markNoShow'] },
  expired: { ...tooLate('started'), not_completed: ['poster markNoShow'] },
  completed: { ...tooLate('ended'), not_poster: ['sub markNoShow', 'rival markNoShow'] },
  'open at its start, before the sweep': tooLate('started'),
  'claimed at its end, before the sweep': tooLate('ended'),
};

test.for(Object.keys(STATES))(
  'a request that is %s refuses what does not apply, each by its own name',
  async (state, { studio }) => {
    const request = await STATES[state](studio);
    const before = await studio.versions();
    for (const [reason, calls] of Object.entries(REFUSALS[state]))
      for (const call of calls)
        expect.soft(await request.attempt(...call.split(' '), { title: 'Yin' }), call).toBe(reason);
    expect(await studio.versions()).toEqual(before);
  },
);

test.for([
  ['post', 'sub', 'claimRequest'],
  ['post', 'poster', 'editRequest'],
  ['covered', 'sub', 'releaseClaim'],
  ['covered', 'sub', 'confirmClaim'],
  ['covered', 'admin', 'reopenRequest'],
])('(%s) %s cannot %s on a revision that an edit has replaced', async ([make, who, name], { studio }) => {
  const request = await studio[make]();
  const stale = await request.input({ title: 'Yin' });
  await request.act('poster', 'editRequest', { studio: 'Annex' });
  expect(await studio.attempt(who, name, stale)).toBe('changed');
  expect(await request.attempt(who, name)).toBe('ok');
});
