import { isOverdue } from '@airfield/domain/inspections/rules';
import { useNow } from '../../sync/useNow.ts';
import { mapLoadState, type LoadState } from '../../ui/loadState.ts';
import type { AttentionItem } from '../home/attentionItem.ts';
import { InspectionRow } from './InspectionRow.tsx';
import { useCurrentInspections } from './queries.ts';

export function useInspectionAttentionItems(): LoadState<AttentionItem[]> {
  const now = useNow();
  return mapLoadState(useCurrentInspections(), (inspections) =>
    inspections
      .filter((inspection) => inspection.status === 'submitted' || isOverdue(inspection, now))
      .map((inspection) => ({
        id: inspection.id,
        level: inspection.part139 && isOverdue(inspection, now) ? 'critical' : 'routine',
        row: <InspectionRow inspection={inspection} />,
      })),
  );
}
