import type { Span } from '../../domain/time';
import type { OwnClass } from '../../domain/timetable/occurrences';
import { selectTimetableClash, useAppSelector } from '../store';
import { Remark } from './Remark';

/** Says when a request falls on one of the reader's own weekly classes. */
export function ClashRemark({ span }: { span: Span }) {
  const clash = useAppSelector((state) => selectTimetableClash(state, span));
  return <Remark icon="warning" tone="attention" text={clash && describeClash(clash)} numberOfLines={2} />;
}

export const describeClash = ({ title, studio }: OwnClass) => `Clashes with your ${title} at ${studio.name}`;
