import type { ClassRequest } from '../../../domain/model/requests';
import { Button, Card, Column, Row, Text, Tile } from '../../components/common';
import { useOtherApp } from '../../components/useOtherApp';
import { selectUid, useAppSelector, useContact } from '../../store';

/** Call and Text, for the two parties of a live cover, when the other has given a number. */
export function ContactCard({ request }: { request: ClassRequest }) {
  const openIn = useOtherApp();
  const uid = useAppSelector(selectUid);
  const contact = useContact(request.id).value;
  const [name, phone] =
    request.poster_id === uid
      ? [request.claimer_name, contact?.claimer_phone]
      : [request.poster_name, contact?.poster_phone];
  if (!name || !phone) return null;
  return (
    <Card gap="md">
      <Row gap="md">
        <Tile name={name} />
        <Column grow gap="none">
          <Text variant="strong">{name}</Text>
          <Text selectable variant="small" muted>
            {phone}
          </Text>
        </Column>
      </Row>
      <Row>
        <Button grow compact icon="call" label="Call" onPress={() => openIn('call', phone)} />
        <Button grow compact icon="message" label="Text" onPress={() => openIn('text', phone)} />
      </Row>
    </Card>
  );
}
