import type { EvaluatedSystem } from '@airfield/domain/lighting/limits';
import { formatSystemName } from '@airfield/domain/lighting/systemTypes';
import { formatCount } from '@airfield/domain/text/format';
import { router } from 'expo-router';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useServices } from '../../platform/services.ts';
import { BottomBar } from '../../ui/BottomBar.tsx';
import { Button } from '../../ui/Button.tsx';
import { useCategoryNames } from '../categories/queries.ts';
import { useWorkOrderEdits } from '../workOrders/useWorkOrderEdits.ts';
import { useSpareLamps } from './queries.ts';
import { useCanOrderRepairs } from './useCanOrderRepairs.ts';

const REPAIR_CATEGORY = 'Electrical';
const PRIORITIES_BY_LEVEL = {
  within_limit: 'medium',
  adjacent_outage: 'high',
  at_limit: 'high',
  below_limit: 'urgent',
} as const;

/** Creates the work order for `lightIds` in one tap. It opens the form only if the category has been renamed. */
export function RepairBar({
  system,
  lightIds,
}: {
  system: EvaluatedSystem;
  lightIds: string[];
}): ReactElement | null {
  const { createId } = useServices();
  const canOrderRepairs = useCanOrderRepairs();
  const hasCategory = useCategoryNames().includes(REPAIR_CATEGORY);
  const partId = useSpareLamps(system)?.part.id;
  const { createWorkOrder } = useWorkOrderEdits();
  if (!canOrderRepairs) return null;

  function orderRepair(): void {
    const title = `${formatSystemName(system)}: replace ${formatCount(lightIds.length, 'lamp')}`;
    const priority = PRIORITIES_BY_LEVEL[system.level];
    if (!hasCategory) {
      const params = {
        title,
        priority,
        partId,
        partQuantity: lightIds.length,
        assetIds: lightIds.join(),
        part139: 'true',
      };
      return router.push({ pathname: '/work-orders/new', params });
    }
    createWorkOrder(createId(), {
      title,
      priority,
      scope: 'airfield',
      category: REPAIR_CATEGORY,
      part139: true,
      assetIds: lightIds,
      neededParts: partId ? [{ partId, quantityNeeded: lightIds.length, note: '' }] : [],
      description: '',
      mapPoint: null,
      terminalPin: null,
      inspectionId: null,
      dueAt: null,
    });
  }

  return (
    <BottomBar>
      <Button
        label={`Work order for ${formatCount(lightIds.length, 'light')}`}
        icon={Wrench}
        onPress={orderRepair}
      />
    </BottomBar>
  );
}
