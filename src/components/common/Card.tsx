import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, Card as PaperCard } from 'react-native-paper';
import { radius, space, useTheme, type Tone } from '../../theme';
import { Touch } from './Touch';

interface Props {
  children: ReactNode;
  tone?: Tone;
  gap?: keyof typeof space;
  /** Lays the children out as rows with a rule between them. */
  rows?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
  /** Buttons of a tappable card go here, outside its own target. */
  footer?: ReactNode;
  testID?: string;
}

export function Card(props: Props) {
  const { children, tone = 'neutral', gap = 'sm', rows, onPress, accessibilityLabel, footer, testID } = props;
  const { fill, border } = useTheme().tones[tone];
  const body = rows ? styles.rows : [styles.body, { gap: space[gap] }];
  const content = rows ? ruled(children) : children;
  return (
    <PaperCard
      mode="contained"
      testID={testID}
      style={[styles.card, { backgroundColor: fill, borderColor: border }]}
    >
      <View>
        {onPress ? (
          <Touch onPress={onPress} aria-label={accessibilityLabel} style={body}>
            {content}
          </Touch>
        ) : (
          <View style={body}>{content}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </PaperCard>
  );
}

function ruled(children: ReactNode) {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={isValidElement(child) ? child.key : index}>
      {index > 0 && <Divider />}
      {child}
    </Fragment>
  ));
}

const styles = StyleSheet.create({
  card: { borderRadius: radius, borderWidth: 1 },
  body: { paddingHorizontal: space.lg, paddingVertical: space.md },
  rows: { paddingHorizontal: space.lg },
  footer: { paddingHorizontal: space.lg, paddingBottom: space.md, gap: space.sm },
});
