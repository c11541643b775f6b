import { useState } from 'react';
import { toWire } from '../../../domain/requests/form';
import type { TimedOccurrence } from '../../../domain/timetable/occurrences';
import { detailsOf } from '../../../domain/timetable/saving';
import { useServices } from '../../services';

/** Turns an occurrence into a callable's input. Each keeps its id, so that a retry cannot post it twice. */
export function usePostings() {
  const { device } = useServices();
  const [ids] = useState<Record<string, string>>({});
  return ({ key, taught, starts_at }: TimedOccurrence) => ({
    ...toWire({ ...detailsOf(taught), starts_at }),
    request_id: (ids[key] ??= device.newId()),
  });
}
