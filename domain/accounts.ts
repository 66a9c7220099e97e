import { z } from 'zod';
import { limits } from './limits';
import { requiredTextSchema } from './text';

export const emailSchema = z
  .string('Enter your email address.')
  .trim()
  .toLowerCase()
  .max(limits.emailLength, 'That email address is too long.')
  .pipe(z.email('Enter an email address, such as name@example.org.'));

const tooLong = `Use at most ${limits.passwordLength} characters.`;
const tooWeak = `Use at least ${limits.passwordMinimumLength} characters, with a letter and a digit.`;

const passwordSchema = z
  .string('Enter your password.')
  .min(1, 'Enter your password.')
  .max(limits.passwordLength, tooLong);

export const newPasswordSchema = z
  .string(tooWeak)
  .min(limits.passwordMinimumLength, tooWeak)
  .max(limits.passwordLength, tooLong)
  .regex(/\p{Letter}/u, tooWeak)
  .regex(/\d/, tooWeak);

const tokenSchema = z.string().min(1).max(limits.tokenLength);

export const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });
export const signInSchema = z.object({ email: emailSchema, password: passwordSchema });
export const verifySchema = z.object({ token: tokenSchema });
export const forgotPasswordSchema = z.object({ email: emailSchema });
export const resetPasswordSchema = z.object({ token: tokenSchema, password: newPasswordSchema });
export const passwordChangeSchema = z.object({
  currentPassword: passwordSchema,
  newPassword: newPasswordSchema,
});
export const accountDeletionSchema = z.object({ password: passwordSchema });
export const profileSchema = z.object({
  displayName: requiredTextSchema(limits.displayNameLength, 'Enter a name.'),
});

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  emailVerified: z.boolean(),
  displayName: z.string(),
  isCurator: z.boolean(),
  createdAt: z.iso.datetime(),
});

export const sessionSchema = z.object({ token: z.string(), user: userSchema });

export type Credentials = z.infer<typeof signInSchema>;
export type Profile = z.infer<typeof profileSchema>;
export type User = z.infer<typeof userSchema>;
export type Session = z.infer<typeof sessionSchema>;
