import { inspect } from 'node:util';
import { expect, vi } from 'vitest';
import { NOTIFICATION_KINDS } from '../../domain/model/notifications';
import { HOUR, MINUTE, SECRETS, test } from './support/studio';

const logged = vi.hoisted(() => vi.fn());
vi.mock('firebase-functions/logger', () => ({
  debug: logged,
  info: logged,
  log: logged,
  warn: logged,
  error: logged,
}));

const ANY_SECRET = /0042#|7731\*|Marguerite/;
const textOf = (value: unknown) =>
  inspect(value, { depth: null, maxArrayLength: null, maxStringLength: null });

test('through every kind of alert, and failures too, a secret is nowhere but in its handoff', async ({
  studio,
}) => {
  const [taught, uncovered, dropped] = [await studio.post(), await studio.post(), await studio.covered()];
  const steps = [
    () => studio.invite('outsider'),
    () => dropped.act('poster', 'cancelRequest'),
    () => taught.act('poster', 'sendSos'),
    () => taught.act('sub', 'claimRequest'),
    () => taught.act('sub', 'releaseClaim'),
    () => taught.act('rival', 'claimRequest'),
    () => studio.post({ by: 'rival' }),
    () => studio.remove('rival'),
    () => taught.act('admin', 'reopenRequest'),
    () => taught.act('sub', 'claimRequest'),
    () => (studio.failing.mail = true),
    () => taught.act('poster', 'editRequest', { door_code: '7731*', regulars_notes: 'Marguerite is back' }),
    () =>
      studio
        .seed({ 'requests/malformed': { status: SECRETS.door_code, due_at: 0 } })
        .then(() => studio.advance())
        .then(() => studio.db.doc('requests/malformed').delete()),
    () => (studio.failing.mail = false),
    () => (studio.clock.now += MINUTE),
    ...[24, 12, 3].map((hours) => () => (studio.clock.now = taught.start - hours * HOUR)),
    () => taught.act('sub', 'flagClaim'),
    () => taught.act('sub', 'confirmClaim'),
    () => (studio.clock.now = uncovered.start),
    () => taught.act('poster', 'markNoShow'),
  ];
  for (const step of steps) {
    await step();
    expect(textOf(await studio.all('events'))).not.toMatch(ANY_SECRET);
    await studio.advance();
  }

  expect(new Set(studio.pushes.map(({ payload }) => payload.kind))).toEqual(new Set(NOTIFICATION_KINDS));
  expect(textOf(logged.mock.calls)).toMatch(/Could not deliver.*malformed/s);
  expect(textOf([studio.pushes, studio.mails, logged.mock.calls])).not.toMatch(ANY_SECRET);
  const holders = Object.entries(await studio.dump()).filter(([, data]) => ANY_SECRET.test(textOf(data)));
  expect(holders.map(([path]) => path.split('/').at(-1))).toEqual([
    'handoff',
    'handoff',
    'handoff',
    'handoff',
  ]);

  for (const { subject, body } of studio.mails) {
    expect(body, 'every mail says how to stop it').toContain('To stop');
    expect(subject + body).not.toMatch(/today|tomorrow|undefined|null/i);
  }
});
