import { hasScope } from '../members/permissions.ts';
import type { Member } from '../members/schemas.ts';
import type { ReviewPolicy } from './schemas.ts';

/** True when `members` can sign every step, given that one person signs one step and a manager may sign any. */
export function hasEnoughSigners(
  { scope, roles }: Pick<ReviewPolicy, 'scope' | 'roles'>,
  members: Member[],
): boolean {
  const availableRoles = members
    .filter((member) => member.isActive && hasScope(member, scope))
    .map((member) => member.role);
  for (const role of roles) {
    const signerIndex = availableRoles.indexOf(availableRoles.includes(role) ? role : 'manager');
    if (signerIndex === -1) return false;
    availableRoles.splice(signerIndex, 1);
  }
  return true;
}
