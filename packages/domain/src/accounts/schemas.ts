import { z } from 'zod';
import { idSchema, instantSchema } from '../records/schemas.ts';

const MIN_PASSWORD_LENGTH = 8;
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
