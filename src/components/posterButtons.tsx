import type { ClassRequest } from '../../domain/model/requests';
import { useServices } from '../services';
import { ActionButton } from './ActionButton';

export interface RequestButtonProps {
  request: ClassRequest;
  compact?: boolean;
}

export function SosButton({ request, compact }: RequestButtonProps) {
  const { haptics } = useServices().device;
  return (
    <ActionButton
      label="SOS"
      icon="sos"
      kind="danger"
      compact={compact}
      action="sendSos"
      input={{ request_id: request.id }}
      done="SOS sent to everyone who can teach this class"
      onDone={() => haptics.warning()}
    />
  );
}

export function ReopenButton({ request, compact }: RequestButtonProps) {
  return (
    <ActionButton
      label="Reopen"
      compact={compact}
      action="reopenRequest"
      input={{ request_id: request.id, revision: request.revision }}
      question={{
        title: 'Reopen this class?',
        message: `${request.claimer_name} loses the class and its handoff, and the group is asked again.`,
        confirmLabel: 'Reopen',
      }}
      done="The class is open again"
    />
  );
}

export function CancelButton({ request }: RequestButtonProps) {
  return (
    <ActionButton
      label="Cancel"
      action="cancelRequest"
      input={{ request_id: request.id }}
      question={{
        title: 'Cancel this request?',
        message: request.claimer_name
          ? `${request.claimer_name} is told not to come, and the class leaves their calendar.`
          : 'It leaves everyone’s Feed. You can post it again later.',
        confirmLabel: 'Cancel request',
        cancelLabel: 'Keep it',
        danger: true,
      }}
      done="Request cancelled"
    />
  );
}

export function NoShowButton({ request }: RequestButtonProps) {
  return (
    <ActionButton
      label="Didn't happen"
      action="markNoShow"
      input={{ request_id: request.id }}
      question={{
        title: 'This cover didn’t happen?',
        message: `It stops counting towards pay and give and take, and ${request.claimer_name} is told. This cannot be undone.`,
        confirmLabel: 'Mark it',
        danger: true,
      }}
      done="The cover no longer counts"
    />
  );
}
