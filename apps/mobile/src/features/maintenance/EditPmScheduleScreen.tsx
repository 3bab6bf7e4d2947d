import type { ReactElement } from 'react';
import { RouteRecord } from '../records/RouteRecord.tsx';
import { PmScheduleForm } from './PmScheduleForm.tsx';
import { pmScheduleCollection } from './queries.ts';

export function EditPmScheduleScreen(): ReactElement {
  return (
    <RouteRecord collection={pmScheduleCollection} permission="pm:write">
      {(schedule) => <PmScheduleForm schedule={schedule} />}
    </RouteRecord>
  );
}
