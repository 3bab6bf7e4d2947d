import { lightingSettingsSchema, type LightingSystem } from '@airfield/domain/lighting/schemas';
import {
  formatSystemName,
  getSystemType,
  LIGHTING_LIMIT_CITATION,
} from '@airfield/domain/lighting/systemTypes';
import type { ReactElement } from 'react';
import { useDraftForm } from '../../sync/useDraftForm.ts';
import { useRecordMutations } from '../../sync/useRecordMutations.ts';
import { FormScreen } from '../../ui/form/FormScreen.tsx';
import { NumberField } from '../../ui/form/NumberField.tsx';
import { SelectField } from '../../ui/form/SelectField.tsx';
import { Row } from '../../ui/layout.tsx';
import { LocationBadge } from '../../ui/LocationBadge.tsx';
import { goBack } from '../../ui/navigation.ts';
import { Text } from '../../ui/Text.tsx';
import { MultiAssetField } from '../assets/AssetFields.tsx';
import { RouteRecord } from '../records/RouteRecord.tsx';
import { useParts, useStockCaptions } from '../warehouse/queries.ts';
import { lightingSystemCollection } from './queries.ts';

function LightingSystemForm({ system }: { system: LightingSystem }): ReactElement {
  const { data: parts = [] } = useParts();
  const getStockCaption = useStockCaptions();
  const { updateRecord } = useRecordMutations(lightingSystemCollection);
  const {
    control,
    baseRecord = system,
    discardDraft,
    submitWith,
  } = useDraftForm({
    draftKey: `lighting_system:${system.id}`,
    schema: lightingSettingsSchema,
    defaultValues: system,
    record: system,
  });
  const partOptions = parts
    .filter((part) => part.scope !== 'non_airfield')
    .map((part) => ({ value: part.id, label: part.name, description: getStockCaption(part) }));
  const { defaultMinWorkingPercent, precisionMinWorkingPercent } = getSystemType(system.layer);
  const precisionHint = precisionMinWorkingPercent
    ? `, or ${precisionMinWorkingPercent}% for CAT II and III`
    : '';

  return (
    <FormScreen
      title="Edit lighting system"
      submitLabel="Save system"
      onSubmit={submitWith((fields) => updateRecord(baseRecord, fields), goBack)}
      onDiscardDraft={discardDraft}
    >
      <Row wrap>
        <Text variant="title">{formatSystemName(system)}</Text>
        <LocationBadge locationName={system.runwayName} />
      </Row>
      <NumberField
        control={control}
        name="minWorkingPercent"
        label="Minimum working"
        kind="integer"
        unit="%"
        hint={`The default is ${defaultMinWorkingPercent}%${precisionHint} (${LIGHTING_LIMIT_CITATION}). Use the figure in your certification manual.`}
      />
      <NumberField
        control={control}
        name="adjacentWarningCount"
        label="Warn at"
        kind="integer"
        unit="out side by side"
      />
      <SelectField
        control={control}
        name="sparePartId"
        label="Spare lamp"
        isOptional
        placeholder="None"
        options={[{ value: null, label: 'None' }, ...partOptions]}
      />
      <MultiAssetField
        control={control}
        name="addedLightIds"
        label="Lights to add"
        placeholder="Choose lights"
        isOptional
        hint="Each joins the row on its side of the runway."
        initialLayerName={system.layer}
      />
      <MultiAssetField
        control={control}
        name="excludedLightIds"
        label="Lights to leave out"
        placeholder="Choose lights"
        isOptional
        hint="Your changes stay after a new import."
        initialLayerName={system.layer}
      />
    </FormScreen>
  );
}

export function EditLightingSystemScreen(): ReactElement {
  return (
    <RouteRecord collection={lightingSystemCollection} permission="settings:write">
      {(system) => <LightingSystemForm system={system} />}
    </RouteRecord>
  );
}
