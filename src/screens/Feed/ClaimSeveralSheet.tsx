import { useState } from 'react';
import type { ClassRequest } from '../../../domain/model/requests';
import { formatMoney } from '../../../domain/money';
import { REFUSALS } from '../../../domain/refusals';
import { findOverlap, isFinalClaim } from '../../../domain/requests/permissions';
import { countClasses } from '../../../domain/text';
import { formatStart } from '../../../domain/time';
import { findTimetableClash } from '../../../domain/timetable/occurrences';
import { FINAL_CLAIM } from '../../components/ClaimOrPass';
import { describeClash } from '../../components/ClashRemark';
import { dotted } from '../../components/ClassSummary';
import { Card, CheckRow, Sheet, useConfirm, useToast } from '../../components/common';
import { Submit } from '../../components/Submit';
import { useServices } from '../../services';
import {
  type Failure,
  selectCovers,
  selectOwnClasses,
  selectPostedRequests,
  useAction,
  useAppSelector,
  useNow,
  useReader,
  useTask,
} from '../../store';

interface Props {
  /** As they were when the sheet opened, so that a claim names the revision that was on show. */
  requests: readonly ClassRequest[];
  onClose: () => void;
}

export function ClaimSeveralSheet({ requests, onClose }: Props) {
  const { haptics } = useServices().device;
  const reader = useReader();
  const now = useNow();
  const confirm = useConfirm();
  const toast = useToast();
  const claim = useAction('claimRequest');
  const covers = useAppSelector(selectCovers);
  const ownClasses = useAppSelector(selectOwnClasses);
  const posted = useAppSelector(selectPostedRequests);
  const [ticks, setTicks] = useState<Record<string, boolean>>({});
  const [refusals, setRefusals] = useState<Record<string, Failure>>({});

  const rows = requests.map((request) => {
    const held = covers.some((cover) => cover.request_id === request.id);
    const failure = refusals[request.id];
    const final =
      failure && failure.reason in REFUSALS && failure.reason !== 'busy' ? failure.message : undefined;
    const bar = held ? 'Yours' : (final ?? (findOverlap(request, covers) && REFUSALS.overlap));
    const clash = findTimetableClash(request, ownClasses, posted);
    const note = bar ?? failure?.message ?? (clash && describeClash(clash));
    return { request, note, held, barred: Boolean(bar), ticked: !bar && (ticks[request.id] ?? !clash) };
  });
  const wanted = rows.filter(({ ticked }) => ticked).map(({ request }) => request);

  const claimAll = useTask(async () => {
    if (wanted.some((request) => isFinalClaim(request, now)) && !(await confirm(FINAL_CLAIM))) return;
    const refused: Record<string, Failure> = {};
    for (const { id, revision } of wanted) {
      const outcome = await claim.run({ request_id: id, revision });
      if (!outcome.ok) refused[id] = outcome;
    }
    setRefusals({ ...refusals, ...refused });
    if (Object.keys(refused).length > 0) return;
    haptics.success();
    onClose();
    toast(`You claimed ${countClasses(wanted.length)}`);
  });
  const missed = rows.filter(({ request, held }) => !held && refusals[request.id]).length;

  return (
    <Sheet
      title="Choose classes"
      onClose={onClose}
      footer={
        <Submit
          action={{
            ...claimAll,
            error: missed > 0 ? `${countClasses(missed)} could not be claimed. The list says why.` : null,
          }}
          verb="claim"
          {...(wanted.length > 0 || claimAll.pending
            ? {
                label: claimAll.pending ? 'Claiming' : `Claim ${countClasses(wanted.length)}`,
                onPress: () => claimAll.run(),
              }
            : { label: 'Done', kind: 'secondary', onPress: onClose })}
        />
      }
    >
      <Card rows>
        {rows.map(({ request, note, held, barred, ticked }) => (
          <CheckRow
            key={request.id}
            label={formatStart(request, reader)}
            detail={[describeOffer(request), note].filter(Boolean).join('\n')}
            tone={note ? 'attention' : undefined}
            value={ticked || held}
            disabled={barred || claimAll.pending}
            onChange={(value) => setTicks({ ...ticks, [request.id]: value })}
          />
        ))}
      </Card>
    </Sheet>
  );
}

const describeOffer = ({ title, studio, duration_min, pay_minor, currency }: ClassRequest) =>
  dotted(title, studio, `${duration_min} min`, pay_minor !== null && formatMoney(pay_minor, currency));
