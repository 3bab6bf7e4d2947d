import type { ReactElement } from 'react';
import { RouteRecord } from '../records/RouteRecord.tsx';
import { NotamForm } from './NotamForm.tsx';
import { notamCollection } from './queries.ts';

export function EditNotamScreen(): ReactElement {
  return (
    <RouteRecord collection={notamCollection} permission="notam:write">
      {(notam) => <NotamForm draftKey={`notam:${notam.id}`} notam={notam} initialFields={notam} />}
    </RouteRecord>
  );
}
