import { unique } from '../../domain/lists';
import { formatDay } from '../../domain/time';
import { selectAway, useAppSelector, useReader } from '../store';
import { ActionButton } from './ActionButton';
import { Card, Column, Row, Text, Tile } from './common';

/** The person's time off, present and planned, each with a way to end it. */
export function AwayBanners() {
  const periods = useAppSelector(selectAway);
  const { timezone } = useReader();
  return periods.map((period) => (
    <Card key={period.from}>
      <Row gap="md">
        <Tile icon="away" />
        <Column grow gap="none">
          <Text variant="label">
            Away {unique([period.from, period.until - 1].map((at) => formatDay(at, timezone))).join(' to ')}
          </Text>
          <Text variant="small" muted>
            No new-request alerts then
          </Text>
        </Column>
        <ActionButton
          label="End"
          accessibilityLabel="End time off"
          compact
          grow={false}
          action="saveProfile"
          input={{ away: periods.filter((other) => other !== period) }}
          done="Time off ended. Your requests stay posted."
        />
      </Row>
    </Card>
  ));
}
