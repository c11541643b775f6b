import { useState } from 'react';
import { dateIn, formatClock, formatDate, type Reader, timeIn } from '../../domain/time';
import { useServices } from '../services';
import { useReader } from '../store';
import { type Labelled, PickerButton } from './common';

// Dates are `2027-03-14` and times `06:15`. They are picked in UTC, where no clock change can move them.

const MODES = {
  date: { toDate: (date: string) => new Date(`${date}T12:00Z`), read: dateIn },
  time: { toDate: (time: string) => new Date(`2000-01-01T${time}Z`), read: timeIn },
};

export const formatWallTime = (time: string, { hour12 }: Reader) =>
  formatClock(MODES.time.toDate(time).getTime(), { timezone: 'UTC', hour12 });

interface Choice {
  mode: keyof typeof MODES;
  label: string;
  value: string;
  /** The first date on offer. */
  earliest?: string;
  onChange: (value: string) => void;
}

/** The phone's own picker, open while it is mounted. */
export function WallClockPicker({
  mode,
  label,
  value,
  earliest,
  onChange,
  onClose,
}: Choice & { onClose: () => void }) {
  const { DateTimePicker } = useServices().device;
  const { toDate, read } = MODES[mode];
  return (
    <DateTimePicker
      title={label}
      mode={mode}
      timeZone="UTC"
      value={toDate(value)}
      minimumDate={earliest ? new Date(earliest) : undefined}
      onDismiss={onClose}
      onPick={(picked) => {
        onClose();
        onChange(read(picked.getTime(), 'UTC'));
      }}
    />
  );
}

/** `suggested` is where the picker opens while the value is blank. */
export function WallClockField({
  suggested = '',
  hint,
  error,
  ...choice
}: Choice & Labelled & { suggested?: string }) {
  const reader = useReader();
  const [picking, setPicking] = useState(false);
  const { mode, label, value } = choice;
  return (
    <>
      <PickerButton
        label={label}
        hint={hint}
        error={error}
        icon={mode === 'date' ? 'calendar' : 'clock'}
        value={
          value && (mode === 'date' ? formatDate(value, 'EEE d MMM yyyy') : formatWallTime(value, reader))
        }
        onPress={() => setPicking(true)}
      />
      {picking && (
        <WallClockPicker {...choice} value={value || suggested} onClose={() => setPicking(false)} />
      )}
    </>
  );
}
