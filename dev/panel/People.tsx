import { onAuthStateChanged, signInWithEmailAndPassword, signOut } from 'firebase/auth';
import { useSyncExternalStore } from 'react';
import { LOOPBACK } from '../addresses';
import { services } from '../browser/services';
import { PASSWORD, SAMPLE_PEOPLE } from '../sample/people';
import { Action } from './parts';

const { auth } = services.backend;
const onAccountChange = (listener: () => void) => onAuthStateChanged(auth, listener);

async function become(email: string) {
  await signOut(auth);
  await signInWithEmailAndPassword(auth, email, PASSWORD);
}

/** The same server by its other name, for which the browser keeps separate storage. */
const secondPhone = `http://${location.hostname === LOOPBACK ? 'localhost' : LOOPBACK}:${location.port}`;

export function People({ onSwitched }: { onSwitched: () => void }) {
  const current = useSyncExternalStore(onAccountChange, () => auth.currentUser?.email);
  return (
    <section>
      <h3>Switch to</h3>
      <div className="panel-people">
        {SAMPLE_PEOPLE.map(({ email, name, role }) => (
          <Action
            key={email}
            title={email}
            aria-pressed={email === current}
            run={() => become(email).then(onSwitched)}
          >
            {name}
            <small>{role}</small>
          </Action>
        ))}
        <a href={secondPhone} target="_blank" rel="noreferrer">
          Open a second phone
        </a>
      </div>
    </section>
  );
}
