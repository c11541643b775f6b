import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../theme';
import { IconButton } from './Button';
import { Column, Row } from './layout';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface Props {
  title: string;
  visible?: boolean;
  onClose: () => void;
  children: ReactNode;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
}

export function Sheet({ title, visible = true, onClose, children, footer }: Props) {
  const navigation = useContext(NavigationContext);
  // A link can open another screen over this one, and the sheet must not cover that.
  const focused = useIsFocused();
  if (!visible || !focused) return null;
  return (
    <Overlay label={title} placement="bottom" onClose={onClose}>
      <NavigationContext value={navigation}>
        <Row style={styles.header}>
          <Text variant="title" headingLevel={2} grow>
            {title}
          </Text>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </Row>
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer ? (
          <Column gap="sm" style={styles.footer}>
            {footer}
          </Column>
        ) : null}
      </NavigationContext>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  header: { padding: space.sm, paddingLeft: space.lg },
  content: { gap: space.lg, padding: space.lg, paddingTop: space.xs },
  footer: { padding: space.lg, paddingTop: space.xs },
});
