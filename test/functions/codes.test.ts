import { expect } from 'vitest';
import { codeIn } from '../../dev/switchboard/client';
import { addressOf, HOUR, MINUTE, type Studio, test } from './support/studio';

const email = addressOf('sub');

async function codeFor(studio: Studio, to = email) {
  await studio.act(null, 'sendCode', { email: to });
  return codeIn(studio.mails.at(-1));
}
const redeem = (studio: Studio, code: string, as = email) =>
  studio.attempt(null, 'redeemCode', { email: as, code });
const otherThan = (code: string) => `${(Number(code[0]) + 1) % 10}${code.slice(1)}`;
const uidIn = ({ token }) => JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString()).uid;

test('the mail holds 8 digits and a web link that carries them, and the database neither them nor the address', async ({
  studio,
}) => {
  const code = await codeFor(studio, 'new+yoga@example.test');
  const [{ body }] = studio.mails;
  expect(code).toMatch(/^\d{8}$/);
  expect(body).toContain(`Your code is ${code}`);
  expect(body).toContain(
    `${studio.server.pagesUrl}/open#sign-in?email=new%2Byoga%40example.test&code=${code}`,
  );
  expect(JSON.stringify(await studio.dump())).not.toMatch(new RegExp(`${code}|new.yoga`));
});

test('a code signs its own address in, once', async ({ studio }) => {
  const code = await codeFor(studio);
  expect(await redeem(studio, code, addressOf('owner'))).toBe('code_expired');
  expect(uidIn(await studio.act(null, 'redeemCode', { email, code }))).toBe('sub');
  expect(await redeem(studio, code)).toBe('code_expired');
  expect(await redeem(studio, await codeFor(studio))).toBe('ok');
});

test('case and spaces in the address or the code make no difference', async ({ studio }) => {
  const code = await codeFor(studio, '  Sub@Example.TEST ');
  expect(studio.mailsTo('sub')).toHaveLength(1);
  expect(await redeem(studio, ` ${code.slice(0, 4)} ${code.slice(4)}\n`, 'SUB@example.test')).toBe('ok');
});

test('an unknown address gets the same answers, and an account only once it is proven', async ({
  studio,
}) => {
  const stranger = addressOf('stranger');
  expect(await redeem(studio, '12345678', stranger)).toBe(await redeem(studio, '12345678'));
  const [known, unknown] = [await codeFor(studio), await codeFor(studio, stranger)];
  expect(await redeem(studio, otherThan(unknown), stranger)).toBe(await redeem(studio, otherThan(known)));
  await expect(studio.server.auth.getUserByEmail(stranger)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
  await redeem(studio, unknown, stranger);
  expect((await studio.server.auth.getUserByEmail(stranger)).emailVerified).toBe(true);
});

test.for([
  [10 * MINUTE - 1, 'ok'],
  [10 * MINUTE, 'code_expired'],
])('a code after %i ms: %s', async ([wait, answer], { studio }) => {
  const code = await codeFor(studio);
  studio.clock.now += wait;
  expect(await redeem(studio, code)).toBe(answer);
});

test.for([
  [4, 'ok'],
  [5, 'too_many_tries'],
])('the right code after %i wrong ones: %s', async ([wrong, answer], { studio }) => {
  const code = await codeFor(studio);
  for (let tries = 0; tries < wrong; tries++)
    expect(await redeem(studio, otherThan(code))).toBe('wrong_code');
  expect(await redeem(studio, code)).toBe(answer);
});

test('asking again voids the earlier code', async ({ studio }) => {
  const [first, second] = [await codeFor(studio), await codeFor(studio)];
  expect([await redeem(studio, first), await redeem(studio, second)]).toEqual(['wrong_code', 'ok']);
});

test('an address gets 5 codes an hour, however it is spelt and whether or not they are used', async ({
  studio,
}) => {
  for (let sent = 0; sent < 5; sent++) await redeem(studio, await codeFor(studio));
  studio.clock.now += HOUR - 1;
  expect(await studio.attempt(null, 'sendCode', { email: email.toUpperCase() })).toBe('too_many_codes');
  expect(await studio.attempt(null, 'sendCode', { email: addressOf('owner') })).toBe('ok');
  expect(studio.mailsTo('sub')).toHaveLength(5);
  studio.clock.now += 1;
  expect(await studio.attempt(null, 'sendCode', { email })).toBe('ok');
});
