import { compareDiscrepancies, needsAttention } from '@airfield/domain/discrepancies/rules';
import { useActiveRecords } from '../../sync/useActiveRecords.ts';
import { mapLoadState, type LoadState } from '../../ui/loadState.ts';
import type { AttentionItem } from '../home/attentionItem.ts';
import { DiscrepancyRow } from './DiscrepancyRow.tsx';
import { discrepancyCollection } from './queries.ts';

const LEVELS_BY_SEVERITY = { high: 'critical', medium: 'action', low: 'routine' } as const;

export function useDiscrepancyAttentionItems(): LoadState<AttentionItem[]> {
  return mapLoadState(useActiveRecords(discrepancyCollection), (discrepancies) =>
    discrepancies
      .filter(needsAttention)
      .sort(compareDiscrepancies)
      .map((discrepancy) => ({
        id: discrepancy.id,
        level: LEVELS_BY_SEVERITY[discrepancy.severity],
        row: <DiscrepancyRow discrepancy={discrepancy} />,
      })),
  );
}
