import { useNavigation } from '@react-navigation/native';
import type { Cover } from '../../domain/model/requests';
import { awaitsConfirmation, whyNotFlag, whyNotRelease } from '../../domain/requests/permissions';
import { useNow } from '../store';
import { ActionButton } from './ActionButton';
import { Button } from './common';

// Each shows nothing when the cover does not call for it.

interface Props {
  cover: Cover;
  compact?: boolean;
}

const seen = ({ request_id, revision }: Cover) => ({ request_id, revision });

export function DoorButton({ cover, compact }: Props) {
  const navigation = useNavigation();
  if (cover.flags.includes('removed')) return null;
  return (
    <Button
      grow
      label="Door code"
      icon="key"
      kind={awaitsConfirmation(cover) ? 'secondary' : 'main'}
      compact={compact}
      onPress={() => navigation.navigate('Door', { id: cover.request_id })}
    />
  );
}

export function ConfirmButton({ cover, compact }: Props) {
  if (!awaitsConfirmation(cover) || cover.flags.includes('removed')) return null;
  return (
    <ActionButton
      label="I’ll be there"
      kind="main"
      compact={compact}
      action="confirmClaim"
      input={seen(cover)}
      done={`${cover.poster_name} knows you are coming`}
    />
  );
}

/** Release, or "I can't make it" once it is too late for that. */
export function BackOutButton({ cover, compact }: Props) {
  const now = useNow();
  if (!whyNotRelease(cover, now))
    return (
      <ActionButton
        label="Release"
        compact={compact}
        action="releaseClaim"
        input={seen(cover)}
        question={{
          title: 'Release this class?',
          message: `${cover.poster_name} is told, and the group is asked again.`,
          confirmLabel: 'Release',
          cancelLabel: 'Keep it',
          danger: true,
        }}
        done="Class released"
      />
    );
  if (whyNotFlag(cover, now) || cover.flags.includes('cant_make_it')) return null;
  return (
    <ActionButton
      label="I can’t make it"
      compact={compact}
      action="flagClaim"
      input={seen(cover)}
      question={{
        title: 'Can’t make it?',
        message: `It is too late to release this class. ${cover.poster_name} and the admins are alerted at once, and it stays yours until one of them reopens it.`,
        confirmLabel: 'Alert them',
        danger: true,
      }}
      done={`${cover.poster_name} and the admins were alerted`}
    />
  );
}
