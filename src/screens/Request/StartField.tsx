import { useController } from 'react-hook-form';
import { FIELD_LABELS } from '../../../domain/requests/fields';
import { describeSkippedTime, joinStart, splitStart } from '../../../domain/requests/form';
import { dateIn, formatMoment, instantOf, studioTime, zoneName } from '../../../domain/time';
import type { ClassForm } from '../../components/classForm/useClassForm';
import { WallClockField } from '../../components/WallClockPicker';
import { useNow, useReader } from '../../store';

/** The date and time on the studio's own clock. */
export function StartField({ form, timezone }: { form: ClassForm; timezone: string }) {
  const { field, fieldState } = useController({ control: form.control, name: 'starts_at' });
  const reader = useReader();
  const now = useNow();
  const { date, time } = splitStart(field.value);
  const today = dateIn(now, timezone);
  const startsAt = date && time ? instantOf(date, time, timezone) : undefined;

  const elsewhere = studioTime({ starts_at: startsAt ?? now, timezone }, reader) !== null;
  const yours = startsAt ? ` That is ${formatMoment(startsAt, reader)} where you are.` : '';
  return (
    <>
      <WallClockField
        mode="date"
        label="Date"
        value={date}
        suggested={today}
        earliest={today}
        onChange={(picked) => field.onChange(joinStart(picked, time))}
      />
      <WallClockField
        mode="time"
        label={FIELD_LABELS.starts_at}
        value={time}
        suggested="09:00"
        hint={elsewhere ? `${zoneName(timezone)} time, as at the studio.${yours}` : undefined}
        error={
          fieldState.error?.message ?? (startsAt === null ? describeSkippedTime(date, timezone) : undefined)
        }
        onChange={(picked) => field.onChange(joinStart(date, picked))}
      />
    </>
  );
}
