import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import * as z from 'zod';
import { codeInput } from '../../domain/inputs';
import { LIMITS } from '../../domain/limits';
import { useAction } from '../store';
import { fonts } from '../theme';
import { Banner, Button, Column, Text, TextField, useToast } from './common';
import { Submit } from './Submit';

const resolver = zodResolver(z.object({ code: codeInput }));

interface Props {
  email: string;
  /** A code that came in a link, which is tried at once. */
  code?: string;
  /** Mails a code as the form appears. */
  sendNow?: boolean;
  onRedeemed?: () => void;
}

export function CodeForm({ email, code, sendNow, onRedeemed }: Props) {
  const send = useAction('sendCode');
  const redeem = useAction('redeemCode');
  const toast = useToast();
  const { control, handleSubmit, setValue, reset } = useForm({ resolver, defaultValues: { code: '' } });

  const submit = handleSubmit(async (typed) => {
    if ((await redeem.run({ email, ...typed })).ok) onRedeemed?.();
  });

  async function sendAgain() {
    if (!(await send.run({ email })).ok) return;
    reset();
    redeem.clearError();
    toast('A new code is on its way');
  }

  const begin = useEffectEvent(() => {
    if (code) {
      setValue('code', code);
      void submit();
    } else if (sendNow) void send.run({ email });
  });
  useEffect(() => begin(), [code]);

  return (
    <Column gap="lg">
      <Text muted>
        Enter the {LIMITS.codeDigits}-digit code sent to <Text variant="strong">{email}</Text>, or open the
        link in that email on this phone.
      </Text>
      <TextField
        control={control}
        name="code"
        label="Code"
        hint={`It works once, for ${LIMITS.codeMinutes} minutes.`}
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={submit}
        style={styles.digits}
      />
      <Submit action={redeem} label="Continue" onPress={submit} />
      <Banner tone="danger" message={send.error} />
      <Button
        kind="quiet"
        label="Send a new code"
        busy={send.pending}
        disabled={send.offline}
        onPress={sendAgain}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  digits: { fontFamily: fonts.figure, fontSize: 24, letterSpacing: 4, textAlign: 'center' },
});
