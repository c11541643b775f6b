import type { Services } from '../services';
import { createStore } from './store';
import { createConnection } from './sync/connection';
import { keepPreferences, watchDevice } from './sync/device';
import { stopAll } from './sync/follow';
import { createListeners } from './sync/listeners';
import { createSession } from './sync/session';

export type Runtime = ReturnType<typeof createRuntime>;

/** The store with everything that feeds it. Nothing runs until `start`. */
export function createRuntime(services: Services) {
  const context = { ...services, store: createStore(services.clock.now()) };
  const listeners = createListeners(context);
  const connection = createConnection(context);
  const session = createSession(context, listeners);
  // Preferences take their turn first, so that the first screen already has its theme.
  const start = () =>
    stopAll([keepPreferences(context), watchDevice(context), connection.start(), session.start()]);
  return { ...context, listeners, connection, session, start };
}
