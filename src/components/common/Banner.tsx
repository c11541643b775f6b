import { StyleSheet } from 'react-native';
import { radius, space, useTheme, type Tone } from '../../theme';
import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Column, Row } from './layout';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const toneIcons = {
  neutral: 'info',
  accent: 'info',
  covered: 'covered',
  danger: 'error',
  attention: 'warning',
} as const;

interface Props {
  /** With no message nothing shows, so an action's error can be passed as it is. */
  message: string | null | undefined;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonProps;
}

export function Banner({ message, title, tone = 'accent', icon, action }: Props) {
  const { text, fill, border } = useTheme().tones[tone];
  const urgent = tone === 'danger';
  useAnnouncement(urgent && message ? message : undefined);
  if (!message) return null;
  return (
    <Row
      role={urgent ? 'alert' : undefined}
      align="flex-start"
      style={[styles.banner, { backgroundColor: fill, borderColor: border }]}
    >
      <Icon name={icon ?? toneIcons[tone]} color={text} />
      <Column grow gap="xs">
        {title ? (
          <Text variant="label" tone={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="small">{message}</Text>
        {action && (
          <Row style={styles.action}>
            <Button compact {...action} />
          </Row>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius, borderWidth: 1, padding: space.md },
  action: { marginTop: space.xs },
});
