import { useEffect, useMemo, useState } from 'react';
import { dateIn, shiftDate } from '../../../domain/time';
import {
  isPostable,
  nextOccurrence,
  type Occurrence,
  occurrencesBetween,
} from '../../../domain/timetable/occurrences';
import { Button, List, Row, Screen } from '../../components/common';
import { sectionsByDate } from '../../components/days';
import type { ScreenProps } from '../../routes';
import { selectNothingSaved, selectOwnClasses, useAppSelector, useNow, useReader } from '../../store';
import { OccurrenceCard } from './OccurrenceCard';
import { QuickPostSheet } from './QuickPostSheet';
import { useTimetableState } from './useTimetableState';

const DAYS_SHOWN = 14;

export function QuickPostScreen({ navigation }: ScreenProps<'QuickPost'>) {
  const classes = useAppSelector(selectOwnClasses);
  const state = useTimetableState();
  const { timezone } = useReader();
  const now = useNow();
  const [chosen, choose] = useState<Occurrence>();

  // "+" can be tapped before it is known that there is nothing to choose from.
  const nothingSaved = useAppSelector(selectNothingSaved);
  useEffect(() => {
    if (nothingSaved && navigation.isFocused()) navigation.replace('RequestForm');
  }, [nothingSaved, navigation]);

  const sections = useMemo(() => {
    const today = dateIn(now, timezone);
    // From yesterday, which may still be today at a studio further west.
    const coming = occurrencesBetween(classes, shiftDate(today, -1), shiftDate(today, DAYS_SHOWN), now);
    const oneOffs = classes
      .filter(isPostable)
      .filter(({ weekly }) => !weekly)
      .sort((a, b) => b.updated_at - a.updated_at)
      .map((taught) => nextOccurrence(taught, now));
    return [
      ...sectionsByDate(coming, ({ date }) => date, today),
      { key: 'one-offs', title: 'Posted before', data: oneOffs },
    ];
  }, [classes, now, timezone]);

  return (
    <Screen title="Which class?" body="list">
      <List
        {...state}
        header={
          <Row>
            <Button
              grow
              compact
              icon="add"
              label="Another class"
              onPress={() => navigation.navigate('RequestForm')}
            />
            <Button
              grow
              compact
              icon="away"
              label="Time off"
              onPress={() => navigation.navigate('TimeOff')}
            />
          </Row>
        }
        sections={sections}
        keyOf={({ key }) => key}
        renderItem={(occurrence) => (
          <OccurrenceCard
            occurrence={occurrence}
            hideDay={occurrence.taught.weekly}
            onPress={() => choose(occurrence)}
          />
        )}
        empty={{
          icon: 'repeat',
          title: 'No saved classes yet',
          message: 'Each class you post is kept here, ready to post again.',
        }}
      />
      {chosen && (
        <QuickPostSheet
          chosen={chosen}
          onClose={() => choose(undefined)}
          onPosted={() => navigation.isFocused() && navigation.popToTop()}
        />
      )}
    </Screen>
  );
}
