import { reasonSchema } from '@airfield/domain/records/schemas';
import type { WorkOrderAction } from '@airfield/domain/workOrders/rules';
import { submissionSchema, type WorkOrder } from '@airfield/domain/workOrders/schemas';
import type { ReactElement } from 'react';
import { OptionSheet } from '../../ui/OptionSheet.tsx';
import { TextPromptSheet } from '../records/TextPromptSheet.tsx';
import { useWorkOrderMutations } from './mutations.ts';
import { SignatureSheet } from './SignatureSheet.tsx';
import { useAssigneeOptions } from './useAssigneeOptions.ts';

export type ActionWithInput = Exclude<WorkOrderAction, 'approve'>;

interface WorkOrderActionSheetProps {
  workOrder: WorkOrder;
  action: ActionWithInput;
  onClose: () => void;
}

export function WorkOrderActionSheet({
  workOrder,
  action,
  onClose,
}: WorkOrderActionSheetProps): ReactElement {
  const mutations = useWorkOrderMutations(workOrder);
  const assigneeOptions = useAssigneeOptions(workOrder.scope);
  const promptProps = { draftKey: `${action}:${workOrder.id}`, onClose };

  switch (action) {
    case 'assign':
      return (
        <OptionSheet
          title="Assign to"
          options={assigneeOptions}
          value={workOrder.assigneeId}
          onSelect={mutations.assignWorkOrder}
          onClose={onClose}
        />
      );
    case 'reject':
      return (
        <TextPromptSheet
          {...promptProps}
          title={`Reject “${workOrder.title}”?`}
          message="The person who raised it is told why."
          label="Reason"
          suggestions={['Not needed', 'Already planned', 'Duplicate']}
          submitLabel="Reject work order"
          isDestructive
          schema={reasonSchema}
          onSubmit={mutations.rejectWorkOrder}
        />
      );
    case 'submit':
      return (
        <TextPromptSheet
          {...promptProps}
          title="Work finished"
          message="This note is the record of the repair, and cannot change once it is signed."
          label="What was done"
          initialText={workOrder.completionNote ?? ''}
          submitLabel="Submit"
          schema={submissionSchema.shape.completionNote}
          onSubmit={mutations.submitWorkOrder}
        />
      );
    case 'sendBack':
      return (
        <TextPromptSheet
          {...promptProps}
          title={`Send back “${workOrder.title}”?`}
          message="It returns to the assignee, and any signatures are voided."
          label="What still needs doing"
          submitLabel="Send back to assignee"
          schema={reasonSchema}
          onSubmit={mutations.sendBackWorkOrder}
        />
      );
    case 'sign':
      return <SignatureSheet workOrder={workOrder} onClose={onClose} />;
  }
}
