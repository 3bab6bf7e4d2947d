import type { Airport } from '@airfield/domain/airports/schemas';
import type { Generated } from 'kysely';

export interface AirportTables {
  airports: {
    id: Generated<string>;
    icao: string;
    name: string;
    timezone: string;
    units: Generated<Airport['units']>;
    currency: Generated<string>;
  };
}
