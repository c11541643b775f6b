import { useMemo, useState } from 'react';
import { groupBy, unique } from '../../../domain/lists';
import { wholeMonth } from '../../../domain/periods';
import { monthOf } from '../../../domain/reports';
import { type Standing, standingOf } from '../../../domain/requests/wording';
import { DAY } from '../../../domain/time';
import { Card, SectionHeading, Text } from '../../components/common';
import { nameDay, useDaySections } from '../../components/days';
import { Legend } from '../../components/Legend';
import { listState } from '../../components/listState';
import { type DayMark, MonthGrid } from '../../components/MonthGrid';
import { type MyClass, selectToday, useAppSelector, useCalendarClasses } from '../../store';
import { type Tone, useTheme } from '../../theme';

const DOTS: Record<Standing['tone'], { label: string; tone: Tone }> = {
  open: { label: 'Open', tone: 'neutral' },
  covered: { label: 'Covered', tone: 'covered' },
  sos: { label: 'SOS', tone: 'danger' },
  attention: { label: 'Attention', tone: 'attention' },
  over: { label: 'Past', tone: 'accent' },
};

function markOf(classes: readonly MyClass[]): DayMark {
  const standings = classes.map(standingOf);
  return {
    tones: unique(standings.map(({ tone }) => DOTS[tone].tone)),
    label: [...groupBy(standings, ({ label }) => label)]
      .map(([label, same]) => `${same.length} ${label}`)
      .join(', '),
  };
}

/** The grid, and the classes of the day chosen in it. */
export function useMonthView() {
  const { tones } = useTheme();
  const today = useAppSelector(selectToday);
  const [picked, setPicked] = useState<string>();
  const date = picked ?? today;
  const month = monthOf({ date });
  const { from, to } = wholeMonth(month);
  // A day to spare at each end holds the month in any zone.
  const classes = useCalendarClasses(Date.parse(from) - DAY, Date.parse(to) + 2 * DAY);
  const days = useDaySections(classes.items);
  const marks = useMemo(() => new Map(days.map(({ key, data }) => [key, markOf(data)])), [days]);
  const sections = days.filter(({ key }) => key === date);
  // Coming classes are saved on the phone. Only past ones need the server.
  const status = date < today ? classes.status : 'ready';
  const showMonth = (next: string) => setPicked(today.startsWith(next) ? undefined : wholeMonth(next).from);

  return {
    goToToday: () => setPicked(undefined),
    list: { sections, ...listState({ ...classes, status }) },
    grid: (
      <>
        <MonthGrid month={month} onMonthChange={showMonth} first={date} marks={marks} onPick={setPicked} />
        <Legend
          entries={Object.values(DOTS).map(({ label, tone }) => ({ label, color: tones[tone].mark }))}
        />
      </>
    ),
    freeDay: status === 'ready' && sections.length === 0 && (
      <>
        <SectionHeading title={nameDay(date, today)} />
        <Card>
          <Text muted>No requests or covers on this day.</Text>
        </Card>
      </>
    ),
  };
}
