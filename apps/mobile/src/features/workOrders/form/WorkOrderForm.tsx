import { hasPermission } from '@airfield/domain/members/permissions';
import { isPartInScope } from '@airfield/domain/warehouse/rules';
import type { WorkOrder, WorkOrderFields } from '@airfield/domain/workOrders/schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useAirportClock, useMembership } from '../../../sync/airportContext.ts';
import { useActiveRecords } from '../../../sync/useActiveRecords.ts';
import { useDraftForm } from '../../../sync/useDraftForm.ts';
import { InstantField } from '../../../ui/form/DateFields.tsx';
import { FormScreen } from '../../../ui/form/FormScreen.tsx';
import { SwitchField } from '../../../ui/form/SwitchField.tsx';
import { TextField } from '../../../ui/form/TextField.tsx';
import { goBack } from '../../../ui/navigation.ts';
import { MultiAssetField } from '../../assets/AssetFields.tsx';
import { MediaField } from '../../media/MediaField.tsx';
import { useEnqueueUploads } from '../../media/mutations.ts';
import { partCollection } from '../../warehouse/queries.ts';
import { useWorkOrderEdits } from '../useWorkOrderEdits.ts';
import { LinkedInspectionField } from './LinkedInspectionField.tsx';
import { LocationField } from './LocationField.tsx';
import { NeededPartsField } from './NeededPartsField.tsx';
import { WorkOrderBasicFields } from './WorkOrderBasicFields.tsx';
import { workOrderFormSchema, type WorkOrderFormValues } from './workOrderFormSchema.ts';

interface WorkOrderFormProps {
  draftKey: string;
  initialFields: WorkOrderFields;
  /** The work order to edit. Without it, the form creates one. */
  workOrder?: WorkOrder;
}

export function WorkOrderForm({ draftKey, initialFields, workOrder }: WorkOrderFormProps): ReactElement {
  const clock = useAirportClock();
  const membership = useMembership();
  const { data: parts = [] } = useActiveRecords(partCollection);
  const { createWorkOrder, editWorkOrder } = useWorkOrderEdits();
  const enqueueUploads = useEnqueueUploads();
  const { control, recordId, baseRecord, discardDraft, submitWith, setError } = useDraftForm({
    draftKey,
    schema: workOrderFormSchema,
    defaultValues: { ...initialFields, files: [] },
    record: workOrder,
  });
  const canLinkInspection = hasPermission(membership, 'inspection:run') && !workOrder?.discrepancyId;
  const canSetPart139 = hasPermission(membership, 'work_order:approve') || !workOrder?.part139;

  function saveWorkOrder({ files, ...fields }: WorkOrderFormValues): boolean {
    const foreignPart = parts.find(
      (part) =>
        !isPartInScope(part, fields.scope) && fields.neededParts.some(({ partId }) => partId === part.id),
    );
    if (foreignPart) {
      setError(
        'neededParts',
        { message: `${foreignPart.name} is kept for the other scope of work.` },
        { shouldFocus: true },
      );
      return false;
    }
    const isSaved = baseRecord ? editWorkOrder(baseRecord, fields) : createWorkOrder(recordId, fields);
    return isSaved && enqueueUploads({ entity: 'work_order', recordId, recordTitle: fields.title }, files);
  }

  return (
    <FormScreen
      title={workOrder ? 'Edit work order' : 'New work order'}
      submitLabel={workOrder ? 'Save work order' : 'Submit for approval'}
      onSubmit={submitWith(
        saveWorkOrder,
        workOrder ? goBack : () => router.replace(`/work-orders/${recordId}`),
      )}
      onDiscardDraft={discardDraft}
    >
      <WorkOrderBasicFields control={control} />
      <MultiAssetField control={control} name="assetIds" label="Assets" isOptional />
      <NeededPartsField control={control} />
      <LocationField control={control} />
      {canLinkInspection && <LinkedInspectionField control={control} />}
      <MediaField control={control} name="files" label="Photos and files" isOptional record={workOrder} />
      <TextField control={control} name="description" label="Description" isOptional multiline />
      <InstantField control={control} name="dueAt" label="Due" isOptional clock={clock} />
      {canSetPart139 && (
        <SwitchField
          control={control}
          name="part139"
          label="Part 139 record"
          hint="Kept for 12 months, and included in the records export."
        />
      )}
    </FormScreen>
  );
}
