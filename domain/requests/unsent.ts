import * as z from 'zod';
import type { Studio } from '../model/timetable';
import { findStudio, STUDIO_FIELDS } from '../timetable/saving';
import type { ClassText } from './form';

const value = z.union([z.string(), z.boolean(), z.null()]);

/** What was changed in a form that has not been sent. */
export const unsentChangesSchema = z.array(
  z.object({ field: z.string(), from: value, to: value, fromStudio: z.boolean() }),
);
type Changes = z.infer<typeof unsentChangesSchema>;
type Values = ClassText & Record<string, z.infer<typeof value>>;

export function changesIn(values: Values, initial: Values, studios: readonly Studio[]): Changes {
  const studio = findStudio(studios, values);
  return Object.entries(values)
    .filter(([field, to]) => to !== initial[field])
    .map(([field, to]) => ({
      field,
      from: initial[field] ?? null,
      to,
      fromStudio: STUDIO_FIELDS.some((name) => name === field && studio?.[name] === to),
    }));
}

/** An old change never undoes a newer one, and what came from a studio is taken from it afresh. */
export function withChanges<Form extends Values>(
  initial: Form,
  changes: Changes,
  studios: readonly Studio[],
): Form {
  const standing = changes.filter(({ field, from }) => initial[field] === from);
  const values = { ...initial, ...Object.fromEntries(standing.map(({ field, to }) => [field, to])) };
  const studio = findStudio(studios, values);
  if (!studio) return values;
  const followed = STUDIO_FIELDS.filter((name) =>
    standing.some(({ field, fromStudio }) => fromStudio && field === name),
  );
  return { ...values, ...Object.fromEntries(followed.map((name) => [name, studio[name] ?? ''])) };
}
