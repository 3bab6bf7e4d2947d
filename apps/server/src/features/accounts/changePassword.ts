import type { PasswordChange } from '@airfield/domain/accounts/schemas';
import { DomainError } from '@airfield/domain/errors/DomainError';
import type { Services } from '../../services.ts';
import type { AccessTokenClaims } from './accessTokens.ts';
import { replacePassword, verifyPassword } from './passwords.ts';
import { getUser } from './queries.ts';
import { clearSignInAttempts, recordSignInAttempt } from './signInThrottle.ts';

export async function changePassword(
  services: Services,
  claims: AccessTokenClaims,
  { currentPassword, newPassword }: PasswordChange,
  ipAddress: string,
): Promise<void> {
  const user = await getUser(services.database, claims.userId);
  await recordSignInAttempt(services, user.email, ipAddress);
  if (!(await verifyPassword(user.passwordHash, currentPassword))) {
    throw new DomainError('incorrect_password', `currentPassword does not match for userId ${user.id}`);
  }

  await clearSignInAttempts(services, user.email, ipAddress);
  await replacePassword(services.database, user.id, newPassword, claims.sessionId);
}
