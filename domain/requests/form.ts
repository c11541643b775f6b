import * as z from 'zod';
import type { Group } from '../model/groups';
import { payIn, payInput, plainAmount } from '../money';
import { dateIn, formatDate, instantOf, timeIn, zoneName } from '../time';
import {
  draftFieldsInput,
  FIELD_NAMES,
  type FieldName,
  type RequestFields,
  requestFieldsInput,
  startRefusal,
} from './fields';

/** A class as its form holds it. `starts_at` is the studio's wall clock: see `joinStart`. */
export type ClassText = Record<FieldName, string>;

/** What a typed time and a typed amount mean. */
export type Locality = Pick<Group, 'timezone' | 'currency'>;

/** Either half is blank until it is chosen. */
export const joinStart = (date: string, time: string) => (date || time ? `${date}T${time}` : '');

export function splitStart(start: string) {
  const [date = '', time = ''] = start.split('T');
  return { date, time };
}

export const describeSkippedTime = (date: string, zone: string) =>
  `The clocks go forward in ${zoneName(zone)} on ${formatDate(date, 'EEE d MMM')} and skip this start time.`;

type Known = { [Name in FieldName]?: RequestFields[Name] | null };

export function toText(known: Known, { timezone, currency }: Locality): ClassText {
  const { starts_at, pay_minor, level } = known;
  return {
    ...(Object.fromEntries(FIELD_NAMES.map((name) => [name, String(known[name] ?? '')])) as ClassText),
    level: level ?? 'all',
    starts_at: starts_at == null ? '' : joinStart(dateIn(starts_at, timezone), timeIn(starts_at, timezone)),
    pay_minor: pay_minor == null ? '' : plainAmount(pay_minor, currency),
  };
}

const USUAL_DURATION = 60;

/**
 * What a form for an unposted class opens with. An only group is chosen, but never in place of one that
 * was left: the door code would go to people it was not meant for.
 */
export function openingText(
  known: Known & { currency?: string | null },
  groups: readonly Group[],
  locality: Locality,
): ClassText {
  const group = groups.find(({ id }) => (known.group_id ? id === known.group_id : groups.length === 1));
  const { currency } = group ?? locality;
  const pay_minor = payIn(currency, { pay_minor: null, currency: null, ...known });
  return toText(
    { duration_min: USUAL_DURATION, ...known, group_id: group?.id, pay_minor },
    { ...locality, currency },
  );
}

/** Milliseconds, or a message that says what is wrong. Without `now`, a past time is fine. */
function readStart(start: string, zone: string, now?: number): number | string {
  const { date, time } = splitStart(start);
  if (!date || !time) return `Start time needs ${date ? 'a time' : time ? 'a date' : 'a date and a time'}.`;
  const at = instantOf(date, time, zone);
  if (at === null) return `${describeSkippedTime(date, zone)} Choose another.`;
  return (now === undefined ? null : startRefusal(at, now)?.message) ?? at;
}

const startInput = (zone: string, now?: number) =>
  z.string().transform((start, context) => {
    const at = readStart(start, zone, now);
    if (typeof at === 'number') return at;
    context.addIssue(at);
    return z.NEVER;
  });

/** The server's rules, with the start and the pay as people enter them. */
export const classFormInput = ({ timezone, currency }: Locality, now?: number) =>
  requestFieldsInput.extend({ starts_at: startInput(timezone, now), pay_minor: payInput(currency) });

/** A start that cannot be read yet is no fault in a draft, which keeps it as `partial_start`. */
export const draftFormInput = ({ timezone, currency }: Locality) =>
  draftFieldsInput.extend({
    starts_at: startInput(timezone).nullable().catch(null),
    pay_minor: payInput(currency),
  });

/** Fields as a callable takes them. */
export const toWire = <Fields extends { starts_at: number }>(fields: Fields) => ({
  ...(fields as Omit<Fields, 'starts_at'>),
  starts_at: new Date(fields.starts_at).toISOString(),
});

/** The part of `fields` whose text was changed, so that an edit leaves the rest alone. */
export const onlyChanged = <Fields extends Record<FieldName, unknown>>(
  fields: Fields,
  before: ClassText,
  after: ClassText,
) =>
  Object.fromEntries(
    FIELD_NAMES.filter((name) => before[name] !== after[name]).map((name) => [name, fields[name]]),
  ) as Partial<Pick<Fields, FieldName>>;
