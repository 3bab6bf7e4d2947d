import type { ImportKind } from '@airfield/domain/imports/schemas';
import type { Entity } from '@airfield/domain/records/entities';

interface ImportKindDetails {
  label: string;
  description: string;
  /** The entities that an import of this kind can write. */
  entities: Entity[];
  /** Where the imported records are shown. */
  destination: { label: string; path: string };
}

export const IMPORT_KINDS: Record<ImportKind, ImportKindDetails> = {
  assets: {
    label: 'Assets',
    description: 'A GIS export, or a list with latitude and longitude',
    entities: ['asset', 'lighting_system'],
    destination: { label: 'Open the map', path: '/map' },
  },
  parts: {
    label: 'Parts',
    description: 'Part numbers and names, with stock, bins and costs',
    entities: ['part', 'bin'],
    destination: { label: 'Open the warehouse', path: '/parts' },
  },
  contacts: {
    label: 'Contacts',
    description: 'Names, organizations, phones and e-mail addresses',
    entities: ['contact'],
    destination: { label: 'Open the directory', path: '/directory' },
  },
  leases: {
    label: 'Leases',
    description: 'Properties and dates; tenant and rent are optional',
    entities: ['lease', 'property', 'contact'],
    destination: { label: 'Open the directory', path: '/directory' },
  },
  strikes: {
    label: 'Wildlife strikes',
    description: 'An FAA database export; other airports are left out',
    entities: ['wildlife_event'],
    destination: { label: 'Open the wildlife log', path: '/wildlife-events' },
  },
};
