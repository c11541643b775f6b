import type { Cover } from '../../../domain/model/requests';
import { formatMoney } from '../../../domain/money';
import { earnings } from '../../../domain/reports';
import { plural } from '../../../domain/text';
import { DAY, HOUR, MINUTE } from '../../../domain/time';

export const NO_FIGURE = '–';

/** `$90.00 · €40.00`, or blank when none of the covers named its pay. */
export const formatEarnings = (covers: readonly Cover[]) =>
  earnings(covers)
    .map(({ pay_minor, currency }) => formatMoney(pay_minor, currency))
    .join(' · ');

export function formatWait(wait: number) {
  if (wait < 90 * MINUTE) return `${Math.max(1, Math.round(wait / MINUTE))} min`;
  return wait < 2 * DAY ? `${Math.round(wait / HOUR)} h` : plural(Math.round(wait / DAY), 'day');
}

/** Short enough to stand above a bar: `840`, `1.2k`, `38k`. */
export function formatRoughly(amount: number) {
  if (amount < 1000) return String(Math.round(amount));
  const [unit, suffix] = amount < 1e6 ? [1e3, 'k'] : [1e6, 'M'];
  return `${Number((amount / unit).toPrecision(2))}${suffix}`;
}
