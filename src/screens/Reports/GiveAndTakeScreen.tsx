import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, type HelpTopic, List, Row, Screen, SummaryCard, Text } from '../../components/common';
import { listState } from '../../components/listState';
import type { ScreenProps } from '../../routes';
import { selectGroup, selectUid, useAppSelector, useMembers, useTallies } from '../../store';
import { radius, type Tone, useTheme } from '../../theme';

const HELP: HelpTopic[] = [
  {
    icon: 'swap',
    title: 'Only completed covers count',
    body: 'A class counts once it has been taught. Releases, cancellations and covers that didn’t happen count for nothing.',
  },
  {
    icon: 'hide',
    title: 'Passes stay private',
    body: 'Passing on a request is never counted or shown to anyone.',
  },
];

const NONE = { covered: 0, had_covered: 0 };

function Meter({ label, value, most, tone }: { label: string; value: number; most: number; tone: Tone }) {
  const { colors, tones } = useTheme();
  return (
    <Row accessible>
      <Text variant="small" muted style={styles.label}>
        {label}
      </Text>
      <View style={[styles.track, { backgroundColor: colors.raised }]}>
        <View
          style={[styles.fill, { width: `${(value / most) * 100}%`, backgroundColor: tones[tone].mark }]}
        />
      </View>
      <Text variant="label" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

export function GiveAndTakeScreen({ route }: ScreenProps<'GiveAndTake'>) {
  const { groupId } = route.params;
  const uid = useAppSelector(selectUid);
  const group = useAppSelector((state) => selectGroup(state, groupId));
  const members = useMembers(groupId);
  const tallies = useTallies(groupId);
  const waitingFor = [tallies, members].find(({ status }) => status !== 'ready');

  const people = useMemo(() => {
    const byUser = new Map(tallies.items.map((tally) => [tally.user_id, tally]));
    return members.items
      .map((member) => ({ ...member, ...(byUser.get(member.user_id) ?? NONE) }))
      .sort((a, b) => b.covered - a.covered);
  }, [members.items, tallies.items]);
  const most = Math.max(1, ...people.flatMap((person) => [person.covered, person.had_covered]));
  const mine = people.find((person) => person.user_id === uid) ?? NONE;

  return (
    <Screen title="Give and take" body="list" help={HELP}>
      <List
        {...listState(waitingFor ?? tallies)}
        sections={
          waitingFor ? [] : [{ key: 'members', title: 'Everyone', count: people.length, data: people }]
        }
        keyOf={(person) => person.user_id}
        renderItem={(person) => (
          <Card testID="tally" gap="xs">
            <Text variant="strong">
              {person.display_name}
              {person.user_id === uid && ' (you)'}
            </Text>
            <Meter label="Covered" value={person.covered} most={most} tone="accent" />
            <Meter label="Had covered" value={person.had_covered} most={most} tone="neutral" />
          </Card>
        )}
        header={
          group &&
          !waitingFor && (
            <SummaryCard
              title={group.name}
              figures={[
                { value: mine.covered, label: 'you covered' },
                { value: mine.had_covered, label: 'covered for you' },
              ]}
              note={
                tallies.items.length === 0
                  ? 'Counting starts with the group’s first completed cover.'
                  : undefined
              }
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  label: { width: '32%' },
  track: { flex: 1, borderRadius: radius },
  fill: { height: 8, borderRadius: radius },
  value: { minWidth: 28, textAlign: 'right' },
});
