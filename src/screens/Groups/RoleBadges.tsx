import type { Group, Membership } from '../../../domain/model/groups';
import { Badge, Row } from '../../components/common';

export function RoleBadges({ group, member }: { group: Group; member: Membership }) {
  if (member.role !== 'admin' && !member.is_priority) return null;
  return (
    <Row wrap gap="xs">
      {group.owner_id === member.user_id && <Badge tone="accent" icon="owner" label="Owner" />}
      {member.role === 'admin' && <Badge tone="accent" label="Admin" />}
      {member.is_priority && <Badge icon="priority" label="Priority" />}
    </Row>
  );
}
