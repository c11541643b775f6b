import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { REFUSALS } from '../../../domain/refusals';
import { describeSkippedTime } from '../../../domain/requests/form';
import { dateIn } from '../../../domain/time';
import { findPosted, isTimed, type Occurrence, occurrenceOn } from '../../../domain/timetable/occurrences';
import { detailsOf } from '../../../domain/timetable/saving';
import { CONNECT_TO_CLAIM } from '../../components/ClaimOrPass';
import { ClassFacts, HandoffCard } from '../../components/ClassFacts';
import { ClassSummary } from '../../components/ClassSummary';
import { Banner, Button, Column, Row, Sheet, useToast } from '../../components/common';
import { Reach } from '../../components/Reach';
import { Remark } from '../../components/Remark';
import { WallClockPicker } from '../../components/WallClockPicker';
import { useServices } from '../../services';
import { selectPostedRequests, useAction, useAppSelector, useNow } from '../../store';
import { usePostings } from './usePostings';

interface Props {
  chosen: Occurrence;
  onClose: () => void;
  onPosted: () => void;
}

export function QuickPostSheet({ chosen, onClose, onPosted }: Props) {
  const navigation = useNavigation();
  const { haptics } = useServices().device;
  const toast = useToast();
  const now = useNow();
  const publish = useAction('publishRequest');
  const postingOf = usePostings();
  const [date, setDate] = useState(chosen.date);
  const [picking, setPicking] = useState(false);
  const [asSos, setAsSos] = useState(false);

  const { taught } = chosen;
  const { timezone, currency } = taught.group;
  const occurrence = occurrenceOn(taught, date);
  const details = detailsOf(taught);
  const posted = useAppSelector((state) => findPosted(occurrence, selectPostedRequests(state)));

  async function post(sos: boolean) {
    if (!isTimed(occurrence)) return;
    setAsSos(sos);
    if (!(await publish.run({ ...postingOf(occurrence), sos })).ok) return;
    if (sos) haptics.warning();
    onClose();
    onPosted();
    toast(sos ? 'Posted as SOS' : 'Request posted');
  }

  function openForm() {
    onClose();
    navigation.navigate('RequestForm', { savedClassId: taught.id, date });
  }

  function openPosted(id: string) {
    onClose();
    navigation.navigate('RequestDetail', { id });
  }

  const postButton = (sos: boolean) => ({
    busy: publish.pending && asSos === sos,
    disabled: publish.offline || !isTimed(occurrence) || (publish.pending && asSos !== sos),
    onPress: () => post(sos),
  });

  const footer =
    posted && !publish.pending ? (
      <Banner
        message={REFUSALS.duplicate}
        action={{ label: 'See that request', onPress: () => openPosted(posted.id) }}
      />
    ) : (
      <>
        <Banner tone="danger" message={publish.error} />
        {publish.offline && <Remark icon="offline" text={CONNECT_TO_CLAIM} />}
        <Reach groupId={taught.group_id} format={taught.format} />
        <Row>
          <Button kind="danger" icon="sos" label="Post as SOS" {...postButton(true)} />
          <Button grow kind="main" label="Post" {...postButton(false)} />
        </Row>
      </>
    );

  return (
    <Sheet title="Ask for a substitute" onClose={onClose} footer={footer}>
      <Column gap="xs">
        <ClassSummary format={taught.format} title={taught.title} studio={details.studio} />
      </Column>
      <Row>
        <Button grow compact icon="calendar" label="Another date" onPress={() => setPicking(true)} />
        <Button grow compact icon="edit" label="Full form" onPress={openForm} />
      </Row>
      {isTimed(occurrence) ? (
        <ClassFacts
          facts={{ ...details, address: null, starts_at: occurrence.starts_at, timezone, currency }}
        />
      ) : (
        <Banner
          tone="attention"
          message={`${describeSkippedTime(date, timezone)} Set another in the full form.`}
        />
      )}
      {details.pay_minor !== taught.pay_minor && (
        <Remark
          icon="money"
          tone="attention"
          text={`The group now pays in ${currency}, so the saved pay is left out. Name it in the full form.`}
        />
      )}
      <HandoffCard handoff={details} />
      {picking && (
        <WallClockPicker
          mode="date"
          label="Date"
          value={date}
          earliest={dateIn(now, timezone)}
          onChange={setDate}
          onClose={() => setPicking(false)}
        />
      )}
    </Sheet>
  );
}
