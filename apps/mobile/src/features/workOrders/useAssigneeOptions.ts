import type { Scope } from '@airfield/domain/members/schemas';
import { joinDetails } from '@airfield/domain/text/format';
import { useActiveRecords } from '../../sync/useActiveRecords.ts';
import type { Option } from '../../ui/OptionSheet.tsx';
import { useMemberOptions } from '../members/useMemberOptions.tsx';
import { workOrderCollection } from './queries.ts';

/** Returns the members who can be given work of `scope`, each with their count of work orders in progress. */
export function useAssigneeOptions(scope: Scope): Option<string>[] {
  const { data: workOrders = [] } = useActiveRecords(workOrderCollection);
  return useMemberOptions(scope).map((option) => {
    const assignedCount = workOrders.filter(
      ({ status, assigneeId }) => status === 'in_progress' && assigneeId === option.value,
    ).length;
    return {
      ...option,
      description: joinDetails(option.description, assignedCount > 0 && `${assignedCount} in progress`),
    };
  });
}
