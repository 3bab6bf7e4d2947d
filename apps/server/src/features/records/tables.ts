import type { Scope } from '@airfield/domain/members/schemas';
import type { Entity } from '@airfield/domain/records/entities';
import type { BaseRecord } from '@airfield/domain/records/schemas';
import type { Generated } from 'kysely';

export interface RecordTables {
  records: {
    airportId: string;
    id: string;
    entity: Entity;
    scope: Scope | null;
    ownerIds: string[];
    parentId: string | null;
    isVoided: boolean;
  };
  voidedRecords: {
    airportId: string;
    id: string;
    entity: Entity;
    reason: string;
    /** The record as the API returned it when it was voided. */
    snapshot: BaseRecord;
    retentionEndDate: string;
    voidedAt: Generated<string>;
    voidedBy: Generated<string | null>;
  };
  auditEvents: {
    id: number;
    airportId: string;
    recordId: string;
    tableName: string;
    operation: 'insert' | 'update' | 'delete';
    /** Keyed by column name, in snake_case. */
    oldValues: Record<string, unknown> | null;
    newValues: Record<string, unknown> | null;
    actorId: string | null;
    occurredAt: string;
  };
}
