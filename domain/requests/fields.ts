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

const required = {
  group_id: z.uuid('Group is required.'),
  studio: lineInput(FIELD_LABELS.studio),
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
};

const blank = <Schema extends z.ZodType>(schema: Schema) => orBlank(schema).default(null);

const optional = {
  level: z.enum(LEVELS, 'Level must be all, beginner, intermediate or advanced.').default('all'),
  address: blank(paragraphInput(FIELD_LABELS.address)),
  expected_attendance: blank(wholeNumberInput(FIELD_LABELS.expected_attendance, 0, LIMITS.attendance)),
  pay_minor: blank(
    z
      .int('Pay must be a whole number of minor units.')
      .min(0, 'Pay cannot be negative.')
      .max(LIMITS.payMinor, 'Pay is too large.'),
  ),
  door_code: blank(paragraphInput(FIELD_LABELS.door_code)),
  regulars_notes: blank(paragraphInput(FIELD_LABELS.regulars_notes)),
  music: blank(paragraphInput(FIELD_LABELS.music)),
  mat_orientation: blank(paragraphInput(FIELD_LABELS.mat_orientation)),
  notes: blank(paragraphInput(FIELD_LABELS.notes)),
};

/** A class as it is posted. `starts_at` goes in as ISO 8601 and comes out as milliseconds. */
export const requestFieldsInput = z.object({ ...required, ...optional });
export type RequestFields = z.output<typeof requestFieldsInput>;

export const draftFieldsInput = requestFieldsInput.extend({
  group_id: blank(required.group_id),
  studio: blank(required.studio),
  title: blank(required.title),
  format: blank(required.format),
  starts_at: blank(required.starts_at),
  duration_min: blank(required.duration_min),
});

const withoutDefaults = Object.fromEntries(
  Object.entries(optional).map(([name, field]) => [name, field.unwrap()]),
) as {
  [Name in keyof typeof optional]: ReturnType<(typeof optional)[Name]['unwrap']>;
};

/** A field left out stays as it is; a blank one is cleared. */
export const editFieldsInput = z.object({ ...required, ...withoutDefaults }).partial();

/** The rules on a start that depend on the clock. */
export function startRefusal(startsAt: number, now: number): Refusal | null {
  if (startsAt <= now)
    return new Refusal('invalid', { fields: { starts_at: 'Start time must be in the future.' } });
  if (startsAt > now + LIMITS.daysAhead * DAY)
    return new Refusal('too_far_ahead', { fields: { starts_at: REFUSALS.too_far_ahead } });
  return null;
}
