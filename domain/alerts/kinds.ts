import type { NotificationKind } from '../model/notifications';
import type { ClassRequest } from '../model/requests';

export type Priority = 'normal' | 'high';

interface KindRules {
  /** Its name in the alert preferences. A kind without one gets through every preference. */
  topic?: string;
  priority?: Priority;
  /** Several classes in one event make one alert. */
  gathers?: true;
  /** Delivery is dropped once the request is in none of these states. */
  mattersWhile: ClassRequest['status'][];
  /** Delivery is also dropped once the substitute confirms. */
  whileUnconfirmed?: true;
}

const OPEN_CLASSES = 'New requests';
const CLAIMS = 'Claims and confirmations';
const WARNINGS = 'Warnings about uncovered classes';
const REMINDERS = 'Reminders about my covers';

export const KINDS: Record<NotificationKind, KindRules> = {
  new_request: { topic: OPEN_CLASSES, gathers: true, mattersWhile: ['open'] },
  nudge: { topic: 'Requests that are still open', gathers: true, mattersWhile: ['open'] },
  sos: { priority: 'high', gathers: true, mattersWhile: ['open'] },
  claimed: { topic: CLAIMS, mattersWhile: ['claimed'] },
  confirmed: { topic: CLAIMS, mattersWhile: ['claimed'] },
  released: { mattersWhile: ['open'] },
  reopened: { mattersWhile: ['open', 'claimed', 'cancelled'] },
  cancelled: { mattersWhile: ['cancelled'] },
  edited: { mattersWhile: ['claimed'] },
  cant_make_it: { priority: 'high', mattersWhile: ['claimed'], whileUnconfirmed: true },
  substitute_left: { mattersWhile: ['claimed'] },
  poster_left: { topic: WARNINGS, gathers: true, mattersWhile: ['cancelled'] },
  uncovered: { topic: WARNINGS, mattersWhile: ['open'] },
  not_confirmed: { topic: WARNINGS, mattersWhile: ['claimed'], whileUnconfirmed: true },
  expired: { topic: WARNINGS, mattersWhile: ['expired'] },
  still_on: { topic: REMINDERS, mattersWhile: ['claimed'], whileUnconfirmed: true },
  reminder_ack: { topic: REMINDERS, mattersWhile: ['completed'] },
  no_show: { topic: REMINDERS, mattersWhile: ['completed'] },
  invite: { topic: 'Invites', mattersWhile: [] },
};

export const priorityOf = (kind: NotificationKind): Priority => KINDS[kind].priority ?? 'normal';
