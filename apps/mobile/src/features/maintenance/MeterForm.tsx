import { meterFieldsSchema, type Meter, type MeterFields } from '@airfield/domain/maintenance/meterSchemas';
import type { ReactElement } from 'react';
import { useDraftForm } from '../../sync/useDraftForm.ts';
import { useRecordMutations } from '../../sync/useRecordMutations.ts';
import { FormScreen } from '../../ui/form/FormScreen.tsx';
import { TextField } from '../../ui/form/TextField.tsx';
import { goBack } from '../../ui/navigation.ts';
import { ClassificationFields } from './ClassificationFields.tsx';
import { meterCollection } from './queries.ts';

const NEW_METER_FIELDS: MeterFields = {
  name: '',
  unit: 'hours',
  assetId: '',
  category: '',
  subCategory: null,
};

export function MeterForm({ meter }: { meter?: Meter }): ReactElement {
  const { createRecord, updateRecord } = useRecordMutations(meterCollection);
  const form = useDraftForm({
    draftKey: `meter:${meter?.id ?? 'new'}`,
    schema: meterFieldsSchema,
    defaultValues: meter ?? NEW_METER_FIELDS,
    record: meter,
  });

  function saveMeter(fields: MeterFields): boolean {
    const options = { dependencyIds: [fields.assetId] };
    return form.baseRecord
      ? updateRecord(form.baseRecord, fields, options)
      : createRecord({ id: form.recordId, ...fields }, { totalUsage: 0, readings: [] }, options);
  }

  return (
    <FormScreen
      title={meter ? 'Edit meter' : 'New meter'}
      submitLabel="Save meter"
      onSubmit={form.submitWith(saveMeter, goBack)}
      onDiscardDraft={form.discardDraft}
    >
      <TextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Such as Sweeper 2 engine hours"
      />
      <TextField control={form.control} name="unit" label="Unit" autoCapitalize="none" />
      <ClassificationFields form={form} />
    </FormScreen>
  );
}
