import { useState } from 'react';
import { groupBy } from '../../../domain/lists';
import { formatMoney } from '../../../domain/money';
import { formatMonth, wholeMonth } from '../../../domain/periods';
import { earnings, invoiceCsv, monthOf, taught } from '../../../domain/reports';
import { matchKey } from '../../../domain/text';
import { Chips, type HelpTopic, List, Screen, SummaryCard } from '../../components/common';
import { listState } from '../../components/listState';
import { Stepper } from '../../components/Stepper';
import { selectToday, useAppSelector, useOffline, useOwnCovers } from '../../store';
import { formatEarnings, NO_FIGURE } from './figures';
import { MonthlyChart } from './MonthlyChart';
import { StudioCovers } from './StudioCovers';
import { useCsvFooter } from './useCsvFooter';

const HELP: HelpTopic[] = [
  {
    icon: 'history',
    title: 'Your own record',
    body: 'Every cover you have taught, on the studio’s date. It stays with you after you leave a group.',
  },
  {
    icon: 'money',
    title: 'Paid marks',
    body: 'Tick a class once you have been paid for it. Only you see the marks.',
  },
  {
    icon: 'file',
    title: 'Invoicing',
    body: 'The CSV holds the month shown. Choose a studio first to send only its classes.',
  },
];

const ALL_STUDIOS = { value: '', label: 'All studios' };

export function MyCoversScreen() {
  const offline = useOffline();
  const latest = monthOf({ date: useAppSelector(selectToday) });
  const [month, setMonth] = useState(latest);
  const [studio, setStudio] = useState(ALL_STUDIOS.value);
  const own = useOwnCovers(wholeMonth(month));
  const all = own.status === 'ready' ? taught(own.covers) : undefined;

  const byStudio = groupBy(all ?? [], (cover) => matchKey(cover.studio));
  const chosen = byStudio.get(studio);
  const shown = chosen ? [chosen] : [...byStudio.values()];
  const covers = shown.flat();
  const earned = earnings(covers);
  const owed = formatEarnings(covers.filter(({ id }) => !own.paidIds.has(id)));
  const footer = useCsvFooter({
    label: chosen ? 'Share this studio’s CSV' : 'Share CSV',
    name: `Covers ${month}`,
    ready: covers.length > 0,
    csv: () => invoiceCsv(covers, own.paidIds),
  });

  const state = listState(own);
  const overview = (
    <>
      <SummaryCard
        title={chosen?.[0].studio ?? `Taught in ${formatMonth(month, 'MMMM')}`}
        figures={[
          ...earned.map(({ pay_minor, currency }) => ({
            value: formatMoney(pay_minor, currency),
            label: `earned in ${currency}`,
          })),
          { value: all ? covers.length : NO_FIGURE, label: covers.length === 1 ? 'cover' : 'covers' },
        ]}
        note={owed ? `${owed} still unpaid` : all ? 'Nothing unpaid' : 'Waiting for this month’s covers'}
      />
      <MonthlyChart month={month} latest={latest} onSelect={setMonth} covers={all} />
      {byStudio.size > 1 && (
        <Chips
          scroll
          label="Studio"
          options={[
            ALL_STUDIOS,
            ...[...byStudio].map(([value, [cover]]) => ({ value, label: cover.studio })),
          ]}
          value={chosen ? studio : ALL_STUDIOS.value}
          onChange={setStudio}
        />
      )}
    </>
  );

  return (
    <Screen title="My covers" body="list" help={HELP} {...footer}>
      <List
        {...state}
        header={
          <>
            <Stepper month={month} onChange={setMonth} atLast={month >= latest} />
            {!state.error && overview}
          </>
        }
        sections={[
          {
            key: 'studios',
            title: 'By studio',
            count: offline ? 'Connect to mark paid' : 'Tick when paid',
            data: shown,
          },
        ]}
        keyOf={([cover]) => matchKey(cover.studio)}
        renderItem={(theirs) => <StudioCovers covers={theirs} paidIds={own.paidIds} />}
        empty={{
          icon: 'money',
          title: `No covers in ${formatMonth(month, 'MMMM')}`,
          message: 'Claim a class in the Feed. It shows here once you have taught it.',
        }}
      />
    </Screen>
  );
}
