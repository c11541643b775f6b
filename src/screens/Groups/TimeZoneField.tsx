import { supportedValuesOf } from '@formatjs/intl-supportedvaluesof';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { unique } from '../../../domain/lists';
import { formatClock, zoneName } from '../../../domain/time';
import { Column, Input, LinkRow, PickerButton, Sheet, Text, type Bound } from '../../components/common';
import { useNow, useReader } from '../../store';

const SHOWN = 6;
const SUGGESTED = [
  'America/New_York',
  'America/Chicago',
  'America/Los_Angeles',
  'Europe/London',
  'Europe/Paris',
  'Australia/Sydney',
];

/** Letters only, so that "São Paulo" finds `America/Sao_Paulo`. */
const lettersOf = (text: string) =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z]/g, '');

function ZoneSearch({ current, onPick }: { current: string; onPick: (zone: string) => void }) {
  const reader = useReader();
  const now = useNow();
  const [query, setQuery] = useState('');
  // Hermes has no `Intl.supportedValuesOf`.
  const [zones] = useState(() =>
    unique([current, reader.timezone, ...SUGGESTED, ...supportedValuesOf('timeZone')]),
  );
  const found = zones.filter((zone) => lettersOf(zone).includes(lettersOf(query)));
  return (
    <>
      <Input
        label="Search by city"
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
        returnKeyType="search"
      />
      <Column gap="none">
        {found.slice(0, SHOWN).map((timezone) => (
          <LinkRow
            key={timezone}
            label={zoneName(timezone)}
            trailing={
              <Text variant="small" muted>
                {timezone.split('/')[0]} · {formatClock(now, { ...reader, timezone })}
              </Text>
            }
            onPress={() => onPick(timezone)}
          />
        ))}
        {found.length === 0 && <Text muted>No time zone has that name. Try the nearest large city.</Text>}
        {found.length > SHOWN && (
          <Text variant="small" muted>
            Type to find {found.length - SHOWN} more.
          </Text>
        )}
      </Column>
    </>
  );
}

export function TimeZoneField<Values extends FieldValues, Output>(binding: Bound<Values, Output>) {
  const { field, fieldState } = useController(binding);
  const [searching, setSearching] = useState(false);
  const zone = String(field.value);

  function pick(picked: string) {
    field.onChange(picked);
    setSearching(false);
  }

  return (
    <>
      <PickerButton
        label="Time zone"
        hint="Where the classes take place."
        icon="world"
        value={zoneName(zone)}
        error={fieldState.error?.message}
        onPress={() => setSearching(true)}
      />
      <Sheet title="Time zone" visible={searching} onClose={() => setSearching(false)}>
        <ZoneSearch current={zone} onPick={pick} />
      </Sheet>
    </>
  );
}
