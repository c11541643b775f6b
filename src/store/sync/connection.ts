import { pauseListeners, pingServer, reconnectListeners } from '../../repositories/connection';
import { reportFailure } from '../report';
import { networkChanged, selectHasNetwork, selectOffline, serverChecked } from '../slices/connection';
import { selectHealth } from '../slices/lists';
import { selectAccount } from '../slices/session';
import type { Context, RootState } from '../store';
import { follow, isInBackground, onForeground, type Stop, stopAll } from './follow';

const PATIENCE_MS = 5000;
const ONLINE_INTERVAL_MS = 20_000;
const OFFLINE_INTERVAL_MS = 2000;

const selectListening = (state: RootState) => selectHealth(state, 'profile') === 'live';

/**
 * The one place that decides whether the app is offline. The phone's word is not enough, since Wi-Fi can
 * reach nothing or hang, so the server is asked too while the app is in front.
 */
export function createConnection({ backend, device, store }: Context) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let latest = 0;
  let paused = false;

  function record(answers: boolean) {
    const state = store.getState();
    if (answers && selectHasNetwork(state) && selectOffline(state))
      reconnectListeners(backend).catch(reportFailure('reconnect'));
    store.dispatch(serverChecked(answers));
  }

  function cancelCheck() {
    clearTimeout(timer);
    latest += 1;
  }

  function check() {
    cancelCheck();
    const attempt = latest;
    const account = selectAccount(store.getState());
    if (!account?.proven || !selectHasNetwork(store.getState()) || isInBackground()) return;

    function conclude(answers: boolean) {
      if (attempt === latest) {
        cancelCheck();
        timer = setTimeout(check, answers ? ONLINE_INTERVAL_MS : OFFLINE_INTERVAL_MS);
        record(answers);
      } else if (answers) {
        // However late, an answer shows that the server is there.
        record(true);
      }
    }
    timer = setTimeout(() => conclude(false), PATIENCE_MS);
    void pingServer(backend, account.uid).then(conclude);
  }

  function onNetwork(connected: boolean) {
    store.dispatch(networkChanged(connected));
    if (paused !== connected) return;
    paused = !connected;
    (connected ? reconnectListeners : pauseListeners)(backend).catch(reportFailure('follow the network'));
  }

  const start = (): Stop =>
    stopAll([
      device.network.subscribe(onNetwork),
      onForeground(check),
      follow(
        store,
        (state) => [selectAccount(state), selectHasNetwork(state), selectListening(state)],
        check,
      ),
      cancelCheck,
    ]);

  return { start, check };
}
