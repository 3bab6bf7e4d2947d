import { usePermission } from '../../sync/airportContext.ts';
import { mapLoadState, type LoadState } from '../../ui/loadState.ts';
import type { AttentionItem } from '../home/attentionItem.ts';
import { LightingWarningRow } from './LightingWarningRow.tsx';
import { useLightingSystems } from './queries.ts';
import { useCanOrderRepairs } from './useCanOrderRepairs.ts';

export function useLightingAttentionItems(): LoadState<AttentionItem[]> {
  const canRecordNotams = usePermission('notam:write');
  const canOrderRepairs = useCanOrderRepairs();
  return mapLoadState(useLightingSystems(), (systems) =>
    systems
      .filter((system) => (canRecordNotams || canOrderRepairs) && system.level !== 'within_limit')
      .map((system) => ({
        id: system.id,
        level: system.level === 'below_limit' ? 'runway_hazard' : 'critical',
        row: <LightingWarningRow system={system} />,
      })),
  );
}
