import type { ReactElement } from 'react';
import { RouteRecord } from '../records/RouteRecord.tsx';
import { CategoryForm } from './CategoryForm.tsx';
import { categoryCollection } from './queries.ts';

export function EditCategoryScreen(): ReactElement {
  return (
    <RouteRecord collection={categoryCollection} permission="settings:write">
      {(category) => <CategoryForm category={category} />}
    </RouteRecord>
  );
}
