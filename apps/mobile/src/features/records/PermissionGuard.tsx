import type { Permission } from '@airfield/domain/members/permissions';
import type { ReactElement } from 'react';
import { usePermission } from '../../sync/airportContext.ts';
import { FallbackScreen } from '../../ui/LoadFallback.tsx';

interface PermissionGuardProps {
  title: string;
  permission: Permission;
  children: ReactElement;
}

/** The app hides what a role cannot use, but a link can still lead there. */
export function PermissionGuard({ title, permission, children }: PermissionGuardProps): ReactElement {
  return usePermission(permission) ? (
    children
  ) : (
    <FallbackScreen title={title} state={{ status: 'no_access' }} />
  );
}
