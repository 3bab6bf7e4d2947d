import type { ReactElement } from 'react';
import { PermissionGuard } from '../records/PermissionGuard.tsx';
import { FodForm } from './FodForm.tsx';

export function NewFodReportScreen(): ReactElement {
  return (
    <PermissionGuard title="Report debris" permission="safety:write">
      <FodForm />
    </PermissionGuard>
  );
}
