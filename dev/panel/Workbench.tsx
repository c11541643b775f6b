import { useState, type ReactNode } from 'react';
import { phoneState } from '../browser/phoneState';
import { Backend } from './Backend';
import { CodeBanner } from './CodeBanner';
import { Mails } from './Mails';
import { People } from './People';
import { Phone } from './Phone';
import { Pushes } from './Pushes';

const VIEWS = { Mail: <Mails />, Pushes: <Pushes />, Phone: <Phone /> };
type View = keyof typeof VIEWS;

function Panel() {
  const [open, setOpen] = useState(false);
  const [view, setView] = useState<View>('Mail');
  return (
    <aside aria-label="Dev panel">
      <button
        className="panel-handle"
        aria-label="Dev panel"
        aria-expanded={open}
        onClick={() => setOpen(!open)}
      >
        {open ? 'CLOSE' : 'DEV'}
      </button>
      <div className="panel">
        <h2>Dev panel</h2>
        <People onSwitched={() => setOpen(false)} />
        <Backend />
        <div className="panel-buttons">
          {(Object.keys(VIEWS) as View[]).map((name) => (
            <button key={name} aria-pressed={name === view} onClick={() => setView(name)}>
              {name}
            </button>
          ))}
        </div>
        {VIEWS[view]}
      </div>
    </aside>
  );
}

/** The app at a phone's size, with the panel beside it in a wide window and behind a handle in a narrow one. */
export function Workbench({ children }: { children: ReactNode }) {
  const showPanel = phoneState.showPanel.get();
  return (
    <>
      {showPanel && <CodeBanner />}
      <div className="phone-screen">{children}</div>
      {showPanel && <Panel />}
    </>
  );
}
