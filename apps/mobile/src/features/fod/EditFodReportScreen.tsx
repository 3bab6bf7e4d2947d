import type { ReactElement } from 'react';
import { RouteRecord } from '../records/RouteRecord.tsx';
import { FodForm } from './FodForm.tsx';
import { fodCollection } from './queries.ts';

export function EditFodReportScreen(): ReactElement {
  return (
    <RouteRecord collection={fodCollection} permission="safety:write">
      {(report) => <FodForm report={report} />}
    </RouteRecord>
  );
}
