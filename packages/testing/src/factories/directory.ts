import type {
  Contact,
  Lease,
  NewContact,
  NewLease,
  NewProperty,
  Property,
} from '@airfield/domain/directory/schemas';
import type { TestAirport } from '../airports.ts';

export function createContact(airport: TestAirport, fields: Partial<NewContact> = {}): Promise<Contact> {
  return airport.manager.post('contacts', { name: 'Jo Whitfield', org: 'Prairie Air', ...fields });
}

export function createProperty(airport: TestAirport, fields: Partial<NewProperty> = {}): Promise<Property> {
  return airport.manager.post('properties', { name: 'Hangar 19', ...fields });
}

export async function createLease(airport: TestAirport, fields: Partial<NewLease> = {}): Promise<Lease> {
  const propertyId = fields.propertyId ?? (await createProperty(airport)).id;
  return airport.manager.post('leases', {
    propertyId,
    startDate: '2027-01-01',
    endDate: '2027-12-31',
    ...fields,
  });
}
