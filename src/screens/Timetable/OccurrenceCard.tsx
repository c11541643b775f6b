import { describeSkippedTime } from '../../../domain/requests/form';
import { dateIn } from '../../../domain/time';
import { findPosted, type Occurrence } from '../../../domain/timetable/occurrences';
import { badgeOf } from '../../components/classLook';
import { ClassSummary, ClassTime } from '../../components/ClassSummary';
import { Card } from '../../components/common';
import { Remark } from '../../components/Remark';
import { selectPostedRequests, useAppSelector, useReader } from '../../store';

interface Props {
  occurrence: Occurrence;
  hideDay: boolean;
  onPress: () => void;
}

export function OccurrenceCard({ occurrence, hideDay, onPress }: Props) {
  const { taught, date, starts_at } = occurrence;
  const { timezone } = taught.group;
  const reader = useReader();
  const posted = useAppSelector((state) => findPosted(occurrence, selectPostedRequests(state)));
  const badge = posted && (posted.status === 'open' && !posted.sos ? { label: 'Posted' } : badgeOf(posted));
  return (
    <Card testID="occurrence" gap="xs" onPress={onPress}>
      <ClassSummary format={taught.format} title={taught.title} studio={taught.studio.name} badge={badge} />
      {starts_at === null ? (
        <Remark icon="warning" tone="attention" text={describeSkippedTime(date, timezone)} />
      ) : (
        <ClassTime
          span={{ starts_at, timezone, duration_min: taught.duration_min }}
          hideDay={hideDay && dateIn(starts_at, reader.timezone) === date}
        />
      )}
    </Card>
  );
}
