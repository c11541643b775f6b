import { useEffect, useMemo, useState } from 'react';
import type { Group, Membership } from '../../../domain/model/groups';
import { type Period, wholeMonth } from '../../../domain/periods';
import { dateIn, shiftDate } from '../../../domain/time';
import {
  boardFrom,
  groupCoversDuring,
  ownCoversDuring,
  paidMarksDuring,
  requestsDuring,
  talliesOf,
  totalTaught,
} from '../../repositories/reports';
import { liveRequestsBy, openRequestsFor } from '../../repositories/requests';
import { useServices } from '../../services';
import { selectUid } from '../slices/session';
import { useAppSelector } from '../store';
import { useTask } from './useAction';
import { useNow } from './useDevice';
import { type Live, useLive } from './useLive';

/** A report is ready only when every list that it adds up is. */
const together = (first: Live<unknown>, second: Live<unknown>) => ({
  status: first.status === 'ready' ? second.status : first.status,
  retry: first.retry,
});

/** The group's open and claimed requests, and those cancelled when their poster left. */
export function useBoardRequests(admin: Membership, { timezone }: Group) {
  // From yesterday, since a class can run past midnight.
  const from = shiftDate(dateIn(useNow(), timezone), -1);
  return useLive([openRequestsFor(admin), liveRequestsBy(admin), ...boardFrom(admin, from)]);
}

export function useGroupHistory(admin: Membership, period: Period) {
  const requests = useLive(requestsDuring(admin, period));
  const covers = useLive(groupCoversDuring(admin.group_id, period));
  return { requests: requests.items, covers: covers.items, ...together(requests, covers) };
}

export const useTallies = (groupId: string) => useLive(talliesOf(groupId));

export function useOwnCovers(period: Period) {
  const uid = useAppSelector(selectUid);
  const covers = useLive(ownCoversDuring(uid, period));
  const marks = useLive(paidMarksDuring(uid, period));
  const paidIds = useMemo(() => new Set(marks.items.map((mark) => mark.cover_id)), [marks.items]);
  return { covers: covers.items, paidIds, ...together(covers, marks) };
}

/**
 * Each month's pay in a currency, or with none its number of covers. It is read, not followed.
 */
export function useMonthlyTotals(months: readonly string[], currency: string | null) {
  const { backend } = useServices();
  const uid = useAppSelector(selectUid);
  const [known, setKnown] = useState<Record<string, number[]>>({});
  const key = [currency, ...months].join();
  const { run, error, offline } = useTask(async () => {
    const totals = await Promise.all(
      months.map((month) => totalTaught(backend, uid, wholeMonth(month), currency)),
    );
    setKnown((earlier) => ({ ...earlier, [key]: totals }));
  });
  useEffect(() => void run(), [run, key, offline]);
  return { totals: known[key], error: known[key] ? null : error, retry: run };
}
