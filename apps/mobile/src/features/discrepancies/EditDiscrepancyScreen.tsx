import { getPin } from '@airfield/domain/discrepancies/rules';
import { discrepancyEditSchema, type Discrepancy } from '@airfield/domain/discrepancies/schemas';
import type { LatLng } from '@airfield/domain/geometry/positions';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useDraftForm } from '../../sync/useDraftForm.ts';
import { useRecordMutations } from '../../sync/useRecordMutations.ts';
import { FormScreen } from '../../ui/form/FormScreen.tsx';
import { goBack } from '../../ui/navigation.ts';
import { DescriptionField, NotamRequiredField, PinField, SeverityField } from './DiscrepancyFormFields.tsx';
import { discrepancyCollection } from './queries.ts';
import { UnresolvedRouteDiscrepancy } from './UnresolvedRouteDiscrepancy.tsx';

const TITLE = 'Edit discrepancy';

function EditDiscrepancyForm({ discrepancy }: { discrepancy: Discrepancy }): ReactElement {
  const { updateRecord } = useRecordMutations(discrepancyCollection);
  const {
    control,
    setValue,
    baseRecord = discrepancy,
    discardDraft,
    submitWith,
  } = useDraftForm({
    draftKey: `discrepancy:${discrepancy.id}`,
    schema: discrepancyEditSchema,
    defaultValues: discrepancy,
    record: discrepancy,
  });
  const [lat, lng, severity] = useWatch({ control, name: ['lat', 'lng', 'severity'] });
  const isUrgent = severity === 'high' && baseRecord.severity !== 'high';

  function movePin(pin: LatLng | null): void {
    setValue('lat', pin?.lat ?? null);
    setValue('lng', pin?.lng ?? null);
  }

  return (
    <FormScreen
      title={TITLE}
      submitLabel="Save discrepancy"
      onSubmit={submitWith((fields) => updateRecord(baseRecord, fields, { isUrgent }), goBack)}
      onDiscardDraft={discardDraft}
    >
      <DescriptionField control={control} name="description" />
      <SeverityField control={control} name="severity" sendsUrgentAlert={isUrgent} />
      <PinField pin={getPin({ lat, lng })} onChange={movePin} />
      <NotamRequiredField control={control} name="notamRequired" />
    </FormScreen>
  );
}

export function EditDiscrepancyScreen(): ReactElement {
  return (
    <UnresolvedRouteDiscrepancy title={TITLE}>
      {(discrepancy) => <EditDiscrepancyForm discrepancy={discrepancy} />}
    </UnresolvedRouteDiscrepancy>
  );
}
