import { isEligible } from '../../domain/eligibility';
import { plural } from '../../domain/text';
import { selectUid, useAppSelector, useMembers } from '../store';
import { Remark } from './Remark';

/** How many people a request would reach, with a warning at none. */
export function Reach({ groupId, format }: { groupId: string; format: string }) {
  const poster_id = useAppSelector(selectUid);
  const { items: members, status } = useMembers(groupId);
  if (!format || status !== 'ready' || members.length === 0) return null;
  const reached = members.filter((member) => isEligible(member, { poster_id, format })).length;
  if (reached > 0) return <Remark icon="groups" text={`Reaches ${plural(reached, 'person', 'people')}`} />;
  const why = members.length > 1 ? `no one else is listed for ${format}` : 'no one else is in this group yet';
  return <Remark icon="warning" tone="attention" text={`Reaches nobody: ${why}.`} />;
}
