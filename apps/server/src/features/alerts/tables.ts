import type { Alert } from '@airfield/domain/alerts/schemas';
import type { Scope } from '@airfield/domain/members/schemas';
import type { RecordTable } from '../../database/columns.ts';

export type AlertRow = Omit<Alert, 'read'> & {
  sequenceNumber: number;
  userId: string;
  scope: Scope | null;
  isUnread: boolean;
};

export interface AlertTables {
  alerts: RecordTable<AlertRow, 'sequenceNumber' | 'isUnread'>;
}
