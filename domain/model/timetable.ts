import * as z from 'zod';
import { requestSchema } from './requests';

/** `profiles/{uid}/studios/{id}`: a studio's address and door code, kept once for each group. */
export const studioSchema = z.object({
  id: z.string(),
  group_id: z.string(),
  name: z.string(),
  address: z.string().nullable(),
  door_code: z.string().nullable(),
  updated_at: z.number(),
});
export type Studio = z.infer<typeof studioSchema>;

/** `profiles/{uid}/savedClasses/{id}` */
export const savedClassSchema = requestSchema
  .pick({
    id: true,
    group_id: true,
    title: true,
    format: true,
    duration_min: true,
    level: true,
    expected_attendance: true,
    music: true,
    mat_orientation: true,
    notes: true,
    pay_minor: true,
    currency: true,
    updated_at: true,
  })
  .extend({
    studio_id: z.string(),
    /** 0 is Sunday. With `time`, it is read on the wall clock of the group's zone. */
    weekday: z.number(),
    time: z.string(),
    /** "I teach this every week": the class is on the timetable. */
    weekly: z.boolean(),
    regulars_notes: z.string().nullable(),
  });
export type SavedClass = z.infer<typeof savedClassSchema>;
