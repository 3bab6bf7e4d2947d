import type { ReactElement } from 'react';
import { RouteRecord } from '../records/RouteRecord.tsx';
import { scheduleCollection } from './queries.ts';
import { ScheduleForm } from './ScheduleForm.tsx';

export function EditScheduleScreen(): ReactElement {
  return (
    <RouteRecord collection={scheduleCollection} permission="inspection:manage">
      {(schedule) => <ScheduleForm schedule={schedule} />}
    </RouteRecord>
  );
}
