import { StyleSheet } from 'react-native';
import type { ClassRequest } from '../../domain/model/requests';
import { formatMoney } from '../../domain/money';
import { FIELD_LABELS } from '../../domain/requests/fields';
import { LEVEL_LABELS } from '../../domain/requests/wording';
import { plural } from '../../domain/text';
import { formatClock, formatIn, studioTime } from '../../domain/time';
import { selectGroup, useAppSelector, useReader } from '../store';
import { space } from '../theme';
import type { ZonedSpan } from './ClassSummary';
import { Card, Column, LinkRow, Text, ValueRow } from './common';
import { Remark } from './Remark';
import { useOtherApp } from './useOtherApp';

type Facts = ZonedSpan &
  Pick<ClassRequest, 'group_id' | 'address' | 'pay_minor' | 'currency'> &
  Partial<Pick<ClassRequest, 'level' | 'expected_attendance'>>;

export function AddressLink({ address }: { address: string }) {
  const openIn = useOtherApp();
  return (
    <LinkRow icon="place" label={address} detail="Open in Maps" onPress={() => openIn('maps', address)} />
  );
}

export function ClassFacts({ facts }: { facts: Facts }) {
  const reader = useReader();
  const group = useAppSelector((state) => selectGroup(state, facts.group_id));
  const { starts_at, address, level, expected_attendance, pay_minor } = facts;
  const studio = studioTime(facts, reader);
  return (
    <Card rows>
      <ValueRow label="Date" value={formatIn(starts_at, reader.timezone, 'EEE d MMM yyyy')} />
      <ValueRow label="Time" value={formatClock(starts_at, reader) + (studio ? `\n${studio}` : '')} />
      <ValueRow label="Duration" value={`${facts.duration_min} min`} />
      {level && <ValueRow label="Level" value={LEVEL_LABELS[level]} />}
      {expected_attendance != null && (
        <ValueRow label="Expected" value={plural(expected_attendance, 'person', 'people')} />
      )}
      {pay_minor !== null && <ValueRow label="Pay" value={formatMoney(pay_minor, facts.currency)} />}
      {group && <ValueRow label="Group" value={group.name} />}
      {address ? <AddressLink address={address} /> : null}
    </Card>
  );
}

const HANDOFF_FIELDS = ['door_code', 'regulars_notes', 'music', 'mat_orientation', 'notes'] as const;

interface HandoffProps {
  handoff: Partial<Record<(typeof HANDOFF_FIELDS)[number], string | null>>;
  /** Why the door code and regulars notes are missing, or who else sees them. */
  remark?: string;
}

/** Each label stands above its text, which can run to 500 characters. */
export function HandoffCard({ handoff, remark }: HandoffProps) {
  const given = HANDOFF_FIELDS.filter((name) => handoff[name]);
  if (given.length === 0 && !remark) return null;
  return (
    <Card rows>
      {given.map((name) => (
        <Column key={name} gap="none" style={styles.row}>
          <Text variant="label" muted>
            {FIELD_LABELS[name]}
          </Text>
          <Text selectable variant={name === 'door_code' ? 'strong' : 'body'}>
            {handoff[name]}
          </Text>
        </Column>
      ))}
      {remark ? (
        <Column style={styles.row}>
          <Remark icon="lock" text={remark} />
        </Column>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.md } });
