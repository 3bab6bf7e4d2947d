import {
  INSPECTION_TYPE_LABELS,
  templateFieldsSchema,
  type Template,
  type TemplateFields,
} from '@airfield/domain/templates/schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useDraftForm } from '../../sync/useDraftForm.ts';
import { useRecordMutations } from '../../sync/useRecordMutations.ts';
import { FormScreen } from '../../ui/form/FormScreen.tsx';
import { SelectField } from '../../ui/form/SelectField.tsx';
import { SwitchField } from '../../ui/form/SwitchField.tsx';
import { TextField } from '../../ui/form/TextField.tsx';
import { goBack } from '../../ui/navigation.ts';
import { toOptions } from '../../ui/OptionSheet.tsx';
import { FieldListEditor } from '../forms/editor/FieldListEditor.tsx';
import { templateCollection } from './queries.ts';

interface TemplateFormProps {
  draftKey: string;
  defaultValues: TemplateFields;
  template?: Template;
}

/** Edits `template`, or creates a template without it. */
export function TemplateForm({ draftKey, defaultValues, template }: TemplateFormProps): ReactElement {
  const { createRecord, updateRecord } = useRecordMutations(templateCollection);
  const { control, recordId, baseRecord, discardDraft, submitWith } = useDraftForm({
    draftKey,
    schema: templateFieldsSchema,
    defaultValues,
    record: template,
  });

  function saveTemplate(values: TemplateFields): boolean {
    return baseRecord
      ? updateRecord(baseRecord, values)
      : createRecord({ id: recordId, ...values }, { isArchived: false });
  }

  return (
    <FormScreen
      title={template ? 'Edit template' : 'New template'}
      submitLabel="Save template"
      onSubmit={submitWith(saveTemplate, template ? goBack : () => router.replace(`/templates/${recordId}`))}
      onDiscardDraft={discardDraft}
    >
      <TextField control={control} name="name" label="Name" placeholder="Such as Fuel farm inspection" />
      <SelectField
        control={control}
        name="inspectionType"
        label="Inspection type"
        placeholder="Choose a type"
        options={toOptions(INSPECTION_TYPE_LABELS)}
      />
      <SwitchField
        control={control}
        name="part139"
        label="Part 139"
        hint="Inspections are kept for 12 months."
      />
      <FieldListEditor
        control={control}
        name="fields"
        label="Fields"
        hint={template && 'Inspections that are started or overdue keep their fields.'}
      />
    </FormScreen>
  );
}
