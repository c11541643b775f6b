import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme';
import { EmptyState, type EmptyStateProps } from './states';

/** Fills the window when there is no screen to show. */
export function Standstill(props: EmptyStateProps) {
  const { colors } = useTheme();
  return (
    <View role="main" style={{ flex: 1, justifyContent: 'center', backgroundColor: colors.background }}>
      <EmptyState {...props} />
    </View>
  );
}

/** React itself logs the error that it hands to a boundary. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  render() {
    if (!this.state.failed) return this.props.children;
    return (
      <Standstill
        icon="error"
        tone="danger"
        title="Something went wrong"
        message="This screen could not be shown. Your requests and covers are safe."
        action={{ label: 'Try again', onPress: () => this.setState({ failed: false }) }}
      />
    );
  }
}
