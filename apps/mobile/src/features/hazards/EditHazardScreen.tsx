import type { ReactElement } from 'react';
import { RouteRecord } from '../records/RouteRecord.tsx';
import { HazardForm } from './HazardForm.tsx';
import { hazardCollection } from './queries.ts';

export function EditHazardScreen(): ReactElement {
  return (
    <RouteRecord collection={hazardCollection} permission="safety:write">
      {(hazard) => <HazardForm hazard={hazard} />}
    </RouteRecord>
  );
}
