import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { OfflineContext, Shell } from './components/common';
import { Navigator } from './navigation/Navigator';
import type { Services } from './services';
import {
  selectAccount,
  selectPreferences,
  selectStage,
  StoreProvider,
  useAppSelector,
  useOffline,
} from './store';
import { accentNamed } from './theme';
import { fontFiles } from './theme/fontFiles';

void preventAutoHideAsync();

function Understudy() {
  const { appearance, accent } = useAppSelector(selectPreferences);
  const offline = useOffline();
  const sessionKnown = useAppSelector(
    (state) => selectStage(state) !== 'starting' || selectAccount(state) !== null,
  );
  // Without its fonts the app still works, in the system's.
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const ready = sessionKnown && (fontsLoaded || fontError !== null);

  useEffect(() => {
    if (ready) hide();
  }, [ready]);

  return (
    <Shell mode={appearance} accent={accentNamed(accent)}>
      <OfflineContext value={offline}>{ready && <Navigator />}</OfflineContext>
    </Shell>
  );
}

export function App({ services }: { services: Services }) {
  return (
    <StoreProvider services={services}>
      <Understudy />
    </StoreProvider>
  );
}
