import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { ACTIONS } from '../../../domain/actions';
import { DISCARD_CHANGES, Sheet, TextField, useConfirm, useToast } from '../../components/common';
import { Submit } from '../../components/Submit';
import { useServices } from '../../services';
import { useAction } from '../../store';
import { TimeZoneField } from './TimeZoneField';

export function NewGroupSheet({ onClose }: { onClose: () => void }) {
  const { device } = useServices();
  const create = useAction('createGroup');
  const confirm = useConfirm();
  const toast = useToast();
  const [defaultValues] = useState(() => ({
    group_id: device.newId(),
    name: '',
    timezone: device.locale.timeZone(),
    currency: device.locale.currency(),
  }));
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(ACTIONS.createGroup),
    defaultValues,
  });

  const submit = handleSubmit(async (group) => {
    if (!(await create.run(group)).ok) return;
    onClose();
    toast('Group created. Open it to invite people.');
  });

  async function close() {
    if (!getValues('name').trim() || (await confirm(DISCARD_CHANGES))) onClose();
  }

  return (
    <Sheet
      title="New group"
      onClose={close}
      footer={<Submit action={create} label="Create" verb="create a group" onPress={submit} />}
    >
      <TextField
        control={control}
        name="name"
        label="Group name"
        placeholder="A studio, or a circle of friends"
        autoCapitalize="words"
        onSubmitEditing={submit}
      />
      <TimeZoneField control={control} name="timezone" />
    </Sheet>
  );
}
