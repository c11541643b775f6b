import * as z from 'zod';
import { LIMITS } from './limits';

const formatters = new Map<string, Intl.NumberFormat>();

function formatterOf(currency: string) {
  const formatter = formatters.get(currency) ?? new Intl.NumberFormat('en', { style: 'currency', currency });
  formatters.set(currency, formatter);
  return formatter;
}

const decimalsOf = (currency: string) => formatterOf(currency).resolvedOptions().maximumFractionDigits ?? 2;

const toMajor = (minor: number, currency: string) => minor / 10 ** decimalsOf(currency);

export const formatMoney = (minor: number, currency: string) =>
  formatterOf(currency).format(toMajor(minor, currency));

/** `45.50`, for a form field or a spreadsheet. */
export const plainAmount = (minor: number, currency: string) =>
  toMajor(minor, currency).toFixed(decimalsOf(currency));

function signsOf(currency: string) {
  const narrow = new Intl.NumberFormat('en', {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
  });
  return [currency, narrow.format(0), formatMoney(0, currency)].map((text) =>
    text.replace(/[\d\s.]/g, '').toUpperCase(),
  );
}

/** Minor units, or a message that says what is wrong. */
function readPay(text: string, currency: string): number | string {
  const [, before = '', digits, after = ''] =
    /^([^\d.,-]*)([\d.,]*\d[\d.,]*)([^\d.,-]*)$/.exec(
      text.normalize('NFKC').replace(/[\s'’](?=\d{3})|(?<!\d)\s|\s(?!\d)/g, ''),
    ) ?? [];
  if (!digits) return 'Pay must be an amount such as 45 or 45.50.';
  const foreign = [before, after].find((sign) => sign && !signsOf(currency).includes(sign.toUpperCase()));
  if (foreign) return `Pay is in ${currency}, this group’s currency. Leave out “${foreign}”.`;

  const decimals = decimalsOf(currency);
  if (decimals > 0 && decimals < 3 && /^\d+[.,]\d{3}$/.test(digits))
    return `Pay of ${digits} can be read two ways. Write ${digits.replace(/\D/, '')} or ${digits.slice(0, decimals - 3)}.`;

  const amount = new RegExp(
    `^(\\d*|\\d{1,3}(?:,\\d{3})+|\\d{1,3}(?:\\.\\d{3})+)(?:[.,](\\d{0,${decimals}}))?$`,
  ).exec(digits);
  if (!amount) return `Pay in ${currency} has ${decimals > 0 ? `at most ${decimals}` : 'no'} decimals.`;
  const [, whole = '', fraction = ''] = amount;
  const minor = Number(whole.replace(/\D/g, '') + fraction.padEnd(decimals, '0'));
  return minor > LIMITS.payMinor ? 'Pay is too large.' : minor;
}

/** Pay as people type it (`45`, `$45`, `45,50`), to minor units. Blank is null, not 0. */
export const payInput = (currency: string) =>
  z.string().transform((text, context) => {
    const pay = text.trim() ? readPay(text, currency) : null;
    if (typeof pay !== 'string') return pay;
    context.addIssue(pay);
    return z.NEVER;
  });

/** Pay that was named in another currency is dropped, never read as this one. */
export const payIn = (
  currency: string | undefined,
  named: { pay_minor: number | null; currency: string | null },
) => ((named.currency ?? currency) === currency ? named.pay_minor : null);
