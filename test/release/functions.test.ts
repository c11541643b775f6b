import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { cpSync, mkdirSync, mkdtempSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { signInWithCustomToken } from 'firebase/auth';
import { doc, setDoc } from 'firebase/firestore';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { LOOPBACK } from '../../dev/addresses';
import { EMULATOR_PORTS, startEmulators } from '../../dev/launcher/emulators';
import { cleanUp, onStop } from '../../dev/launcher/lifetime';
import { fromRoot } from '../../dev/launcher/paths';
import { requireFreePorts } from '../../dev/launcher/preflight';
import { DAY } from '../../domain/time';
import manifest from '../../functions/package.json';
import { invitesTo } from '../../src/repositories/groups';
import { handoffOf } from '../../src/repositories/requests';
import { readOnce } from '../../src/repositories/source';
import { connectClient } from '../support/client';

const received = [];

async function startMailServer() {
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, { envelope }, done) {
      received.push({ to: envelope.rcptTo[0].address, message: await text(stream) });
      done();
    },
  });
  await once(smtp.listen(0, LOOPBACK), 'listening');
  onStop(() => smtp.close());
  return `smtp://${LOOPBACK}:${smtp.server.address().port}`;
}

/** What `firebase deploy` uploads, in a folder from which only its declared dependencies resolve. */
function copyDeployment(to, smtpUrl) {
  execFileSync('npm', ['run', 'build', '--workspace', 'functions'], { cwd: fromRoot(), stdio: 'pipe' });
  for (const part of ['package.json', 'lib'])
    cpSync(fromRoot('functions', part), path.join(to, part), { recursive: true });
  mkdirSync(path.join(to, 'node_modules'));
  for (const name of Object.keys(manifest.dependencies))
    symlinkSync(fromRoot('node_modules', name), path.join(to, 'node_modules', name));
  // Without this file the emulator would ask Secret Manager.
  writeFileSync(path.join(to, '.secret.local'), `SMTP_URL=${smtpUrl}\n`);
  writeFileSync(
    path.join(to, '.env'),
    'MAIL_FROM=hello@example.test\nOPERATOR_EMAIL=operator@example.test\n',
  );
}

beforeAll(async () => {
  await requireFreePorts([...EMULATOR_PORTS]);
  const folder = mkdtempSync(path.join(tmpdir(), 'understudy-release-'));
  onStop(() => rmSync(folder, { recursive: true }));
  copyDeployment(path.join(folder, 'functions'), await startMailServer());
  await startEmulators({ folder, concurrent: true });
}, 300_000);
afterAll(cleanUp);

async function mailTo(email, pattern) {
  const match = () =>
    received
      .filter(({ to }) => to === email)
      .map(({ message }) => pattern.exec(message))
      .find(Boolean);
  await expect.poll(match).toBeDefined();
  return match();
}

async function signInByCode(name, email) {
  const client = await connectClient();
  onStop(client.close);
  await client.call('sendCode', { email });
  const [, code] = await mailTo(email, /Your code is (\d{8})/);
  const { token } = await client.call('redeemCode', { email, code });
  const { uid } = (await signInWithCustomToken(client.auth, token)).user;
  await setDoc(doc(client.firestore, 'profiles', uid), {
    id: uid,
    display_name: name,
    formats: [],
    timezone: 'UTC',
    created_at: Date.now(),
  });
  return { ...client, email };
}

test('the production bundle signs people in, publishes and claims, and its mail arrives by SMTP', async () => {
  const ana = await signInByCode('Ana', 'ana@example.test');
  const ben = await signInByCode('Benedict', 'ben@example.test');
  const [group_id, request_id] = [randomUUID(), randomUUID()];

  await ana.call('createGroup', { group_id, name: 'Harbor', timezone: 'UTC' });
  await ana.call('inviteMembers', { group_id, invites: [{ email: ben.email }] });
  await mailTo(ben.email, /Harbor/);
  const [invite] = await readOnce(ben.firestore, invitesTo(ben.email));
  await ben.call('answerInvite', { invite_id: invite.id, accept: true });

  await ana.call('publishRequest', {
    request_id,
    group_id,
    studio: 'Loft',
    title: 'Vinyasa',
    format: 'Yoga',
    duration_min: 60,
    door_code: '0042#',
    starts_at: new Date(Date.now() + 2 * DAY).toISOString(),
  });
  await mailTo(ben.email, /Vinyasa/);

  await ben.call('claimRequest', { request_id, revision: 0 });
  await mailTo(ana.email, /Benedict/);
  expect(await readOnce(ben.firestore, handoffOf(request_id))).toMatchObject([{ door_code: '0042#' }]);
  expect(JSON.stringify(received)).not.toContain('0042#');
});
