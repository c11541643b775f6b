import { locale } from '../../../src/device/locale';

const twoDigits = (value: number) => String(value).padStart(2, '0');
const steps = (count: number, size = 1) => Array.from({ length: count }, (_, step) => step * size);

interface ChoicesProps {
  name: string;
  values: number[];
  chosen: number;
  label: (value: number) => string;
  onChoose: (value: number) => void;
}

function Choices({ name, values, chosen, label, onChoose }: ChoicesProps) {
  return (
    <fieldset className="picker-choices">
      <legend>{name}</legend>
      {values.map((value) => (
        <button key={value} aria-pressed={value === chosen} onClick={() => onChoose(value)}>
          {label(value)}
        </button>
      ))}
    </fieldset>
  );
}

/** Any minute can be typed; the usual ones take a tap. */
export function TimeGrid({ value, onChange }: { value: string; onChange: (time: string) => void }) {
  const [hour = 0, minute = 0] = value.split(':').map(Number);
  const set = (h: number, m = minute) => onChange(`${twoDigits(h)}:${twoDigits(m)}`);
  const half = hour - (hour % 12);

  return (
    <>
      <input type="time" aria-label="Time" value={value} onChange={(event) => onChange(event.target.value)} />
      {locale.uses24HourClock() ? (
        <Choices name="Hour" values={steps(24)} chosen={hour} label={twoDigits} onChoose={set} />
      ) : (
        <>
          <Choices
            name="Part of day"
            values={[0, 12]}
            chosen={half}
            label={(h) => (h ? 'PM' : 'AM')}
            onChoose={(h) => set(h + (hour % 12))}
          />
          <Choices
            name="Hour"
            values={steps(12)}
            chosen={hour % 12}
            label={(h) => String(h || 12)}
            onChoose={(h) => set(half + h)}
          />
        </>
      )}
      <Choices
        name="Minute"
        values={steps(12, 5)}
        chosen={minute}
        label={(m) => `:${twoDigits(m)}`}
        onChoose={(m) => set(hour, m)}
      />
    </>
  );
}
