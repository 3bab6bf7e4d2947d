import type { Credentials, SessionTokens } from '@airfield/domain/accounts/schemas';
import { DomainError } from '@airfield/domain/errors/DomainError';
import type { Services } from '../../services.ts';
import { verifyPassword } from './passwords.ts';
import { findUserByEmail } from './queries.ts';
import { createSession } from './sessions.ts';
import { clearSignInAttempts, recordSignInAttempt } from './signInThrottle.ts';

export async function signIn(
  services: Services,
  { email, password }: Credentials,
  ipAddress: string,
): Promise<SessionTokens> {
  await recordSignInAttempt(services, email, ipAddress);

  const user = await findUserByEmail(services.database, email);
  const isPasswordCorrect = await verifyPassword(user?.passwordHash, password);
  if (!user || !isPasswordCorrect) throw new DomainError('invalid_credentials', 'Invalid credentials');

  await clearSignInAttempts(services, email, ipAddress);
  return createSession(services, user.id);
}
