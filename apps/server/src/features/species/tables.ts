import type { AirportSpecies } from '@airfield/domain/species/schemas';
import type { RecordTable } from '../../database/columns.ts';

export interface SpeciesTables {
  species: RecordTable<Omit<AirportSpecies, 'media'>, 'code'>;
}
