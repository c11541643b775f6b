import { expect } from 'vitest';
import { standingOf } from '../../domain/requests/wording';
import { DAY, HOUR, iso, MINUTE, OTHER_GROUP, SECRETS, START, test } from './support/studio';

test('fields left out stay, a blank one is cleared, and an open request alerts nobody', async ({
  studio,
}) => {
  const request = await studio.post({ level: 'advanced', music: 'Quiet', expected_attendance: 12 });
  const before = await request.read();
  await studio.settle();
  await request.act('poster', 'editRequest', { expected_attendance: '', door_code: '7731*' });
  expect(await request.read()).toEqual({ ...before, expected_attendance: null, revision: 1 });
  expect(await request.private('handoff')).toEqual({ ...SECRETS, door_code: '7731*' });
  expect(await studio.news()).toEqual({});
});

test('an edit that changes nothing writes nothing', async ({ studio }) => {
  const request = await studio.covered();
  const before = await studio.versions();
  await request.act('poster', 'editRequest', {
    ...SECRETS,
    title: ' Vinyasa  Flow',
    format: 'yoga',
    notes: '',
    starts_at: iso(request.start),
  });
  expect(await studio.versions()).toEqual(before);
});

test('the group is fixed once published, and the format while claimed', async ({ studio }) => {
  const request = await studio.covered();
  expect(await request.attempt('poster', 'editRequest', { format: 'Dance' })).toBe('format_fixed');
  await request.act('sub', 'releaseClaim');
  expect(await request.attempt('poster', 'editRequest', { group_id: OTHER_GROUP })).toBe('group_fixed');
  expect(await request.attempt('poster', 'editRequest', { format: 'Dance' })).toBe('ok');
});

test('a corrected format reaches those who teach it and were never asked', async ({ studio }) => {
  const request = await studio.post();
  await studio.settle();
  await request.act('poster', 'editRequest', { format: 'Dance' });
  expect(await studio.news()).toEqual({ new_request: ['dancer'] });
});

test('a format corrected during the head start reaches each of them once', async ({ studio }) => {
  for (const uid of ['rival', 'dancer']) await studio.setMember(uid, { is_priority: true });
  const request = await studio.post();
  await studio.settle();
  await request.act('poster', 'editRequest', { format: 'Dance' });
  expect(await studio.newsAt(START + 30 * MINUTE)).toEqual({ new_request: ['admin', 'dancer', 'owner'] });
});

test.for([
  [{ starts_at: iso(START + 2 * HOUR) }, 'start time', 'attention'],
  [{ duration_min: 90 }, 'duration', 'attention'],
  [{ studio: 'Annex' }, 'studio', 'attention'],
  [{ pay_minor: 3000 }, 'pay', 'attention'],
  [{ title: 'Yin', door_code: '7731*' }, 'class title and door code', 'covered'],
])('%o tells the substitute “%s” and leaves the claim as %s', async ([change, words, tone], { studio }) => {
  const request = await studio.covered({ ahead: HOUR });
  await request.act('poster', 'editRequest', change);
  expect(await studio.news()).toEqual({ edited: ['sub'] });
  expect(studio.mailsTo('sub')[0].body).toContain(`Changed: ${words}.`);
  const [edited, [cover]] = [await request.read(), await request.covers()];
  expect([standingOf(edited).tone, standingOf(cover).tone]).toEqual([tone, tone]);
  for (const field of Object.keys(change)) expect(cover[field]).toBe(edited[field]);
  expect(await request.attempt('sub', 'releaseClaim')).toBe(
    tone === 'covered' ? 'too_late_to_release' : 'ok',
  );
});

test('confirming a change turns the claim green, tells the poster, and ends the late release', async ({
  studio,
}) => {
  const request = await studio.covered({ ahead: HOUR });
  await request.act('poster', 'editRequest', { studio: 'Annex' });
  await studio.settle();
  await request.act('sub', 'confirmClaim');
  expect([standingOf(await request.read()).tone, await studio.news()]).toEqual([
    'covered',
    { confirmed: ['poster'] },
  ]);
  expect(await request.attempt('sub', 'releaseClaim')).toBe('too_late_to_release');
});

test('confirming a new time repeats the overlap check', async ({ studio }) => {
  const [other, moved] = [await studio.covered(), await studio.covered()];
  await moved.act('poster', 'editRequest', { starts_at: iso(other.start + 30 * MINUTE) });
  expect(await moved.attempt('sub', 'confirmClaim')).toBe('overlap');
  await other.act('sub', 'releaseClaim');
  expect(await moved.attempt('sub', 'confirmClaim')).toBe('ok');
});

test('a wrong door code can be fixed during class, though the start is past', async ({ studio }) => {
  const request = await studio.covered();
  await studio.newsAt(request.end - 1);
  expect(await request.attempt('poster', 'editRequest', { starts_at: iso(request.start + MINUTE) })).toBe(
    'invalid',
  );
  await request.act('poster', 'editRequest', { starts_at: iso(request.start), door_code: '7731*' });
  await studio.advance();
  expect([(await request.private('handoff')).door_code, studio.pushesTo('sub')]).toEqual([
    '7731*',
    ['edited normal'],
  ]);
});

test('a moved class ends at its new time, on the studio’s new date', async ({ studio }) => {
  const request = await studio.covered({ ahead: HOUR });
  await request.act('poster', 'editRequest', { starts_at: '2094-03-02T22:00:00-05:00' });
  await studio.newsAt(request.end + DAY);
  expect(await request.read()).toMatchObject({ status: 'claimed', date: '2094-03-02' });
  expect(await studio.newsAt(Date.parse('2094-03-02T23:00:00-05:00'))).toEqual({ reminder_ack: ['sub'] });
});
