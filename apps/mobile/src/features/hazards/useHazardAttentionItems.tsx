import { needsEscalation } from '@airfield/domain/hazards/risk';
import { listOpenActions } from '@airfield/domain/hazards/rules';
import { useMembership } from '../../sync/airportContext.ts';
import { useActiveRecords } from '../../sync/useActiveRecords.ts';
import { mapLoadState, type LoadState } from '../../ui/loadState.ts';
import type { AttentionItem } from '../home/attentionItem.ts';
import { HazardRow } from './HazardRow.tsx';
import { hazardCollection } from './queries.ts';

/** High hazards that nobody is mitigating, and those where the user owns an open action. */
export function useHazardAttentionItems(): LoadState<AttentionItem[]> {
  const { userId } = useMembership();
  return mapLoadState(useActiveRecords(hazardCollection), (hazards) =>
    hazards.flatMap((hazard): AttentionItem[] => {
      const isUnmitigated = hazard.status === 'open' && needsEscalation(hazard);
      const ownsAction = listOpenActions(hazard).some((action) => action.ownerId === userId);
      return isUnmitigated || ownsAction
        ? [
            {
              id: hazard.id,
              level: isUnmitigated ? 'critical' : 'routine',
              row: <HazardRow hazard={hazard} />,
            },
          ]
        : [];
    }),
  );
}
