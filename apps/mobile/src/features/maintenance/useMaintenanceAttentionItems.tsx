import { mapLoadState, type LoadState } from '../../ui/loadState.ts';
import type { AttentionItem } from '../home/attentionItem.ts';
import { PmScheduleRow } from './PmScheduleRow.tsx';
import { usePmSchedules } from './queries.ts';

export function useMaintenanceAttentionItems(): LoadState<AttentionItem[]> {
  return mapLoadState(usePmSchedules({ status: 'overdue' }), (schedules) =>
    schedules.map((schedule) => ({
      id: schedule.id,
      level: 'routine',
      row: <PmScheduleRow schedule={schedule} />,
    })),
  );
}
