import * as z from 'zod';

export const LEVELS = ['all', 'beginner', 'intermediate', 'advanced'] as const;
export type Level = (typeof LEVELS)[number];

const optionalText = z.string().nullable();
const optionalNumber = z.number().nullable();

/** `requests/{id}`, once published. It holds no secret: those are in the handoff. */
export const requestSchema = z.object({
  id: z.string(),
  group_id: z.string(),
  poster_id: z.string(),
  poster_name: z.string(),
  studio: z.string(),
  address: optionalText,
  title: z.string(),
  format: z.string(),
  starts_at: z.number(),
  duration_min: z.number(),
  timezone: z.string(),
  /** The studio's date of the class, by which reports select. */
  date: z.string(),
  level: z.enum(LEVELS),
  expected_attendance: optionalNumber,
  music: optionalText,
  mat_orientation: optionalText,
  notes: optionalText,
  pay_minor: optionalNumber,
  currency: z.string(),
  status: z.enum(['open', 'claimed', 'cancelled', 'completed', 'expired']),
  phase: z.enum(['priority', 'all']),
  /** When a running head start ends. */
  opens_at: optionalNumber,
  /** Who was alerted at the start of a running head start. */
  alerted_early: z.array(z.string()),
  sos: z.boolean(),
  sos_at: optionalNumber,
  claimed_by: optionalText,
  claimer_name: optionalText,
  claimed_at: optionalNumber,
  cover_id: optionalText,
  /** Why the claim needs attention. Empty when someone is surely coming. */
  flags: z.array(z.enum(['changed', 'cant_make_it', 'removed'])),
  /** Where "Still on?" stands. */
  check_in: z.enum(['asked', 'confirmed', 'unanswered']).nullable(),
  /** A completed class that "Didn't happen". */
  no_show: z.boolean(),
  /** The poster left the group, or was removed, while the request was open or claimed. */
  poster_left: z.boolean(),
  /** `closed` shuts the claimer out; `erased` means that the handoff is gone. */
  handoff_state: z.enum(['open', 'closed', 'erased']),
  revision: z.number(),
  /** Nudges, warnings and "Still on?" up to this time are sent or skipped. */
  chased_until: z.number(),
  /** When the sweep next has work on this request. */
  due_at: optionalNumber,
  /** When it was published. */
  created_at: z.number(),
  updated_at: z.number(),
});
export type ClassRequest = z.infer<typeof requestSchema>;
export type Flag = ClassRequest['flags'][number];

/** `requests/{id}`, before it is published. */
export const draftSchema = requestSchema
  .pick({
    id: true,
    poster_id: true,
    address: true,
    level: true,
    expected_attendance: true,
    music: true,
    mat_orientation: true,
    notes: true,
    pay_minor: true,
    updated_at: true,
  })
  .extend({
    status: z.literal('draft'),
    group_id: optionalText,
    studio: optionalText,
    title: optionalText,
    format: optionalText,
    starts_at: optionalNumber,
    /** What the form held, where that is not yet a start: a date with no time, say. */
    partial_start: optionalText.default(null),
    duration_min: optionalNumber,
    currency: optionalText.default(null),
  });
export type Draft = z.infer<typeof draftSchema>;

export const storedRequestSchema = z.discriminatedUnion('status', [requestSchema, draftSchema]);

/** `requests/{id}/private/handoff` */
export const handoffSchema = z.object({ door_code: optionalText, regulars_notes: optionalText });
export type Handoff = z.infer<typeof handoffSchema>;

/** `requests/{id}/private/contact`, present while the request is claimed. */
export const contactSchema = z.object({ poster_phone: optionalText, claimer_phone: optionalText });
export type Contact = z.infer<typeof contactSchema>;

const historyEntrySchema = z.object({
  kind: z.enum([
    'claimed',
    'released',
    'reopened',
    'edited',
    'sos',
    'cant_make_it',
    'confirmed',
    'removed',
    'cancelled',
    'no_show',
  ]),
  user_id: z.string(),
  at: z.number(),
  /** The revision that the person acted on. */
  revision: z.number(),
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

/** `requests/{id}/private/history`, present once something has happened since posting. */
export const historySchema = z.object({
  entries: z.array(historyEntrySchema),
  people: z.array(z.string()),
  names: z.record(z.string(), z.string()),
});
export type History = z.infer<typeof historySchema>;

/** What a cover copies from its request, and keeps current while the claim lasts. */
export const coveredClassSchema = requestSchema.pick({
  group_id: true,
  poster_id: true,
  poster_name: true,
  studio: true,
  address: true,
  title: true,
  format: true,
  starts_at: true,
  duration_min: true,
  timezone: true,
  date: true,
  pay_minor: true,
  currency: true,
  flags: true,
  check_in: true,
  revision: true,
  claimed_at: true,
});

/** `covers/{id}`: one for each claim, so one person can have several for a request. */
export const coverSchema = coveredClassSchema.extend({
  id: z.string(),
  request_id: z.string(),
  user_id: z.string(),
  user_name: z.string(),
  status: z.enum(['claimed', 'completed', 'no_show', 'released', 'reopened', 'cancelled']),
});
export type Cover = z.infer<typeof coverSchema>;
