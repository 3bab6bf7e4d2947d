import type { ImportKind } from '@airfield/domain/imports/schemas';
import type { Entity } from '@airfield/domain/records/entities';

interface ImportKindDetails {
  label: string;
  description: string;
  /** What a file must hold. */
  requirement: string;
  /** The entities that an import of this kind can write. */
  entities: Entity[];
  /** Where the imported records are shown. */
  destination: { label: string; path: string };
}

export const IMPORT_KINDS: Record<ImportKind, ImportKindDetails> = {
  assets: {
    label: 'Assets',
    description: 'Pavement, lights and equipment',
    requirement: 'Map features, or a latitude and a longitude',
    entities: ['asset', 'lighting_system'],
    destination: { label: 'Open the map', path: '/map' },
  },
  parts: {
    label: 'Parts',
    description: 'With stock, bins and costs',
    requirement: 'A part number and a name',
    entities: ['part', 'bin'],
    destination: { label: 'Open the warehouse', path: '/parts' },
  },
  contacts: {
    label: 'Contacts',
    description: 'With phone and e-mail',
    requirement: 'A name',
    entities: ['contact'],
    destination: { label: 'Open the directory', path: '/directory' },
  },
  leases: {
    label: 'Leases',
    description: 'With tenants and rent',
    requirement: 'A property, a first day and a last day',
    entities: ['lease', 'property', 'contact'],
    destination: { label: 'Open the leases', path: '/directory?tab=lease' },
  },
  strikes: {
    label: 'Wildlife strikes',
    description: 'From the FAA’s database',
    requirement: 'The FAA’s columns. Other airports are left out.',
    entities: ['wildlife_event'],
    destination: { label: 'Open the wildlife log', path: '/wildlife-events' },
  },
};
