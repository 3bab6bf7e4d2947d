import { getLayerKind } from '@airfield/domain/assets/layers';
import { SURFACE_LAYER_NAMES } from '@airfield/domain/assets/locationName';
import { getRemovedAt, toFodSurface } from '@airfield/domain/fod/rules';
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
import { InstantField } from '../../ui/form/DateFields.tsx';
import { FormScreen } from '../../ui/form/FormScreen.tsx';
import { SegmentedField } from '../../ui/form/SegmentedField.tsx';
import { SelectField } from '../../ui/form/SelectField.tsx';
import { SwitchField } from '../../ui/form/SwitchField.tsx';
import { TextField } from '../../ui/form/TextField.tsx';
import { goBack } from '../../ui/navigation.ts';
import { toOptions } from '../../ui/OptionSheet.tsx';
import { Section } from '../../ui/Section.tsx';
import { useLayerAssets } from '../assets/catalog.ts';
import { CustomFieldsInput } from '../customFields/CustomFieldsInput.tsx';
import { useCustomFields } from '../customFields/useCustomFields.ts';
import { ShapeField } from '../map/ShapeField.tsx';
import { useLocator } from '../map/useLocator.ts';
import { MediaField } from '../media/MediaField.tsx';
import { useEnqueueUploads } from '../media/mutations.ts';
import { useFodMutations } from './mutations.ts';
import { FOD_DETAIL_FIELDS } from './queries.ts';

const TEXT_DETAILS = [
  { name: 'size', placeholder: 'Such as 3 in' },
  { name: 'color', placeholder: 'Such as silver' },
  { name: 'likelySource', placeholder: 'Where it may have come from' },
  { name: 'finderName', placeholder: 'If it was not you' },
  { name: 'weather', placeholder: 'Such as clear, light wind' },
] as const;
const NOT_RECORDED_OPTION = { value: null, label: 'Not recorded' };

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
  const surfaces = useLayerAssets(SURFACE_LAYER_NAMES);
  const { getLocationName } = useLocator();
  const { createReport, editReport } = useFodMutations();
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
    const surface = surfaces.find(({ name }) => name === locationName);
    // A pin off the mapped surfaces says nothing: the runway may be missing from the map.
    if (surface) setValue('surface', toFodSurface(getLayerKind(surface.layer)), { shouldValidate: true });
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
      ? editReport(baseRecord, fields)
      : createReport(recordId, { ...fields, customFields: customFields.fields });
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
        hint="Debris left on a runway alerts supervisors."
      />
      <MediaField control={control} name="files" label="Photos and files" isOptional record={report} />
      <Section title="Details">
        <SelectField
          control={control}
          name="type"
          label="Type"
          isOptional
          placeholder={NOT_RECORDED_OPTION.label}
          options={[NOT_RECORDED_OPTION, ...toOptions(FOD_TYPE_LABELS)]}
        />
        <SelectField
          control={control}
          name="detectionMethod"
          label="Detected by"
          isOptional
          placeholder={NOT_RECORDED_OPTION.label}
          options={[NOT_RECORDED_OPTION, ...toOptions(DETECTION_METHOD_LABELS)]}
        />
        <InstantField control={control} name="foundAt" label="Time found" clock={clock} />
        {isRemoved && (
          <InstantField
            control={control}
            name="removedAt"
            label="Time removed"
            isOptional
            hint="Without a time, it is now."
            clock={clock}
          />
        )}
        {TEXT_DETAILS.map(({ name, placeholder }) => (
          <TextField
            key={name}
            control={control}
            name={name}
            label={FOD_DETAIL_FIELDS[name].label}
            placeholder={placeholder}
            isOptional
          />
        ))}
        <CustomFieldsInput control={control} customFields={customFields} />
      </Section>
    </FormScreen>
  );
}
