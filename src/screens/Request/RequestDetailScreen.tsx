import { useState } from 'react';
import type { Handoff } from '../../../domain/model/requests';
import { ClassFacts, HandoffCard } from '../../components/ClassFacts';
import { badgeOf, describePeople, noteOf } from '../../components/classLook';
import { ClassSummary } from '../../components/ClassSummary';
import { Banner, Button, Card, type HelpTopic, Screen, SectionHeading } from '../../components/common';
import { Remark } from '../../components/Remark';
import { ReportSheet } from '../../components/ReportSheet';
import type { ScreenProps } from '../../routes';
import { useHandoff, useNow, useReader, useRequest } from '../../store';
import { ContactCard } from './ContactCard';
import { GoneState } from './GoneState';
import { RequestHistory } from './RequestHistory';
import { HANDOFF_READERS, situationOf, whyNoHandoff } from './situation';
import { useRequestActions } from './useRequestActions';

const HELP: HelpTopic[] = [
  {
    icon: 'timer',
    title: 'Head start',
    body: 'Priority members may see a request first. It then opens to everyone who teaches its format.',
  },
  {
    icon: 'sos',
    title: 'SOS',
    body: 'The poster can send one. It ends the head start and alerts everyone who can teach the class, even those who passed.',
  },
  {
    icon: 'undo',
    title: 'When plans change',
    body: 'A substitute can release a class until 4 hours before it. After that, “I can’t make it” alerts the poster and admins, who can reopen it.',
  },
];

export function RequestDetailScreen({ route }: ScreenProps<'RequestDetail'>) {
  const { id } = route.params;
  const { request, cover, viewer, status, retry } = useRequest(id);
  const handoff = useHandoff(id);
  const actions = useRequestActions(request, cover, viewer);
  const reader = useReader();
  const now = useNow();
  const [reporting, setReporting] = useState(false);
  const uid = viewer.user_id;
  const item = request ?? cover;

  if (!item)
    return (
      <Screen title="Request">
        <GoneState status={status === 'ready' ? 'gone' : status} retry={retry} />
      </Screen>
    );

  const badge = badgeOf(item);
  const note = noteOf(item, uid, reader);
  return (
    <Screen title="Request" help={HELP} footer={actions}>
      <Card tone={badge.tone} gap="xs">
        <ClassSummary large format={item.format} title={item.title} studio={item.studio} badge={badge} />
        <Remark icon="person" text={describePeople(item, uid)} />
        {note && <Remark {...note} />}
      </Card>
      <Banner {...situationOf(request, cover, uid, now)} />
      <ClassFacts facts={item} />
      <SectionHeading title="Handoff" />
      <HandoffCard
        handoff={{ ...request, ...handoff.value }}
        remark={handoff.value ? describeSecrets(handoff.value) : whyNoHandoff(handoff, request)}
      />
      {request && <ContactCard request={request} />}
      {request && <RequestHistory request={request} />}
      {request && request.poster_id !== uid && (
        <Button
          compact
          kind="quiet"
          icon="flag"
          label="Report this request"
          onPress={() => setReporting(true)}
        />
      )}
      {reporting && <ReportSheet subject={{ request_id: id }} onClose={() => setReporting(false)} />}
    </Screen>
  );
}

const describeSecrets = ({ door_code, regulars_notes }: Handoff) =>
  (door_code ?? regulars_notes) ? HANDOFF_READERS : 'No door code or regulars notes were given.';
