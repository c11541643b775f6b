import { alertOf } from '../alerts/audience';
import type { ClassRequest } from '../model/requests';
import { type Change, deedOf, OPEN_TO_ALL } from './change';
import { vacate } from './claiming';
import { advance } from './clock';
import { type Viewer, whyOver } from './permissions';
import { withdraw } from './posting';

// What happens to requests when a person or a group goes.

export type Consequence = (request: ClassRequest, now: number) => Change | null;

const departed = (user_id: string): Viewer => ({ user_id, membership: null });

/** A class that ended just before the sweep reached it was taught, so it completes as usual. */
const whileLive =
  (consequence: Consequence): Consequence =>
  (request, now) =>
    whyOver(request, now) ? advance(request, now) : consequence(request, now);

function withoutPoster(before: ClassRequest): Change {
  const deed = deedOf('removed', before, departed(before.poster_id));
  if (before.status === 'claimed')
    return { before, after: { ...before, poster_left: true }, deed, alerts: [] };
  const after = { ...withdraw(before).after, ...OPEN_TO_ALL, poster_left: true };
  return { before, after, deed, alerts: [alertOf('poster_left', after, { admins: 'all' }, deed.user_id)] };
}

/** Leaves alone what the person has done since they were invited back, if they were. */
export const afterLeaving = (userId: string, rejoinedAt: number) =>
  whileLive((before) => {
    if (before.poster_id === userId)
      return before.created_at >= rejoinedAt || (before.poster_left && before.claimed_by)
        ? null
        : withoutPoster(before);
    if (
      before.claimed_by !== userId ||
      (before.claimed_at ?? 0) >= rejoinedAt ||
      before.flags.includes('removed')
    )
      return null;
    const after: ClassRequest = { ...before, flags: [...before.flags, 'removed'] };
    return {
      before,
      after,
      deed: deedOf('removed', before, departed(userId)),
      alerts: [alertOf('substitute_left', after, { poster: true }, userId)],
    };
  });

export const afterGroupDeletion = whileLive(withdraw);

export const afterAccountDeletion = (userId: string) =>
  whileLive((before, now) => {
    if (before.claimed_by === userId) return vacate(before, 'released', departed(userId), now);
    if (before.poster_id !== userId) return null;
    const { after, alerts } = withdraw(before);
    const orphaned = withoutPoster(after);
    return { ...orphaned, before, alerts: [...alerts, ...orphaned.alerts] };
  });

/** What a deleted account wrote about its classes, beyond what others' history needs. */
export const withoutPersonalNotes: Consequence = (before) => ({
  before,
  after: { ...before, handoff_state: 'erased', music: null, mat_orientation: null, notes: null },
  alerts: [],
});
