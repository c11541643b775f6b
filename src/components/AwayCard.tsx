import { unique } from '../../domain/lists';
import { formatDay } from '../../domain/time';
import type { Away } from '../../domain/timetable/away';
import { selectAway, useAppSelector, useReader } from '../store';
import { ActionButton } from './ActionButton';
import { Card, Column, Row, Text, Tile } from './common';

/** A period of time off, present or planned, with a way to end it. */
export function AwayCard({ period }: { period: Away }) {
  const periods = useAppSelector(selectAway);
  const { timezone } = useReader();
  return (
    <Card>
      <Row gap="md">
        <Tile icon="away" />
        <Column grow gap="none">
          <Text variant="label">
            Away {unique([period.from, period.until - 1].map((at) => formatDay(at, timezone))).join(' to ')}
          </Text>
          <Text variant="small" muted>
            No new-request alerts
          </Text>
        </Column>
        <ActionButton
          label="End"
          accessibilityLabel="End time off"
          compact
          grow={false}
          action="saveProfile"
          input={{ away: periods.filter(({ from }) => from !== period.from) }}
          done="Time off ended. Your requests stay posted."
        />
      </Row>
    </Card>
  );
}
