import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { CoverAck } from '../../../domain/model/people';
import { awaitsConfirmation } from '../../../domain/requests/permissions';
import { AwayCard } from '../../components/AwayCard';
import { CalendarSyncBanner } from '../../components/CalendarSyncBanner';
import { ClassCard } from '../../components/ClassCard';
import { Card, Column, Icon, Row, Text, Tile } from '../../components/common';
import { BackOutButton, ConfirmButton, DoorButton } from '../../components/coverButtons';
import { ReopenButton, SosButton } from '../../components/posterButtons';
import { Remark } from '../../components/Remark';
import { isCover, type MyClass, useOffline } from '../../store';
import { ReceivedInvite } from '../Groups/ReceivedInvite';
import type { DashboardRow } from './useDashboardSections';

/** The one step that settles a class which leads the Dashboard or needs attention. */
function nextStep(item: MyClass) {
  if (isCover(item))
    return item.flags.includes('removed') ? (
      <BackOutButton cover={item} compact />
    ) : (
      <>
        <DoorButton cover={item} compact />
        <ConfirmButton cover={item} compact />
      </>
    );
  if (item.status === 'claimed') return <ReopenButton request={item} compact />;
  return item.sos ? null : <SosButton request={item} compact />;
}

const PressingCard = memo(function PressingCard({ item }: { item: MyClass }) {
  const offline = useOffline();
  const step = nextStep(item);
  const needsServer = !isCover(item) || awaitsConfirmation(item);
  const footer = step && (
    <>
      {offline && needsServer && <Remark icon="offline" text="Connect to make changes" />}
      <Row wrap>{step}</Row>
    </>
  );
  return <ClassCard item={item} footer={footer} />;
});

function AfterCoverCard({ ack }: { ack: CoverAck }) {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('AfterCover', { id: ack.request_id })}>
      <Row gap="md">
        <Tile icon="thanks" />
        <Column grow gap="none">
          <Text variant="heading">Thanks for covering</Text>
          <Text variant="small" muted numberOfLines={2}>
            One reminder after {ack.title}
          </Text>
        </Column>
        <Icon name="next" size={16} />
      </Row>
    </Card>
  );
}

export function DashboardItem({ row }: { row: DashboardRow }) {
  if ('ack' in row) return <AfterCoverCard ack={row.ack} />;
  if ('invite' in row) return <ReceivedInvite invite={row.invite} />;
  if ('away' in row) return <AwayCard period={row.away} />;
  if (!('item' in row)) return <CalendarSyncBanner />;
  const { item, underDay } = row;
  return underDay || item.status === 'draft' ? (
    <ClassCard item={item} hideDay={underDay} />
  ) : (
    <PressingCard item={item} />
  );
}
