import type { ClassRequest, Cover, Draft } from '../../domain/model/requests';
import { type Standing, standingOf } from '../../domain/requests/wording';
import { formatMoment, type Reader } from '../../domain/time';
import { isCover } from '../store';
import type { Tone } from '../theme';
import type { ClassBadge } from './ClassSummary';

export type AnyClass = ClassRequest | Cover | Draft;

const LOOKS: Record<Standing['tone'], Omit<ClassBadge, 'label'>> = {
  open: { tone: 'neutral' },
  over: { tone: 'neutral' },
  covered: { tone: 'covered', icon: 'covered' },
  sos: { tone: 'danger', icon: 'sos' },
  attention: { tone: 'attention', icon: 'warning' },
};

export function badgeOf(item: AnyClass): ClassBadge {
  if (item.status === 'draft') return { label: 'Draft', icon: 'draft' };
  const { tone, label } = standingOf(item);
  return { ...LOOKS[tone], label };
}

/** Who asks and who covers, as the person `uid` would say it. */
export function describePeople(item: AnyClass, uid: string): string {
  if (item.status === 'draft') return 'Only you can see this';
  const [substituteId, substitute] = isCover(item)
    ? [item.user_id, item.user_name]
    : [item.claimed_by, item.claimer_name];
  const mine = item.poster_id === uid;
  if (substituteId === uid)
    return `${item.status === 'claimed' ? 'You cover for' : 'For'} ${item.poster_name}`;
  if (!substitute) return mine ? 'Your request' : `Posted by ${item.poster_name}`;
  if (!mine) return `${substitute} for ${item.poster_name}`;
  return `${standingOf(item).tone === 'covered' ? 'Covered' : 'Claimed'} by ${substitute}`;
}

function askOfSubstitute({ flags, check_in }: Pick<Cover, 'flags' | 'check_in'>) {
  if (flags.includes('cant_make_it')) return 'You said you can’t make it. The poster and admins were told.';
  if (flags.includes('removed')) return 'You are no longer in this group. Teach the class, or release it.';
  if (flags.includes('changed')) return 'The time, studio or pay changed. Confirm it, or release the class.';
  return check_in === 'asked' || check_in === 'unanswered' ? 'Still on? Please confirm.' : undefined;
}

/** What the badge alone does not say. */
export function noteOf(item: AnyClass, uid: string, reader: Reader) {
  const note = (icon: 'timer' | 'warning', tone: Tone, text?: string) => (text ? { icon, tone, text } : null);
  if (item.status === 'open' && item.opens_at !== null)
    return note('timer', 'accent', `Head start: opens to everyone ${formatMoment(item.opens_at, reader)}`);
  if (item.status !== 'claimed') return null;
  const held = (isCover(item) ? item.user_id : item.claimed_by) === uid;
  return note('warning', 'attention', held ? askOfSubstitute(item) : standingOf(item).why);
}
