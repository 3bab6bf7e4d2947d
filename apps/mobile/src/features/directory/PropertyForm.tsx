import { getPropertyArea } from '@airfield/domain/directory/rules';
import { propertyFieldsSchema, type Property, type PropertyFields } from '@airfield/domain/directory/schemas';
import type { ReactElement } from 'react';
import { useDraftForm } from '../../sync/useDraftForm.ts';
import { useRecordMutations } from '../../sync/useRecordMutations.ts';
import { FormScreen } from '../../ui/form/FormScreen.tsx';
import { TextField } from '../../ui/form/TextField.tsx';
import { goBack } from '../../ui/navigation.ts';
import { ShapeField } from '../map/MapFields.tsx';
import { propertyCollection } from './queries.ts';

export function PropertyForm({ property }: { property?: Property }): ReactElement {
  const { createRecord, updateRecord } = useRecordMutations(propertyCollection);
  const { control, recordId, baseRecord, discardDraft, submitWith } = useDraftForm({
    draftKey: `property:${property?.id ?? 'new'}`,
    schema: propertyFieldsSchema,
    defaultValues: property ?? { name: '', geometry: null },
    record: property,
  });

  function saveProperty(fields: PropertyFields): boolean {
    if (baseRecord) return updateRecord(baseRecord, fields);
    return createRecord(
      { id: recordId, ...fields },
      { areaM2: getPropertyArea(fields.geometry), leases: [], media: [] },
    );
  }

  return (
    <FormScreen
      title={property ? 'Edit property' : 'New property'}
      submitLabel="Save property"
      onSubmit={submitWith(saveProperty, goBack)}
      onDiscardDraft={discardDraft}
    >
      <TextField control={control} name="name" label="Name" placeholder="Such as Hangar 6" />
      <ShapeField
        control={control}
        name="geometry"
        label="Outline"
        hint="The area is worked out from the outline."
        isOptional
        types={['Polygon']}
      />
    </FormScreen>
  );
}
