import {
  CUSTOM_FIELD_MODULE_LABELS,
  customFieldSetFieldsSchema,
  type CustomFieldModule,
  type CustomFieldSet,
  type CustomFieldSetFields,
} from '@airfield/domain/customFields/schemas';
import type { ReactElement } from 'react';
import { useDraftForm } from '../../sync/useDraftForm.ts';
import { useRecordMutations } from '../../sync/useRecordMutations.ts';
import { FormScreen } from '../../ui/form/FormScreen.tsx';
import { goBack } from '../../ui/navigation.ts';
import { FieldListEditor } from '../forms/editor/FieldListEditor.tsx';
import { customFieldSetCollection } from './queries.ts';

const SAVE_OPTIONS = { confirmation: 'Custom fields saved' };

/** Edits `fieldSet`, or creates the set of `module` without it. */
export function CustomFieldSetForm({
  module,
  fieldSet,
}: {
  module: CustomFieldModule;
  fieldSet?: CustomFieldSet;
}): ReactElement {
  const { createRecord, updateRecord } = useRecordMutations(customFieldSetCollection);
  const { control, getValues, recordId, baseRecord, discardDraft, submitWith } = useDraftForm({
    draftKey: `customFieldSet:${fieldSet?.id ?? module}`,
    schema: customFieldSetFieldsSchema,
    defaultValues: { module, fields: fieldSet?.fields ?? [] },
    record: fieldSet,
  });

  function saveFieldSet(values: CustomFieldSetFields): boolean {
    return baseRecord
      ? updateRecord(baseRecord, values, SAVE_OPTIONS)
      : createRecord({ id: recordId, ...values }, { removedFields: [] }, SAVE_OPTIONS);
  }

  return (
    <FormScreen
      title={CUSTOM_FIELD_MODULE_LABELS[getValues('module')]}
      submitLabel="Save fields"
      onSubmit={submitWith(saveFieldSet, goBack)}
      onDiscardDraft={discardDraft}
    >
      <FieldListEditor
        control={control}
        name="fields"
        label="Custom fields"
        hint="Asked after the standard fields. If you remove one, earlier reports keep their answers."
      />
    </FormScreen>
  );
}
