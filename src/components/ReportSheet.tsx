import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { ACTIONS } from '../../domain/actions';
import { useServices } from '../services';
import { useAction } from '../store';
import { Sheet, TextField, useConfirm, useToast } from './common';
import { Submit } from './Submit';

interface Props {
  subject: { request_id: string } | { user_id: string };
  onClose: () => void;
}

/** Open while it is mounted. */
export function ReportSheet({ subject, onClose }: Props) {
  const { device } = useServices();
  const [report_id] = useState(() => device.newId());
  const report = useAction('sendReport');
  const confirm = useConfirm();
  const toast = useToast();
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(ACTIONS.sendReport),
    defaultValues: { report_id, reason: '', ...subject },
  });

  const send = handleSubmit(async (input) => {
    if (!(await report.run(input)).ok) return;
    onClose();
    toast('Report sent. Thank you.');
  });

  async function close() {
    const question = {
      title: 'Discard this report?',
      message: 'It has not been sent.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep writing',
      danger: true,
    };
    if (!getValues('reason').trim() || (await confirm(question))) onClose();
  }

  return (
    <Sheet
      title={'request_id' in subject ? 'Report this request' : 'Report this person'}
      onClose={close}
      footer={<Submit action={report} label="Send report" verb="send a report" onPress={send} />}
    >
      <TextField
        control={control}
        name="reason"
        label="Reason"
        hint="It goes to the people who run Understudy. Nobody in the group is told."
        multiline
      />
    </Sheet>
  );
}
