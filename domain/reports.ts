import Papa from 'papaparse';
import { groupBy } from './lists';
import type { ClassRequest, Cover } from './model/requests';
import { plainAmount } from './money';
import { timeIn } from './time';

/** Releases, cancellations and no-shows count for nothing. */
export const taught = (covers: readonly Cover[]) =>
  covers.filter((cover) => cover.status === 'completed').sort((a, b) => a.starts_at - b.starts_at);

/** `2027-03`, by the studio's date. */
export const monthOf = ({ date }: { date: string }) => date.slice(0, 7);

export interface Total {
  currency: string;
  pay_minor: number;
}

/** What the taught covers earned: one total for each currency. */
export const earnings = (covers: readonly Cover[]): Total[] =>
  [
    ...groupBy(
      taught(covers).filter((cover) => cover.pay_minor !== null),
      (cover) => cover.currency,
    ),
  ].map(([currency, paid]) => ({
    currency,
    pay_minor: paid.reduce((sum, cover) => sum + (cover.pay_minor ?? 0), 0),
  }));

function median(values: number[]) {
  const sorted = [...values].sort((a, b) => a - b);
  const low = sorted[Math.ceil(sorted.length / 2) - 1];
  const high = sorted[Math.floor(sorted.length / 2)];
  return low === undefined || high === undefined ? null : (low + high) / 2;
}

/** How the classes that are over turned out. Cancelled and coming ones are left out. */
export function coverage(requests: readonly ClassRequest[]) {
  const over = requests.filter(({ status }) => status === 'completed' || status === 'expired');
  const covered = over.filter(({ status, no_show }) => status === 'completed' && !no_show);
  return {
    covered: covered.length,
    uncovered: over.length - covered.length,
    share: over.length > 0 ? covered.length / over.length : null,
    /** Milliseconds from posting to the claim that held. */
    medianWait: median(
      covered.flatMap(({ claimed_at, created_at }) => (claimed_at === null ? [] : [claimed_at - created_at])),
    ),
  };
}

type Columns = Record<string, (cover: Cover) => string | number>;

const CLASS_COLUMNS: Columns = {
  Date: (cover) => cover.date,
  Time: (cover) => timeIn(cover.starts_at, cover.timezone),
  Studio: (cover) => cover.studio,
  Class: (cover) => cover.title,
  Format: (cover) => cover.format,
  Minutes: (cover) => cover.duration_min,
  'Covered for': (cover) => cover.poster_name,
  Pay: ({ pay_minor, currency }) => (pay_minor === null ? '' : plainAmount(pay_minor, currency)),
  Currency: (cover) => cover.currency,
};

/** Without it, Excel reads UTF-8 as a legacy code page and garbles accents. */
const BYTE_ORDER_MARK = '\uFEFF';

const toCsv = (covers: Cover[], columns: Columns) =>
  BYTE_ORDER_MARK +
  Papa.unparse(
    [Object.keys(columns), ...covers.map((cover) => Object.values(columns).map((cell) => cell(cover)))],
    { escapeFormulae: /^[=+\-@\t\r]/ },
  );

export const payrollCsv = (covers: readonly Cover[]) =>
  toCsv(
    taught(covers).sort((a, b) => a.user_name.localeCompare(b.user_name)),
    { Substitute: (cover) => cover.user_name, ...CLASS_COLUMNS },
  );

export const invoiceCsv = (covers: readonly Cover[], paidCoverIds: ReadonlySet<string>) =>
  toCsv(taught(covers), { ...CLASS_COLUMNS, Paid: (cover) => (paidCoverIds.has(cover.id) ? 'Yes' : 'No') });
