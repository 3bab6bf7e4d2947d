import type { ReactElement } from 'react';
import { RouteRecord } from '../../records/RouteRecord.tsx';
import { speciesCollection } from '../../species/queries.ts';
import { SpeciesHistory } from './SpeciesHistory.tsx';

export function AirportSpeciesScreen(): ReactElement {
  return (
    <RouteRecord collection={speciesCollection} permission="safety:write">
      {(species) => <SpeciesHistory name={species.name} />}
    </RouteRecord>
  );
}
