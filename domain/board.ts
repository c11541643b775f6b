import type { ClassRequest } from './model/requests';
import { slotOf } from './requests/posting';
import { whyOver } from './requests/permissions';
import { standingOf } from './requests/wording';

/** A group's coming classes, soonest first, sorted by what an admin has to do about them. */
export function sortBoard(requests: readonly ClassRequest[], now: number) {
  // A request that has just changed can be in two lists for a moment.
  const latest = new Map(
    [...requests].sort((a, b) => a.updated_at - b.updated_at).map((each) => [each.id, each]),
  );
  const all = [...latest.values()].sort((a, b) => a.starts_at - b.starts_at);
  const live = all.filter((request) => !whyOver(request, now));
  const posted = new Set(live.map(slotOf));
  return {
    uncovered: live.filter(({ status }) => status === 'open'),
    flagged: live.filter((request) => standingOf(request).tone === 'attention'),
    covered: live.filter((request) => standingOf(request).tone === 'covered'),
    /** Cancelled when their poster left, and not yet posted again. */
    orphaned: all.filter(
      (each) =>
        each.status === 'cancelled' && each.poster_left && now < each.starts_at && !posted.has(slotOf(each)),
    ),
  };
}
