import type { Generated, Selectable } from 'kysely';

export interface MailTables {
  outgoingMail: {
    id: Generated<number>;
    userId: string;
    kind: 'alert' | 'invitation' | 'password_reset';
    airportId: string | null;
    alertId: string | null;
    failureCount: Generated<number>;
    nextAttemptAt: Generated<string>;
  };
}

export type OutgoingMail = Selectable<MailTables['outgoingMail']>;
