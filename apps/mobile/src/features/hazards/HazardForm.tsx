import { hazardFieldsSchema, type Hazard } from '@airfield/domain/hazards/schemas';
import { mediaFilesSchema } from '@airfield/domain/media/schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useDraftForm } from '../../sync/useDraftForm.ts';
import { FormScreen } from '../../ui/form/FormScreen.tsx';
import { TextField } from '../../ui/form/TextField.tsx';
import { goBack } from '../../ui/navigation.ts';
import { CustomFieldsInput } from '../customFields/CustomFieldsInput.tsx';
import { useCustomFields } from '../customFields/useCustomFields.ts';
import { ShapeField } from '../map/ShapeField.tsx';
import { MediaField } from '../media/MediaField.tsx';
import { useEnqueueUploads } from '../media/mutations.ts';
import { useHazardEdits } from './mutations.ts';
import { RiskFields } from './RiskFields.tsx';

/** A rating of 0 is not chosen yet. */
const NEW_HAZARD_FIELDS = { title: '', description: '', location: null, likelihood: 0, severity: 0 };

export function HazardForm({ hazard }: { hazard?: Hazard }): ReactElement {
  const { createHazard, editHazard } = useHazardEdits();
  const enqueueUploads = useEnqueueUploads();
  const customFields = useCustomFields('hazard', hazard);
  const { control, recordId, baseRecord, discardDraft, submitWith } = useDraftForm({
    draftKey: `hazard:${hazard?.id ?? 'new'}`,
    schema: hazardFieldsSchema.extend({ files: mediaFilesSchema, ...customFields.shape }),
    defaultValues: { ...(hazard ?? NEW_HAZARD_FIELDS), files: [], ...customFields.defaultValues },
    record: hazard,
  });

  const saveHazard = submitWith(
    ({ files, customFiles, ...fields }) => {
      const isSaved = baseRecord
        ? editHazard(baseRecord, fields)
        : createHazard(recordId, { ...fields, customFields: customFields.fields });
      return (
        isSaved &&
        enqueueUploads({ entity: 'hazard', recordId, recordTitle: fields.title }, [...files, ...customFiles])
      );
    },
    hazard ? goBack : () => router.replace(`/hazards/${recordId}`),
  );

  return (
    <FormScreen
      title={hazard ? 'Edit hazard' : 'Report a hazard'}
      submitLabel={hazard ? 'Save hazard' : 'Report hazard'}
      onSubmit={saveHazard}
      onDiscardDraft={discardDraft}
    >
      <TextField control={control} name="title" label="Title" placeholder="What could go wrong" />
      <TextField
        control={control}
        name="description"
        label="Description"
        placeholder="Who is at risk, and when"
        isOptional
        multiline
      />
      {!hazard && <RiskFields control={control} likelihoodName="likelihood" severityName="severity" />}
      <ShapeField control={control} name="location" label="Location" isOptional types={['Point']} />
      <MediaField control={control} name="files" label="Photos and files" isOptional record={hazard} />
      <CustomFieldsInput control={control} customFields={customFields} />
    </FormScreen>
  );
}
