import { z } from 'zod';
import { idSchema, instantSchema } from '../records/schemas.ts';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .regex(z.regexes.html5Email, 'Enter an e-mail address, such as name@airport.org.');

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .max(MAX_PASSWORD_LENGTH, `Use ${MAX_PASSWORD_LENGTH} characters or fewer.`);

export const credentialsSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'Enter your password.').max(MAX_PASSWORD_LENGTH),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const refreshTokenSchema = z.object({ refreshToken: z.string().min(1).max(200) });

const userSchema = z.object({ id: idSchema, name: z.string(), email: z.string() });
export type User = z.infer<typeof userSchema>;

export const sessionTokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  expiresAt: instantSchema,
  refreshExpiresAt: instantSchema,
  user: userSchema,
});
export type SessionTokens = z.infer<typeof sessionTokensSchema>;

export const passwordResetSchema = z.object({ email: emailSchema });

export const passwordSetupSchema = z.object({
  email: emailSchema,
  code: z.string().trim().min(1, 'Enter the code from the e-mail.').max(20, 'This code is too long.'),
  password: newPasswordSchema,
});
export type PasswordSetup = z.infer<typeof passwordSetupSchema>;

export const passwordChangeSchema = z.object({
  currentPassword: credentialsSchema.shape.password,
  newPassword: newPasswordSchema,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const preferencesSchema = z.object({ emailPreference: z.enum(['urgent', 'all', 'none']) });
export type Preferences = z.infer<typeof preferencesSchema>;
