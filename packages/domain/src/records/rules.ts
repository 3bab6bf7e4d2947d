import { DomainError } from '../errors/DomainError.ts';
import type { BaseRecord } from './schemas.ts';

/** Does nothing when the caller sent no `expectedVersion`. */
export function assertVersion(record: BaseRecord, expectedVersion: number | undefined): void {
  if (expectedVersion !== undefined && expectedVersion !== record.version) {
    throw new DomainError(
      'version_conflict',
      `version ${expectedVersion} does not match current version ${record.version} of record ${record.id}`,
      { currentRecord: record },
    );
  }
}

export function assertStatus<Status extends string>(
  record: { id: string; status: Status },
  allowedStatuses: readonly NoInfer<Status>[],
): void {
  if (!allowedStatuses.includes(record.status)) {
    throw new DomainError(
      'invalid_status',
      `record ${record.id} has status ${record.status}; expected ${allowedStatuses.join(' or ')}`,
    );
  }
}
