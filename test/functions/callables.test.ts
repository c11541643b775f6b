import { signInWithCustomToken, signInWithEmailAndPassword } from 'firebase/auth';
import { doc, getDoc, updateDoc } from 'firebase/firestore';
import { describe, expect, onTestFinished, test } from 'vitest';
import { devServer, switchboard } from '../../dev/functions/server';
import { addresses } from '../../dev/launcher/environment';
import { createCast } from '../../dev/sample/cast';
import { codeIn } from '../../dev/switchboard/client';
import { connectClient } from '../support/client';
import { times } from './support/studio';

// These go through the Functions emulator, with real tokens, rules and triggers.

const server = devServer();
const cast = createCast(server);

async function device(person?) {
  const client = await connectClient(person);
  onTestFinished(client.close);
  return client;
}

const reasonOf = (call: Promise<unknown>) =>
  call.then(
    () => 'ok',
    (error) => error.details?.reason ?? error.code,
  );
const lastMailTo = async ({ email }) => (await switchboard.mails.list(email)).at(-1);
const page = (path: string) => fetch(addresses.functionUrl('pages') + path);

test('20 claims at once give one winner, who alone reads the door code until removed', async () => {
  const [poster, ...members] = await Promise.all(times(21, (index) => cast.person(`Teacher ${index}`)));
  const group_id = await cast.group(poster, members);
  const { id } = await cast.post(poster, group_id, { door_code: '0042#' });
  const devices = await Promise.all(members.map(device));

  const answers = await Promise.all(
    devices.map(({ call }) => reasonOf(call('claimRequest', { request_id: id, revision: 0 }))),
  );

  expect(answers.toSorted()).toEqual([...times(19, () => 'already_covered'), 'ok']);
  const [won, lost] = [answers.indexOf('ok'), answers.indexOf('already_covered')];
  expect((await cast.request(id)).claimed_by).toBe(members[won].uid);
  await expect.poll(async () => (await lastMailTo(poster))?.subject).toBe(`${members[won].name} is covering`);

  const handoffOn = ({ firestore }) => getDoc(doc(firestore, `requests/${id}/private/handoff`));
  expect((await handoffOn(devices[won])).get('door_code')).toBe('0042#');
  expect(await reasonOf(handoffOn(devices[lost]))).toBe('permission-denied');
  await cast.act(poster, 'removeMember', { group_id, user_id: members[won].uid });
  expect(await reasonOf(handoffOn(devices[won]))).toBe('permission-denied');
});

test('a refusal reaches the client with its name and fields', async () => {
  const claimAs = async (person?) =>
    (await device(person)).call('claimRequest', { request_id: 'a/b', revision: 0 });
  expect(await reasonOf(claimAs())).toBe('signed_out');
  expect(await reasonOf(claimAs(await cast.person('Una', { proven: false })))).toBe('unproven');
  await expect(claimAs(await cast.person('Pat'))).rejects.toMatchObject({
    code: 'functions/invalid-argument',
    details: { reason: 'invalid', fields: { request_id: expect.any(String) } },
  });
});

test('a new name reaches the group by the trigger', async () => {
  const owner = await cast.person('Olive');
  const membership = server.db.doc(`memberships/${await cast.group(owner)}_${owner.uid}`);
  await updateDoc(doc((await device(owner)).firestore, `profiles/${owner.uid}`), { display_name: 'Liv' });
  await expect.poll(async () => (await membership.get()).get('display_name')).toBe('Liv');
});

describe('proving the address of an account that someone has registered', () => {
  async function prove(person, client) {
    await cast.act(null, 'sendCode', person);
    const mail = await lastMailTo(person);
    const opened = await fetch(/http\S+/.exec(mail.body)[0]);
    expect(await opened.text(), 'the link opens the app, and spends nothing').toContain('Open Understudy');
    const { token } = await client.call('redeemCode', { email: person.email, code: codeIn(mail) });
    const { user } = await signInWithCustomToken(client.auth, token);
    expect((await user.getIdTokenResult()).claims).toMatchObject({ sub: person.uid, email_verified: true });
    return reasonOf(signInWithEmailAndPassword(client.auth, person.email, person.password));
  }

  test('signed in as that account keeps its password', async () => {
    const person = await cast.person('Una', { proven: false });
    expect(await prove(person, await device(person))).toBe('ok');
  });

  test('from elsewhere shuts out whoever registered it', async () => {
    const person = await cast.person('Una', { proven: false });
    const stranger = await device(person);
    const { token, claims } = await stranger.auth.currentUser.getIdTokenResult();
    // Revocation goes by whole seconds.
    await expect.poll(() => Date.now() / 1000).toBeGreaterThan(Number(claims.auth_time) + 1);

    expect(await prove(person, await device())).toBe('auth/wrong-password');
    await expect(server.auth.verifyIdToken(token, true)).rejects.toMatchObject({
      code: 'auth/id-token-revoked',
    });
  });
});

describe('the pages function', () => {
  test('serves the privacy page, with how to delete an account', async () => {
    const response = await page('/privacy');
    expect([response.status, response.headers.get('content-type')]).toEqual([
      200,
      'text/html; charset=utf-8',
    ]);
    expect(await response.text()).toMatch(
      /no ads.*not sold.*30 days.*Delete my account.*operator@example\.test/s,
    );
  });

  test.for([
    ['/open?code=<b>mine', 200],
    ['/<b>mine', 404],
  ])('answers %s with %i, and repeats none of it', async ([path, status]) => {
    const response = await page(path);
    expect(response.status).toBe(status);
    expect(await response.text()).not.toContain('mine');
  });
});
