import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { CalendarSyncBanner } from '../../components/CalendarSyncBanner';
import { ClassCard } from '../../components/ClassCard';
import { type HelpTopic, List, Screen, Segmented } from '../../components/common';
import { useDaySections } from '../../components/days';
import { listState } from '../../components/listState';
import { Remark } from '../../components/Remark';
import {
  type MyClass,
  selectCalendarSync,
  selectDashboardStatus,
  selectMyClasses,
  useAppSelector,
  useRetry,
} from '../../store';
import { useMonthView } from './useMonthView';

const VIEWS = [
  { value: 'month', label: 'Month' },
  { value: 'agenda', label: 'Agenda' },
];

const HELP: HelpTopic[] = [
  {
    icon: 'calendar',
    title: 'Your requests and covers',
    body: 'A dot marks each day that has one. Tap a day to see its classes, or choose Agenda for everything to come.',
  },
  {
    icon: 'calendarCheck',
    title: 'Your phone’s calendar',
    body: 'With sync on, each class you cover is added with reminders a day, 4 hours, 1 hour and 30 minutes before. It follows edits and cancellations.',
  },
];

export function CalendarScreen() {
  const navigation = useNavigation();
  const [view, setView] = useState('month');
  const syncing = useAppSelector(selectCalendarSync) === 'on';
  const post = { label: 'Post a request', onPress: () => navigation.navigate('QuickPost') };
  const month = useMonthView();
  const agenda = {
    ...listState({ status: useAppSelector(selectDashboardStatus), retry: useRetry() }),
    sections: useDaySections(useAppSelector(selectMyClasses)),
    empty: {
      icon: 'calendar',
      title: 'Nothing coming up',
      message: 'Classes that you post or claim show here.',
      action: { label: 'Open the Feed', onPress: () => navigation.navigate('Tabs', { screen: 'Feed' }) },
    },
  } as const;
  const sync = syncing ? <Remark icon="calendarCheck" text="Calendar sync is on" /> : <CalendarSyncBanner />;
  const byMonth = view === 'month';

  return (
    <Screen
      title="Calendar"
      body="list"
      help={HELP}
      add={post}
      actions={byMonth ? [{ icon: 'calendarCheck', label: 'Go to today', onPress: month.goToToday }] : []}
    >
      <List<MyClass>
        {...(byMonth ? month.list : agenda)}
        keyOf={(item) => item.id}
        renderItem={(item) => <ClassCard item={item} hideDay />}
        header={
          <>
            <Segmented label="View" options={VIEWS} value={view} onChange={setView} />
            {byMonth ? month.grid : sync}
          </>
        }
        footer={
          byMonth && (
            <>
              {month.freeDay}
              {sync}
            </>
          )
        }
      />
    </Screen>
  );
}
