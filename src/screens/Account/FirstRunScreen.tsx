import { Column, Screen } from '../../components/common';
import { ProfileFields, useProfileForm } from '../../components/ProfileFields';
import { Submit } from '../../components/Submit';
import { useAction } from '../../store';
import { WayOut } from './WayOut';

export function FirstRunScreen() {
  const save = useAction('saveProfile');
  const { control, handleSubmit } = useProfileForm();
  const submit = handleSubmit((profile) => save.run(profile));
  return (
    <Screen
      title="About you"
      body="form"
      onBack={null}
      footer={<Submit action={save} label="Get started" onPress={submit} />}
    >
      <Column gap="lg">
        <ProfileFields control={control} />
      </Column>
      <WayOut />
    </Screen>
  );
}
