import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { signInInput } from '../../../domain/accountInputs';
import { passwordInput } from '../../../domain/inputs';
import { CodeForm } from '../../components/CodeForm';
import { Banner, Button, Column, Screen, Sheet, TextField, useToast } from '../../components/common';
import { currentPasswordField, newPasswordField } from '../../components/credentialFields';
import { Submit } from '../../components/Submit';
import type { ScreenProps } from '../../routes';
import { selectAccount, useAction, useAppSelector } from '../../store';

function ChoosePassword({ justProven, code }: { justProven: boolean; code?: string }) {
  const navigation = useNavigation<ScreenProps<'Password'>['navigation']>();
  const email = useAppSelector(selectAccount)?.email ?? '';
  const save = useAction('setPassword');
  const toast = useToast();
  const [proven, setProven] = useState(justProven);
  const [proving, setProving] = useState(false);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(
      z.object({ current: proven ? z.string() : signInInput.shape.password, password: passwordInput }),
    ),
    defaultValues: { current: '', password: '' },
  });

  const submit = handleSubmit(async ({ current, password }) => {
    const outcome = await save.run(proven ? { password } : { current, password });
    if (outcome.ok) {
      toast('Password saved');
      navigation.goBack();
    } else if (outcome.reason === 'wrong_password') {
      save.clearError();
      setError('current', { message: 'That is not your current password.' });
    } else if (outcome.reason === 'sign_in_again') setProven(false);
  });

  function askForCode() {
    navigation.setParams({ code: undefined });
    setProving(true);
  }

  function onRedeemed() {
    setProving(false);
    setProven(true);
    save.clearError();
  }

  return (
    <Screen title="Choose a password" body="form">
      <Column gap="lg">
        {proven ? (
          <Banner message={`You confirmed ${email} with a code, so the old password is not needed.`} />
        ) : (
          <TextField control={control} name="current" label="Current password" {...currentPasswordField} />
        )}
        <TextField
          control={control}
          name="password"
          label="New password"
          {...newPasswordField}
          onSubmitEditing={submit}
        />
        <Column gap="sm">
          <Submit action={save} label="Save password" verb="change your password" onPress={submit} />
          {!proven && (
            <Button
              kind="quiet"
              label="Forgot it, or never had one?"
              disabled={save.offline}
              onPress={askForCode}
            />
          )}
        </Column>
      </Column>
      <Sheet title="Confirm it’s you" visible={proving} onClose={() => setProving(false)}>
        <CodeForm email={email} code={code} sendNow onRedeemed={onRedeemed} />
      </Sheet>
    </Screen>
  );
}

export const PasswordScreen = ({ route }: ScreenProps<'Password'>) => (
  <ChoosePassword code={route.params?.code} justProven={false} />
);

/** Follows signing in by code after "Forgot your password?". */
export const NewPasswordScreen = ({ route }: ScreenProps<'NewPassword'>) => (
  <ChoosePassword code={route.params?.code} justProven />
);
