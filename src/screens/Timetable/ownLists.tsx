import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { groupBy } from '../../../domain/lists';
import type { ClassRequest } from '../../../domain/model/requests';
import type { Studio } from '../../../domain/model/timetable';
import type { OwnClass } from '../../../domain/timetable/occurrences';
import { ClassCard } from '../../components/ClassCard';
import { ClassSummary, dotted } from '../../components/ClassSummary';
import { type ButtonProps, Card, LinkRow, List, Text } from '../../components/common';
import { classSection } from '../../components/days';
import { listState } from '../../components/listState';
import { Remark } from '../../components/Remark';
import { formatWallTime } from '../../components/WallClockPicker';
import {
  selectGroups,
  selectOwnClasses,
  selectSaved,
  useAppSelector,
  usePastRequests,
  useReader,
} from '../../store';
import { useTimetableState } from './useTimetableState';
import { weekdayName } from './week';

interface Props {
  header: ReactNode;
  add: ButtonProps;
}

const idOf = ({ id }: { id: string }) => id;

function OwnClassCard({ taught }: { taught: OwnClass }) {
  const navigation = useNavigation();
  const time = formatWallTime(taught.time, useReader());
  return (
    <Card testID="saved-class" gap="xs" onPress={() => navigation.navigate('SavedClass', { id: taught.id })}>
      <ClassSummary format={taught.format} title={taught.title} studio={taught.studio.name} />
      <Text variant="small">
        {dotted(!taught.weekly && weekdayName(taught.weekday), time, `${taught.duration_min} min`)}
      </Text>
      {taught.group ? (
        <Remark icon="groups" text={taught.group.name} />
      ) : (
        <Remark icon="warning" tone="attention" text="You have left its group. Choose another to post it." />
      )}
    </Card>
  );
}

export function SavedClassList({ header, add }: Props) {
  const weeklyFirst = [...useAppSelector(selectOwnClasses)].sort(
    (a, b) => Number(b.weekly) - Number(a.weekly),
  );
  const days = groupBy(weeklyFirst, ({ weekly, weekday }) =>
    weekly ? weekdayName(weekday) : 'Not every week',
  );
  return (
    <List
      {...useTimetableState()}
      header={header}
      sections={[...days].map(([title, data]) => classSection(title, data))}
      keyOf={idOf}
      renderItem={(taught: OwnClass) => <OwnClassCard taught={taught} />}
      empty={{
        icon: 'repeat',
        title: 'No classes yet',
        message:
          'Each class you post is kept here. Add your weekly ones, and a whole holiday goes out in one post.',
        action: add,
      }}
    />
  );
}

export function StudioList({ header, add }: Props) {
  const navigation = useNavigation();
  const { studios } = useAppSelector(selectSaved);
  const groups = useAppSelector(selectGroups);
  const row = ({ id, group_id, name, address, door_code }: Studio) => (
    <Card rows>
      <LinkRow
        icon="place"
        label={name}
        detail={[
          groups.find((group) => group.id === group_id)?.name ?? 'A group that you have left',
          address ?? 'No address',
          door_code ? 'Door code saved' : 'No door code',
        ].join('\n')}
        onPress={() => navigation.navigate('Studio', { id })}
      />
    </Card>
  );
  const message = 'A studio is kept with your first class there, along with its address and door code.';
  return (
    <List
      {...useTimetableState()}
      header={header}
      items={studios}
      keyOf={idOf}
      renderItem={row}
      empty={{ icon: 'place', title: 'No studios yet', message, action: add }}
    />
  );
}

export function PastRequestList({ header }: Props) {
  const past = usePastRequests();
  return (
    <List
      {...listState(past)}
      header={header}
      items={past.items}
      onEndReached={past.loadMore}
      keyOf={idOf}
      renderItem={(request: ClassRequest) => <ClassCard item={request} />}
      empty={{
        icon: 'history',
        title: 'No past requests',
        message: 'Once a request is over or cancelled, open it here to post it again.',
      }}
    />
  );
}
