import { useState } from 'react';
import type { SavedClass, Studio } from '../../../domain/model/timetable';
import { FIELD_NAMES } from '../../../domain/requests/fields';
import {
  classFormInput,
  draftFormInput,
  onlyChanged,
  splitStart,
  toWire,
} from '../../../domain/requests/form';
import { weekdayOf } from '../../../domain/timetable/occurrences';
import {
  findSavedClass,
  findStudio,
  type Saved,
  toSaved,
  weeklySlotOf,
  withDetails,
} from '../../../domain/timetable/saving';
import { type ClassValues, useClassForm, useLocality } from '../../components/classForm/useClassForm';
import { useSaveClass } from '../../components/classForm/useSaveClass';
import { useToast } from '../../components/common';
import { useServices } from '../../services';
import { type Failure, type Outcome, selectSaved, useAction, useAppSelector, useRequest } from '../../store';
import type { FormStart } from './useFormStart';

/** Until its switch is touched, a class is weekly if the saved class that it repeats is. */
export function isWeekly(
  { weekly, studio, title, starts_at }: Pick<ClassValues, 'weekly' | 'studio' | 'title' | 'starts_at'>,
  saved: Saved,
) {
  const { date, time } = splitStart(starts_at);
  return weekly ?? findSavedClass(saved, { studio, title, weekday: weekdayOf(date), time })?.weekly ?? false;
}

/** The request form's state and its three ways out: publish, save as a draft, save an edit. */
export function useRequestForm({ name, initial, draft, editing }: FormStart, onDone: () => void) {
  const { clock, device } = useServices();
  const toast = useToast();
  const groupLocality = useLocality();
  const saved = useAppSelector(selectSaved);
  const latest = useRequest(editing?.id).request;
  const publishing = useAction('publishRequest');
  const drafting = useAction('saveDraft');
  const changing = useAction('editRequest');
  const saveClass = useSaveClass();
  const [failure, setFailure] = useState<Failure>();
  const [toldOfChange, setToldOfChange] = useState(false);

  const localityOf = (groupId: string) => editing ?? groupLocality(groupId);
  const { form, id, handleSend, forget, startOver } = useClassForm({
    name,
    initial,
    rulesFor: ({ group_id, starts_at }) =>
      classFormInput(
        localityOf(group_id),
        editing && starts_at === initial.starts_at ? undefined : clock.now(),
      ),
  });
  const request_id = editing?.id ?? draft?.id ?? id;

  function showFaults(faults: Failure['fields'] = {}) {
    const names = FIELD_NAMES.filter((field) => faults[field]);
    names.forEach((field, index) =>
      form.setError(field, { message: faults[field] }, { shouldFocus: index === 0 }),
    );
    return names.length > 0;
  }

  function leave() {
    forget();
    onDone();
  }

  async function send(sending: Promise<Outcome<void>>, done: string) {
    setFailure(undefined);
    const outcome = await sending;
    if (outcome.ok) {
      leave();
      toast(done);
    } else {
      if (!showFaults(outcome.fields)) setFailure(outcome);
      if (outcome.reason === 'changed') setToldOfChange(true);
    }
    return outcome.ok;
  }

  async function remember(saving: { studio: Studio; savedClass?: SavedClass }) {
    const outcome = await saveClass.run({ ...saving, except: request_id });
    if (!outcome.ok) toast(`The request was sent, but not kept in My classes. ${outcome.message}`);
  }

  const publish = handleSend(async (fields) => {
    const values = form.getValues();
    const { sos } = values;
    if (
      !(await send(
        publishing.run({ ...toWire(fields), request_id, sos }),
        sos ? 'Posted as SOS' : 'Request posted',
      ))
    )
      return;
    if (sos) device.haptics.warning();
    // A draft from before the studio's last change must not bring its old door code back.
    const outdated = draft && draft.updated_at < (findStudio(saved.studios, fields.studio)?.updated_at ?? 0);
    const typed = outdated && { address: null, door_code: null, ...onlyChanged(fields, initial, values) };
    const slot = weeklySlotOf(fields.starts_at, localityOf(fields.group_id).timezone);
    await remember(
      toSaved(
        { ...fields, ...typed, ...slot, weekly: isWeekly(values, saved) },
        saved,
        () => device.newId(),
        clock.now(),
      ),
    );
  });

  const saveChanges = handleSend(async (fields) => {
    const changes = onlyChanged(toWire(fields), initial, form.getValues());
    const revision = (toldOfChange ? latest : editing)?.revision ?? 0;
    if (!(await send(changing.run({ ...changes, request_id, revision }), 'Changes saved'))) return;
    const studio = findStudio(saved.studios, fields.studio);
    if (studio && (changes.door_code ?? changes.address))
      await remember({ studio: withDetails(studio, changes, clock.now()) });
  });

  async function saveDraft() {
    const values = form.getValues();
    const { data, error } = draftFormInput(localityOf(values.group_id)).safeParse(values);
    form.clearErrors();
    if (error)
      return showFaults(Object.fromEntries(error.issues.map(({ path, message }) => [String(path), message])));
    const starts_at = data.starts_at === null ? null : new Date(data.starts_at).toISOString();
    return send(drafting.run({ ...data, starts_at, request_id }), 'Draft saved');
  }

  return {
    form,
    failure,
    localityOf,
    startOver,
    leave,
    saveDraft,
    submit: editing ? saveChanges : publish,
    claimed: latest?.status === 'claimed',
    sending: publishing.pending || changing.pending,
    drafting: drafting.pending,
  };
}
