import { ActivityIndicator, StyleSheet } from 'react-native';
import { space, useTheme, type Tone } from '../../theme';
import { Tile } from './Badge';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './icons';
import { Column } from './layout';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps) {
  return (
    <Column align="center" gap="lg" style={styles.state}>
      <Tile icon={icon} tone={tone} size={64} />
      <Column gap="xs" style={styles.words}>
        <Text variant="title" headingLevel={2} center>
          {title}
        </Text>
        {message ? (
          <Text muted center>
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <Button kind="main" {...action} />}
    </Column>
  );
}

export function ErrorState({ message, onRetry }: { message: string; onRetry?: () => unknown }) {
  return (
    <EmptyState
      icon="error"
      tone="danger"
      title="That didn't load"
      message={message}
      action={onRetry && { label: 'Try again', kind: 'secondary', onPress: onRetry }}
    />
  );
}

export function LoadingState() {
  const { colors } = useTheme();
  return <ActivityIndicator aria-label="Loading" size="large" color={colors.accent} style={styles.state} />;
}

const styles = StyleSheet.create({
  state: { paddingVertical: space.xxl, paddingHorizontal: space.lg },
  words: { width: '100%', maxWidth: 320 },
});

export interface PlaceholderProps {
  empty?: EmptyStateProps;
  loading?: boolean;
  error?: string | null;
  onRetry?: () => unknown;
}

/** What stands where there is nothing to show. */
export function Placeholder({ empty, loading, error, onRetry }: PlaceholderProps) {
  if (error) return <ErrorState message={error} onRetry={onRetry} />;
  if (loading) return <LoadingState />;
  return empty ? <EmptyState {...empty} /> : null;
}
