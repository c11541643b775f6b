import { LIMITS } from '../../domain/limits';

export const emailField = {
  name: 'email',
  label: 'Email',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export const currentPasswordField = {
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'current-password',
} as const;

export const newPasswordField = {
  ...currentPasswordField,
  autoComplete: 'new-password',
  hint: `${LIMITS.password} characters or more.`,
} as const;
