import { ALL_SHAPE_TYPES } from '@airfield/domain/geometry/sketch';
import { capitalizeText } from '@airfield/domain/text/format';
import {
  COMMON_ACTIVITIES,
  CONTROL_ACTION_LABELS,
  CONTROL_RESULT_LABELS,
} from '@airfield/domain/wildlife/schemas';
import { compact, uniq } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ChipField } from '../../../ui/form/ChipFields.tsx';
import { FormScreen } from '../../../ui/form/FormScreen.tsx';
import { TextField } from '../../../ui/form/TextField.tsx';
import { toOptions } from '../../../ui/OptionSheet.tsx';
import { CustomFieldsInput } from '../../customFields/CustomFieldsInput.tsx';
import { ShapeField } from '../../map/ShapeField.tsx';
import { MediaField } from '../../media/MediaField.tsx';
import { SpeciesField } from '../../species/SpeciesField.tsx';
import { CountField } from './CountField.tsx';
import { OccurrenceField } from './OccurrenceField.tsx';
import { useEventForm, type EventFormProps } from './useEventForm.ts';

export function SightingForm({ initialFields, event }: EventFormProps): ReactElement {
  const { control, customFields, addPhoto, screenProps } = useEventForm({ initialFields, event });
  const hasControlAction = useWatch({ control, name: ['controlAction', 'controlResult'] }).some(Boolean);
  const activityOptions = uniq(compact([...COMMON_ACTIVITIES, initialFields.activity])).map((value) => ({
    value,
    label: capitalizeText(value),
  }));

  return (
    <FormScreen {...screenProps} title={event ? 'Edit sighting' : 'Log sighting'} submitLabel="Save sighting">
      <SpeciesField control={control} name="species" label="Species" onAddPhoto={addPhoto} />
      <CountField control={control} label="Count" />
      <ChipField control={control} name="activity" label="Activity" isOptional options={activityOptions} />
      <ShapeField control={control} name="geometry" label="Location" isOptional types={ALL_SHAPE_TYPES} />
      <ChipField
        control={control}
        name="controlAction"
        label="Control action"
        isOptional
        options={toOptions(CONTROL_ACTION_LABELS)}
      />
      {hasControlAction && (
        <ChipField
          control={control}
          name="controlResult"
          label="Result"
          isOptional
          options={toOptions(CONTROL_RESULT_LABELS)}
        />
      )}
      <OccurrenceField control={control} />
      <MediaField control={control} name="files" label="Photos and files" isOptional record={event} />
      <CustomFieldsInput control={control} customFields={customFields} />
      {initialFields.remarks ? (
        <TextField control={control} name="remarks" label="Remarks" isOptional multiline />
      ) : null}
      {!event && <TextField control={control} name="comment" label="Comment" isOptional multiline />}
    </FormScreen>
  );
}
