import { StyleSheet, View } from 'react-native';
import { type Tone, useTheme } from '../theme';
import { Icon, type IconName, Row, Text } from './common';

interface Props {
  icon: IconName;
  /** With no text nothing shows. */
  text: string | null | undefined;
  tone?: Tone;
  numberOfLines?: number;
}

export function Remark({ icon, text, tone = 'neutral', numberOfLines }: Props) {
  const { tones } = useTheme();
  if (!text) return null;
  return (
    <Row align="flex-start">
      <View style={styles.icon}>
        <Icon name={icon} size={16} color={tones[tone].text} />
      </View>
      <Text variant="small" tone={tone} grow numberOfLines={numberOfLines}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ icon: { paddingTop: 2 } });
