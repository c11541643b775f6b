import * as z from 'zod';
import { displayNameInput, emailInput, formatsInput, passwordInput, phoneInput } from './inputs';

export const signInInput = z.object({
  email: emailInput,
  password: z.string().min(1, 'Enter your password.'),
});
export const signUpInput = signInInput.extend({ password: passwordInput });

export const profileInput = z.object({
  display_name: displayNameInput,
  formats: formatsInput,
  phone: phoneInput,
});
