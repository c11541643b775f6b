import { randomInt } from 'node:crypto';
import * as logger from 'firebase-functions/logger';
import { LIMITS } from '../../../domain/limits';
import { refuse } from '../../../domain/refusals';
import { HOUR, MINUTE } from '../../../domain/time';
import { expiresAt } from '../data/collections';
import { transact } from '../data/reading';
import { linkTo } from '../pages/links';
import type { Action, Caller } from '../server';
import { codeFor, hashCode } from './codes';

/** Never looks the address up, so known and unknown ones get the same answer in the same time. */
export const sendCode: Action<'sendCode', Caller | null> = async (server, _caller, { email }) => {
  const code = String(randomInt(10 ** LIMITS.codeDigits)).padStart(LIMITS.codeDigits, '0');
  const hash = await hashCode(email, code);
  await transact(server, async (tx, now) => {
    const ref = codeFor(server.db, email);
    const sent = (await tx.get(ref)).data()?.sent.filter((at) => at > now - HOUR) ?? [];
    if (sent.length >= LIMITS.codesPerHour) refuse('too_many_codes');
    tx.set(ref, {
      hash,
      good_until: now + LIMITS.codeMinutes * MINUTE,
      tries: 0,
      sent: [...sent, now],
      ...expiresAt(now + HOUR),
    });
  });

  const link = linkTo(server.pagesUrl, `sign-in?${new URLSearchParams({ email, code }).toString()}`);
  const paragraphs = [
    `Your code is ${code}`,
    `Or open this link on your phone: ${link}`,
    `It works once, for ${LIMITS.codeMinutes} minutes. If you did not ask for it, ignore this email.`,
  ];
  try {
    await server.mail.send(email, 'Your Understudy code', paragraphs.join('\n\n'));
  } catch (error) {
    logger.error('Could not mail a code', error);
    refuse('mail_failed');
  }
};
