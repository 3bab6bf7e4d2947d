import { hasPermission, hasScope } from '@airfield/domain/members/permissions';
import { useMembership } from '../../sync/airportContext.ts';

export function useCanOrderRepairs(): boolean {
  const membership = useMembership();
  return hasPermission(membership, 'work_order:write') && hasScope(membership, 'airfield');
}
