import type { ReactElement } from 'react';
import { PermissionGuard } from '../records/PermissionGuard.tsx';
import { HazardForm } from './HazardForm.tsx';

export function NewHazardScreen(): ReactElement {
  return (
    <PermissionGuard title="Report a hazard" permission="safety:write">
      <HazardForm />
    </PermissionGuard>
  );
}
