import { doc, getDocFromServer } from 'firebase/firestore';
import { useEffect, useState } from 'react';
import { App } from '../../src/App';
import { services } from './services';

const OFFLINE_WAIT_MS = 3000;

let unmount = (done: () => void) => done();

/**
 * Unmounts the app, and waits until the emulator has dropped its listeners. It would keep those of a page
 * that just closed, and run them again on every write.
 */
export async function quit(): Promise<void> {
  await new Promise<void>(unmount);
  // Any read will do, even a denied one: it travels behind the unsubscriptions.
  const answered = Promise.allSettled([getDocFromServer(doc(services.backend.firestore, 'profiles/nobody'))]);
  await Promise.race([answered, new Promise((resolve) => setTimeout(resolve, OFFLINE_WAIT_MS))]);
}

export function QuittableApp() {
  const [quitting, setQuitting] = useState<{ done: () => void }>();
  useEffect(() => {
    unmount = (done) => setQuitting({ done });
    quitting?.done();
  }, [quitting]);
  return quitting ? null : <App services={services} />;
}
