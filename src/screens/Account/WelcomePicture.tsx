import { StyleSheet, View } from 'react-native';
import { Badge, Card, Column, Row, Tile } from '../../components/common';
import { space, useTheme } from '../../theme';

function Sketch({ covered }: { covered?: boolean }) {
  const tone = covered ? 'covered' : 'neutral';
  const backgroundColor = useTheme().tones[tone].border;
  return (
    <Card tone={tone}>
      <Row gap="md">
        <Tile tone={tone} icon={covered ? 'covered' : 'clock'} size={48} />
        <Column grow gap="sm">
          <View style={[styles.line, { backgroundColor }]} />
          <View style={[styles.line, { backgroundColor, width: '60%' }]} />
        </Column>
        <Badge tone={tone} label={covered ? 'Covered' : 'Open'} />
      </Row>
    </Card>
  );
}

/** An open class turning into a covered one. */
export function WelcomePicture() {
  return (
    <View aria-hidden style={styles.picture}>
      <View style={styles.before}>
        <Sketch />
      </View>
      <View style={styles.after}>
        <Sketch covered />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { paddingVertical: space.lg },
  before: { marginRight: space.xxl, transform: [{ rotate: '-3deg' }] },
  after: { marginLeft: space.xxl, marginTop: -space.sm, transform: [{ rotate: '2deg' }] },
  line: { height: 8, borderRadius: 4 },
});
