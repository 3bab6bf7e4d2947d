import type { Credentials, SessionTokens } from '@airfield/domain/accounts/schemas';
import { DomainError } from '@airfield/domain/errors/DomainError';
import type { Services } from '../../services.ts';
import { verifyPassword } from './passwords.ts';
import { createSession } from './sessions.ts';
import { clearSignInAttempts, recordSignInAttempt } from './signInThrottle.ts';

export async function signIn(
  services: Services,
  { email, password }: Credentials,
  ipAddress: string,
): Promise<SessionTokens> {
  await recordSignInAttempt(services, email, ipAddress);

  const user = await services.database
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
  const isPasswordCorrect = await verifyPassword(user?.passwordHash, password);
  if (!user || !isPasswordCorrect) throw new DomainError('invalid_credentials', 'Invalid credentials');

  await clearSignInAttempts(services, email, ipAddress);
  return createSession(services, user.id);
}
