import { mediaFilesSchema } from '@airfield/domain/media/schemas';
import { newInvoiceSchema } from '@airfield/domain/workOrders/costSchemas';
import { formatWorkOrderNumber } from '@airfield/domain/workOrders/rules';
import type { WorkOrder } from '@airfield/domain/workOrders/schemas';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { useAirport } from '../../sync/airportContext.ts';
import { useDraftForm } from '../../sync/useDraftForm.ts';
import { Card } from '../../ui/Card.tsx';
import { FormScreen } from '../../ui/form/FormScreen.tsx';
import { NumberField } from '../../ui/form/NumberField.tsx';
import { TextField } from '../../ui/form/TextField.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { goBack } from '../../ui/navigation.ts';
import { MediaField } from '../media/MediaField.tsx';
import { useEnqueueUploads } from '../media/mutations.ts';
import { RouteRecord } from '../records/RouteRecord.tsx';
import { useInvoiceMutations } from './costs/useInvoiceMutations.ts';
import { workOrderCollection } from './queries.ts';

const { vendor, amountCents } = newInvoiceSchema.shape;
const invoiceFormSchema = z.object({
  vendor,
  amountCents: z.custom<number | null>().pipe(amountCents),
  files: mediaFilesSchema,
});
type InvoiceFormValues = z.input<typeof invoiceFormSchema>;

function InvoiceForm({ workOrder }: { workOrder: WorkOrder }): ReactElement {
  const { currency } = useAirport();
  const { addInvoice } = useInvoiceMutations(workOrder);
  const enqueueUploads = useEnqueueUploads();
  const { control, recordId, discardDraft, submitWith } = useDraftForm<InvoiceFormValues>({
    draftKey: `invoice:${workOrder.id}`,
    schema: invoiceFormSchema,
    defaultValues: { vendor: '', amountCents: null, files: [] },
  });

  function saveInvoice({ files, ...fields }: InvoiceFormValues): boolean {
    const isSaved = addInvoice({
      ...newInvoiceSchema.parse(fields),
      id: recordId,
      mediaId: files[0]?.id ?? null,
    });
    return (
      isSaved &&
      enqueueUploads({ entity: 'work_order', recordId: workOrder.id, recordTitle: workOrder.title }, files)
    );
  }

  return (
    <FormScreen
      title="New invoice"
      submitLabel="Save invoice"
      onSubmit={submitWith(saveInvoice, goBack)}
      onDiscardDraft={discardDraft}
    >
      <Card>
        <ListRow
          title={workOrder.title}
          subtitle={formatWorkOrderNumber(workOrder)}
          leading={<IconTile icon={Wrench} />}
        />
      </Card>
      <TextField control={control} name="vendor" label="Vendor" autoCapitalize="words" />
      <NumberField
        control={control}
        name="amountCents"
        label="Amount"
        kind="money"
        unit={currency}
        placeholder="0.00"
      />
      <MediaField
        control={control}
        name="files"
        label="Invoice file"
        hint="A PDF, or a photo of the paper invoice."
        isOptional
        record={workOrder}
        maxCount={1}
      />
    </FormScreen>
  );
}

export function NewInvoiceScreen(): ReactElement {
  return (
    <RouteRecord collection={workOrderCollection}>
      {(workOrder) => <InvoiceForm workOrder={workOrder} />}
    </RouteRecord>
  );
}
