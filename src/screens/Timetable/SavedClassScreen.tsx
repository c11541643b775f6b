import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { FIELD_LABELS } from '../../../domain/requests/fields';
import { classFormInput, joinStart, openingText, splitStart } from '../../../domain/requests/form';
import {
  detailsOf,
  findSavedClass,
  STUDIO_FIELDS,
  toSaved,
  weeklySlotOf,
} from '../../../domain/timetable/saving';
import { DeleteButton } from '../../components/ActionButton';
import { ClassFields } from '../../components/classForm/ClassFields';
import { FaultsNotice, RestoredNotice } from '../../components/classForm/notices';
import { type ClassForm, useClassForm, useLocality } from '../../components/classForm/useClassForm';
import { useSaveClass } from '../../components/classForm/useSaveClass';
import { Card, Chips, FieldFrame, Placeholder, Screen, SwitchField } from '../../components/common';
import { NoGroupState } from '../../components/NoGroupState';
import { Submit } from '../../components/Submit';
import { WallClockField } from '../../components/WallClockPicker';
import type { ScreenProps } from '../../routes';
import { useServices } from '../../services';
import { selectGroups, selectOwnClasses, selectSaved, useAppSelector } from '../../store';
import { useTimetableState } from './useTimetableState';
import { sampleDate, weekdayName, WEEKDAYS } from './week';

const DAY_OPTIONS = WEEKDAYS.map((weekday) => ({
  value: sampleDate(weekday),
  label: weekdayName(weekday, 'EEE'),
}));

function SlotField({ form }: { form: ClassForm }) {
  const { field, fieldState } = useController({ control: form.control, name: 'starts_at' });
  const { date, time } = splitStart(field.value);
  return (
    <>
      <FieldFrame label="Day">
        <Chips
          label="Day"
          options={DAY_OPTIONS}
          value={date}
          onChange={(day) => field.onChange(joinStart(day, time))}
        />
      </FieldFrame>
      <WallClockField
        mode="time"
        label={FIELD_LABELS.starts_at}
        hint="On the studio’s clock, summer and winter."
        error={fieldState.error?.message}
        value={time}
        suggested="09:00"
        onChange={(picked) => field.onChange(joinStart(date, picked))}
      />
    </>
  );
}

function SavedClassForm({ route, navigation }: ScreenProps<'SavedClass'>) {
  const { clock, device } = useServices();
  const groups = useAppSelector(selectGroups);
  const saved = useAppSelector(selectSaved);
  const classes = useAppSelector(selectOwnClasses);
  const localityOf = useLocality();
  const saveClass = useSaveClass();

  const [taught] = useState(() => classes.find((each) => each.id === route.params?.id));
  const [initial] = useState(() => ({
    ...openingText(
      taught ? { ...detailsOf(taught), currency: taught.currency } : {},
      groups,
      localityOf(taught?.group_id),
    ),
    starts_at: joinStart(sampleDate(taught?.weekday ?? 1), taught?.time ?? ''),
    weekly: taught?.weekly ?? true,
    sos: false,
  }));
  const { form, handleSend, forget, startOver, ...fresh } = useClassForm({
    name: `class/${taught?.id ?? 'new'}`,
    initial,
    rulesFor: ({ group_id }) => classFormInput({ ...localityOf(group_id), timezone: 'UTC' }),
  });
  const id = taught?.id ?? fresh.id;
  const { currency } = localityOf(useWatch({ control: form.control, name: 'group_id' }));

  function leave() {
    forget();
    if (navigation.isFocused()) navigation.goBack();
  }

  const save = handleSend(async (fields) => {
    const edited = STUDIO_FIELDS.filter((name) => form.getValues(name) !== initial[name]);
    const details = {
      currency,
      typed: Object.fromEntries(edited.map((name) => [name, fields[name]])),
      ...fields,
      ...weeklySlotOf(fields.starts_at, 'UTC'),
      id,
      weekly: form.getValues('weekly') ?? true,
    };
    const twin = findSavedClass(saved, details);
    if (twin && twin.id !== id)
      return form.setError('starts_at', { message: 'This class is already saved at that time.' });
    if ((await saveClass.run(toSaved(details, saved, () => device.newId(), clock.now()))).ok) leave();
  });

  if (!taught && groups.length === 0)
    return (
      <Screen title="New class">
        <NoGroupState />
      </Screen>
    );

  return (
    <Screen
      title={taught ? 'Edit class' : 'New class'}
      body="form"
      footer={
        <>
          <FaultsNotice form={form} />
          <Submit action={saveClass} label="Save class" verb="save" onPress={save} />
        </>
      }
    >
      <RestoredNotice startOver={startOver} />
      <Card rows>
        <SwitchField
          control={form.control}
          name="weekly"
          icon="repeat"
          label="I teach this every week"
          detail="Nobody else sees a saved class until you post it."
        />
      </Card>
      <ClassFields form={form} when={<SlotField form={form} />} currency={currency} />
      {taught && (
        <DeleteButton
          noun="class"
          message="Requests that you have posted for it stay as they are."
          action="deleteSavedClass"
          input={id}
          onDone={leave}
        />
      )}
    </Screen>
  );
}

/** The form fixes its opening values when it mounts, so it waits for every group and studio. */
export function SavedClassScreen(props: ScreenProps<'SavedClass'>) {
  const state = useTimetableState();
  const [opened, setOpened] = useState(false);
  if (!opened && !state.loading && !state.error) setOpened(true);
  if (opened) return <SavedClassForm {...props} />;
  return (
    <Screen title="Class">
      <Placeholder {...state} />
    </Screen>
  );
}
