import * as z from 'zod';
import { tidyFormats } from './formats';
import { LIMITS } from './limits';
import { oneLine, wholeCharacters } from './text';
import { isTimeZone } from './time';

// Each input's rules, declared once for the forms and the server.

export const idInput = z.uuid('That id is not a UUID.');
export const userIdInput = z.string().regex(/^[A-Za-z0-9-]{1,128}$/, 'That is not a person’s id.');

const tooLong = (label: string, max: number) => `${label} holds at most ${max} characters.`;

export const lineInput = (label: string, max: number = LIMITS.text) =>
  z
    .string(`${label} is required.`)
    .overwrite(oneLine)
    .min(1, `${label} is required.`)
    .max(max, tooLong(label, max));

export const paragraphInput = (label: string) =>
  z
    .string(`${label} must be text.`)
    .overwrite(wholeCharacters)
    .trim()
    .min(1, `${label} is required.`)
    .max(LIMITS.text, tooLong(label, LIMITS.text));

/** A whole number, or the digits of one as a text field holds them. */
export function wholeNumberInput(label: string, min: number, max: number, unit = '') {
  const message = `${label} must be a whole number between ${min} and ${max}${unit}.`;
  return z.preprocess(
    (value: number | string) =>
      typeof value === 'string' && /^\s*\d+\s*$/.test(value) ? Number(value) : value,
    z.int(message).min(min, message).max(max, message),
  );
}

/** Lets a field be left blank, which is stored as null. */
export const orBlank = <Schema extends z.ZodType>(schema: Schema) =>
  z.preprocess(
    (value: z.input<Schema> | string | null) => (typeof value === 'string' && !value.trim() ? null : value),
    schema.nullable(),
  );

export const normalizeEmail = (text: string) => text.trim().toLowerCase();

const notAnAddress = 'Enter an email address such as name@example.com.';
export const emailInput = z
  .string(notAnAddress)
  .overwrite(normalizeEmail)
  .max(254, notAnAddress)
  .pipe(z.email(notAnAddress));

export const passwordInput = z
  .string()
  .min(LIMITS.password, `Password needs ${LIMITS.password} characters or more.`);

const notACode = `The code has ${LIMITS.codeDigits} digits.`;
export const codeInput = z
  .string(notACode)
  .overwrite((text) => text.normalize('NFKC').replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${LIMITS.codeDigits}}$`), notACode);

export const displayNameInput = lineInput('Name', LIMITS.name);
export const groupNameInput = lineInput('Group name', LIMITS.name);
export const headStartInput = wholeNumberInput('Head start', 0, LIMITS.headStartMin, ' minutes');
export const timezoneInput = z
  .string('Choose a time zone.')
  .max(64)
  .refine(isTimeZone, 'Choose a time zone from the list.');

export const currencyInput = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'Currency is a three-letter code such as USD.');

/** Intl prints the name of a currency that exists, and echoes any other code. */
export const typedCurrencyInput = currencyInput.pipe(
  z
    .string()
    .refine(
      (currency) =>
        !new Intl.NumberFormat('en', { style: 'currency', currency, currencyDisplay: 'name' })
          .format(1)
          .includes(currency),
      'Currency is not a code that we know. Try one such as USD, EUR or GBP.',
    ),
);

export const formatsInput = z
  .array(z.string().overwrite(oneLine).max(LIMITS.format, tooLong('A format', LIMITS.format)))
  .transform(tidyFormats)
  .refine((formats) => formats.length <= LIMITS.formats, `Choose at most ${LIMITS.formats} formats.`);

/** A number as it is dialled: `+44 (0)20 7946-0000` becomes `+442079460000`. */
export const phoneInput = orBlank(
  z
    .string()
    .overwrite((text) => text.normalize('NFKC').replace(/\(0\)|[\s()./\p{Pd}\p{Cf}]/gu, ''))
    .regex(/^\+?\d{6,15}$/, 'Phone number needs 6 to 15 digits, and no letters.'),
);
