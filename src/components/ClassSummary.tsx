import { StyleSheet, View } from 'react-native';
import { formatClock, formatDay, type Span, studioTime } from '../../domain/time';
import { useReader } from '../store';
import { formatColor, space, type Tone } from '../theme';
import { Badge, Dot, type IconName, Row, Text } from './common';

const LONGEST_HEADLINE = 80;

export interface ClassBadge {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

interface Props {
  format: string | null;
  title: string | null;
  studio: string | null;
  badge?: ClassBadge;
  /** For the top of a screen: larger, and never cut short. */
  large?: boolean;
}

/** The opening lines of every card about a class. */
export function ClassSummary({ format, title, studio, badge, large }: Props) {
  return (
    <>
      <Row>
        {format ? <Dot color={formatColor(format)} /> : null}
        <Text variant="label" muted grow numberOfLines={large ? undefined : 1}>
          {format ?? 'No format yet'}
        </Text>
        {badge && <Badge {...badge} />}
      </Row>
      <View style={large ? styles.stacked : styles.inline}>
        <Text
          variant={large && (title ?? '').length <= LONGEST_HEADLINE ? 'title' : 'heading'}
          numberOfLines={large ? undefined : 2}
        >
          {title ?? 'Untitled class'}
        </Text>
        {studio ? (
          <Text variant={large ? 'body' : 'small'} muted numberOfLines={large ? undefined : 1}>
            {studio}
          </Text>
        ) : null}
      </View>
    </>
  );
}

/** Short facts on one line. The typeface's space is too thin to set a dot apart by itself. */
export const dotted = (...parts: (string | false)[]) => parts.filter(Boolean).join('  ·  ');

export type ZonedSpan = Span & { timezone: string };

/** The reader's own time, with the studio's beside it where that differs. */
export function ClassTime({ span, hideDay }: { span: ZonedSpan; hideDay?: boolean }) {
  const reader = useReader();
  const studio = studioTime(span, reader);
  const parts = [
    !hideDay && formatDay(span.starts_at, reader.timezone),
    formatClock(span.starts_at, reader) + (studio ? ` (${studio})` : ''),
    `${span.duration_min}\u00A0min`,
  ];
  return <Text variant="small">{dotted(...parts)}</Text>;
}

const styles = StyleSheet.create({
  stacked: { gap: space.xs },
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
});
