import { longTextSchema, reasonSchema } from '@airfield/domain/records/schemas';
import { formatNumber } from '@airfield/domain/text/format';
import { formatLotName, formatQuantity } from '@airfield/domain/warehouse/format';
import { getLotKey, isLotExpired } from '@airfield/domain/warehouse/lots';
import type { Lot } from '@airfield/domain/warehouse/schemas';
import { planCount, planWriteOff, type StockChange } from '@airfield/domain/warehouse/stockChanges';
import { zodResolver } from '@hookform/resolvers/zod';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useAirportDate } from '../../../sync/useAirportDate.ts';
import { Banner } from '../../../ui/Banner.tsx';
import { TextField } from '../../../ui/form/TextField.tsx';
import { toOptions } from '../../../ui/OptionSheet.tsx';
import { SegmentedControl } from '../../../ui/SegmentedControl.tsx';
import { CounterLayout } from './CounterLayout.tsx';
import type { AdjustmentKind, CounterFormProps } from './counterTypes.ts';
import { LotSelectionRow } from './LotSelectionRow.tsx';
import { previewStockChange } from './previewStockChange.ts';
import { QuantityRow } from './QuantityRow.tsx';
import { SerialChecklist } from './SerialChecklist.tsx';
import { useDirectMovement } from './useDirectMovement.ts';

const ADJUSTMENTS = {
  count: {
    label: 'Count the shelf',
    quantityTitle: 'Found',
    serialsTitle: 'Check the units you found',
    reasonPlaceholder: 'Such as Monthly count',
    submitVerb: 'Record',
    confirmation: 'Count recorded',
    endpoint: 'count_part',
    planChange: planCount,
  },
  writeOff: {
    label: 'Write off',
    quantityTitle: 'Quantity',
    serialsTitle: 'Check the units to write off',
    reasonPlaceholder: 'Such as Expired or damaged',
    submitVerb: 'Write off',
    confirmation: 'Stock written off',
    endpoint: 'write_off_part',
    planChange: planWriteOff,
  },
} as const;

const ADJUSTMENT_OPTIONS = toOptions({
  count: ADJUSTMENTS.count.label,
  writeOff: ADJUSTMENTS.writeOff.label,
});
const EMPTY_LOT: Lot = { lotNumber: null, expiresOn: null, quantity: 0, serials: [] };

function ChangeBanner({ lot, change }: { lot: Lot; change: StockChange }): ReactElement {
  return change.quantity === 0 ? (
    <Banner icon={CircleCheck} tone="success" message="This matches the recorded stock." />
  ) : (
    <Banner
      icon={TriangleAlert}
      tone="warning"
      message={`${lot.lotNumber ? formatLotName(lot) : 'The stock'} goes from ${formatNumber(lot.quantity)} to ${formatNumber(lot.quantity + change.quantity)}.`}
    />
  );
}

/** Corrects one lot, by a count of the shelf or by a write-off. */
export function CountForm({
  part,
  selectionRows,
  serials,
  onSerialsChange,
  onDone,
  initialKind,
}: CounterFormProps & { initialKind: AdjustmentKind }): ReactElement {
  const today = useAirportDate();
  const movement = useDirectMovement(onDone);
  const [kind, setKind] = useState(initialKind);
  const [lotKey, setLotKey] = useState<string | null>(null);
  // Null until the user changes it from the default.
  const [steppedQuantity, setSteppedQuantity] = useState<number | null>(null);
  const isWriteOff = kind === 'writeOff';

  const { quantityTitle, serialsTitle, reasonPlaceholder, submitVerb, confirmation, endpoint, planChange } =
    ADJUSTMENTS[kind];
  const lot = part.lots.find((candidate) => getLotKey(candidate) === lotKey) ?? part.lots[0] ?? EMPTY_LOT;
  const defaultQuantity = isWriteOff && !isLotExpired(lot, today) ? Math.min(1, lot.quantity) : lot.quantity;
  const quantity = part.serialized ? serials.length : (steppedQuantity ?? defaultQuantity);
  const body = { partId: part.id, lotNumber: lot.lotNumber, expiresOn: lot.expiresOn, quantity, serials };
  const { change, errorMessage } = previewStockChange(() => planChange(part, body));
  const isEmptyWriteOff = isWriteOff && quantity === 0;
  // A count of serial units starts at none, so a single tap would otherwise remove them all.
  const needsReason = isWriteOff || (quantity === 0 && lot.quantity > 0);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ reason: needsReason ? reasonSchema : longTextSchema })),
    defaultValues: { reason: '' },
  });

  function resetUnits(): void {
    setSteppedQuantity(null);
    onSerialsChange([]);
  }

  function selectLot(newLotKey: string): void {
    setLotKey(newLotKey);
    resetUnits();
  }

  /** The units that were found must not turn into the units to write off. */
  function selectKind(newKind: AdjustmentKind): void {
    if (newKind !== kind) resetUnits();
    setKind(newKind);
  }

  const lotRow = <LotSelectionRow key="lot" lots={part.lots} selectedLot={lot} onSelect={selectLot} />;

  return (
    <CounterLayout
      selectionRows={part.lots.length > 1 ? [...selectionRows, lotRow] : selectionRows}
      quantityRow={
        <QuantityRow
          title={quantityTitle}
          subtitle={`${formatNumber(lot.quantity)} recorded`}
          value={quantity}
          min={0}
          isSerialized={part.serialized}
          onChange={setSteppedQuantity}
        />
      }
      errorMessage={errorMessage}
      directMovement={movement}
      submitButton={{
        label: `${submitVerb} ${formatQuantity(quantity, part.unit)}`,
        variant: isWriteOff ? 'dangerFilled' : 'filled',
        isDisabled: isEmptyWriteOff,
        onPress: () =>
          void handleSubmit(({ reason }) =>
            movement.sendMovement({ endpoint, body: { ...body, reason }, confirmation }),
          )(),
      }}
    >
      <SegmentedControl
        label="Kind of correction"
        options={ADJUSTMENT_OPTIONS}
        value={kind}
        onChange={selectKind}
      />
      {change && !isEmptyWriteOff && <ChangeBanner lot={lot} change={change} />}
      <SerialChecklist title={serialsTitle} lots={[lot]} serials={serials} onChange={onSerialsChange} />
      <TextField
        control={control}
        name="reason"
        label="Reason"
        placeholder={reasonPlaceholder}
        isOptional={!needsReason}
      />
    </CounterLayout>
  );
}
