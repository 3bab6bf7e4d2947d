import { mapLoadState, type LoadState } from '../../ui/loadState.ts';
import type { AttentionItem } from '../home/attentionItem.ts';
import { InspectionRow } from './InspectionRow.tsx';
import { useInspections } from './queries.ts';

export function useInspectionAttentionItems(): LoadState<AttentionItem[]> {
  return mapLoadState(useInspections('submitted'), (inspections) =>
    inspections.map((inspection) => ({
      id: inspection.id,
      level: 'routine',
      row: <InspectionRow inspection={inspection} />,
    })),
  );
}
