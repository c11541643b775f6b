import { useAction } from '../store';
import type { InputOf, Name } from '../store/actions';
import { Button, type ButtonProps, type Question, useConfirm, useToast } from './common';

interface Props<N extends Name> extends Omit<ButtonProps, 'onPress' | 'busy'> {
  action: N;
  input: InputOf<N>;
  /** Asked first. */
  question?: Question;
  /** Said once it has worked. */
  done?: string;
  onDone?: () => void;
}

/** Runs one action. Its result is a toast, since the button often leaves the screen before the answer comes. */
export function ActionButton<N extends Name>({ action, input, question, done, onDone, ...button }: Props<N>) {
  const { run, pending, offline } = useAction(action);
  const confirm = useConfirm();
  const toast = useToast();

  async function press() {
    if (question && !(await confirm(question))) return;
    const outcome = await run(input);
    if (!outcome.ok) return toast(outcome.message);
    if (done) toast(done);
    onDone?.();
  }

  return <Button grow {...button} busy={pending} disabled={button.disabled || offline} onPress={press} />;
}

type DeleteProps<N extends Name> = Pick<Props<N>, 'action' | 'input' | 'onDone'> & {
  noun: string;
  message: string;
};

export function DeleteButton<N extends Name>({ noun, message, ...deletion }: DeleteProps<N>) {
  const question = { title: `Delete this ${noun}?`, message, confirmLabel: 'Delete', danger: true };
  return (
    <ActionButton
      {...deletion}
      label={`Delete ${noun}`}
      icon="delete"
      kind="danger"
      grow={false}
      question={question}
      done={`The ${noun} was deleted`}
    />
  );
}
