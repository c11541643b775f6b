import { StyleSheet, View } from 'react-native';
import { LoadingState, Row, Text, Touch } from '../../components/common';
import { radius, space, useTheme } from '../../theme';

export interface Bar {
  key: string;
  label: string;
  /** The figure above the bar. */
  caption: string;
  /** All of the bar in words, for screen readers. */
  description: string;
  /** Stacked from the bottom up. */
  parts: readonly { color: string; value: number }[];
}

interface Props {
  bars: readonly Bar[];
  selected?: string;
  onSelect?: (key: string) => void;
  loading?: boolean;
}

const HEIGHT = 96;
/** With more bars than this, a label has room for one letter. */
const MOST_FULL_LABELS = 7;

const totalOf = ({ parts }: Bar) => parts.reduce((sum, { value }) => sum + value, 0);

export function BarChart({ bars, selected, onSelect, loading }: Props) {
  const { colors } = useTheme();
  const scale = HEIGHT / Math.max(1, ...bars.map(totalOf));

  function draw(bar: Bar) {
    const words = {
      variant: 'caption',
      tone: bar.key === selected ? 'accent' : 'neutral',
      numberOfLines: 1,
      maxFontSizeMultiplier: 1.2,
    } as const;
    const faded = selected !== undefined && bar.key !== selected;
    return (
      <View accessible={!onSelect} role="img" aria-label={bar.description} style={styles.picture}>
        <View style={[styles.plot, { borderColor: colors.border }]}>
          <Text {...words}>{totalOf(bar) > 0 && bar.caption}</Text>
          <View style={[styles.stack, faded && styles.faded]}>
            {bar.parts.map(({ color, value }) => (
              <View key={color} style={{ height: Math.ceil(value * scale), backgroundColor: color }} />
            ))}
          </View>
        </View>
        <Text {...words} center>
          {bars.length > MOST_FULL_LABELS ? bar.label[0] : bar.label}
        </Text>
      </View>
    );
  }

  if (loading)
    return (
      <View style={styles.chart}>
        <LoadingState />
      </View>
    );
  return (
    <Row gap="none" align="flex-end" style={styles.chart}>
      {bars.map((bar) =>
        onSelect ? (
          <Touch key={bar.key} onPress={() => onSelect(bar.key)} style={styles.bar}>
            {draw(bar)}
          </Touch>
        ) : (
          <View key={bar.key} style={styles.bar}>
            {draw(bar)}
          </View>
        ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  chart: { minHeight: HEIGHT + 2 * space.xl, justifyContent: 'center', marginHorizontal: -space.sm },
  bar: { flex: 1 },
  picture: { gap: space.xs },
  plot: {
    height: HEIGHT + space.xl + space.xs,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
    borderBottomWidth: 1,
  },
  stack: {
    width: '60%',
    maxWidth: 32,
    flexDirection: 'column-reverse',
    overflow: 'hidden',
    borderTopLeftRadius: radius / 2,
    borderTopRightRadius: radius / 2,
  },
  faded: { opacity: 0.55 },
});
