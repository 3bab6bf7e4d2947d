import type { Contact, Lease, Property } from '@airfield/domain/directory/schemas';
import type { RecordTable } from '../../database/columns.ts';

export type PropertyRow = Omit<Property, 'leases' | 'media'>;
export type LeaseRow = Omit<Lease, 'propertyName' | 'overlappingLeases' | 'media'>;

export interface DirectoryTables {
  contacts: RecordTable<Contact, 'org' | 'role' | 'phone' | 'email'>;
  properties: RecordTable<PropertyRow>;
  leases: RecordTable<LeaseRow, 'number' | 'rentPeriod'>;
}
