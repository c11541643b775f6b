import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { ACTIONS } from '../../../domain/actions';
import { CodeForm } from '../../components/CodeForm';
import { Column, Screen, Text, TextField } from '../../components/common';
import { emailField } from '../../components/credentialFields';
import { Submit } from '../../components/Submit';
import { useOpenPath } from '../../links';
import type { ScreenProps } from '../../routes';
import { selectAccount, useAction, useAppSelector } from '../../store';
import { WayOut } from './WayOut';

export function RequestCodeScreen({ navigation, route }: ScreenProps<'RequestCode'>) {
  const { email = '', forgotPassword } = route.params;
  const send = useAction('sendCode');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(ACTIONS.sendCode),
    defaultValues: { email },
  });
  const submit = handleSubmit(async (address) => {
    if ((await send.run(address)).ok) navigation.navigate('EnterCode', { ...address, forgotPassword });
  });
  return (
    <Screen title={forgotPassword ? 'Forgotten password' : 'Sign in by email'} body="form">
      <Column gap="lg">
        <Text muted>
          {forgotPassword
            ? 'Sign in with a code by email, then choose a new password.'
            : 'You get a one-time code and a link. Either signs you in, with no password.'}
        </Text>
        <TextField control={control} {...emailField} returnKeyType="send" onSubmitEditing={submit} />
        <Submit action={send} label="Send code" verb="get a code" onPress={submit} />
      </Column>
    </Screen>
  );
}

export function EnterCodeScreen({ route }: ScreenProps<'EnterCode'>) {
  const { email, code, forgotPassword } = route.params;
  const openPath = useOpenPath();
  const choosePassword = () => openPath('new-password');
  return (
    <Screen title="Check your email" body="form">
      <CodeForm email={email} code={code} onRedeemed={forgotPassword ? choosePassword : undefined} />
    </Screen>
  );
}

export function ProveAddressScreen({ route }: ScreenProps<'ProveAddress'>) {
  const account = useAppSelector(selectAccount);
  return (
    <Screen title="Confirm your email" body="form" onBack={null}>
      <CodeForm email={account?.email ?? ''} {...route.params} />
      <WayOut />
    </Screen>
  );
}
