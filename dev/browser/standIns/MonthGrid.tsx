import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { useState } from 'react';
import { formatDate, shiftDate } from '../../../domain/time';

interface Props {
  value: string;
  first?: string;
  last?: string;
  onPick: (date: string) => void;
}

const monthOf = (date: string) => date.slice(0, 7);

export function MonthGrid({ value, first = '0000', last = '9999', onPick }: Props) {
  const [month, setMonth] = useState(monthOf(value < first ? first : value));
  const start = `${month}-01`;
  const days = Array.from({ length: 42 }, (_, cell) => shiftDate(start, cell - new Date(start).getUTCDay()));

  return (
    <div data-month={month}>
      <div className="picker-month">
        <button
          aria-label="Previous month"
          disabled={month <= monthOf(first)}
          onClick={() => setMonth(monthOf(shiftDate(start, -1)))}
        >
          <CaretLeftIcon size={18} color="currentColor" />
        </button>
        <h3 aria-live="polite">{formatDate(start, 'MMMM yyyy')}</h3>
        <button
          aria-label="Next month"
          disabled={month >= monthOf(last)}
          onClick={() => setMonth(monthOf(shiftDate(start, 31)))}
        >
          <CaretRightIcon size={18} color="currentColor" />
        </button>
      </div>
      <div className="picker-days">
        {days.slice(0, 7).map((day) => (
          <small key={`head-${day}`} aria-hidden>
            {formatDate(day, 'EEE')}
          </small>
        ))}
        {days.map((day) =>
          monthOf(day) === month ? (
            <button
              key={day}
              value={day}
              aria-label={formatDate(day, 'EEEE d MMMM yyyy')}
              aria-pressed={day === value}
              disabled={day < first || day > last}
              onClick={() => onPick(day)}
            >
              {Number(day.slice(8))}
            </button>
          ) : (
            <span key={day} />
          ),
        )}
      </div>
    </div>
  );
}
