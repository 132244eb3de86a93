/** Each input's label, keyboard and rule, shared by every form that asks for it. */
import * as z from 'zod/mini';
import { KeyRoundIcon, LockIcon, MailIcon } from '../ui/icons';

export const EMAIL_FIELD = {
  label: 'E-mail',
  icon: MailIcon,
  inputMode: 'email',
  autoComplete: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
  schema: z
    .string()
    .check(
      z.trim(),
      z.toLowerCase(),
      z.regex(/^[^\s@]+@[^\s@]+$/, 'Enter an address like name@company.com.'),
    ),
};

export const PASSWORD_FIELD = {
  label: 'Password',
  icon: LockIcon,
  testID: 'password',
  secretName: 'password',
  autoComplete: 'current-password',
  autoCapitalize: 'none',
  autoCorrect: false,
  schema: z.string().check(z.minLength(1, 'Enter your password.')),
};

export const PIN_FIELD = {
  label: 'PIN',
  icon: KeyRoundIcon,
  testID: 'pin',
  secretName: 'PIN',
  inputMode: 'numeric',
  autoComplete: 'off',
  schema: z
    .string()
    .check(z.trim(), z.regex(/^\d{4,8}$/, 'Enter 4 to 8 digits.')),
};
