import { StatusBar } from 'expo-status-bar';
import type { ComponentProps } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeProvider, useTheme } from '../../theme';
import { ErrorBoundary } from './ErrorBoundary';
import { FeedbackProvider } from './feedback';

function SystemBars() {
  return <StatusBar style={useTheme().dark ? 'light' : 'dark'} />;
}

/** Everything that the common parts need above them. */
export function Shell({ children, ...appearance }: ComponentProps<typeof ThemeProvider>) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider {...appearance}>
            <SystemBars />
            <ErrorBoundary>
              <FeedbackProvider>{children}</FeedbackProvider>
            </ErrorBoundary>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
