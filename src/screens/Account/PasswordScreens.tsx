import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { signInInput, signUpInput } from '../../../domain/accountInputs';
import { Button, Column, Screen, TextField } from '../../components/common';
import { currentPasswordField, emailField, newPasswordField } from '../../components/credentialFields';
import { Submit } from '../../components/Submit';
import { useAction } from '../../store';

function CredentialsScreen({ isNew }: { isNew: boolean }) {
  const navigation = useNavigation();
  const action = useAction(isNew ? 'signUp' : 'signIn');
  const { control, handleSubmit, getValues, setFocus } = useForm({
    resolver: zodResolver(isNew ? signUpInput : signInInput),
    defaultValues: { email: '', password: '' },
  });
  const title = isNew ? 'Create account' : 'Sign in';
  const submit = handleSubmit((credentials) => action.run(credentials));
  const askForCode = (forgotPassword: boolean) =>
    navigation.navigate('RequestCode', { email: getValues('email'), forgotPassword });

  return (
    <Screen title={title} body="form">
      <Column gap="lg">
        <TextField
          control={control}
          {...emailField}
          returnKeyType="next"
          onSubmitEditing={() => setFocus('password')}
        />
        <TextField
          control={control}
          name="password"
          label="Password"
          {...(isNew ? newPasswordField : currentPasswordField)}
          returnKeyType="go"
          onSubmitEditing={submit}
        />
        <Column gap="sm">
          <Submit action={action} label={title} verb={isNew ? 'sign up' : 'sign in'} onPress={submit} />
          <Button icon="mail" label="Email me a code instead" onPress={() => askForCode(false)} />
          {!isNew && <Button kind="quiet" label="Forgot your password?" onPress={() => askForCode(true)} />}
        </Column>
      </Column>
    </Screen>
  );
}

export const SignUpScreen = () => <CredentialsScreen isNew />;
export const SignInScreen = () => <CredentialsScreen isNew={false} />;
