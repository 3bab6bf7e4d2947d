import { getLayerKind } from '@airfield/domain/assets/layers';
import { SURFACE_LAYER_NAMES } from '@airfield/domain/assets/locationName';
import { getRemovedAt, isOnRunway, toFodSurface } from '@airfield/domain/fod/rules';
import {
  DETECTION_METHOD_LABELS,
  FOD_TYPE_LABELS,
  fodFieldsSchema,
  SURFACE_LABELS,
  type FodReport,
  type FodSurface,
} from '@airfield/domain/fod/schemas';
import type { Position } from '@airfield/domain/geometry/schemas';
import { mediaFilesSchema } from '@airfield/domain/media/schemas';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useAirportClock } from '../../sync/airportContext.ts';
import { useDraftForm } from '../../sync/useDraftForm.ts';
import { useRecordMutations } from '../../sync/useRecordMutations.ts';
import { InstantField } from '../../ui/form/DateFields.tsx';
import { FormScreen } from '../../ui/form/FormScreen.tsx';
import { SegmentedField } from '../../ui/form/SegmentedField.tsx';
import { SelectField } from '../../ui/form/SelectField.tsx';
import { SwitchField } from '../../ui/form/SwitchField.tsx';
import { TextField } from '../../ui/form/TextField.tsx';
import { goBack } from '../../ui/navigation.ts';
import { toOptions } from '../../ui/OptionSheet.tsx';
import { SectionHeader } from '../../ui/Section.tsx';
import { useAssetLayers } from '../assets/catalog.ts';
import { CustomFieldsInput } from '../customFields/CustomFieldsInput.tsx';
import { useCustomFields } from '../customFields/useCustomFields.ts';
import { ShapeField } from '../map/MapFields.tsx';
import { useLocator } from '../map/useLocator.ts';
import { MediaField } from '../media/MediaField.tsx';
import { useEnqueueUploads } from '../media/mutations.ts';
import { FOD_DETAIL_FIELDS, fodCollection } from './queries.ts';

const TEXT_DETAIL_NAMES = ['size', 'color', 'likelySource', 'finderName', 'weather'] as const;

/** No surface is preselected, because it decides whether anyone is alerted. */
const NEW_REPORT_FIELDS = {
  item: '',
  location: null,
  surface: '' as FodSurface,
  removed: false,
  removedAt: null,
  type: null,
  detectionMethod: null,
  size: '',
  color: '',
  likelySource: '',
  finderName: '',
  weather: '',
};

export function FodForm({ report }: { report?: FodReport }): ReactElement {
  const clock = useAirportClock();
  const layers = useAssetLayers();
  const { getLocationName } = useLocator();
  const { createRecord, updateRecord } = useRecordMutations(fodCollection);
  const enqueueUploads = useEnqueueUploads();
  const customFields = useCustomFields('fod', report);
  const { control, recordId, baseRecord, discardDraft, submitWith, subscribe, setValue } = useDraftForm({
    draftKey: `fod_report:${report?.id ?? 'new'}`,
    schema: fodFieldsSchema.extend({ files: mediaFilesSchema, ...customFields.shape }),
    defaultValues: {
      ...NEW_REPORT_FIELDS,
      foundAt: clock.now,
      ...report,
      files: [],
      ...customFields.defaultValues,
    },
    record: report,
  });
  const isRemoved = useWatch({ control, name: 'removed' });

  const prefillSurface = useEffectEvent((position: Position) => {
    const locationName = getLocationName(position);
    const layer = layers.find(
      ({ name, assets }) =>
        SURFACE_LAYER_NAMES.includes(name) && assets.some((asset) => asset.name === locationName),
    );
    setValue('surface', toFodSurface(layer && getLayerKind(layer.name)), { shouldValidate: true });
  });
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name, values: { location } }) {
          if (name === 'location' && location) prefillSurface(location.coordinates);
        },
      }),
    [subscribe],
  );

  const saveReport = submitWith(({ files, customFiles, ...values }) => {
    const fields = { ...values, removedAt: getRemovedAt(values, new Date().toISOString()) };
    const isSaved = baseRecord
      ? updateRecord(baseRecord, fields, { isUrgent: isOnRunway(fields) && !isOnRunway(baseRecord) })
      : createRecord(
          { id: recordId, ...fields },
          {
            locationName: fields.location && getLocationName(fields.location.coordinates),
            customFields: customFields.fields,
            media: [],
          },
          { isUrgent: isOnRunway(fields) },
        );
    return (
      isSaved &&
      enqueueUploads({ entity: 'fod_report', recordId, recordTitle: fields.item }, [...files, ...customFiles])
    );
  }, goBack);

  return (
    <FormScreen
      title={report ? 'Edit FOD report' : 'Report debris'}
      submitLabel="Save report"
      onSubmit={saveReport}
      onDiscardDraft={discardDraft}
    >
      <TextField control={control} name="item" label="Item" placeholder="What was found" />
      <ShapeField control={control} name="location" label="Location" isOptional types={['Point']} />
      <SegmentedField control={control} name="surface" label="Surface" options={toOptions(SURFACE_LABELS)} />
      <SwitchField
        control={control}
        name="removed"
        label="Removed"
        hint="Debris left on a runway alerts supervisors at once."
      />
      <MediaField control={control} name="files" label="Photos" isOptional record={report} />
      <SectionHeader title="Details, all optional" />
      <SelectField
        control={control}
        name="type"
        label="Type"
        placeholder="Choose a type"
        options={toOptions(FOD_TYPE_LABELS)}
      />
      <SelectField
        control={control}
        name="detectionMethod"
        label="Detected by"
        placeholder="Choose how"
        options={toOptions(DETECTION_METHOD_LABELS)}
      />
      <InstantField control={control} name="foundAt" label="Found" clock={clock} />
      {isRemoved && (
        <InstantField
          control={control}
          name="removedAt"
          label="Picked up"
          hint="Without a time, it is now."
          clock={clock}
        />
      )}
      {TEXT_DETAIL_NAMES.map((name) => (
        <TextField key={name} control={control} name={name} label={FOD_DETAIL_FIELDS[name].label} />
      ))}
      <CustomFieldsInput control={control} customFields={customFields} />
    </FormScreen>
  );
}
