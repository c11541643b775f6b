import { StyleSheet, View } from 'react-native';
import { space, useTheme, type Tone } from '../../theme';
import { Row } from './layout';
import { Text } from './Text';

export interface SectionHeadingProps {
  title: string;
  /** Shown on the right: a number, or words such as "3 classes". */
  count?: string | number;
  tone?: Tone;
}

export function SectionHeading({ title, count, tone = 'accent' }: SectionHeadingProps) {
  const { tones } = useTheme();
  return (
    <Row style={styles.heading}>
      <View style={[styles.tick, { backgroundColor: tones[tone].mark }]} />
      <Text variant="heading" headingLevel={2} grow>
        {title}
      </Text>
      {count !== undefined && (
        <Text variant="small" muted>
          {count}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.sm },
  tick: { width: 4, height: 16, borderRadius: 2 },
});
