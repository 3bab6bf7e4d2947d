import { propertyFieldsSchema, type Property, type PropertyFields } from '@airfield/domain/directory/schemas';
import type { ReactElement } from 'react';
import { useDraftForm } from '../../sync/useDraftForm.ts';
import { useRecordMutations } from '../../sync/useRecordMutations.ts';
import { FormScreen } from '../../ui/form/FormScreen.tsx';
import { TextField } from '../../ui/form/TextField.tsx';
import { goBack } from '../../ui/navigation.ts';
import { ShapeField } from '../map/ShapeField.tsx';
import { useCreateProperty } from './mutations.ts';
import { propertyCollection } from './queries.ts';

export function PropertyForm({ property }: { property?: Property }): ReactElement {
  const { updateRecord } = useRecordMutations(propertyCollection);
  const createProperty = useCreateProperty();
  const { control, recordId, baseRecord, discardDraft, submitWith } = useDraftForm({
    draftKey: `property:${property?.id ?? 'new'}`,
    schema: propertyFieldsSchema,
    defaultValues: property ?? { name: '', geometry: null },
    record: property,
  });

  function saveProperty(fields: PropertyFields): boolean {
    return baseRecord ? updateRecord(baseRecord, fields) : createProperty(recordId, fields);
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
