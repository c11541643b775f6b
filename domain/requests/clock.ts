import { type Alert, alertOf } from '../alerts/audience';
import type { ClassRequest } from '../model/requests';
import { DAY, endOf, HOUR } from '../time';
import { type Change, OPEN_TO_ALL } from './change';
import { handoffClosesAt } from './permissions';
import { callOut } from './posting';

// What the passing of time does to a request. Marks are hours before the class.

const NUDGES = [48, 12];
const WARNINGS = [24, 3];
const ASK = [24];
const ANSWER_BY = [12];

const erasesAt = (request: ClassRequest) => endOf(request) + 30 * DAY;

const marksAhead = (request: ClassRequest, hours: number[]) =>
  hours.map((before) => request.starts_at - before * HOUR).filter((at) => at > request.chased_until);

const reached = (request: ClassRequest, hours: number[], now: number) =>
  marksAhead(request, hours).some((at) => at <= now);

/** When `advance` will next have something to do. */
export function nextDue(request: ClassRequest): number | null {
  if (request.status === 'open')
    return Math.min(request.opens_at ?? request.starts_at, ...marksAhead(request, [...NUDGES, ...WARNINGS]));
  if (request.status === 'claimed')
    return Math.min(endOf(request), ...marksAhead(request, request.check_in === 'asked' ? ANSWER_BY : ASK));
  if (request.handoff_state === 'erased') return null;
  return request.claimed_by && request.handoff_state === 'open'
    ? handoffClosesAt(request)
    : erasesAt(request);
}

type Step = Omit<Change, 'before'>;

function whileOpen(before: ClassRequest, now: number): Step {
  const overseers: Alert['to'] = { poster: true, admins: 'all' };
  if (now >= before.starts_at) {
    const after: ClassRequest = { ...before, ...OPEN_TO_ALL, status: 'expired' };
    return { after, alerts: [alertOf('expired', after, overseers)] };
  }
  const opens = before.opens_at !== null && now >= before.opens_at;
  const after = opens ? { ...before, ...OPEN_TO_ALL } : before;
  const alerts: Alert[] = [];
  if (opens) alerts.push(callOut(after, { except: before.alerted_early }));
  if (reached(before, NUDGES, now))
    alerts.push(
      alertOf('nudge', after, { eligible: 'unpassed', ...(opens && { only: before.alerted_early }) }),
    );
  if (reached(before, WARNINGS, now)) alerts.push(alertOf('uncovered', after, overseers));
  return { after, alerts };
}

function whileClaimed(before: ClassRequest, now: number): Step {
  const substitute = before.claimed_by;
  const no_show = before.flags.includes('cant_make_it');
  if (now >= endOf(before))
    return {
      after: { ...before, status: 'completed', no_show, flags: [] },
      alerts: no_show ? [] : [alertOf('reminder_ack', before, { substitute })],
    };
  const worthAsking = now < before.starts_at && !no_show && !before.flags.includes('removed');
  if (worthAsking && reached(before, ASK, now))
    return { after: { ...before, check_in: 'asked' }, alerts: [alertOf('still_on', before, { substitute })] };
  if (worthAsking && before.check_in === 'asked' && reached(before, ANSWER_BY, now))
    return {
      after: { ...before, check_in: 'unanswered' },
      alerts: [alertOf('not_confirmed', before, { poster: true }, substitute)],
    };
  return { after: before, alerts: [] };
}

function handoffStateAt(request: ClassRequest, now: number): ClassRequest['handoff_state'] {
  if (request.handoff_state === 'erased' || now >= erasesAt(request)) return 'erased';
  return now >= handoffClosesAt(request) ? 'closed' : request.handoff_state;
}

/** Brings a request up to `now`, however long it has waited. Null when nothing is due. */
export function advance(before: ClassRequest, now: number): Change | null {
  if (before.due_at === null || now < before.due_at) return null;
  let step: Step = { after: before, alerts: [] };
  if (before.status === 'open') step = whileOpen(before, now);
  if (before.status === 'claimed') step = whileClaimed(before, now);
  return {
    before,
    alerts: step.alerts,
    after: { ...step.after, chased_until: now, handoff_state: handoffStateAt(before, now) },
  };
}
