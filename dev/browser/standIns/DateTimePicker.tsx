import { useState } from 'react';
import { monthAt } from '../../../domain/periods';
import { dateIn, formatDate, instantOf, timeIn } from '../../../domain/time';
import { Button, Sheet, Text } from '../../../src/components/common';
import { MonthGrid } from '../../../src/components/MonthGrid';
import type { DateTimePickerProps } from '../../../src/device/types';
import { TimeChoices } from './TimeChoices';

export function DateTimePicker(props: DateTimePickerProps) {
  const { title, mode, value, timeZone, minimumDate, maximumDate } = props;
  const dayOf = (moment: Date) => dateIn(moment.getTime(), timeZone);
  const [month, setMonth] = useState(monthAt(value.getTime(), timeZone));
  const [time, setTime] = useState(timeIn(value.getTime(), timeZone));
  const [problem, setProblem] = useState<string>();

  function pick(date: string) {
    const at = instantOf(date, time, timeZone);
    if (maximumDate && date > dayOf(maximumDate))
      setProblem(`Choose a day up to ${formatDate(dayOf(maximumDate), 'd MMMM yyyy')}.`);
    else if (at === null) setProblem(`A clock change skips ${time} on that day.`);
    else props.onPick(new Date(at));
  }

  return (
    <Sheet
      title={title}
      onClose={() => props.onDismiss()}
      footer={
        mode === 'time' && (
          <Button kind="main" label="Done" disabled={!time} onPress={() => pick(dayOf(value))} />
        )
      }
    >
      {problem && (
        <Text role="alert" tone="danger">
          {problem}
        </Text>
      )}
      {mode === 'date' ? (
        <MonthGrid
          month={month}
          onMonthChange={setMonth}
          first={dayOf(value)}
          earliest={minimumDate && dayOf(minimumDate)}
          onPick={pick}
        />
      ) : (
        <TimeChoices value={time} onChange={setTime} />
      )}
    </Sheet>
  );
}
