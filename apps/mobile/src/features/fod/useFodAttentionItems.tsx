import { isOnRunway } from '@airfield/domain/fod/rules';
import { useActiveRecords } from '../../sync/useActiveRecords.ts';
import { mapLoadState, type LoadState } from '../../ui/loadState.ts';
import type { AttentionItem } from '../home/attentionItem.ts';
import { FodRow } from './FodRow.tsx';
import { fodCollection } from './queries.ts';

export function useFodAttentionItems(): LoadState<AttentionItem[]> {
  return mapLoadState(useActiveRecords(fodCollection), (reports) =>
    reports
      .filter((report) => !report.removed)
      .map((report) => ({
        id: report.id,
        level: isOnRunway(report) ? 'runway_hazard' : 'routine',
        row: <FodRow report={report} />,
      })),
  );
}
