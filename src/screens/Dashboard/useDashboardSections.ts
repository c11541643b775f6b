import { useMemo } from 'react';
import type { Invite } from '../../../domain/model/groups';
import type { CoverAck } from '../../../domain/model/people';
import type { AnyClass } from '../../components/classLook';
import type { ListSection } from '../../components/common';
import { useDaySections } from '../../components/days';
import {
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
  | { key: string; invite: Invite };

const classRow = (item: AnyClass) => ({ key: item.id, item });

/** Each class shows once: as the next cover, as needing attention, or under its day. */
export function useDashboardSections(): ListSection<DashboardRow>[] {
  const classes = useAppSelector(selectMyClasses);
  const next = useAppSelector(selectNextCover);
  const troubled = useAppSelector(selectPressing);
  const acks = useAppSelector(selectPendingAcks);
  const invites = useAppSelector(selectInvites);
  const drafts = useAppSelector(selectDrafts);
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
      ...days.map((day) => ({
        ...day,
        data: day.data.map((item) => ({ ...classRow(item), underDay: true })),
      })),
    ];
  }, [next, troubled, acks, invites, drafts, days]);
}
