import type { ClassRequest } from '../../../domain/model/requests';
import { describeHistoryEntry } from '../../../domain/requests/wording';
import { formatMoment } from '../../../domain/time';
import { Card, Column, SectionHeading, Text } from '../../components/common';
import { useHistory, useReader } from '../../store';

/** Shows nothing to those who may not read it. */
export function RequestHistory({ request }: { request: ClassRequest }) {
  const reader = useReader();
  const history = useHistory(request.id).value;
  if (!history) return null;
  const lines = [
    { at: request.created_at, text: `${request.poster_name} posted it` },
    ...history.entries.map((entry) => ({ at: entry.at, text: describeHistoryEntry(entry, history) })),
  ];
  return (
    <>
      <SectionHeading title="History" />
      <Card gap="md">
        {lines.map(({ at, text }, index) => (
          <Column key={index} gap="none">
            <Text variant="small">{text}</Text>
            <Text variant="small" muted>
              {formatMoment(at, reader)}
            </Text>
          </Column>
        ))}
      </Card>
    </>
  );
}
