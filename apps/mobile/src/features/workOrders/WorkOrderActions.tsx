import { canSignWorkOrder, isFinalSignature } from '@airfield/domain/workOrders/reviewSteps';
import { canPerformAction, type WorkOrderAction } from '@airfield/domain/workOrders/rules';
import type { WorkOrder } from '@airfield/domain/workOrders/schemas';
import Check from 'lucide-react-native/icons/check';
import Signature from 'lucide-react-native/icons/signature';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { useMembership } from '../../sync/airportContext.ts';
import { BottomBar } from '../../ui/BottomBar.tsx';
import { Button, type ButtonProps } from '../../ui/Button.tsx';
import { useWorkOrderMutations } from './mutations.ts';
import { WorkOrderActionSheet, type ActionWithInput } from './WorkOrderActionSheet.tsx';

type ActionButton = Omit<ButtonProps, 'onPress'> & { action: WorkOrderAction };

function listActionButtons({ status, reviewSteps }: WorkOrder): ActionButton[] {
  return [
    { action: 'reject', label: 'Reject', variant: 'muted' },
    { action: 'approve', label: 'Approve', icon: Check },
    status === 'in_progress'
      ? { action: 'assign', label: 'Reassign', variant: 'muted' }
      : { action: 'assign', label: 'Assign', icon: UserPlus },
    { action: 'submit', label: 'Submit for review' },
    { action: 'sendBack', label: 'Send back', variant: 'muted' },
    { action: 'sign', label: isFinalSignature(reviewSteps) ? 'Sign and close' : 'Sign', icon: Signature },
  ];
}

/** The next steps that this member can take on a work order. */
export function WorkOrderActions({ workOrder }: { workOrder: WorkOrder }): ReactElement | null {
  const membership = useMembership();
  const { approveWorkOrder } = useWorkOrderMutations(workOrder);
  const [openAction, setOpenAction] = useState<ActionWithInput | null>(null);
  const buttons = listActionButtons(workOrder).filter(({ action }) =>
    action === 'sign'
      ? canSignWorkOrder(membership, workOrder)
      : canPerformAction(membership, workOrder, action),
  );

  if (buttons.length === 0) return null;
  return (
    <BottomBar>
      {buttons.map(({ action, ...props }) => (
        <Button
          key={action}
          {...props}
          onPress={() => (action === 'approve' ? approveWorkOrder() : setOpenAction(action))}
        />
      ))}
      {openAction && (
        <WorkOrderActionSheet workOrder={workOrder} action={openAction} onClose={() => setOpenAction(null)} />
      )}
    </BottomBar>
  );
}
