import { expect } from 'vitest';
import { handleEvent } from '../../functions/src/outbox/handleEvent';
import { DAY, ELIGIBLE, HOUR, MINUTE, test } from './support/studio';

test('with the gateway failing, actions succeed and the Inbox fills; then what still matters is delivered', async ({
  studio,
}) => {
  studio.failing.push = true;
  const post = (title: string, ahead = 5 * DAY) => studio.post({ title, ahead });
  await post('Still open');
  await post('Started', 10 * MINUTE);
  await (await post('Cancelled')).act('poster', 'cancelRequest');
  await (await post('Claimed')).act('sub', 'claimRequest');
  const inbox = await studio.items();
  expect(inbox.filter(({ user_id }) => user_id === 'rival')).toMatchObject(
    Array(4).fill({ kind: 'new_request', read: false }),
  );
  await studio.advance(5 * MINUTE);
  expect(studio.mails).toEqual([]);

  studio.failing.push = false;
  for (const wait of [15 * MINUTE, HOUR]) await studio.advance(wait);
  const titlesTo = (uid: string) =>
    studio
      .mailsTo(uid)
      .map(({ body }) => body.split(' at ')[0])
      .sort();
  expect([titlesTo('rival'), titlesTo('poster')]).toEqual([['Still open'], ['Claimed', 'Started']]);
  expect(await studio.all('events')).toEqual([]);
});

test('an alert that is held up is not sent to someone who has since left the group', async ({ studio }) => {
  const held = await studio.covered();
  studio.failing.push = true;
  await studio.post({ ahead: 5 * DAY });
  await held.act('poster', 'editRequest', { studio: 'Annex' });
  await studio.advance();
  await studio.remove('sub');
  studio.failing.push = false;
  await studio.advance(15 * MINUTE);
  expect([studio.pushesTo('sub'), studio.pushesTo('rival')]).toEqual([
    ['edited normal'],
    ['new_request normal'],
  ]);
});

test('an event handled late alerts nobody who passed, though their pass went with the request', async ({
  studio,
}) => {
  const request = await studio.covered();
  await request.pass('rival');
  await request.act('sub', 'releaseClaim');
  const [release] = await studio.all('events');
  await request.act('poster', 'cancelRequest');
  await handleEvent(studio.server, (await studio.all('events')).find(({ id }) => id !== release.id).id);
  expect(await studio.news()).toEqual({ released: ['poster'] });
});

test('an event handled several times, at once and again later, gives each person one alert', async ({
  studio,
}) => {
  await studio.post({ ahead: 5 * DAY });
  const [{ id }] = await studio.all('events');
  await Promise.all([handleEvent(studio.server, id), handleEvent(studio.server, id), studio.advance()]);
  studio.clock.now += HOUR;
  await handleEvent(studio.server, id);
  expect(await studio.news()).toEqual({ new_request: ELIGIBLE });
  expect(studio.pushes.map(({ userId }) => userId).sort()).toEqual(ELIGIBLE);
});

test('someone who joins later is not told of what came before', async ({ studio }) => {
  await studio.post();
  studio.clock.now += MINUTE;
  await studio.join('outsider');
  expect(await studio.news()).toEqual({ new_request: ELIGIBLE });
});
