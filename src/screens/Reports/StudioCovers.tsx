import type { Cover } from '../../../domain/model/requests';
import { plural } from '../../../domain/text';
import { formatDate } from '../../../domain/time';
import { ActionButton } from '../../components/ActionButton';
import { Card, CheckRow, Column, Row, Text, useToast } from '../../components/common';
import { useAction } from '../../store';
import { space } from '../../theme';
import { formatEarnings } from './figures';

interface Props {
  covers: [Cover, ...Cover[]];
  paidIds: ReadonlySet<string>;
}

/** One studio's covers in a month, each with its paid mark. */
export function StudioCovers({ covers, paidIds }: Props) {
  const markPaid = useAction('markPaid');
  const toast = useToast();
  const [{ studio }] = covers;
  const unpaid = covers.filter(({ id }) => !paidIds.has(id));
  const owed = formatEarnings(unpaid);

  async function mark(cover: Cover, paid: boolean) {
    const outcome = await markPaid.run({ covers: [cover], paid });
    if (!outcome.ok) toast(outcome.message);
  }

  function describe(cover: Cover) {
    const pay = formatEarnings([cover]);
    const state = paidIds.has(cover.id) ? 'Paid' : pay && 'Unpaid';
    return [formatDate(cover.date, 'EEE d'), pay || `For ${cover.poster_name}`, state]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <Card rows testID="studio-covers">
      <Column gap="none" style={{ paddingVertical: space.md }}>
        <Row wrap spread gap="none">
          <Text variant="heading" headingLevel={3} numberOfLines={2}>
            {studio}
          </Text>
          <Text variant="strong">{formatEarnings(covers)}</Text>
        </Row>
        <Row wrap spread gap="none">
          <Text variant="small" muted>
            {plural(covers.length, 'cover')}
          </Text>
          <Text variant="label" tone={owed ? 'attention' : 'covered'}>
            {owed ? `${owed} unpaid` : unpaid.length === 0 && 'All paid'}
          </Text>
        </Row>
      </Column>
      {covers.map((cover) => (
        <CheckRow
          key={cover.id}
          label={cover.title}
          detail={describe(cover)}
          value={paidIds.has(cover.id)}
          disabled={markPaid.offline}
          onChange={(paid) => mark(cover, paid)}
        />
      ))}
      {unpaid.length > 1 && (
        <ActionButton
          compact
          kind="quiet"
          label="Mark all paid"
          accessibilityLabel={`Mark all paid at ${studio}`}
          action="markPaid"
          input={{ covers: unpaid, paid: true }}
          done={`${plural(unpaid.length, 'cover')} marked paid`}
        />
      )}
    </Card>
  );
}
