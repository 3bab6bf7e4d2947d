import type { ReactElement } from 'react';
import { PermissionGuard } from '../records/PermissionGuard.tsx';
import { PropertyForm } from './PropertyForm.tsx';

export function NewPropertyScreen(): ReactElement {
  return (
    <PermissionGuard title="New property" permission="directory:write">
      <PropertyForm />
    </PermissionGuard>
  );
}
