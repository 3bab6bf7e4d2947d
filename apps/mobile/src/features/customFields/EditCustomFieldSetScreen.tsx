import type { ReactElement } from 'react';
import { RouteRecord } from '../records/RouteRecord.tsx';
import { CustomFieldSetForm } from './CustomFieldSetForm.tsx';
import { customFieldSetCollection } from './queries.ts';

export function EditCustomFieldSetScreen(): ReactElement {
  return (
    <RouteRecord collection={customFieldSetCollection} permission="settings:write">
      {(fieldSet) => <CustomFieldSetForm module={fieldSet.module} fieldSet={fieldSet} />}
    </RouteRecord>
  );
}
