import type { ReactElement } from 'react';
import { RouteRecord } from '../records/RouteRecord.tsx';
import { MeterForm } from './MeterForm.tsx';
import { meterCollection } from './queries.ts';

export function EditMeterScreen(): ReactElement {
  return (
    <RouteRecord collection={meterCollection} permission="meter:write">
      {(meter) => <MeterForm meter={meter} />}
    </RouteRecord>
  );
}
