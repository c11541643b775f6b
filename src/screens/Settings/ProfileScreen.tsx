import { TextField } from '../../components/common';
import { EditScreen } from '../../components/EditScreen';
import { ProfileFields, useProfileForm } from '../../components/ProfileFields';
import { useAction } from '../../store';

export function ProfileScreen() {
  const form = useProfileForm();
  const save = useAction('saveProfile');
  return (
    <EditScreen title="Profile" form={form} action={save} toInput={(changes) => changes}>
      <ProfileFields control={form.control} />
      <TextField
        control={form.control}
        name="phone"
        label="Phone number (optional)"
        hint="Shown only to the other person in a live cover, so that you can call or text at the door."
        inputMode="tel"
        autoComplete="tel"
      />
    </EditScreen>
  );
}
