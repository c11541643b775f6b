import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { profileInput } from '../../domain/accountInputs';
import { selectProfile, useAppSelector } from '../store';
import { TextField } from './common';
import { FormatsField } from './FormatFields';

export function useProfileForm() {
  const profile = useAppSelector(selectProfile);
  return useForm({
    resolver: zodResolver(profileInput),
    defaultValues: {
      display_name: profile?.display_name ?? '',
      formats: profile?.formats ?? [],
      phone: profile?.phone ?? '',
    },
  });
}

export function ProfileFields({ control }: Pick<ReturnType<typeof useProfileForm>, 'control'>) {
  return (
    <>
      <TextField
        control={control}
        name="display_name"
        label="Your name"
        hint="As your colleagues know you."
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormatsField
        control={control}
        name="formats"
        label="Formats you teach"
        hint="Your groups’ admins see these when they choose which requests reach you."
      />
    </>
  );
}
