import type { Action } from '../store';
import { Banner, Button, Column, Text, type ButtonProps } from './common';

interface Props extends ButtonProps {
  action: Pick<Action<never>, 'pending' | 'error' | 'offline'>;
  /** Finishes "Connect to …", where the label would not. */
  verb?: string;
}

/** A form's button, below the reason why it last failed or cannot be used. */
export function Submit({ action, verb, disabled, ...button }: Props) {
  return (
    <Column gap="sm">
      <Banner tone="danger" message={action.error} />
      {action.offline && (
        <Text variant="small" muted>
          Connect to {verb ?? button.label.toLowerCase()}
        </Text>
      )}
      <Button kind="main" busy={action.pending} disabled={action.offline || disabled} {...button} />
    </Column>
  );
}
