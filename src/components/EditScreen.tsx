import type { ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { Action } from '../store';
import { Column, Screen, useLeaveGuard, useToast } from './common';
import { Submit } from './Submit';

interface Props<Values extends FieldValues, Output, Input> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  action: Action<Input, unknown>;
  /** Gets only the fields that changed, so that a save never undoes someone else's change to another. */
  toInput: (changes: Partial<Output>) => Input;
  children: ReactNode;
}

/** A screen that edits something which exists: Save is pinned, and Back asks before dropping changes. */
export function EditScreen<Values extends FieldValues, Output extends object, Input>(
  props: Props<Values, Output, Input>,
) {
  const { title, form, action, toInput, children } = props;
  const { isDirty, defaultValues } = useFormState({ control: form.control });
  const leave = useLeaveGuard(isDirty);
  const toast = useToast();

  const save = form.handleSubmit(async (values) => {
    const typed = form.getValues();
    const changed = Object.entries(values).filter(
      ([name]) => JSON.stringify(typed[name]) !== JSON.stringify(defaultValues?.[name]),
    );
    if (!(await action.run(toInput(Object.fromEntries(changed) as Partial<Output>))).ok) return;
    toast('Saved');
    leave();
  });

  return (
    <Screen
      title={title}
      body="form"
      footer={
        (isDirty || action.offline) && (
          <Submit action={action} label="Save changes" verb="make changes" onPress={save} />
        )
      }
    >
      <Column gap="lg">{children}</Column>
    </Screen>
  );
}
