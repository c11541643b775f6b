import { useState, type ButtonHTMLAttributes, type ReactNode } from 'react';
import { formatMoment } from '../../domain/time';
import { locale } from '../../src/device/locale';

export const when = (at: number) =>
  formatMoment(at, { timezone: locale.timeZone(), hour12: !locale.uses24HourClock() });

/** A button that shows its own failure, and takes no second press while it works. */
export function Action({
  run,
  ...props
}: ButtonHTMLAttributes<HTMLButtonElement> & { run: () => Promise<unknown> }) {
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState('');
  const press = () => {
    setBusy(true);
    setFailure('');
    run()
      .catch((error: Error) => setFailure(error.message))
      .finally(() => setBusy(false));
  };
  return (
    <>
      <button {...props} disabled={busy} onClick={press} />
      {failure && <p role="alert">{failure}</p>}
    </>
  );
}

export function Toggle(props: { label: string; on: boolean; onChange: (on: boolean) => unknown }) {
  return (
    <label className="panel-row">
      {props.label}
      <input type="checkbox" checked={props.on} onChange={(event) => props.onChange(event.target.checked)} />
    </label>
  );
}

export function Log({ title, empty, children }: { title: string; empty: string; children: ReactNode[] }) {
  return (
    <section aria-label={title}>
      <h3>{title}</h3>
      {children.length > 0 ? <ul>{children}</ul> : <small>{empty}</small>}
    </section>
  );
}
