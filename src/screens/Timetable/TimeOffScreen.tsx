import { useState } from 'react';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { unique } from '../../../domain/lists';
import { monthOf } from '../../../domain/reports';
import { countClasses } from '../../../domain/text';
import { formatDate, studioTime, zoneName } from '../../../domain/time';
import { isTimed } from '../../../domain/timetable/occurrences';
import { AwayCard } from '../../components/AwayCard';
import { dotted } from '../../components/ClassSummary';
import { Card, CheckRow, type HelpTopic, List, Screen, useToast } from '../../components/common';
import { sectionsByDate } from '../../components/days';
import { listState } from '../../components/listState';
import { MonthGrid } from '../../components/MonthGrid';
import { Remark } from '../../components/Remark';
import { Submit } from '../../components/Submit';
import { formatWallTime } from '../../components/WallClockPicker';
import type { ScreenProps } from '../../routes';
import {
  selectAway,
  selectTimetableStatus,
  selectToday,
  useAppSelector,
  useReader,
  useRetry,
} from '../../store';
import { type TimeOffRow, useTimeOff } from './useTimeOff';

const HELP: HelpTopic[] = [
  {
    icon: 'away',
    title: 'A holiday in one post',
    body: 'Choose two dates to see your weekly classes between them, in all your groups. Untick any that you will still teach.',
  },
  {
    icon: 'alert',
    title: 'One alert each',
    body: 'A colleague hears once about all the classes that open to them together.',
  },
  {
    icon: 'alertOff',
    title: 'Peace while you are away',
    body: 'You get no new-request alerts between the two dates.',
  },
];

function ClassRow({
  row,
  busy,
  onChange,
}: {
  row: TimeOffRow;
  busy: boolean;
  onChange: (ticked: boolean) => void;
}) {
  const reader = useReader();
  const { taught, starts_at } = row.occurrence;
  const { timezone, name } = taught.group;
  const elsewhere = starts_at !== null && studioTime({ starts_at, timezone }, reader) !== null;
  const time = formatWallTime(taught.time, reader) + (elsewhere ? ` ${zoneName(timezone)} time` : '');
  const troubled = starts_at === null || (row.note !== undefined && !row.locked);
  return (
    <Card rows tone={troubled ? 'attention' : undefined}>
      <CheckRow
        label={dotted(time, taught.title)}
        detail={[dotted(taught.studio.name, name), row.note].filter(Boolean).join('\n')}
        value={row.ticked}
        disabled={row.locked || busy}
        onChange={onChange}
      />
    </Card>
  );
}

export function TimeOffScreen({ navigation }: ScreenProps<'TimeOff'>) {
  const toast = useToast();
  const today = useAppSelector(selectToday);
  const status = useAppSelector(selectTimetableStatus);
  const periods = useAppSelector(selectAway);
  const retry = useRetry();
  const [month, setMonth] = useState(monthOf({ date: today }));
  const [{ first, last }, setRange] = useState({ first: '', last: '' });
  const { rows, count, tick, post, progress, action } = useTimeOff(first, last || first);
  const skipped = rows.filter(({ occurrence }) => !isTimed(occurrence)).length;

  function pick(date: string) {
    if (!action.pending)
      setRange(first && !last && date >= first ? { first, last: date } : { first: date, last: '' });
  }

  async function submit() {
    if (!(await post())) return;
    if (navigation.isFocused()) navigation.popToTop();
    toast(count > 0 ? `${countClasses(count)} posted` : 'Time off saved');
  }

  const days = unique([first, last].filter(Boolean))
    .map((date) => formatDate(date, 'EEE d MMM'))
    .join(' to ');
  const footer = (
    <>
      {skipped > 0 && (
        <Remark
          icon="warning"
          tone="attention"
          text={`${countClasses(skipped)} left out: a clock change skips the start time.`}
        />
      )}
      {progress?.total ? (
        <>
          <Remark icon="send" text={`Posted ${progress.done} of ${progress.total}`} />
          <View>
            <ProgressBar
              aria-label="Posting"
              indeterminate={progress.done === 0}
              progress={progress.done / progress.total}
            />
          </View>
        </>
      ) : (
        <Remark
          icon="calendar"
          text={last ? days : first ? `From ${days}. Now tap your last day off.` : 'Tap your first day off.'}
        />
      )}
      <Submit
        action={action}
        verb="post"
        label={!first ? 'Post classes' : count > 0 ? `Post ${countClasses(count)}` : 'Save time off'}
        disabled={!first || status !== 'ready'}
        onPress={submit}
      />
    </>
  );

  return (
    <Screen title="Time off" help={HELP} body="list" footer={footer}>
      <List
        {...listState({ status, retry })}
        header={
          <>
            {periods.map((period) => (
              <AwayCard key={period.from} period={period} />
            ))}
            <MonthGrid
              month={month}
              onMonthChange={setMonth}
              first={first}
              last={last}
              earliest={today}
              onPick={pick}
            />
          </>
        }
        sections={sectionsByDate(rows, ({ occurrence }) => occurrence.date, today)}
        keyOf={({ occurrence }) => occurrence.key}
        renderItem={(row) => (
          <ClassRow row={row} busy={action.pending} onChange={(ticked) => tick(row.occurrence, ticked)} />
        )}
        empty={
          last
            ? {
                icon: 'repeat',
                title: 'No weekly classes then',
                message:
                  'Only classes on your timetable show here. You can still save the time off, to pause alerts.',
                action: {
                  label: 'My classes',
                  kind: 'secondary',
                  onPress: () => navigation.navigate('MyClasses'),
                },
              }
            : undefined
        }
      />
    </Screen>
  );
}
