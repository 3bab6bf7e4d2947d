import { suggestTitle } from '@airfield/domain/discrepancies/conversion';
import { NOTAM_ERRORS } from '@airfield/domain/notams/errors';
import { hasRequiredSurfaces, hasValidPeriod } from '@airfield/domain/notams/rules';
import { notamFieldsSchema, type Notam, type NotamFields } from '@airfield/domain/notams/schemas';
import { compact, uniq, uniqBy } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useAirportClock } from '../../sync/airportContext.ts';
import { useActiveRecords } from '../../sync/useActiveRecords.ts';
import { useDraftForm } from '../../sync/useDraftForm.ts';
import { useRecord } from '../../sync/useRecord.ts';
import { useRecordMutations } from '../../sync/useRecordMutations.ts';
import { InstantField } from '../../ui/form/DateFields.tsx';
import { FormScreen } from '../../ui/form/FormScreen.tsx';
import { SelectField } from '../../ui/form/SelectField.tsx';
import { SwitchField } from '../../ui/form/SwitchField.tsx';
import { TextField } from '../../ui/form/TextField.tsx';
import { goBack } from '../../ui/navigation.ts';
import type { Option } from '../../ui/OptionSheet.tsx';
import { useAssetLookup } from '../assets/catalog.ts';
import { discrepancyCollection } from '../discrepancies/queries.ts';
import { FilingNotice } from './FilingNotice.tsx';
import { notamCollection } from './queries.ts';
import { SurfacesField } from './SurfacesField.tsx';

const formSchema = notamFieldsSchema
  .refine(hasRequiredSurfaces, { path: ['assetIds'], error: NOTAM_ERRORS.notam_surface_required.message })
  .refine(hasValidPeriod, { path: ['endsAt'], error: NOTAM_ERRORS.notam_period_invalid.message });

/** Offers the open findings, and the one with `linkedId` whatever its status. */
function useDiscrepancyOptions(linkedId: string | null): Option<string>[] {
  const { data: openDiscrepancies = [] } = useActiveRecords(discrepancyCollection);
  const { data: linkedDiscrepancy } = useRecord(discrepancyCollection, linkedId);
  return uniqBy(compact([linkedDiscrepancy, ...openDiscrepancies]), ({ id }) => id).map((discrepancy) => ({
    value: discrepancy.id,
    label: suggestTitle(discrepancy),
    description: discrepancy.locationName ?? undefined,
  }));
}

export function NotamForm({
  notam,
  initialFields,
}: {
  notam?: Notam;
  initialFields: NotamFields;
}): ReactElement {
  const clock = useAirportClock();
  const getAsset = useAssetLookup();
  const discrepancyOptions = useDiscrepancyOptions(initialFields.discrepancyId);
  const { createRecord, updateRecord } = useRecordMutations(notamCollection);
  const { control, recordId, baseRecord, discardDraft, submitWith } = useDraftForm({
    draftKey: notam ? `notam:${notam.id}` : `notam:new:${initialFields.discrepancyId}`,
    schema: formSchema,
    defaultValues: initialFields,
    record: notam,
  });

  function saveNotam(fields: NotamFields): boolean {
    const surfaceNames = uniq(compact(fields.assetIds.map((id) => getAsset(id)?.name)));
    const dependencyIds = compact([fields.discrepancyId, ...fields.assetIds]);
    return baseRecord
      ? updateRecord(baseRecord, fields, {
          dependencyIds,
          sideEffects: [{ type: 'update', entity: 'notam', recordId, fields: { surfaceNames } }],
        })
      : createRecord(
          { id: recordId, ...fields },
          { surfaceNames, cancelledAt: null, cancelledBy: null },
          { dependencyIds },
        );
  }

  return (
    <FormScreen
      title={notam ? 'Edit NOTAM' : 'Record a NOTAM'}
      submitLabel="Save NOTAM"
      onSubmit={submitWith(saveNotam, goBack)}
      onDiscardDraft={discardDraft}
    >
      <FilingNotice />
      <TextField
        control={control}
        name="text"
        label="Text"
        placeholder="As it was filed"
        autoCapitalize="characters"
        autoCorrect={false}
        multiline
      />
      <TextField
        control={control}
        name="number"
        label="Number"
        isOptional
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <SurfacesField control={control} name="assetIds" label="Surfaces" />
      <SwitchField
        control={control}
        name="closesSurfaces"
        label="Closes these surfaces"
        hint="Home and the map show them closed from start to end."
      />
      <InstantField
        control={control}
        name="startsAt"
        label="Starts"
        hint="Airport time, not Zulu."
        clock={clock}
      />
      <InstantField
        control={control}
        name="endsAt"
        label="Ends"
        isOptional
        hint="Without an end, it runs until you cancel it."
        clock={clock}
      />
      <SelectField
        control={control}
        name="discrepancyId"
        label="Finding"
        isOptional
        placeholder="Choose a finding"
        options={discrepancyOptions}
      />
    </FormScreen>
  );
}
