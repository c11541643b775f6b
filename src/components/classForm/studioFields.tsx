import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { FIELD_LABELS } from '../../../domain/requests/fields';
import { findStudio, STUDIO_FIELDS } from '../../../domain/timetable/saving';
import { selectSaved, useAppSelector } from '../../store';
import { Chips, Column, TextField } from '../common';
import type { ClassForm } from './useClassForm';

/** Naming a saved studio brings its address and door code along. */
export function StudioField({ form }: { form: ClassForm }) {
  const { control, getValues, setValue } = form;
  const { studios } = useAppSelector(selectSaved);
  const [group_id, studio] = useWatch({ control, name: ['group_id', 'studio'] });
  const offered = studios.filter((each) => each.group_id === group_id);
  const named = findStudio(studios, { group_id, studio });

  // Correcting a name keeps the details that it had. Only another saved studio, or another group, swaps them.
  const [beforeTyping, setBeforeTyping] = useState(named);
  const source = named ?? offered.find(({ id }) => id === beforeTyping?.id);
  const previous = useRef(source);

  const follow = useEffectEvent(() => {
    const left = previous.current;
    previous.current = source;
    if (left?.id === source?.id) return;
    for (const name of STUDIO_FIELDS)
      if (['', left?.[name]].includes(getValues(name))) setValue(name, source?.[name] ?? '');
  });
  useEffect(() => follow(), [source?.id]);

  return (
    <Column gap="sm">
      <TextField
        control={control}
        name="studio"
        label={FIELD_LABELS.studio}
        placeholder="Where it is taught"
        autoCapitalize="words"
        onFocus={() => setBeforeTyping(source)}
      />
      {offered.length > 0 && (
        <Chips
          scroll
          label="Saved places"
          options={offered.map(({ name }) => ({ value: name, label: name }))}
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
  const [group_id, name, code] = useWatch({ control, name: ['group_id', 'studio', 'door_code'] });
  const studio = findStudio(useAppSelector(selectSaved).studios, { group_id, studio: name });
  const differs = studio?.door_code && studio.door_code !== code.trim();
  const hint = differs ? `${studio.name} is saved with ${studio.door_code}` : undefined;
  return (
    <TextField control={control} name="door_code" placeholder="Optional" hint={hint} {...DOOR_CODE_INPUT} />
  );
}
