import { useState } from 'react';
import { groupBy } from '../../../domain/lists';
import type { Studio } from '../../../domain/model/timetable';
import { countClasses } from '../../../domain/text';
import type { OwnClass } from '../../../domain/timetable/occurrences';
import { ClassSummary } from '../../components/ClassSummary';
import { Card, type HelpTopic, LinkRow, List, Screen, Segmented, Text } from '../../components/common';
import { listState } from '../../components/listState';
import { Remark } from '../../components/Remark';
import { formatWallTime } from '../../components/WallClockPicker';
import type { ScreenProps } from '../../routes';
import {
  selectOwnClasses,
  selectSaved,
  selectTimetableStatus,
  useAppSelector,
  useReader,
  useRetry,
} from '../../store';
import { weekdayName } from './week';

const HELP: HelpTopic[] = [
  {
    icon: 'repeat',
    title: 'Nothing to set up',
    body: 'Every class you post is kept here with its handoff. Weekly ones make up your timetable.',
  },
  {
    icon: 'key',
    title: 'One door code for each studio',
    body: 'Change it once, and you are offered to update your upcoming requests there.',
  },
  { icon: 'lock', title: 'Only you see this', body: 'Nothing here reaches a group until you post it.' },
];

function OwnClassCard({ taught, onPress }: { taught: OwnClass; onPress: () => void }) {
  const reader = useReader();
  const day = taught.weekly ? '' : `${weekdayName(taught.weekday)} · `;
  return (
    <Card testID="saved-class" gap="xs" onPress={onPress}>
      <ClassSummary format={taught.format} title={taught.title} studio={taught.studio.name} />
      <Text variant="small">{`${day}${formatWallTime(taught.time, reader)} · ${taught.duration_min} min`}</Text>
      {taught.group ? (
        <Remark icon="groups" text={taught.group.name} />
      ) : (
        <Remark icon="warning" tone="attention" text="You have left its group. Choose another to post it." />
      )}
    </Card>
  );
}

export function MyClassesScreen({ navigation }: ScreenProps<'MyClasses'>) {
  const classes = useAppSelector(selectOwnClasses);
  const { studios } = useAppSelector(selectSaved);
  const state = listState({ status: useAppSelector(selectTimetableStatus), retry: useRetry() });
  const [view, setView] = useState<'classes' | 'studios'>('classes');
  const addClass = { label: 'Add a class', onPress: () => navigation.navigate('SavedClass') };

  const days = groupBy(
    classes.filter(({ weekly }) => weekly),
    ({ weekday }) => weekdayName(weekday),
  );
  const sections = [...days, ['Not every week', classes.filter(({ weekly }) => !weekly)] as const].map(
    ([title, data]) => ({ key: title, title, count: countClasses(data.length), data }),
  );

  const list = {
    ...state,
    keyOf: ({ id }: { id: string }) => id,
    header: studios.length > 0 && (
      <Segmented
        label="Show"
        options={
          [
            { value: 'classes', label: 'Classes' },
            { value: 'studios', label: 'Studios' },
          ] as const
        }
        value={view}
        onChange={setView}
      />
    ),
    empty: {
      icon: 'repeat',
      title: 'No classes yet',
      message:
        'Each class you post is kept here. Add your weekly ones now, and a whole holiday goes out in one post.',
      action: addClass,
    } as const,
  };

  return (
    <Screen title="My classes" help={HELP} body="list" add={classes.length > 0 ? addClass : undefined}>
      {view === 'studios' && studios.length > 0 ? (
        <List<Studio>
          {...list}
          items={studios}
          renderItem={({ id, name, address, door_code }) => (
            <Card rows>
              <LinkRow
                icon="place"
                label={name}
                detail={`${address ?? 'No address'}\n${door_code ? 'Door code saved' : 'No door code'}`}
                onPress={() => navigation.navigate('Studio', { id })}
              />
            </Card>
          )}
        />
      ) : (
        <List<OwnClass>
          {...list}
          sections={sections}
          renderItem={(taught) => (
            <OwnClassCard
              taught={taught}
              onPress={() => navigation.navigate('SavedClass', { id: taught.id })}
            />
          )}
        />
      )}
    </Screen>
  );
}
