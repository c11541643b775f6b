import { useState } from 'react';
import type { SavedClass, Studio } from '../../../domain/model/timetable';
import { faultsOf } from '../../../domain/refusals';
import { FIELD_NAMES, type RequestFields } from '../../../domain/requests/fields';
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
  STUDIO_FIELDS,
  type StudioDetails,
  toSaved,
  weeklySlotOf,
} from '../../../domain/timetable/saving';
import { type ClassValues, useClassForm, useLocality } from '../../components/classForm/useClassForm';
import { useSaveClass } from '../../components/classForm/useSaveClass';
import { useToast } from '../../components/common';
import { useServices } from '../../services';
import { type Failure, type Outcome, selectSaved, useAction, useAppSelector, useRequest } from '../../store';
import type { FormStart } from './useFormStart';

/** Until its switch is touched, a class is weekly if the saved class that it repeats is. */
export function isWeekly(
  {
    weekly,
    starts_at,
    ...named
  }: Pick<ClassValues, 'group_id' | 'weekly' | 'studio' | 'title' | 'starts_at'>,
  saved: Saved,
) {
  const { date, time } = splitStart(starts_at);
  return weekly ?? findSavedClass(saved, { ...named, weekday: weekdayOf(date), time })?.weekly ?? false;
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
  const { form, id, opening, handleSend, forget, startOver } = useClassForm({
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

  /** Only what was typed on this visit changes a studio: an old draft or form must not bring its code back. */
  const typedForStudio = (fields: RequestFields): StudioDetails =>
    Object.fromEntries(
      STUDIO_FIELDS.filter((name) => fields[name] && fields[name] !== opening[name].trim()).map((name) => [
        name,
        fields[name],
      ]),
    );

  const publish = handleSend(async (fields) => {
    const values = form.getValues();
    const { sos } = values;
    const sending = publishing.run({ ...toWire(fields), request_id, sos });
    if (!(await send(sending, sos ? 'Posted as SOS' : 'Request posted'))) return;
    if (sos) device.haptics.warning();
    const { timezone, currency } = localityOf(fields.group_id);
    const slot = { ...weeklySlotOf(fields.starts_at, timezone), weekly: isWeekly(values, saved) };
    const details = { ...fields, ...slot, currency, typed: typedForStudio(fields) };
    await remember(toSaved(details, saved, () => device.newId(), clock.now()));
  });

  const saveChanges = handleSend(async (fields) => {
    const changes = onlyChanged(toWire(fields), initial, form.getValues());
    const revision = (toldOfChange ? latest : editing)?.revision ?? 0;
    if (!(await send(changing.run({ ...changes, request_id, revision }), 'Changes saved'))) return;
    const studio = findStudio(saved.studios, fields);
    const typed = typedForStudio(fields);
    if (studio && Object.keys(typed).length > 0)
      await remember({ studio: { ...studio, ...typed, updated_at: clock.now() } });
  });

  async function saveDraft() {
    const values = form.getValues();
    const locality = localityOf(values.group_id);
    const { data, error } = draftFormInput(locality).safeParse(values);
    form.clearErrors();
    if (error) return showFaults(faultsOf(error));
    const { starts_at } = data;
    const start =
      starts_at === null ? { starts_at, partial_start: values.starts_at || null } : toWire({ starts_at });
    return send(drafting.run({ ...data, ...start, currency: locality.currency, request_id }), 'Draft saved');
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
