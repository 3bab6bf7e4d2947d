import type { ReactElement } from 'react';
import { RouteRecord } from '../records/RouteRecord.tsx';
import { AssessmentForm } from './AssessmentForm.tsx';
import { hazardCollection } from './queries.ts';

export function NewAssessmentScreen(): ReactElement {
  return (
    <RouteRecord collection={hazardCollection} permission="safety:write">
      {(hazard) => <AssessmentForm hazard={hazard} />}
    </RouteRecord>
  );
}
