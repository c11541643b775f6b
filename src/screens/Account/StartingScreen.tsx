import { Button, EmptyState, LoadingState, Screen } from '../../components/common';
import { useAction, useOffline, useRetry } from '../../store';

/** Shown from sign-in until the person's profile has arrived. */
export function StartingScreen() {
  const offline = useOffline();
  const retry = useRetry();
  const signOut = useAction('signOut');
  return (
    <Screen
      title="Understudy"
      onBack={null}
      error={signOut.error}
      footer={<Button kind="quiet" label="Sign out" onPress={() => signOut.run()} />}
    >
      {offline ? (
        <EmptyState
          icon="offline"
          title="Connect to finish signing in"
          message="After this first time, the app opens with no signal too."
          action={{ label: 'Try again', onPress: retry }}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
