import { suggestTitle } from '@airfield/domain/discrepancies/conversion';
import { NOTAM_ERRORS } from '@airfield/domain/notams/errors';
import { hasRequiredSurfaces, hasValidPeriod } from '@airfield/domain/notams/rules';
import { notamFieldsSchema, type Notam, type NotamFields } from '@airfield/domain/notams/schemas';
import { compact, uniqBy } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useAirportClock } from '../../sync/airportContext.ts';
import { useActiveRecords } from '../../sync/useActiveRecords.ts';
import { useDraftForm } from '../../sync/useDraftForm.ts';
import { useRecord } from '../../sync/useRecord.ts';
import { InstantField } from '../../ui/form/DateFields.tsx';
import { FormScreen } from '../../ui/form/FormScreen.tsx';
import { SelectField } from '../../ui/form/SelectField.tsx';
import { SwitchField } from '../../ui/form/SwitchField.tsx';
import { TextField } from '../../ui/form/TextField.tsx';
import { goBack } from '../../ui/navigation.ts';
import type { Option } from '../../ui/OptionSheet.tsx';
import { discrepancyCollection } from '../discrepancies/queries.ts';
import { FilingNotice } from './FilingNotice.tsx';
import { formatZuluTime } from './formatZuluTime.ts';
import { useNotamMutations } from './mutations.ts';
import { SurfacesField } from './SurfacesField.tsx';
import { TextSuggestion } from './TextSuggestion.tsx';

const formSchema = notamFieldsSchema
  .refine(hasRequiredSurfaces, { path: ['assetIds'], error: NOTAM_ERRORS.notam_surface_required.message })
  .refine(hasValidPeriod, { path: ['endsAt'], error: NOTAM_ERRORS.notam_period_invalid.message });

/** Offers the open discrepancies, and the one with `linkedId` whatever its status. */
function useDiscrepancyOptions(linkedId: string | null): Option<string>[] {
  const { data: openDiscrepancies = [] } = useActiveRecords(discrepancyCollection);
  const { data: linkedDiscrepancy } = useRecord(discrepancyCollection, linkedId);
  return uniqBy(compact([linkedDiscrepancy, ...openDiscrepancies]), ({ id }) => id).map((discrepancy) => ({
    value: discrepancy.id,
    label: suggestTitle(discrepancy),
    description: discrepancy.locationName ?? undefined,
  }));
}

function describeZuluTime(instant: string): string {
  return `Airport time. In Zulu it is ${formatZuluTime(instant)}.`;
}

interface NotamFormProps {
  draftKey: string;
  /** Without it, the form creates a NOTAM. */
  notam?: Notam;
  initialFields: NotamFields;
}

export function NotamForm({ draftKey, notam, initialFields }: NotamFormProps): ReactElement {
  const clock = useAirportClock();
  const discrepancyOptions = useDiscrepancyOptions(initialFields.discrepancyId);
  const { createNotam, editNotam } = useNotamMutations();
  const { control, setValue, recordId, baseRecord, discardDraft, submitWith } = useDraftForm({
    draftKey,
    schema: formSchema,
    defaultValues: initialFields,
    record: notam,
  });

  const values = useWatch({ control }) as NotamFields;

  function saveNotam(fields: NotamFields): boolean {
    return baseRecord ? editNotam(baseRecord, fields) : createNotam(recordId, fields);
  }

  function fillFields(fields: Partial<NotamFields>): void {
    for (const [name, value] of Object.entries(fields))
      setValue(name as keyof NotamFields, value, { shouldValidate: true });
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
        placeholder="Paste or type it as it was filed"
        autoCapitalize="characters"
        autoCorrect={false}
        multiline
      />
      <TextSuggestion fields={values} onAccept={fillFields} />
      <TextField
        control={control}
        name="number"
        label="Number"
        placeholder="Such as 01/014"
        isOptional
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <SurfacesField control={control} name="assetIds" label="Surfaces" isOptional={!values.closesSurfaces} />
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
        hint={describeZuluTime(values.startsAt)}
        clock={clock}
      />
      <InstantField
        control={control}
        name="endsAt"
        label="Ends"
        isOptional
        hint={
          values.endsAt ? describeZuluTime(values.endsAt) : 'Without an end, it runs until you cancel it.'
        }
        clock={clock}
      />
      <SelectField
        control={control}
        name="discrepancyId"
        label="Discrepancy"
        isOptional
        placeholder="None"
        options={[{ value: null, label: 'None' }, ...discrepancyOptions]}
      />
    </FormScreen>
  );
}
