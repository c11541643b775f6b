import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod';
import type { RequestFields } from '../../../domain/requests/fields';
import type { ClassText, Locality } from '../../../domain/requests/form';
import { changesIn, unsentChangesSchema, withChanges } from '../../../domain/requests/unsent';
import { useServices } from '../../services';
import { selectGroups, selectSaved, useAppSelector, useReader, useUnsentForm } from '../../store';

/** While `weekly` is null, it follows the saved class that the form describes. */
export type ClassValues = ClassText & { sos: boolean; weekly: boolean | null };
export type ClassForm = UseFormReturn<ClassValues, unknown, RequestFields>;

const unsentSchema = z.object({ id: z.string(), changes: unsentChangesSchema });

interface Options {
  /** What the form is kept under until it is sent. */
  name: string;
  initial: ClassValues;
  rulesFor: (values: ClassValues) => z.ZodType<RequestFields>;
}

/**
 * A form whose changes outlive Back and a restart. So does its `id`, so that sending it again is a
 * retry and not a second request.
 */
export function useClassForm({ name, initial, rulesFor }: Options) {
  const { device } = useServices();
  const unsent = useUnsentForm(name, unsentSchema);
  const { studios } = useAppSelector(selectSaved);
  const [restored, setRestored] = useState(unsent.restored);
  const [opening, setOpening] = useState(() => withChanges(initial, restored?.changes ?? [], studios));
  const [id, setId] = useState(() => restored?.id ?? device.newId());

  const form: ClassForm = useForm({
    defaultValues: opening,
    resolver: (values, ...rest) =>
      zodResolver(rulesFor(values) as z.ZodType<RequestFields, ClassValues>)(values, ...rest),
  });

  const { subscribe } = form;
  useEffect(() => {
    const keep = ({ values }: { values: ClassValues }) => {
      const changes = changesIn(values, initial, studios);
      if (changes.length > 0) unsent.keep({ id, changes }, values.group_id, id);
      else unsent.discard();
    };
    return subscribe({ formState: { values: true }, callback: keep });
  }, [subscribe, unsent, initial, id, studios]);

  const sending = useRef(false);
  /** Like `handleSubmit`, but a second tap that lands before the button turns busy does nothing. */
  const handleSend = (send: (fields: RequestFields) => Promise<void>) => async () => {
    if (sending.current) return;
    sending.current = true;
    await form
      .handleSubmit(send)()
      .finally(() => (sending.current = false));
  };

  return {
    form,
    id,
    handleSend,
    /** What the form held when this visit began. */
    opening,
    /** Call it once the form is sent. */
    forget: unsent.discard,
    /** Present while the form holds what was typed on an earlier visit. */
    startOver:
      restored &&
      (() => {
        form.reset(initial);
        unsent.discard();
        setRestored(undefined);
        setOpening(initial);
        setId(device.newId());
      }),
  };
}

/** The zone and currency of a group. Until one is chosen, they are the device's. */
export function useLocality() {
  const groups = useAppSelector(selectGroups);
  const { timezone } = useReader();
  const { locale } = useServices().device;
  return (groupId: string | null | undefined): Locality =>
    groups.find(({ id }) => id === groupId) ?? { timezone, currency: locale.currency() };
}
