import type { PasswordSetup } from '@airfield/domain/accounts/schemas';
import { DomainError } from '@airfield/domain/errors/DomainError';
import type { Services } from '../../services.ts';
import { redeemAccountCode } from './accountCodes.ts';
import { replacePassword } from './passwords.ts';
import { findUserByEmail } from './queries.ts';
import { clearSignInAttempts, recordSignInAttempt } from './signInThrottle.ts';

/** Succeeds for an unknown address too, so that it does not reveal who has an account. */
export async function requestPasswordReset(
  services: Services,
  email: string,
  ipAddress: string,
): Promise<void> {
  // Counted apart from sign-ins, because a user who is throttled for guessing needs a reset most.
  await recordSignInAttempt(services, `reset:${email}`, ipAddress);

  const user = await findUserByEmail(services.database, email);
  if (user)
    await services.database
      .insertInto('outgoingMail')
      .values({ userId: user.id, kind: 'password_reset', nextAttemptAt: services.clock.getNow() })
      .execute();
}

/** Accepts an invitation or completes a reset. */
export async function setPasswordWithCode(
  services: Services,
  { email, code, password }: PasswordSetup,
  ipAddress: string,
): Promise<void> {
  const user = await findUserByEmail(services.database, email);
  if (!user || !(await redeemAccountCode(services, user.id, code))) {
    throw new DomainError('invalid_code', 'code is incorrect, used, expired or past its attempt limit');
  }

  await replacePassword(services.database, user.id, password);
  await clearSignInAttempts(services, email, ipAddress);
}
