import type { ClassRequest, Cover, Flag, History, HistoryEntry, Level } from '../model/requests';
import { FORMER_MEMBER } from '../text';

export const LEVEL_LABELS: Record<Level, string> = {
  all: 'All levels',
  beginner: 'Beginner',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
};

export interface Standing {
  tone: 'open' | 'covered' | 'sos' | 'attention' | 'over';
  label: string;
  /** Why it needs attention. */
  why?: string;
}

/** Gravest first. */
const FLAGGED: [Flag, label: string, why: string][] = [
  ['cant_make_it', 'Can’t make it', 'The substitute can’t make it.'],
  ['removed', 'Left the group', 'The substitute is no longer in the group and cannot see the handoff.'],
  ['changed', 'Changed', 'The class changed, and the substitute has not confirmed it yet.'],
];

const OVER = {
  cancelled: 'Cancelled',
  completed: 'Completed',
  expired: 'Not covered',
  no_show: "Didn't happen",
  released: 'Released',
  reopened: 'Reopened',
};

/** The badge of a request or a cover. Green always means that someone is coming. */
export function standingOf(item: ClassRequest | Cover): Standing {
  if (item.status === 'open')
    return item.sos ? { tone: 'sos', label: 'SOS' } : { tone: 'open', label: 'Open' };
  if (item.status !== 'claimed')
    return { tone: 'over', label: OVER['no_show' in item && item.no_show ? 'no_show' : item.status] };
  const flagged = FLAGGED.find(([flag]) => item.flags.includes(flag));
  if (flagged) return { tone: 'attention', label: flagged[1], why: flagged[2] };
  if (item.check_in === 'unanswered')
    return { tone: 'attention', label: 'Not confirmed', why: 'The substitute has not answered “Still on?”.' };
  return { tone: 'covered', label: item.check_in === 'confirmed' ? 'Confirmed' : 'Covered' };
}

const DEEDS: Record<HistoryEntry['kind'], string> = {
  claimed: 'claimed it and was given the handoff',
  released: 'released it',
  reopened: 'reopened it',
  edited: 'edited it',
  sos: 'sent an SOS',
  cant_make_it: 'can’t make it',
  confirmed: 'confirmed',
  removed: 'left the group',
  cancelled: 'cancelled it',
  no_show: 'marked that it didn’t happen',
};

export const describeHistoryEntry = (entry: HistoryEntry, { names }: History) =>
  `${names[entry.user_id] ?? FORMER_MEMBER} ${DEEDS[entry.kind]}`;
