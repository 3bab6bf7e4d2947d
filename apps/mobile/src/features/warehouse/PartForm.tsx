import { SCOPE_LABELS } from '@airfield/domain/members/schemas';
import { capitalizeText } from '@airfield/domain/text/format';
import { COMMON_UNITS, DEFAULT_UNIT } from '@airfield/domain/warehouse/format';
import { findPartBySku } from '@airfield/domain/warehouse/rules';
import { partFieldsSchema, type Part, type PartFields } from '@airfield/domain/warehouse/schemas';
import { sortBy, uniq } from 'es-toolkit/array';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useAirport } from '../../sync/airportContext.ts';
import { useActiveRecords } from '../../sync/useActiveRecords.ts';
import { useDraftForm } from '../../sync/useDraftForm.ts';
import { useRecordMutations } from '../../sync/useRecordMutations.ts';
import { FormScreen } from '../../ui/form/FormScreen.tsx';
import { NumberField } from '../../ui/form/NumberField.tsx';
import { SegmentedField } from '../../ui/form/SegmentedField.tsx';
import { SelectField } from '../../ui/form/SelectField.tsx';
import { SwitchField } from '../../ui/form/SwitchField.tsx';
import { TextField } from '../../ui/form/TextField.tsx';
import { goBack } from '../../ui/navigation.ts';
import { binCollection, partCollection } from './queries.ts';

const NEW_PART_FIELDS: PartFields = {
  name: '',
  sku: '',
  unit: DEFAULT_UNIT,
  scope: null,
  binId: null,
  minQuantity: 0,
  unitCostCents: 0,
  serialized: false,
};

/** Edits `part`, or creates a part without it. */
export function PartForm({ part }: { part?: Part }): ReactElement {
  const { currency, scopes } = useAirport();
  const { data: parts = [] } = useActiveRecords(partCollection);
  const { data: bins = [] } = useActiveRecords(binCollection);
  const { createRecord, updateRecord } = useRecordMutations(partCollection);
  const otherParts = parts.filter(({ id }) => id !== part?.id);
  const { control, recordId, baseRecord, discardDraft, submitWith, setError } = useDraftForm({
    draftKey: `part:${part?.id ?? 'new'}`,
    schema: partFieldsSchema,
    defaultValues: part ?? NEW_PART_FIELDS,
    record: part,
  });

  function savePart(fields: PartFields): boolean {
    const duplicate = findPartBySku(otherParts, fields.sku);
    if (duplicate && duplicate.id !== recordId) {
      setError('sku', { message: `${duplicate.name} has this part number.` }, { shouldFocus: true });
      return false;
    }
    const options = { dependencyIds: fields.binId ? [fields.binId] : [] };
    return baseRecord
      ? updateRecord(baseRecord, fields, options)
      : createRecord(
          { id: recordId, ...fields },
          { onHandQuantity: 0, usableQuantity: 0, lots: [], issuedSerials: [], media: [] },
          options,
        );
  }

  return (
    <FormScreen
      title={part ? 'Edit part' : 'New part'}
      submitLabel="Save part"
      onSubmit={submitWith(savePart, part ? goBack : () => router.replace(`/parts/${recordId}`))}
      onDiscardDraft={discardDraft}
    >
      <TextField control={control} name="name" label="Name" placeholder="Such as Lamp, 6.6 A 120 W" />
      <TextField
        control={control}
        name="sku"
        label="Part number"
        hint="The code on its label, for scanning."
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <SelectField
        control={control}
        name="unit"
        label="Unit"
        placeholder="Choose a unit"
        options={uniq([...COMMON_UNITS, ...parts.map(({ unit }) => unit)]).map((unit) => ({
          value: unit,
          label: capitalizeText(unit),
        }))}
      />
      <SelectField
        control={control}
        name="binId"
        label="Bin"
        placeholder="No bin"
        hint={bins.length === 0 ? 'Add your shelves under Warehouse, Bins.' : undefined}
        options={[
          { value: null, label: 'No bin' },
          ...sortBy(bins, ['name']).map(({ id, name }) => ({ value: id, label: name })),
        ]}
      />
      <SegmentedField
        control={control}
        name="scope"
        label="Used for"
        options={[
          { value: null, label: 'All work' },
          ...scopes.map((scope) => ({ value: scope, label: SCOPE_LABELS[scope] })),
        ]}
      />
      <NumberField
        control={control}
        name="minQuantity"
        label="Minimum stock"
        hint="Managers and maintenance leads are alerted below this."
      />
      <NumberField control={control} name="unitCostCents" label="Unit cost" kind="money" unit={currency} />
      {!part?.onHandQuantity && (
        <SwitchField
          control={control}
          name="serialized"
          label="Track serial numbers"
          hint="Each unit has its own. This is fixed once stock is received."
        />
      )}
    </FormScreen>
  );
}
