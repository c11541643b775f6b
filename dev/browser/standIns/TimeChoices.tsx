import { chunks } from '../../../domain/lists';
import { FieldFrame, Segmented } from '../../../src/components/common';
import { locale } from '../../../src/device/locale';
import { fonts, radius, useTheme } from '../../../src/theme';

const twoDigits = (value: number) => String(value).padStart(2, '0');
const steps = (count: number, size: number, label: (value: number) => string) =>
  Array.from({ length: count }, (_, step) => ({ value: step * size, label: label(step * size) }));

const HALVES = steps(2, 12, (hour) => (hour ? 'PM' : 'AM'));
const HOURS_12 = steps(12, 1, (hour) => String(hour || 12));
const HOURS_24 = steps(24, 1, twoDigits);
const MINUTES = steps(12, 5, (minute) => `:${twoDigits(minute)}`);

function Grid({ options, ...props }: Parameters<typeof Segmented<number>>[0]) {
  return (
    <FieldFrame label={props.label}>
      {chunks(options, 6).map((row, index) => (
        <Segmented key={index} options={row} {...props} />
      ))}
    </FieldFrame>
  );
}

/** Any minute can be typed; the usual ones take a tap. */
export function TimeChoices({ value, onChange }: { value: string; onChange: (time: string) => void }) {
  const { colors } = useTheme();
  const [hour = 0, minute = 0] = value.split(':').map(Number);
  const set = (h: number, m = minute) => onChange(`${twoDigits(h)}:${twoDigits(m)}`);
  const half = hour - (hour % 12);

  return (
    <>
      <input
        type="time"
        aria-label="Time"
        value={value}
        onChange={(event) => onChange(event.target.value)}
        style={{
          minHeight: 52,
          border: 0,
          borderRadius: radius,
          background: colors.accentSoft,
          color: colors.text,
          font: `24px ${fonts.figure}`,
          textAlign: 'center',
        }}
      />
      {locale.uses24HourClock() ? (
        <Grid label="Hour" options={HOURS_24} value={hour} onChange={set} />
      ) : (
        <>
          <Segmented
            label="Part of day"
            options={HALVES}
            value={half}
            onChange={(h) => set(h + (hour % 12))}
          />
          <Grid label="Hour" options={HOURS_12} value={hour % 12} onChange={(h) => set(half + h)} />
        </>
      )}
      <Grid label="Minute" options={MINUTES} value={minute} onChange={(m) => set(hour, m)} />
    </>
  );
}
