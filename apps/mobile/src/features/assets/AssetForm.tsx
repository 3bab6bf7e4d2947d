import { STANDARD_LAYERS } from '@airfield/domain/assets/layers';
import { assetFieldsSchema, type Asset } from '@airfield/domain/assets/schemas';
import { geometrySchema } from '@airfield/domain/geometry/schemas';
import { ALL_SHAPE_TYPES } from '@airfield/domain/geometry/sketch';
import { nameSchema } from '@airfield/domain/records/schemas';
import { compact, uniq } from 'es-toolkit/array';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { useDraftForm } from '../../sync/useDraftForm.ts';
import { FormScreen } from '../../ui/form/FormScreen.tsx';
import { SelectField } from '../../ui/form/SelectField.tsx';
import { TextField } from '../../ui/form/TextField.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { goBack } from '../../ui/navigation.ts';
import { TextButton } from '../../ui/TextButton.tsx';
import { ShapeField } from '../map/ShapeField.tsx';
import { TextPromptSheet } from '../records/TextPromptSheet.tsx';
import { AttributesField } from './AttributesField.tsx';
import { useAssetLayers } from './catalog.ts';
import { useAssetMutations } from './mutations.ts';

const formSchema = assetFieldsSchema.extend({
  geometry: geometrySchema
    .nullable()
    .refine((geometry): boolean => geometry !== null, 'Place the asset on the map.'),
});

interface AssetFormProps {
  /** Without it, the form creates an asset. */
  asset?: Asset;
  initialLayerName?: string;
}

export function AssetForm({ asset, initialLayerName = '' }: AssetFormProps): ReactElement {
  const layers = useAssetLayers();
  const { createAsset, editAsset } = useAssetMutations();
  const [isNamingLayer, setIsNamingLayer] = useState(false);
  const { control, setValue, recordId, baseRecord, discardDraft, submitWith } = useDraftForm({
    draftKey: `asset:${asset?.id ?? 'new'}`,
    schema: formSchema,
    defaultValues: asset ?? { name: '', layer: initialLayerName, geometry: null, attributes: {} },
    record: asset,
  });
  const layerName = useWatch({ control, name: 'layer' });
  const layerNames = uniq(
    compact([layerName, ...[...layers, ...STANDARD_LAYERS.values()].map((layer) => layer.name)]),
  );

  function saveAsset({ geometry, ...values }: z.infer<typeof formSchema>): boolean {
    if (!geometry) return false;
    const fields = { ...values, geometry };
    return baseRecord ? editAsset(baseRecord, fields) : createAsset(recordId, fields);
  }

  function selectNewLayer(name: string): boolean {
    setValue('layer', name, { shouldValidate: true });
    return true;
  }

  return (
    <FormScreen
      title={asset ? 'Edit asset' : 'New asset'}
      submitLabel="Save asset"
      onSubmit={submitWith(saveAsset, goBack)}
      onDiscardDraft={discardDraft}
    >
      <TextField control={control} name="name" label="Name" placeholder="As the crew calls it" />
      <Column gap="md">
        <SelectField
          control={control}
          name="layer"
          label="Layer"
          placeholder="Choose a layer"
          options={layerNames.map((name) => ({ value: name, label: name }))}
        />
        <Row>
          <TextButton label="New layer" onPress={() => setIsNamingLayer(true)} />
        </Row>
      </Column>
      <ShapeField
        control={control}
        name="geometry"
        label="Location"
        types={ALL_SHAPE_TYPES}
        layerNames={[layerName]}
      />
      <AttributesField control={control} name="attributes" label="Details" isOptional />
      {isNamingLayer && (
        <TextPromptSheet
          title="New layer"
          message="A layer groups assets of one kind, such as Drains or Fence gates."
          label="Layer name"
          submitLabel="Use this layer"
          schema={nameSchema}
          draftKey="asset:layerName"
          onSubmit={selectNewLayer}
          onClose={() => setIsNamingLayer(false)}
        />
      )}
    </FormScreen>
  );
}
