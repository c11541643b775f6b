import { useMemo, useState } from 'react';
import { LIMITS } from '../../../domain/limits';
import { chunks } from '../../../domain/lists';
import { describeRefusal, type RefusalDetails } from '../../../domain/refusals';
import { describeSkippedTime } from '../../../domain/requests/form';
import { countClasses } from '../../../domain/text';
import { awayBetween, MAX_AWAY_PERIODS, withAway } from '../../../domain/timetable/away';
import {
  findPosted,
  isTimed,
  type Occurrence,
  occurrencesBetween,
} from '../../../domain/timetable/occurrences';
import {
  selectAway,
  selectOwnClasses,
  selectPostedRequests,
  useAction,
  useAppSelector,
  useNow,
  useReader,
} from '../../store';
import { usePostings } from './usePostings';

export interface TimeOffRow {
  occurrence: Occurrence;
  /** Why it cannot be ticked, or why it was refused. */
  note: string | undefined;
  locked: boolean;
  ticked: boolean;
}

/** The weekly classes between two dates, and the work of posting the ticked ones that are still missing. */
export function useTimeOff(first: string, last: string) {
  const now = useNow();
  const { timezone } = useReader();
  const classes = useAppSelector(selectOwnClasses);
  const own = useAppSelector(selectPostedRequests);
  const periods = useAppSelector(selectAway);
  const publish = useAction('publishRequests');
  const saveProfile = useAction('saveProfile');
  const postingOf = usePostings();
  const [unticked, setUnticked] = useState<Record<string, boolean>>({});
  const [answers, setAnswers] = useState<Record<string, RefusalDetails | 'posted'>>({});
  const [progress, setProgress] = useState<{ done: number; total: number }>();
  const [error, setError] = useState<string | null>(null);

  const occurrences = useMemo(
    () => (first ? occurrencesBetween(classes, first, last, now) : []),
    [classes, first, last, now],
  );

  const rows = occurrences.map((occurrence): TimeOffRow => {
    const { key, date, taught } = occurrence;
    const answer = answers[key];
    const locked = (note: string) => ({ occurrence, note, locked: true, ticked: false });
    if (!isTimed(occurrence))
      return locked(`${describeSkippedTime(date, taught.group.timezone)} Post it by itself.`);
    if (answer === 'posted' || findPosted(occurrence, own)) return locked('Posted');
    return { occurrence, note: answer && describeRefusal(answer), locked: false, ticked: !unticked[key] };
  });
  const wanted = rows
    .filter(({ ticked }) => ticked)
    .map(({ occurrence }) => occurrence)
    .filter(isTimed);

  /** Resolves to what went wrong, if anything did. */
  async function sendAll(): Promise<string | null> {
    const away = withAway(periods, awayBetween(first, last, timezone), now);
    if (away.length > MAX_AWAY_PERIODS)
      return `You can plan at most ${MAX_AWAY_PERIODS} periods of time off. End one first.`;
    let done = 0;
    for (const batch of chunks(wanted, LIMITS.classesPerPost)) {
      const outcome = await publish.run({ classes: batch.map(postingOf) });
      if (!outcome.ok) return outcome.message;
      const results = batch.map((occurrence) => {
        const refusal = outcome.value.refused[postingOf(occurrence).request_id];
        return [occurrence.key, refusal && refusal.reason !== 'duplicate' ? refusal : 'posted'] as const;
      });
      done += results.filter(([, answer]) => answer === 'posted').length;
      setAnswers((earlier) => ({ ...earlier, ...Object.fromEntries(results) }));
      setProgress({ done, total: wanted.length });
    }
    if (done < wanted.length)
      return `${countClasses(wanted.length - done)} could not be posted. The list says why.`;
    const outcome = await saveProfile.run({ away });
    return outcome.ok ? null : outcome.message;
  }

  async function post() {
    setError(null);
    setProgress({ done: 0, total: wanted.length });
    const problem = await sendAll();
    setProgress(undefined);
    setError(problem);
    return problem === null;
  }

  const tick = ({ key }: Occurrence, ticked: boolean) => setUnticked({ ...unticked, [key]: !ticked });

  return {
    rows,
    count: wanted.length,
    tick,
    post,
    progress,
    action: { error, pending: progress !== undefined, offline: publish.offline },
  };
}
