import type { ReactElement } from 'react';
import { RouteRecord } from '../records/RouteRecord.tsx';
import { PropertyForm } from './PropertyForm.tsx';
import { propertyCollection } from './queries.ts';

export function EditPropertyScreen(): ReactElement {
  return (
    <RouteRecord collection={propertyCollection}>
      {(property) => <PropertyForm property={property} />}
    </RouteRecord>
  );
}
