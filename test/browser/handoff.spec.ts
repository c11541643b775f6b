import { checkScreen, expect, phoneOf, test } from '../support/browser';
import { cards, openCard, screenOf, team } from './requestSteps';
import { tap } from './steps';

test('Acceptance 11: the door code never reaches a member who does not hold the class', async ({
  cast,
  open,
}) => {
  const { ana, ben, cleo, group } = await team(cast);
  const secrets = { door_code: 'gate-7Q42', regulars_notes: 'Priya is pregnant' };
  const request = await cast.post(ana, group, { ...secrets, music: 'Slow piano' });
  const page = await open(ben);

  // Firestore's replies are streams that never end, so each is read as it arrives.
  let received = '';
  await page.exposeFunction('noteReceived', (text) => (received += text));
  await page.addInitScript(() => {
    const realFetch = fetch;
    globalThis.fetch = async (...request) => {
      const response = await realFetch(...request);
      const relay = new TransformStream({
        transform(chunk, onward) {
          void globalThis.noteReceived(new TextDecoder().decode(chunk));
          onward.enqueue(chunk);
        },
      });
      return new Response(response.body?.pipeThrough(relay), response);
    };
  });
  page.on('requestfinished', async (sent) => {
    if (sent.resourceType() === 'xhr') received += await (await sent.response()).text();
  });
  await page.goto('/feed');

  await openCard(page);
  await expect(screenOf(page)).toContainText(/Slow piano.*Door code hidden/);
  await checkScreen(page, 'request-open');
  const claimed = await cast.claim(cleo, request);
  await expect(screenOf(page)).toContainText(/Already covered.*Door code hidden/);
  await checkScreen(page, 'request-taken');
  const everything =
    received + (await page.content()) + (await page.evaluate(() => JSON.stringify(localStorage)));
  expect(received).toContain('Slow piano');
  for (const secret of Object.values(secrets)) expect(everything).not.toContain(secret);

  await cast.act(cleo, 'releaseClaim', { request_id: request.id, revision: claimed.revision });
  await tap(page, 'Claim');
  await expect(screenOf(page)).toContainText(secrets.door_code);
  await expect.poll(() => received).toContain(secrets.door_code);
});

test('the next cover leads the Dashboard, one tap from its door code, map and poster', async ({
  cast,
  open,
}) => {
  const [ana, ben] = await Promise.all([
    cast.person('Ana Ruiz', { phone: '+12125550142' }),
    cast.person('Ben Okafor'),
  ]);
  const group = await cast.group(ana, [ben]);
  await cast.post(ben, group, { title: 'Barre Basics', format: 'Barre' });
  const handoff = {
    door_code: '0042#',
    regulars_notes: 'Priya: no twists',
    music: 'Slow piano',
    mat_orientation: 'Facing the mirror',
  };
  await cast.claim(
    ben,
    await cast.post(ana, group, { ...handoff, address: '12 Pier Road', expected_attendance: 0 }),
  );
  const page = await open(ben, { phone: { calendarPermission: 'denied' } });
  await expect(cards(page)).toContainText(['Vinyasa Flow', 'Barre Basics']);
  await tap(page, 'Open Settings');
  await checkScreen(page, 'dashboard');

  await tap(page, 'Door code');
  for (const text of [...Object.values(handoff), '0 expected'])
    await expect(screenOf(page)).toContainText(text);
  for (const name of [/12 Pier Road/, 'Call', 'Text']) await tap(page, name);
  expect(await phoneOf(page).get('opened')).toEqual([
    { app: 'settings' },
    { app: 'maps', target: '12 Pier Road' },
    { app: 'call', target: '+12125550142' },
    { app: 'text', target: '+12125550142' },
  ]);
  await checkScreen(page, 'door');
});
