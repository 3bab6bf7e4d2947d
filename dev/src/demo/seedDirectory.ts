import type { Contact, Property } from '@airfield/domain/directory/schemas';
import { giveLeaseNotices } from '@airfield/server/features/directory/timeBasedRules';
import { createPolygonFeature } from './airfield/geometry.ts';
import { AREAS } from './airfield/layout.ts';
import type { DemoContext } from './demoContext.ts';

const DEMO_CONTACTS = [
  {
    name: 'Tower watch desk',
    org: 'Air traffic control',
    role: 'Closures and runway access',
    phone: '(970) 555-0101',
  },
  {
    name: 'Gail Sandoval',
    org: 'Air traffic control',
    role: 'Tower manager',
    phone: '(970) 555-0102',
    email: 'gail.sandoval@example.com',
  },
  {
    name: 'Owen Brandt',
    org: 'Buffalo Grass Aviation',
    role: 'Line service manager',
    phone: '(970) 555-0134',
    email: 'owen.brandt@example.com',
  },
  { name: 'Tomás Iglesias', org: 'Fire and rescue', role: 'Shift captain', phone: '(970) 555-0119' },
  {
    name: 'Hana Novak',
    org: 'Front Range Freight',
    role: 'Ramp manager',
    phone: '(303) 555-0177',
    email: 'hana.novak@example.com',
  },
  { name: 'Curtis Bell', org: 'Lamplighter Electric', role: 'On-call electrician', phone: '(303) 555-0163' },
  {
    name: 'Ruth Adeyemi',
    org: 'Pawnee Flight School',
    role: 'Chief instructor',
    email: 'ruth.adeyemi@example.com',
  },
  {
    name: 'Jo Whitfield',
    org: 'Prairie Air',
    role: 'Station manager',
    phone: '(303) 555-0142',
    email: 'jo.whitfield@example.com',
  },
];

const DEMO_LEASES = [
  {
    property: 'Hangar 1',
    tenant: 'Buffalo Grass Aviation',
    startOffset: -1100,
    endOffset: 2550,
    rentCents: 1_840_000,
  },
  {
    property: 'Hangar 2',
    tenant: 'Buffalo Grass Aviation',
    startOffset: -1900,
    endOffset: -660,
    rentCents: 1_120_000,
  },
  {
    property: 'Hangar 2',
    tenant: 'Pawnee Flight School',
    startOffset: -645,
    endOffset: 84,
    rentCents: 1_275_000,
  },
  { property: 'Hangar 3', tenant: 'Prairie Air', startOffset: -400, endOffset: 1425, rentCents: 2_150_000 },
  { property: 'Hangar 4', tenant: 'Prairie Air', startOffset: 50, endOffset: 1875, rentCents: 2_200_000 },
  {
    property: 'Cargo building',
    tenant: 'Front Range Freight',
    startOffset: -2000,
    endOffset: 555,
    rentCents: 6_400_000,
  },
];

export async function seedDirectory(demo: DemoContext): Promise<void> {
  const { manager } = demo.main;
  const buildings = AREAS.filter(({ aeroway, name }) => aeroway === 'hangar' && name !== 'Fire station');
  demo.setTime(-200, '10:00');
  const contacts = await Promise.all(
    DEMO_CONTACTS.map((contact) => manager.post<Contact>('contacts', contact)),
  );
  const properties = await Promise.all(
    buildings.map(({ name, outline }) =>
      manager.post<Property>('properties', { name, geometry: createPolygonFeature(outline, {}).geometry }),
    ),
  );

  for (const [index, { property, tenant, startOffset, endOffset, rentCents }] of DEMO_LEASES.entries()) {
    await manager.post('leases', {
      number: `HP-${214 + index}`,
      propertyId: properties.find(({ name }) => name === property)?.id,
      tenantContactId: contacts.find(({ org }) => org === tenant)?.id,
      startDate: demo.getDate(startOffset),
      endDate: demo.getDate(endOffset),
      rentCents,
    });
  }
  demo.setTime(-6, '00:01');
  await demo.runAsSystem(demo.main, giveLeaseNotices);
}
