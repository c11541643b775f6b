import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { FIELD_LABELS, requestFieldsInput } from '../../../domain/requests/fields';
import { countClasses } from '../../../domain/text';
import { findStudio } from '../../../domain/timetable/saving';
import { DeleteButton } from '../../components/ActionButton';
import { DOOR_CODE_INPUT } from '../../components/classForm/studioFields';
import { useSaveClass } from '../../components/classForm/useSaveClass';
import { Card, Screen, TextField, useLeaveGuard } from '../../components/common';
import { Remark } from '../../components/Remark';
import { Submit } from '../../components/Submit';
import type { ScreenProps } from '../../routes';
import { useServices } from '../../services';
import { selectSaved, useAppSelector } from '../../store';

const studioInput = requestFieldsInput.pick({ studio: true, address: true, door_code: true });

export function StudioScreen({ route }: ScreenProps<'Studio'>) {
  const { id } = route.params;
  const { clock } = useServices();
  const { studios, classes } = useAppSelector(selectSaved);
  const saveStudio = useSaveClass();
  const studio = studios.find((each) => each.id === id);
  const taughtHere = classes.filter(({ studio_id }) => studio_id === id).length;

  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(studioInput),
    defaultValues: {
      studio: studio?.name ?? '',
      address: studio?.address ?? '',
      door_code: studio?.door_code ?? '',
    },
  });
  const leave = useLeaveGuard(formState.isDirty);

  const save = handleSubmit(async ({ studio: name, ...details }) => {
    if (!studio) return setError('studio', { message: 'This studio was deleted.' });
    const namesake = findStudio(studios, { group_id: studio.group_id, studio: name });
    if (namesake && namesake.id !== id)
      return setError('studio', { message: 'Another studio in this group has that name.' });
    if ((await saveStudio.run({ studio: { ...studio, name, ...details, updated_at: clock.now() } })).ok)
      leave();
  });

  return (
    <Screen
      title="Edit studio"
      body="form"
      footer={<Submit action={saveStudio} label="Save studio" verb="save" onPress={save} />}
    >
      <Card gap="lg">
        <TextField control={control} name="studio" label={FIELD_LABELS.studio} autoCapitalize="words" />
        <TextField
          control={control}
          name="address"
          label={FIELD_LABELS.address}
          hint="A substitute can open it in their maps app."
        />
        <TextField
          control={control}
          name="door_code"
          hint="It goes with each request you post here, for your substitute and the group’s admins."
          {...DOOR_CODE_INPUT}
        />
      </Card>
      {taughtHere > 0 ? (
        <Remark
          icon="repeat"
          text={`Used by ${countClasses(taughtHere)}. A studio can be deleted once it has none.`}
        />
      ) : (
        <DeleteButton
          noun="studio"
          message="Its address and door code are forgotten."
          action="deleteStudio"
          input={id}
          onDone={leave}
        />
      )}
    </Screen>
  );
}
