import { useId, useState, type CSSProperties } from 'react';
import { Modal } from 'react-native';
import { useTheme } from 'react-native-paper';
import { dateIn, instantOf, timeIn } from '../../../domain/time';
import type { DateTimePickerProps } from '../../../src/device/types';
import { MonthGrid } from './MonthGrid';
import { TimeGrid } from './TimeGrid';

function useThemeVariables() {
  const { colors, fonts, dark } = useTheme();
  return {
    colorScheme: dark ? 'dark' : 'light',
    '--surface': colors.surface,
    '--text': colors.onSurface,
    '--muted': colors.onSurfaceVariant,
    '--line': colors.outlineVariant,
    '--accent': colors.primary,
    '--on-accent': colors.onPrimary,
    '--error': colors.error,
    '--text-font': fonts.bodyMedium.fontFamily,
    '--heading-font': fonts.titleMedium.fontFamily,
  } as CSSProperties;
}

export function DateTimePicker(props: DateTimePickerProps) {
  const { title, mode, value, timeZone, minimumDate, maximumDate } = props;
  const dayOf = (moment: Date) => dateIn(moment.getTime(), timeZone);
  const [time, setTime] = useState(timeIn(value.getTime(), timeZone));
  const [skipped, setSkipped] = useState(false);
  const titleId = useId();

  function pick(date: string) {
    const at = instantOf(date, time, timeZone);
    if (at === null) setSkipped(true);
    else props.onPick(new Date(at));
  }

  // The Modal takes the keyboard over from a sheet of the app's that may be open underneath.
  return (
    <Modal transparent aria-labelledby={titleId} onRequestClose={() => props.onDismiss()}>
      <div
        className="picker-backdrop"
        onClick={(event) => event.target === event.currentTarget && props.onDismiss()}
      >
        <div className="picker" style={useThemeVariables()}>
          <h2 id={titleId}>{title}</h2>
          {mode === 'date' ? (
            <MonthGrid
              value={dayOf(value)}
              first={minimumDate && dayOf(minimumDate)}
              last={maximumDate && dayOf(maximumDate)}
              onPick={pick}
            />
          ) : (
            <TimeGrid value={time} onChange={setTime} />
          )}
          {skipped && <p role="alert">A clock change skips {time} on that day.</p>}
          <div className="picker-actions">
            <button onClick={() => props.onDismiss()}>Cancel</button>
            {mode === 'time' && (
              <button className="picker-done" disabled={!time} onClick={() => pick(dayOf(value))}>
                Done
              </button>
            )}
          </div>
        </div>
      </div>
    </Modal>
  );
}
