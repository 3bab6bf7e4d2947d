import { formatNumber } from '@airfield/domain/text/format';
import { formatQuantity } from '@airfield/domain/warehouse/format';
import { isLotExpired } from '@airfield/domain/warehouse/lots';
import { receiptSchema } from '@airfield/domain/warehouse/movementSchemas';
import { planReceipt } from '@airfield/domain/warehouse/stockChanges';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useAirportClock } from '../../../sync/airportContext.ts';
import { useAirportDate } from '../../../sync/useAirportDate.ts';
import { useDraftForm } from '../../../sync/useDraftForm.ts';
import { useEnqueueMutation } from '../../../sync/useEnqueueMutation.ts';
import { Banner } from '../../../ui/Banner.tsx';
import { DateField } from '../../../ui/form/DateFields.tsx';
import { TextField } from '../../../ui/form/TextField.tsx';
import { addTag } from '../../../ui/TagInput.tsx';
import { buildStockIncrease } from './buildStockIncrease.ts';
import { CounterLayout } from './CounterLayout.tsx';
import type { CounterFormProps } from './counterTypes.ts';
import { previewStockChange } from './previewStockChange.ts';
import { QuantityRow } from './QuantityRow.tsx';
import { SerialEntry } from './SerialEntry.tsx';

const receiptFormSchema = receiptSchema
  .pick({ quantity: true, lotNumber: true, expiresOn: true, serials: true })
  .required({ serials: true })
  .extend({ typedSerial: z.string() });

export function ReceiptForm({ part, selectionRows, onDone }: CounterFormProps): ReactElement {
  const clock = useAirportClock();
  const today = useAirportDate();
  const enqueueMutation = useEnqueueMutation();
  const { control, recordId, setValue, submitWith } = useDraftForm({
    draftKey: `receipt:${part.id}`,
    schema: receiptFormSchema,
    defaultValues: { quantity: 1, lotNumber: '', expiresOn: null, serials: [], typedSerial: '' },
  });
  const [steppedQuantity, addedSerials, typedSerial, expiresOn = null] = useWatch({
    control,
    name: ['quantity', 'serials', 'typedSerial', 'expiresOn'],
  });

  const serials = addTag(addedSerials, typedSerial);
  const units = part.serialized
    ? { quantity: serials.length, serials }
    : { quantity: steppedQuantity, serials: [] };
  const quantityText = formatQuantity(units.quantity, part.unit);
  const { errorMessage } = previewStockChange(() => planReceipt(part, units));

  function receiveStock(values: z.infer<typeof receiptFormSchema>): boolean {
    const body = {
      ...values,
      ...units,
      id: recordId,
      partId: part.id,
      performedAt: new Date().toISOString(),
    };
    return enqueueMutation({
      entity: 'part',
      recordId: part.id,
      recordTitle: part.name,
      method: 'POST',
      path: '/inventory/receive_part',
      body,
      changes: [buildStockIncrease(part, planReceipt(part, body))],
      label: 'Receive stock',
      confirmation: `Received ${quantityText}`,
    });
  }

  return (
    <CounterLayout
      selectionRows={selectionRows}
      quantityRow={
        <QuantityRow
          subtitle={`${formatNumber(part.onHandQuantity)} on hand`}
          value={units.quantity}
          isSerialized={part.serialized}
          onChange={(quantity) => setValue('quantity', quantity)}
        />
      }
      errorMessage={errorMessage}
      submitButton={{
        label: units.quantity > 0 ? `Receive ${quantityText}` : 'Receive',
        isDisabled: units.quantity === 0,
        onPress: submitWith(receiveStock, onDone),
      }}
    >
      {part.serialized && (
        <SerialEntry
          serials={addedSerials}
          text={typedSerial}
          onTextChange={(text) => setValue('typedSerial', text)}
          errorMessage={receiptSchema.shape.serials.safeParse(serials).error?.issues[0]?.message}
          onChange={(newSerials) => setValue('serials', newSerials)}
        />
      )}
      <TextField
        control={control}
        name="lotNumber"
        label="Lot number"
        isOptional
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <DateField control={control} name="expiresOn" label="Expiry date" isOptional clock={clock} />
      {isLotExpired({ expiresOn }, today) && (
        <Banner
          icon={TriangleAlert}
          tone="warning"
          message="This lot has expired. It is recorded, but cannot be issued."
        />
      )}
    </CounterLayout>
  );
}
