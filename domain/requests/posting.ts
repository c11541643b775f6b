import { type Alert, alertOf } from '../alerts/audience';
import { headStartEnd, headStartFor } from '../eligibility';
import { unique } from '../lists';
import type { Group, Membership } from '../model/groups';
import type { ClassRequest, Flag, Handoff } from '../model/requests';
import { enforce, REFUSALS, refuse } from '../refusals';
import { matchKey } from '../text';
import { dateIn } from '../time';
import { type Change, deedOf, OPEN_TO_ALL, requireRevision, UNCLAIMED } from './change';
import { FIELD_LABELS, FIELD_NAMES, type FieldName, type RequestFields, startRefusal } from './fields';
import { type Viewer, whyNotCancel, whyNotEdit, whyNotSos } from './permissions';

export interface Posting extends RequestFields {
  request_id: string;
  sos: boolean;
}

/** Two of a poster's requests with the same slot are the same class. */
export const slotOf = ({ studio, title, starts_at }: Pick<ClassRequest, 'studio' | 'title' | 'starts_at'>) =>
  [matchKey(studio), matchKey(title), starts_at].join(' ');

/** Asks eligible members to take the class, at high priority once it is an SOS. */
export const callOut = (request: ClassRequest, to: Alert['to'] = {}) =>
  alertOf(request.sos ? 'sos' : 'new_request', request, { eligible: 'all', ...to }, request.poster_id);

function requireStart(startsAt: number, now: number) {
  const refusal = startRefusal(startsAt, now);
  if (refusal) throw refusal;
}

export function publish(posting: Posting, group: Group, poster: Membership, now: number): Change {
  const { request_id, door_code, regulars_notes, ...fields } = posting;
  requireStart(fields.starts_at, now);
  const headStart = fields.sos ? null : headStartFor(group, { ...fields, poster_id: poster.user_id }, now);
  const after: ClassRequest = {
    ...fields,
    ...UNCLAIMED,
    ...(headStart
      ? { phase: 'priority', opens_at: headStart.until, alerted_early: headStart.userIds }
      : OPEN_TO_ALL),
    id: request_id,
    poster_id: poster.user_id,
    poster_name: poster.display_name,
    timezone: group.timezone,
    date: dateIn(fields.starts_at, group.timezone),
    currency: group.currency,
    status: 'open',
    sos_at: fields.sos ? now : null,
    no_show: false,
    poster_left: false,
    handoff_state: 'open',
    revision: 0,
    chased_until: now,
    due_at: null,
    created_at: now,
    updated_at: now,
  };
  const alerts = [callOut(after, headStart ? { only: headStart.userIds } : {})];
  return { before: null, after, alerts, handoff: { door_code, regulars_notes } };
}

export const changedFields = (current: RequestFields, wanted: Partial<RequestFields>) =>
  FIELD_NAMES.filter((name) => wanted[name] !== undefined && wanted[name] !== current[name]);

/** What the substitute agreed to, along with the studio. */
const TERMS: FieldName[] = ['starts_at', 'duration_min', 'pay_minor'];

export function edit(
  before: ClassRequest,
  handoff: Handoff,
  wanted: Partial<RequestFields> & { revision: number },
  viewer: Viewer,
  now: number,
): Change | null {
  const changed = changedFields({ ...before, ...handoff }, wanted);
  const reason = whyNotEdit(before, viewer, now);
  if (changed.length === 0 && reason !== 'not_poster') return null;
  enforce(reason);
  requireRevision(before, wanted.revision);

  const patch: Partial<RequestFields> = Object.fromEntries(changed.map((name) => [name, wanted[name]]));
  const { door_code, regulars_notes, ...edited } = { ...before, ...handoff, ...patch };
  const differs = (name: 'studio' | 'format') => matchKey(edited[name]) !== matchKey(before[name]);
  if (patch.group_id) refuse('group_fixed', { fields: { group_id: REFUSALS.group_fixed } });
  if (before.claimed_by && differs('format'))
    refuse('format_fixed', { fields: { format: REFUSALS.format_fixed } });

  let after: ClassRequest = { ...edited, revision: before.revision + 1 };
  const alerts: Alert[] = [];
  if (changed.includes('starts_at')) {
    requireStart(after.starts_at, now);
    const opens_at = before.opens_at && headStartEnd(before.opens_at, after.starts_at, now);
    after = {
      ...after,
      opens_at,
      date: dateIn(after.starts_at, after.timezone),
      chased_until: now,
      check_in: null,
    };
    if (before.opens_at && !opens_at) {
      after = { ...after, ...OPEN_TO_ALL };
      alerts.push(callOut(after, { except: before.alerted_early }));
    }
  }
  // During a head start they are told when it ends, with everyone else.
  if (differs('format') && before.phase === 'all')
    alerts.push(callOut(after, { except_format: before.format }));
  if (before.claimed_by) {
    if (differs('studio') || TERMS.some((name) => changed.includes(name)))
      after = { ...after, flags: unique<Flag>([...after.flags, 'changed']) };
    alerts.push(
      alertOf(
        'edited',
        after,
        { substitute: before.claimed_by },
        viewer.user_id,
        changed.map((name) => FIELD_LABELS[name]),
      ),
    );
  }
  return {
    before,
    after,
    alerts,
    deed: deedOf('edited', before, viewer),
    handoff: { door_code, regulars_notes },
  };
}

export function raiseSos(before: ClassRequest, viewer: Viewer, now: number): Change | null {
  const reason = whyNotSos(before, viewer, now);
  if (before.sos && reason !== 'not_poster') return null;
  enforce(reason);
  const after = { ...before, ...OPEN_TO_ALL, sos: true, sos_at: now };
  return { before, after, alerts: [callOut(after)], deed: deedOf('sos', before, viewer) };
}

export function withdraw(before: ClassRequest): Change {
  const after: ClassRequest = {
    ...before,
    ...UNCLAIMED,
    status: 'cancelled',
    opens_at: null,
    alerted_early: [],
  };
  const alerts = before.claimed_by ? [alertOf('cancelled', after, { substitute: before.claimed_by })] : [];
  return { before, after, alerts };
}

export function cancel(before: ClassRequest, viewer: Viewer, now: number): Change | null {
  const reason = whyNotCancel(before, viewer, now);
  if (reason === 'cancelled') return null;
  enforce(reason);
  return { ...withdraw(before), deed: deedOf('cancelled', before, viewer) };
}
