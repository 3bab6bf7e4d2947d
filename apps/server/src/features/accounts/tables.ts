import type { Preferences } from '@airfield/domain/accounts/schemas';
import type { ColumnType, Generated } from 'kysely';

export interface AccountTables {
  users: {
    id: Generated<string>;
    email: string;
    name: string;
    passwordHash: string | null;
    emailPreference: Generated<Preferences['emailPreference']>;
  };
  accountCodes: {
    userId: string;
    purpose: 'invitation' | 'password_reset';
    codeHash: string;
    attemptCount: number;
    expiresAt: string;
  };
  sessions: {
    id: Generated<string>;
    userId: string;
    tokenHash: string;
    previousTokenHash: string | null;
    expiresAt: string;
  };
  signInAttempts: { email: string; ipAddress: string; attemptedAt: string };
  idempotencyKeys: {
    userId: string;
    key: string;
    requestHash: string;
    response: ColumnType<unknown, never, string>;
    createdAt: string;
  };
}
