import { DomainError } from '../errors/DomainError.ts';
import type { Membership, Role, Scope } from './schemas.ts';

const ROLES_BY_PERMISSION = {
  'airport:read': ['manager', 'supervisor', 'maintenance', 'field'],
  'settings:write': ['manager'],
  'template:read': ['manager', 'supervisor', 'field'],
  'template:write': ['manager'],
  'task:update': ['manager', 'supervisor', 'maintenance', 'field'],
  'task:write': ['manager', 'supervisor'],
  'inspection:run': ['manager', 'supervisor', 'field'],
  'inspection:manage': ['manager', 'supervisor'],
  'work_order:perform': ['manager', 'supervisor', 'maintenance', 'field'],
  'work_order:write': ['manager', 'supervisor', 'maintenance'],
  'work_order:approve': ['manager', 'supervisor'],
  'asset:write': ['manager', 'supervisor'],
  'pm:read': ['manager', 'supervisor', 'maintenance'],
  'pm:write': ['manager'],
  'pm_compliance:read': ['manager'],
  'meter:record': ['manager', 'supervisor', 'maintenance', 'field'],
  'meter:write': ['manager', 'supervisor'],
  'warehouse:write': ['manager', 'supervisor', 'maintenance'],
  'safety:report': ['manager', 'supervisor', 'field'],
  'safety:write': ['manager', 'supervisor'],
  'notam:write': ['manager', 'supervisor'],
  'directory:write': ['manager', 'supervisor'],
  'records:manage': ['manager', 'supervisor'],
} satisfies Record<string, Role[]>;

export type Permission = keyof typeof ROLES_BY_PERMISSION;

export function hasPermission({ role }: Pick<Membership, 'role'>, permission: Permission): boolean {
  const roles: Role[] = ROLES_BY_PERMISSION[permission];
  return roles.includes(role);
}

export function assertPermission(membership: Membership, permission: Permission): void {
  if (!hasPermission(membership, permission)) {
    throw new DomainError('no_access', `role ${membership.role} lacks permission ${permission}`);
  }
}

/** A record whose `scope` is null belongs to every scope. */
export function hasScope({ scopes }: Pick<Membership, 'scopes'>, scope: Scope | null): boolean {
  return scope === null || scopes.includes(scope);
}

export function assertScopeAccess(membership: Membership, scope: Scope | null): void {
  if (!hasScope(membership, scope)) {
    throw new DomainError('no_access', `userId ${membership.userId} lacks scope ${scope}`);
  }
}
