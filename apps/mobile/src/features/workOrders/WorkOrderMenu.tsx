import { PRIORITY_LABELS } from '@airfield/domain/records/priority';
import {
  canDeleteWorkOrder,
  formatWorkOrderNumber,
  getWorkOrderRetentionEndDate,
  isWorkOrderUnfinished,
} from '@airfield/domain/workOrders/rules';
import type { WorkOrder } from '@airfield/domain/workOrders/schemas';
import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useAirport, useMembership } from '../../sync/airportContext.ts';
import { OptionSheet, toOptions } from '../../ui/OptionSheet.tsx';
import { OverflowMenu } from '../../ui/OverflowMenu.tsx';
import { TOUCH_TARGET_SIZE } from '../../ui/theme.ts';
import { useShareServerFile } from '../media/useShareServerFile.ts';
import { useDeleteMenuItem } from '../records/useDeleteMenuItem.tsx';
import { workOrderCollection } from './queries.ts';
import { useWorkOrderEdits } from './useWorkOrderEdits.ts';

export function WorkOrderMenu({ workOrder }: { workOrder: WorkOrder }): ReactElement {
  const { timezone } = useAirport();
  const membership = useMembership();
  const { editWorkOrder } = useWorkOrderEdits();
  const { shareServerFile, isDownloading } = useShareServerFile();
  const deleteItem = useDeleteMenuItem(
    workOrderCollection,
    workOrder,
    getWorkOrderRetentionEndDate(workOrder, timezone),
  );
  const path = `/work-orders/${workOrder.id}`;
  const isEditable = isWorkOrderUnfinished(workOrder);
  if (isDownloading)
    return <ActivityIndicator aria-label="Preparing the PDF" style={{ width: TOUCH_TARGET_SIZE }} />;

  return (
    <OverflowMenu
      title={workOrder.title}
      items={[
        isEditable && { label: 'Edit work order', icon: Pencil, onPress: () => router.push(`${path}/edit`) },
        isEditable && {
          label: 'Change priority',
          icon: Flag,
          renderSheet: (closeMenu) => (
            <OptionSheet
              title="Priority"
              options={toOptions(PRIORITY_LABELS)}
              value={workOrder.priority}
              onSelect={(priority) => editWorkOrder(workOrder, { priority })}
              onClose={closeMenu}
            />
          ),
        },
        workOrder.number !== null && {
          label: 'Share as PDF',
          icon: Share,
          onPress: () =>
            shareServerFile({
              path: `${path}/pdf`,
              fileName: `${formatWorkOrderNumber(workOrder)}.pdf`,
              mime: 'application/pdf',
            }),
        },
        canDeleteWorkOrder(membership, workOrder) && deleteItem,
      ]}
    />
  );
}
