import { getLeaseStatus, getTenantName } from '@airfield/domain/directory/rules';
import {
  RENT_PERIOD_LABELS,
  type Contact,
  type Lease,
  type LeaseStatus,
  type Property,
} from '@airfield/domain/directory/schemas';
import { matchesSearch } from '@airfield/domain/text/search';
import { sortBy } from 'es-toolkit/array';
import { ALL_RECORDS, type Collection } from '../../sync/collection.ts';
import { useActiveRecords } from '../../sync/useActiveRecords.ts';
import { useAirportDate } from '../../sync/useAirportDate.ts';
import { useRecord } from '../../sync/useRecord.ts';
import { useRecordHistory } from '../../sync/useRecordHistory.ts';
import { mapLoadState, type LoadState } from '../../ui/loadState.ts';

export const contactCollection: Collection<Contact> = {
  entity: 'contact',
  permission: 'directory:write',
  activeSet: ALL_RECORDS,
  getTitle: (contact) => contact.name,
  hasForm: true,
  fields: {
    name: { label: 'Name' },
    org: { label: 'Organization' },
    role: { label: 'Role' },
    phone: { label: 'Phone' },
    email: { label: 'E-mail' },
  },
};

export const propertyCollection: Collection<Property> = {
  entity: 'property',
  permission: 'directory:write',
  activeSet: null,
  getTitle: (property) => property.name,
  hasForm: true,
  fields: { name: { label: 'Name' }, geometry: { label: 'Outline' } },
};

export const leaseCollection: Collection<Lease> = {
  entity: 'lease',
  permission: 'directory:write',
  activeSet: null,
  getTitle: (lease) => `Lease of ${lease.propertyName}`,
  hasForm: true,
  fields: {
    propertyId: { label: 'Property' },
    tenantContactId: { label: 'Tenant' },
    startDate: { label: 'First day', format: 'date' },
    endDate: { label: 'Last day', format: 'date' },
    rentCents: { label: 'Rent', format: 'money' },
    rentPeriod: { label: 'Rent is due', format: RENT_PERIOD_LABELS },
    number: { label: 'Lease number' },
  },
};

export function useProperties(search: string): LoadState<Property[]> {
  return useRecordHistory(propertyCollection, {
    query: { search },
    matches: (property) => matchesSearch(search, property.name),
  });
}

export function useLeases(status: LeaseStatus, search: string): LoadState<Lease[]> {
  const today = useAirportDate();
  return useRecordHistory(leaseCollection, {
    query: { status, search },
    matches: (lease) =>
      getLeaseStatus(lease, today) === status && matchesSearch(search, lease.propertyName, lease.number),
  });
}

export function useTenantName(tenantContactId: string | null): string {
  const { data: contact } = useRecord(contactCollection, tenantContactId);
  if (tenantContactId === null) return 'No tenant recorded';
  return contact ? getTenantName(contact) : 'Tenant';
}

/** By organization, then by name. */
export function useContacts(search: string): LoadState<Contact[]> {
  return mapLoadState(useActiveRecords(contactCollection), (allContacts) =>
    sortBy(
      allContacts.filter(({ name, org, role, phone, email }) =>
        matchesSearch(search, name, org, role, phone, email),
      ),
      [({ org }) => org === '', ({ org }) => org.toLowerCase(), 'org', 'name'],
    ),
  );
}
