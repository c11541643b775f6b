import * as z from 'zod';
import { tidyFormat } from '../formats';
import { lineInput, orBlank, paragraphInput, wholeNumberInput } from '../inputs';
import { LIMITS } from '../limits';
import { LEVELS } from '../model/requests';
import { Refusal, REFUSALS } from '../refusals';
import { DAY } from '../time';

export const FIELD_LABELS = {
  group_id: 'Group',
  studio: 'Studio',
  address: 'Address',
  title: 'Class title',
  format: 'Format',
  starts_at: 'Start time',
  duration_min: 'Duration',
  level: 'Level',
  expected_attendance: 'Expected attendance',
  pay_minor: 'Pay',
  door_code: 'Door code',
  regulars_notes: 'Regulars notes',
  music: 'Music',
  mat_orientation: 'Mat orientation',
  notes: 'Notes',
} as const;
export type FieldName = keyof typeof FIELD_LABELS;
export const FIELD_NAMES = Object.keys(FIELD_LABELS) as FieldName[];

const fields = {
  group_id: z.uuid('Group is required.'),
  studio: lineInput(FIELD_LABELS.studio),
  address: paragraphInput(FIELD_LABELS.address),
  title: lineInput(FIELD_LABELS.title),
  format: lineInput(FIELD_LABELS.format, LIMITS.format).overwrite(tidyFormat),
  starts_at: z.iso
    .datetime({ offset: true, error: 'Start time needs a date, a time and a zone.' })
    .transform(Date.parse),
  duration_min: wholeNumberInput(
    FIELD_LABELS.duration_min,
    LIMITS.minDuration,
    LIMITS.maxDuration,
    ' minutes',
  ),
  level: z.enum(LEVELS, 'Level must be all, beginner, intermediate or advanced.'),
  expected_attendance: wholeNumberInput(FIELD_LABELS.expected_attendance, 0, LIMITS.attendance),
  pay_minor: z
    .int('Pay must be a whole number of minor units.')
    .min(0, 'Pay cannot be negative.')
    .max(LIMITS.payMinor, 'Pay is too large.'),
  door_code: paragraphInput(FIELD_LABELS.door_code),
  regulars_notes: paragraphInput(FIELD_LABELS.regulars_notes),
  music: paragraphInput(FIELD_LABELS.music),
  mat_orientation: paragraphInput(FIELD_LABELS.mat_orientation),
  notes: paragraphInput(FIELD_LABELS.notes),
};
type Fields = typeof fields;

const REQUIRED = ['group_id', 'studio', 'title', 'format', 'starts_at', 'duration_min'] as const;
const OPTIONAL = [
  'address',
  'expected_attendance',
  'pay_minor',
  'door_code',
  'regulars_notes',
  'music',
  'mat_orientation',
  'notes',
] as const;

type Blankable<Name extends FieldName> = z.ZodType<
  z.output<Fields[Name]> | null,
  z.input<Fields[Name]> | string | null
>;

const blankable = <Name extends FieldName>(names: readonly Name[]) =>
  Object.fromEntries(names.map((name) => [name, orBlank(fields[name])])) as { [N in Name]: Blankable<N> };

const blankByDefault = <Name extends FieldName>(names: readonly Name[]) =>
  Object.fromEntries(names.map((name) => [name, orBlank(fields[name]).default(null)])) as {
    [N in Name]: z.ZodDefault<Blankable<N>>;
  };

/** A class as it is posted. `starts_at` goes in as ISO 8601 and comes out as milliseconds. */
export const requestFieldsInput = z.object({
  ...fields,
  ...blankByDefault(OPTIONAL),
  level: fields.level.default('all'),
});
export type RequestFields = z.output<typeof requestFieldsInput>;

export const draftFieldsInput = requestFieldsInput.extend(blankByDefault(REQUIRED));

/** A field left out stays as it is; a blank one is cleared. */
export const editFieldsInput = z.object({ ...fields, ...blankable(OPTIONAL) }).partial();

/** The rules on a start that depend on the clock. */
export function startRefusal(startsAt: number, now: number): Refusal | null {
  if (startsAt <= now)
    return new Refusal('invalid', { fields: { starts_at: 'Start time must be in the future.' } });
  if (startsAt > now + LIMITS.daysAhead * DAY)
    return new Refusal('too_far_ahead', { fields: { starts_at: REFUSALS.too_far_ahead } });
  return null;
}
