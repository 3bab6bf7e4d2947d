import type { ReactElement } from 'react';
import { PermissionGuard } from '../records/PermissionGuard.tsx';
import { PmScheduleForm } from './PmScheduleForm.tsx';

export function NewPmScheduleScreen(): ReactElement {
  return (
    <PermissionGuard title="New schedule" permission="pm:write">
      <PmScheduleForm />
    </PermissionGuard>
  );
}
