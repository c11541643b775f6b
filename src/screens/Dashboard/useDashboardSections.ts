import { useMemo } from 'react';
import type { Invite } from '../../../domain/model/groups';
import type { CoverAck } from '../../../domain/model/people';
import type { Away } from '../../../domain/timetable/away';
import type { AnyClass } from '../../components/classLook';
import type { ListSection } from '../../components/common';
import { useDaySections } from '../../components/days';
import {
  selectAway,
  selectCalendarSync,
  selectDrafts,
  selectInvites,
  selectMyClasses,
  selectNextCover,
  selectPendingAcks,
  selectPressing,
  useAppSelector,
} from '../../store';

export type DashboardRow =
  | { key: string; item: AnyClass; underDay?: boolean }
  | { key: string; ack: CoverAck }
  | { key: string; invite: Invite }
  | { key: string; away: Away }
  | { key: 'calendar' };

const classRow = (item: AnyClass) => ({ key: item.id, item });

/** Each class shows once: as the next cover, as needing attention, or under its day. */
export function useDashboardSections(): ListSection<DashboardRow>[] {
  const classes = useAppSelector(selectMyClasses);
  const next = useAppSelector(selectNextCover);
  const troubled = useAppSelector(selectPressing);
  const acks = useAppSelector(selectPendingAcks);
  const invites = useAppSelector(selectInvites);
  const drafts = useAppSelector(selectDrafts);
  const periods = useAppSelector(selectAway);
  const calendarSync = useAppSelector(selectCalendarSync);
  const days = useDaySections(
    useMemo(
      () => classes.filter((item) => item !== next && !troubled.includes(item)),
      [classes, next, troubled],
    ),
  );

  return useMemo(() => {
    const attention = [
      ...troubled.filter((item) => item !== next).map(classRow),
      ...acks.map((ack) => ({ key: `ack/${ack.request_id}`, ack })),
      ...invites.map((invite) => ({ key: invite.id, invite })),
      ...drafts.map(classRow),
      ...(next && calendarSync !== 'on' && calendarSync !== 'off' ? [{ key: 'calendar' } as const] : []),
    ];
    return [
      { key: 'next', title: 'Your next cover', data: next ? [classRow(next)] : [] },
      {
        key: 'attention',
        title: 'Needs attention',
        tone: 'attention',
        count: attention.length,
        data: attention,
      },
      { key: 'away', title: 'Time off', data: periods.map((away) => ({ key: `away/${away.from}`, away })) },
      ...days.map((day) => ({
        ...day,
        data: day.data.map((item) => ({ ...classRow(item), underDay: true })),
      })),
    ];
  }, [next, troubled, acks, invites, drafts, calendarSync, periods, days]);
}
