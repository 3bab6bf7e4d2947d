import type { ReactElement } from 'react';
import { PermissionGuard } from '../records/PermissionGuard.tsx';
import { CategoryForm } from './CategoryForm.tsx';

export function NewCategoryScreen(): ReactElement {
  return (
    <PermissionGuard title="New category" permission="settings:write">
      <CategoryForm />
    </PermissionGuard>
  );
}
