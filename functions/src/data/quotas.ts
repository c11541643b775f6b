import * as z from 'zod';
import { LIMITS } from '../../../domain/limits';
import { refuse } from '../../../domain/refusals';
import { dateIn } from '../../../domain/time';
import { collection } from './collections';

const quotaSchema = z.object({
  day: z.string(),
  requests: z.number(),
  invites: z.number(),
  reports: z.number(),
});
type Quota = z.infer<typeof quotaSchema>;

/** What each person has sent today, by UTC. */
export const quotas = collection('quotas', quotaSchema);

export function spend(
  quota: Quota | undefined,
  kind: 'requests' | 'invites' | 'reports',
  count: number,
  now: number,
): Quota {
  const day = dateIn(now, 'UTC');
  const today = quota?.day === day ? quota : { day, requests: 0, invites: 0, reports: 0 };
  if (today[kind] + count > LIMITS[`${kind}PerDay`]) refuse(`too_many_${kind}`);
  return { ...today, [kind]: today[kind] + count };
}
