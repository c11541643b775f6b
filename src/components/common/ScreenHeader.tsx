import { useNavigation } from '@react-navigation/native';
import { useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, useTheme } from '../../theme';
import { Tile } from './Badge';
import { IconButton, type IconButtonProps } from './Button';
import { OfflineContext } from './frame';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Column, Row } from './layout';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface HelpTopic {
  icon: IconName;
  title: string;
  body: string;
}

export function Explainer({ icon, title, body }: HelpTopic) {
  return (
    <Row gap="md" align="flex-start">
      <Tile icon={icon} />
      <Column grow gap="none">
        <Text variant="strong">{title}</Text>
        <Text variant="small" muted>
          {body}
        </Text>
      </Column>
    </Row>
  );
}

export interface HeaderProps {
  title: string;
  actions?: readonly IconButtonProps[];
  help?: readonly HelpTopic[];
  /** Replaces going back; `null` leaves the arrow out. */
  onBack?: (() => void) | null;
}

export function ScreenHeader({ title, actions, help, onBack, isTab }: HeaderProps & { isTab: boolean }) {
  const { colors, tones } = useTheme();
  const navigation = useNavigation();
  const offline = useContext(OfflineContext);
  const paddingTop = useSafeAreaInsets().top;
  const [helping, setHelping] = useState(false);
  const hasBack = !isTab && onBack !== null;
  return (
    <View
      style={[styles.header, { paddingTop, backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      <Row gap="none" style={styles.bar}>
        {hasBack && <IconButton icon="back" label="Back" onPress={onBack ?? (() => navigation.goBack())} />}
        <Text
          variant="title"
          headingLevel={1}
          grow
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={{ marginLeft: hasBack ? space.xs : space.md }}
        >
          {title}
        </Text>
        {actions?.map((action) => (
          <IconButton key={action.label} {...action} />
        ))}
        {help && <IconButton icon="help" label="Help" onPress={() => setHelping(true)} />}
        {isTab && (
          <IconButton icon="settings" label="Settings" onPress={() => navigation.navigate('Settings')} />
        )}
      </Row>
      {offline && (
        <Row role="status" style={[styles.offline, { backgroundColor: tones.attention.badge }]}>
          <Icon name="offline" size={16} color={tones.attention.text} />
          <Text variant="label" tone="attention">
            Offline
          </Text>
          <Text variant="small" tone="attention" grow>
            Waiting for a connection
          </Text>
        </Row>
      )}
      <Sheet title="How this works" visible={helping} onClose={() => setHelping(false)}>
        {help?.map((topic) => (
          <Explainer key={topic.title} {...topic} />
        ))}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1 },
  bar: { minHeight: 56, paddingHorizontal: space.xs },
  offline: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
