import { usePermission } from '../../sync/airportContext.ts';
import { mapLoadState, type LoadState } from '../../ui/loadState.ts';
import type { AttentionItem } from '../home/attentionItem.ts';
import { LightingWarningRow } from './LightingWarningRow.tsx';
import { useLightingSystems } from './queries.ts';

export function useLightingAttentionItems(): LoadState<AttentionItem[]> {
  const canOrderRepairs = usePermission('work_order:write');
  return mapLoadState(useLightingSystems(), (systems) =>
    systems
      .filter((system) => canOrderRepairs && system.level !== 'within_limit')
      .map((system) => ({
        id: system.id,
        level: system.level === 'below_limit' ? 'runway_hazard' : 'critical',
        row: <LightingWarningRow system={system} />,
      })),
  );
}
