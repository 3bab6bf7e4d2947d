import type { ReactElement } from 'react';
import { RouteRecord } from '../records/RouteRecord.tsx';
import { InspectionDetail } from './InspectionDetail.tsx';
import { inspectionCollection } from './queries.ts';

export function InspectionScreen(): ReactElement {
  return (
    <RouteRecord collection={inspectionCollection} permission="inspection:manage">
      {(inspection, refetch) => <InspectionDetail inspection={inspection} onRefresh={refetch} />}
    </RouteRecord>
  );
}
