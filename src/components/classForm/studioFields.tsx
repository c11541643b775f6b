import { useEffect, useEffectEvent, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { FIELD_LABELS } from '../../../domain/requests/fields';
import { findStudio } from '../../../domain/timetable/saving';
import { selectSaved, useAppSelector } from '../../store';
import { Chips, Column, TextField } from '../common';
import type { ClassForm } from './useClassForm';

/** Naming a saved studio brings its address and door code along. */
export function StudioField({ form }: { form: ClassForm }) {
  const { control, getValues, setValue } = form;
  const { studios } = useAppSelector(selectSaved);
  const named = findStudio(studios, useWatch({ control, name: 'studio' }));
  const previous = useRef(named);

  const follow = useEffectEvent(() => {
    const left = previous.current;
    previous.current = named;
    if (left?.id === named?.id) return;
    for (const name of ['address', 'door_code'] as const)
      if (['', left?.[name]].includes(getValues(name))) setValue(name, named?.[name] ?? '');
  });
  useEffect(() => follow(), [named?.id]);

  return (
    <Column gap="sm">
      <TextField
        control={control}
        name="studio"
        label={FIELD_LABELS.studio}
        placeholder="Where it is taught"
        autoCapitalize="words"
      />
      {studios.length > 0 && (
        <Chips
          scroll
          label="Saved places"
          options={studios.map(({ name }) => ({ value: name, label: name }))}
          value={named?.name}
          onChange={(name) => setValue('studio', name, { shouldValidate: true })}
        />
      )}
    </Column>
  );
}

/** A keyboard must neither correct a door code nor learn it. */
export const DOOR_CODE_INPUT = {
  label: FIELD_LABELS.door_code,
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
} as const;

/** It says when it differs from the studio's, as an old draft's may. */
export function DoorCodeField({ form: { control } }: { form: ClassForm }) {
  const [name, code] = useWatch({ control, name: ['studio', 'door_code'] });
  const studio = findStudio(useAppSelector(selectSaved).studios, name);
  const differs = studio?.door_code && studio.door_code !== code.trim();
  const hint = differs ? `${studio.name} is saved with ${studio.door_code}` : undefined;
  return (
    <TextField control={control} name="door_code" placeholder="Optional" hint={hint} {...DOOR_CODE_INPUT} />
  );
}
