import { useState } from 'react';
import type { ClassRequest, Draft } from '../../../domain/model/requests';
import { payIn } from '../../../domain/money';
import { type ClassText, joinStart, openingText, toText } from '../../../domain/requests/form';
import { MINUTE } from '../../../domain/time';
import { nextDate } from '../../../domain/timetable/occurrences';
import { detailsOf, findStudio, weeklySlotOf } from '../../../domain/timetable/saving';
import { type ClassValues, useLocality } from '../../components/classForm/useClassForm';
import type { StackRoutes } from '../../routes';
import { useServices } from '../../services';
import {
  selectGroups,
  selectOwnClasses,
  selectSaved,
  selectTimetableStatus,
  type Status,
  useAppSelector,
  useHandoff,
  useRequest,
} from '../../store';

export interface FormStart {
  name: string;
  initial: ClassValues;
  draft?: Draft;
  /** The published request that the form edits. */
  editing?: ClassRequest;
}

/** What the request form opens with. It is fixed once known, so that live changes never move the typing. */
export function useFormStart({
  id,
  copyOf,
  groupId,
  savedClassId,
  date,
}: NonNullable<StackRoutes['RequestForm']>) {
  const { clock } = useServices();
  const { request, draft, ...source } = useRequest(id ?? copyOf);
  const handoff = useHandoff(id ?? copyOf);
  const groups = useAppSelector(selectGroups);
  const { studios } = useAppSelector(selectSaved);
  const taught = useAppSelector(selectOwnClasses).find((saved) => saved.id === savedClassId);
  const localityOf = useLocality();
  const [start, setStart] = useState<FormStart>();

  const name = ['request', id, copyOf, savedClassId, date].join('/');
  const statuses = [useAppSelector(selectTimetableStatus)];
  if (id ?? copyOf) statuses.push(source.status, handoff.status === 'gone' ? 'ready' : handoff.status);
  const status: Status = statuses.find((each) => each !== 'ready') ?? 'ready';

  /** The same class at its next time, with the address and door code that its studio has today. */
  function again(earlier: ClassRequest): ClassText {
    const locality = localityOf(earlier.group_id);
    const slot = weeklySlotOf(earlier.starts_at, earlier.timezone);
    const studio = findStudio(studios, earlier);
    const address = studio?.address ?? earlier.address;
    const door_code = studio?.door_code ?? handoff.value?.door_code;
    const pay_minor = payIn(locality.currency, earlier);
    const from = Math.max(clock.now(), earlier.starts_at - MINUTE);
    return {
      ...toText({ ...earlier, ...handoff.value, address, door_code, pay_minor }, locality),
      starts_at: joinStart(nextDate(slot, earlier.timezone, from), slot.time),
    };
  }

  function text(): ClassText {
    if (request) return id ? toText({ ...request, ...handoff.value }, request) : again(request);
    const known = draft ? { ...draft, ...handoff.value } : taught ? detailsOf(taught) : { group_id: groupId };
    return {
      ...openingText(known, groups, localityOf(known.group_id)),
      ...(draft?.partial_start && { starts_at: draft.partial_start }),
      ...(taught && { starts_at: joinStart(date ?? '', taught.time) }),
    };
  }

  if (start?.name !== name && status === 'ready')
    setStart({
      name,
      initial: { ...text(), sos: false, weekly: null },
      draft,
      editing: id ? request : undefined,
    });

  return { start: start?.name === name ? start : undefined, status, retry: source.retry };
}
