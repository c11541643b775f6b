import { createContext, useContext } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { isWithin } from '../../domain/periods';
import { formatDate } from '../../domain/time';
import { selectToday, useAppSelector } from '../store';
import { radius, space, type Tone, touchTarget, useTheme } from '../theme';
import { Row, Text, Touch } from './common';
import { Stepper } from './Stepper';

export interface DayMark {
  tones: readonly Tone[];
  /** What the dots say, in words. */
  label: string;
}

interface Props {
  /** `2027-03` */
  month: string;
  onMonthChange: (month: string) => void;
  /** The selected date, or with `last` the selected range. */
  first?: string;
  last?: string;
  earliest?: string;
  marks?: ReadonlyMap<string, DayMark>;
  onPick: (date: string) => void;
}

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const NARROWEST = WEEKDAYS.length * touchTarget + 2;
const LIBRARY_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const MOST_TEXT_SCALE = 1.3;

/** The library memoises its days and passes them none of our props. */
const GridContext = createContext<Props | null>(null);

function Weekdays() {
  return (
    <Row aria-hidden gap="none" style={styles.weekdays}>
      {WEEKDAYS.map((name) => (
        <Text key={name} variant="caption" muted center grow maxFontSizeMultiplier={MOST_TEXT_SCALE}>
          {name}
        </Text>
      ))}
    </Row>
  );
}

function Day({ date: data }: { date?: DateData }) {
  const { colors, tones } = useTheme();
  const today = useAppSelector(selectToday);
  const grid = useContext(GridContext);
  if (!grid || !data) return null;

  const date = data.dateString;
  const { first = '', earliest = '' } = grid;
  const last = grid.last || first;
  const selected = isWithin(date, { from: first, to: last });
  const isEnd = date === first || date === last;
  const disabled = date < earliest;
  const mark = grid.marks?.get(date);
  const name = [
    formatDate(date, 'EEEE d MMMM'),
    date === today && 'today',
    mark?.label,
    selected && 'selected',
  ];
  return (
    <Touch
      aria-label={name.filter(Boolean).join(', ')}
      disabled={disabled}
      onPress={() => grid.onPick(date)}
      style={styles.day}
    >
      <View
        style={[
          styles.number,
          date === today && { borderColor: colors.accent },
          selected && { backgroundColor: isEnd ? colors.accent : colors.accentSoft },
        ]}
      >
        <Text
          variant={selected || date === today ? 'strong' : 'body'}
          maxFontSizeMultiplier={MOST_TEXT_SCALE}
          style={{ color: isEnd ? colors.surface : disabled ? colors.outline : colors.text }}
        >
          {data.day}
        </Text>
      </View>
      <View style={styles.dots}>
        {mark?.tones.map((tone) => (
          <View key={tone} style={[styles.dot, { backgroundColor: tones[tone].mark }]} />
        ))}
      </View>
    </Touch>
  );
}

export function MonthGrid(props: Props) {
  const { month, onMonthChange, earliest = '' } = props;
  const { colors } = useTheme();
  // On the smallest phones it borrows the screen's margins, so that each day stays thumb-sized.
  const marginHorizontal = Math.min(0, (useWindowDimensions().width - NARROWEST) / 2 - space.lg);
  return (
    <View
      style={[styles.card, { marginHorizontal, backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      <Stepper month={month} onChange={onMonthChange} atFirst={`${month}-01` <= earliest} />
      <GridContext value={props}>
        <Calendar
          initialDate={`${month}-01`}
          firstDay={1}
          hideExtraDays
          customHeader={Weekdays}
          dayComponent={Day}
          theme={LIBRARY_THEME}
          style={styles.grid}
        />
      </GridContext>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius, borderWidth: 1 },
  grid: { paddingLeft: 0, paddingRight: 0 },
  weekdays: { paddingBottom: space.xs },
  day: { alignItems: 'center', alignSelf: 'stretch' },
  number: {
    width: 34,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  dots: { height: 10, flexDirection: 'row', alignItems: 'center', gap: 2 },
  dot: { width: 6, height: 6, borderRadius: 3 },
});
