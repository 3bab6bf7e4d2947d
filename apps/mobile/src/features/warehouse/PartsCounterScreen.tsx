import { joinDetails } from '@airfield/domain/text/format';
import { isPartInScope } from '@airfield/domain/warehouse/rules';
import { formatWorkOrderNumber } from '@airfield/domain/workOrders/rules';
import { router, useLocalSearchParams } from 'expo-router';
import Package from 'lucide-react-native/icons/package';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Wrench from 'lucide-react-native/icons/wrench';
import { Fragment, useState, type ReactElement } from 'react';
import { useRecord } from '../../sync/useRecord.ts';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { FallbackScreen } from '../../ui/LoadFallback.tsx';
import { toOptions } from '../../ui/OptionSheet.tsx';
import { Screen, Toolbar } from '../../ui/Screen.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { addTag } from '../../ui/TagInput.tsx';
import { workOrderCollection } from '../workOrders/queries.ts';
import { CounterLayout } from './counter/CounterLayout.tsx';
import { COUNTER_MODE_LABELS, type CounterMode, type CounterParameters } from './counter/counterTypes.ts';
import { CountForm } from './counter/CountForm.tsx';
import { IssueForm } from './counter/IssueForm.tsx';
import { PartScanner } from './counter/PartScanner.tsx';
import { ReceiptForm } from './counter/ReceiptForm.tsx';
import { ReturnForm } from './counter/ReturnForm.tsx';
import { SelectionRow } from './counter/SelectionRow.tsx';
import { SuggestedParts } from './counter/SuggestedParts.tsx';
import { WorkOrderPickerSheet } from './counter/WorkOrderPickerSheet.tsx';
import { DemandSection } from './DemandSection.tsx';
import { PartPickerSheet } from './PartPickerSheet.tsx';
import { useBinLabels, useParts } from './queries.ts';

const MODE_OPTIONS = toOptions(COUNTER_MODE_LABELS);

export function PartsCounterScreen(): ReactElement {
  const parameters = useLocalSearchParams<CounterParameters>();
  const [mode, setMode] = useState(
    MODE_OPTIONS.find(({ value }) => value === parameters.mode)?.value ?? 'issue',
  );
  const [workOrderId, setWorkOrderId] = useState(parameters.workOrderId || null);
  const [partId, setPartId] = useState(parameters.partId || null);
  const [serials, setSerials] = useState<string[]>([]);
  const [openPicker, setOpenPicker] = useState<'workOrder' | 'part' | 'scanner' | null>(null);
  const parts = useParts();
  const getBinLabel = useBinLabels();
  const needsWorkOrder = mode === 'issue' || mode === 'return';
  const { data: workOrder } = useRecord(workOrderCollection, needsWorkOrder ? workOrderId : null);
  if (parts.status !== 'ready') return <FallbackScreen title="Parts counter" state={parts} />;

  const part = parts.data.find(({ id }) => id === partId);
  const closePicker = (): void => setOpenPicker(null);

  function selectMode(newMode: CounterMode): void {
    setMode(newMode);
    setSerials([]);
  }

  function selectPart(newPartId: string | null, scannedSerial = ''): void {
    setPartId(newPartId);
    setSerials(addTag(newPartId === partId ? serials : [], scannedSerial));
  }

  /** Returns to the screen that chose the part, or else makes the counter ready for the next one. */
  function finishMovement(): void {
    if (parameters.partId && router.canGoBack()) router.back();
    else selectPart(null);
  }

  const workOrderRow = (
    <SelectionRow
      key="workOrder"
      icon={Wrench}
      caption={
        workOrder ? `${mode === 'issue' ? 'To' : 'From'} ${formatWorkOrderNumber(workOrder)}` : 'Work order'
      }
      title={workOrder?.title}
      placeholder="Choose a work order"
      onPress={() => setOpenPicker('workOrder')}
    />
  );
  const partRow = (
    <SelectionRow
      key="part"
      icon={Package}
      caption={part ? joinDetails(part.sku, getBinLabel(part.binId)) : 'Part'}
      title={part?.name}
      placeholder="Choose a part"
      onPress={() => setOpenPicker('part')}
    />
  );
  const selectionRows = needsWorkOrder ? [workOrderRow, partRow] : [partRow];

  function renderForm(): ReactElement {
    if (!part) {
      const scanButton = { label: 'Scan a label', icon: ScanLine, onPress: () => setOpenPicker('scanner') };
      return (
        <CounterLayout selectionRows={selectionRows} submitButton={scanButton}>
          <SuggestedParts
            mode={mode}
            workOrder={workOrder}
            onSelectPart={selectPart}
            onSelectWorkOrder={setWorkOrderId}
          />
        </CounterLayout>
      );
    }
    const formProps = { part, selectionRows, serials, onSerialsChange: setSerials, onDone: finishMovement };
    if (mode === 'receive') return <ReceiptForm {...formProps} />;
    if (mode === 'count')
      return (
        <CountForm {...formProps} initialKind={parameters.adjustment === 'writeOff' ? 'writeOff' : 'count'} />
      );
    if (!workOrder) {
      const chooseButton = { label: 'Choose work order', onPress: () => setOpenPicker('workOrder') };
      const emptyState = (
        <EmptyState
          icon={Wrench}
          title="Which work order?"
          message={`The cost of the part is ${mode === 'issue' ? 'charged' : 'credited'} to it.`}
        />
      );
      return (
        <CounterLayout selectionRows={selectionRows} submitButton={chooseButton}>
          {mode === 'issue' ? (
            <DemandSection part={part} fallback={emptyState} onSelect={setWorkOrderId} />
          ) : (
            emptyState
          )}
        </CounterLayout>
      );
    }
    if (mode === 'return') return <ReturnForm {...formProps} workOrder={workOrder} />;
    return <IssueForm {...formProps} workOrder={workOrder} />;
  }

  return (
    <Screen
      title="Parts counter"
      actions={
        <IconButton icon={ScanLine} label="Scan a part or serial" onPress={() => setOpenPicker('scanner')} />
      }
    >
      <Toolbar>
        <SegmentedControl label="Movement" options={MODE_OPTIONS} value={mode} onChange={selectMode} />
      </Toolbar>
      <Fragment key={`${partId}|${workOrderId}`}>{renderForm()}</Fragment>
      {openPicker === 'workOrder' && (
        <WorkOrderPickerSheet
          part={part}
          isReturn={mode === 'return'}
          value={workOrderId}
          onSelect={setWorkOrderId}
          onClose={closePicker}
        />
      )}
      {openPicker === 'part' && (
        <PartPickerSheet
          value={partId}
          isOffered={(option) => !workOrder || isPartInScope(option, workOrder.scope)}
          onSelect={selectPart}
          onClose={closePicker}
        />
      )}
      {openPicker === 'scanner' && (
        <PartScanner
          parts={part ? [part, ...parts.data] : parts.data}
          onScan={selectPart}
          onClose={closePicker}
        />
      )}
    </Screen>
  );
}
