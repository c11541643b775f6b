import { StyleSheet } from 'react-native';
import { LEVEL_LABELS } from '../../../domain/requests/wording';
import { AddressLink, HandoffCard } from '../../components/ClassFacts';
import { badgeOf } from '../../components/classLook';
import { ClassSummary, ClassTime, dotted } from '../../components/ClassSummary';
import { Banner, Card, Column, Screen, Text } from '../../components/common';
import { Remark } from '../../components/Remark';
import type { ScreenProps } from '../../routes';
import { useHandoff, useRequest } from '../../store';
import { space } from '../../theme';
import { ContactCard } from './ContactCard';
import { GoneState } from './GoneState';
import { whyNoHandoff } from './situation';

/** As large as a small phone can show it. A "code" can also be a paragraph of directions. */
function sizeFor({ length }: string) {
  if (length <= 7) return { variant: 'figure', center: true, style: styles.huge } as const;
  if (length <= 80) return { variant: length <= 20 ? 'figure' : 'title', center: true } as const;
  return { variant: 'strong', center: false } as const;
}

function DoorCode({ code }: { code: string }) {
  const size = sizeFor(code);
  return (
    <Card tone="accent">
      <Column gap="xs" style={styles.plate}>
        <Text variant="label" tone="accent" center={size.center}>
          Door code
        </Text>
        <Text selectable {...size}>
          {code}
        </Text>
      </Column>
    </Card>
  );
}

/** All of it is kept on the phone, for a basement studio with no signal. */
export function DoorScreen({ route, navigation }: ScreenProps<'Door'>) {
  const { id } = route.params;
  const { request, cover, status, retry } = useRequest(id);
  const handoff = useHandoff(id);
  const item = request ?? cover;

  if (!item)
    return (
      <Screen title="At the door">
        <GoneState status={status} retry={retry} />
      </Screen>
    );

  const code = handoff.value?.door_code;
  const crowd = request?.expected_attendance;
  return (
    <Screen title="At the door">
      {code ? (
        <DoorCode code={code} />
      ) : (
        <Banner
          icon="key"
          message={handoff.value ? `${item.poster_name} gave no door code.` : whyNoHandoff(handoff, request)}
        />
      )}
      <Card gap="xs" onPress={() => navigation.navigate('RequestDetail', { id }, { pop: true })}>
        <ClassSummary format={item.format} title={item.title} studio={item.studio} badge={badgeOf(item)} />
        <ClassTime span={item} />
        {request && (
          <Remark
            icon="groups"
            text={dotted(LEVEL_LABELS[request.level], crowd != null && `${crowd} expected`)}
          />
        )}
      </Card>
      {item.address ? (
        <Card rows>
          <AddressLink address={item.address} />
        </Card>
      ) : null}
      {request && <ContactCard request={request} />}
      <HandoffCard handoff={{ ...request, regulars_notes: handoff.value?.regulars_notes }} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  plate: { paddingVertical: space.sm },
  huge: { fontSize: 52, lineHeight: 68, letterSpacing: 2 },
});
