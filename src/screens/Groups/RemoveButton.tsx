import { useNavigation } from '@react-navigation/native';
import type { Membership } from '../../../domain/model/groups';
import { formatStart } from '../../../domain/time';
import { ActionButton } from '../../components/ActionButton';
import { Banner } from '../../components/common';
import { useMemberCovers, useReader } from '../../store';
import type { GroupView } from '../../components/InGroup';

/** Removes a member, or leaves, after saying what that does to their classes. */
export function RemoveButton({ group, me, member }: GroupView & { member: Membership }) {
  const navigation = useNavigation();
  const reader = useReader();
  const covers = useMemberCovers(group.id, member.user_id);
  const { whose, label, title, verb, done } =
    member.user_id === me.user_id
      ? {
          whose: 'Your',
          label: 'Leave group',
          verb: 'Leave',
          title: `Leave ${group.name}?`,
          done: `You left ${group.name}`,
        }
      : {
          whose: 'Their',
          label: 'Remove from group',
          verb: 'Remove',
          title: `Remove ${member.display_name}?`,
          done: `${member.display_name} was removed`,
        };

  const flagged = covers.items.map((cover) => `• ${cover.title}, ${formatStart(cover, reader)}`);
  const message = [
    `${whose} open requests in this group are cancelled, and access to its classes and door codes ends at once.`,
    '',
    flagged.length > 0 ? `${whose} covers stay, flagged to each poster:` : 'No covers are affected.',
    ...flagged,
  ].join('\n');

  if (covers.status === 'failed')
    return (
      <Banner
        tone="danger"
        title={label}
        message={`${whose} covers could not be checked.`}
        action={{ label: 'Try again', onPress: covers.retry }}
      />
    );
  return (
    <ActionButton
      kind="danger"
      grow={false}
      label={label}
      action="removeMember"
      input={{ group_id: group.id, user_id: member.user_id }}
      disabled={covers.status !== 'ready'}
      question={{ title, message, confirmLabel: verb, danger: true }}
      done={done}
      onDone={() => navigation.isFocused() && navigation.goBack()}
    />
  );
}
