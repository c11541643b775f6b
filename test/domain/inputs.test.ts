import { describe, expect, test } from 'vitest';
import {
  codeInput,
  emailInput,
  formatsInput,
  phoneInput,
  timezoneInput,
  typedCurrencyInput,
} from '../../domain/inputs';
import { formatMoney, payInput, plainAmount } from '../../domain/money';

describe('pay', () => {
  test.each([
    ['45', 'USD', 4500],
    ['$45', 'USD', 4500],
    ['45,50', 'EUR', 4550],
    [' 45.5 € ', 'EUR', 4550],
    ['usd 19.99', 'USD', 1999],
    ['$45', 'CAD', 4500],
    ['1,200.50', 'USD', 120050],
    ['1.200,50', 'EUR', 120050],
    ['1 200', 'SEK', 120000],
    ['¥4,500', 'JPY', 4500],
    ['4.500', 'KWD', 4500],
    ['0', 'USD', 0],
    [' ', 'USD', null],
  ])('%j in %s is %j', (typed, currency, minor) => expect(payInput(currency).parse(typed)).toBe(minor));

  test.each([
    ['1,200', 'USD', /two ways.*1200 or 1,20/],
    ['€45', 'USD', /in USD/],
    ['45/hr', 'USD', /Leave out “\/hr”/],
    ['-5', 'USD', /such as 45/],
    ['40-50', 'USD', /such as 45/],
    ['45 50', 'USD', /such as 45/],
    ['lots', 'USD', /such as 45/],
    ['45.5', 'JPY', /no decimals/],
    ['99999999', 'USD', /too large/],
  ])('%j in %s is refused with its cause', (typed, currency, message) =>
    expect(payInput(currency).safeParse(typed).error.issues[0].message).toMatch(message),
  );

  test.each(['USD', 'JPY', 'KWD'])('in %s survives the edit form', (currency) =>
    expect(payInput(currency).parse(plainAmount(123456, currency))).toBe(123456),
  );

  test('is shown in its own currency', () =>
    expect([formatMoney(4550, 'EUR'), formatMoney(4500, 'JPY')]).toEqual(['€45.50', '¥4,500']));
});

test.each([
  [emailInput, '  Ann@Example.COM ', 'ann@example.com'],
  [codeInput, ' 0123 4567\n', '01234567'],
  [phoneInput, '+44 (0)20 7946-0000', '+442079460000'],
  [phoneInput, '\u202a(212) 555‑0100\u202c', '2125550100'],
  [phoneInput, '', null],
  [
    formatsInput,
    [' yoga', 'GROUP  FITNESS', 'Hot  Flow', 'hotflow', ''],
    ['Yoga', 'Group fitness', 'Hot Flow'],
  ],
])('typed input %# is read as clean input', (schema, typed, clean) =>
  expect(schema.parse(typed)).toEqual(clean),
);

test('only a named time zone is taken', () =>
  expect(
    ['Europe/Lisbon', 'UTC', 'Etc/GMT+5', 'Mars/Olympus', '+05:00', ''].filter(
      (zone) => timezoneInput.safeParse(zone).success,
    ),
  ).toEqual(['Europe/Lisbon', 'UTC', 'Etc/GMT+5']));

test('a mistyped currency is refused', () =>
  expect([' eur', 'JPY', 'UDS', '$', ''].map((code) => typedCurrencyInput.safeParse(code).data)).toEqual([
    'EUR',
    'JPY',
    undefined,
    undefined,
    undefined,
  ]));
