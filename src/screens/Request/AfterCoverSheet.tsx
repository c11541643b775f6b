import { AFTER_COVER_MESSAGE } from '../../../domain/alerts/wording';
import { formatDay } from '../../../domain/time';
import { dotted } from '../../components/ClassSummary';
import { Column, Row, Sheet, Text, Tile } from '../../components/common';
import { Remark } from '../../components/Remark';
import { Submit } from '../../components/Submit';
import type { ScreenProps } from '../../routes';
import {
  selectCoverOf,
  selectDashboardStatus,
  selectPendingAcks,
  useAction,
  useAppSelector,
  useReader,
} from '../../store';

export function AfterCoverSheet({ route, navigation }: ScreenProps<'AfterCover'>) {
  const { id } = route.params;
  const reader = useReader();
  const acknowledge = useAction('acknowledgeCover');
  const loading = useAppSelector(selectDashboardStatus) === 'loading';
  const waiting = useAppSelector(selectPendingAcks).find((ack) => ack.request_id === id);
  const cover = useAppSelector((state) => selectCoverOf(state, id));
  const taught = waiting ?? cover;
  // The phone's reminder fires as the class ends, up to a minute before the server has a row to acknowledge.
  const early = !waiting && (loading || cover?.status === 'claimed');

  const close = () => navigation.isFocused() && navigation.goBack();

  async function gotIt() {
    if (!waiting || (await acknowledge.run(id)).ok) close();
  }

  return (
    <Sheet
      title="Thanks for covering"
      onClose={close}
      footer={
        <>
          {early && !acknowledge.offline && (
            <Remark icon="timer" text="Recording your cover. This takes up to a minute." />
          )}
          <Submit action={acknowledge} label="Got it" verb="answer" disabled={early} onPress={gotIt} />
        </>
      }
    >
      <Row gap="md">
        <Tile icon="thanks" size={56} />
        {taught && (
          <Column grow gap="none">
            <Text variant="strong" numberOfLines={2}>
              {taught.title}
            </Text>
            <Text variant="small" muted numberOfLines={2}>
              {dotted(formatDay(taught.starts_at, reader.timezone), taught.studio)}
            </Text>
          </Column>
        )}
      </Row>
      <Text>{AFTER_COVER_MESSAGE}</Text>
    </Sheet>
  );
}
