import { DAY, HOUR, MINUTE } from '../../domain/time';
import { clock, switchboard } from '../browser/services';
import { Action, Toggle, when } from './parts';
import { usePolled } from './usePolled';

const STEPS = { '+10 min': 10 * MINUTE, '+30 min': 30 * MINUTE, '+4 h': 4 * HOUR, '+1 day': DAY };

const advance = async (ms: number) => clock.setOffset((await switchboard.advance(ms)).clockOffsetMs);

export function Backend() {
  const switches = usePolled(switchboard.read);
  if (!switches) return <p>Waiting for the backend, which npm run dev starts.</p>;
  return (
    <section>
      <h3>
        Clock: {when(clock.now())}
        {switches.clockOffsetMs > 0 && ' (moved)'}
      </h3>
      <div className="panel-buttons">
        {Object.entries(STEPS).map(([label, ms]) => (
          <Action key={label} run={() => advance(ms)}>
            {label}
          </Action>
        ))}
      </div>
      <Toggle
        label="Mail gateway fails"
        on={switches.mailFails}
        onChange={(mailFails) => switchboard.set({ mailFails })}
      />
      <Toggle
        label="Push gateway fails"
        on={switches.pushFails}
        onChange={(pushFails) => switchboard.set({ pushFails })}
      />
    </section>
  );
}
