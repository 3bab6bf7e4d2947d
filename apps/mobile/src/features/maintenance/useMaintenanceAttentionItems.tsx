import { mapLoadState, type LoadState } from '../../ui/loadState.ts';
import type { AttentionItem } from '../home/attentionItem.ts';
import { PmScheduleRow } from './PmScheduleRow.tsx';
import { usePmSchedules } from './queries.ts';

export function useMaintenanceAttentionItems(): LoadState<AttentionItem[]> {
  return mapLoadState(usePmSchedules({ status: 'overdue' }), (schedules) =>
    schedules.map((schedule) => ({
      // Home leaves out a schedule whose work order it lists.
      id: schedule.dueOccurrence?.workOrderId ?? schedule.id,
      level: 'routine',
      row: <PmScheduleRow schedule={schedule} iconSize={48} />,
    })),
  );
}
