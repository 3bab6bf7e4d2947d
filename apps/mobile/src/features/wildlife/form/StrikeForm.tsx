import { listAssessmentTriggers } from '@airfield/domain/wildlife/rules';
import { COUNT_RANGE_LABELS } from '@airfield/domain/wildlife/strikeSchemas';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Card } from '../../../ui/Card.tsx';
import { ChipField } from '../../../ui/form/ChipFields.tsx';
import { FormScreen } from '../../../ui/form/FormScreen.tsx';
import { SwitchField } from '../../../ui/form/SwitchField.tsx';
import { TextField } from '../../../ui/form/TextField.tsx';
import { toOptions } from '../../../ui/OptionSheet.tsx';
import { Text } from '../../../ui/Text.tsx';
import { CustomFieldsInput } from '../../customFields/CustomFieldsInput.tsx';
import { MediaField } from '../../media/MediaField.tsx';
import { SpeciesField } from '../../species/SpeciesField.tsx';
import { AssessmentBanner } from '../AssessmentBanner.tsx';
import { CountField, LocationField, OccurrenceField, RunwayField, type ControlProps } from './fields.tsx';
import { StrikeSection } from './StrikeSection.tsx';
import { STRIKE_SECTIONS } from './strikeSections.ts';
import { useEventForm, type EventFormProps } from './useEventForm.ts';

function LiveAssessmentBanner({ control }: ControlProps): ReactElement {
  return <AssessmentBanner triggers={useWatch({ control, compute: listAssessmentTriggers })} />;
}

export function StrikeForm({ initialFields, event }: EventFormProps): ReactElement {
  const { control, customFields, addPhoto, screenProps } = useEventForm({ initialFields, event });
  return (
    <FormScreen
      {...screenProps}
      title={event ? 'Edit strike' : 'Report strike'}
      submitLabel={event ? 'Save strike' : 'Send report'}
    >
      {!event && (
        <Text color="textSecondary">
          Send what you know now, and add the rest later. This alerts supervisors; it is not filed with the
          FAA.
        </Text>
      )}
      <OccurrenceField control={control} />
      <SwitchField
        control={control}
        name="isTimeKnown"
        label="Time is known"
        hint="Turn off for remains found later."
      />
      <RunwayField control={control} />
      <SpeciesField control={control} name="species" label="Species" isOptional onAddPhoto={addPhoto} />
      {initialFields.count === null ? (
        <ChipField
          control={control}
          name="countRange"
          label="Number struck"
          isOptional
          options={toOptions(COUNT_RANGE_LABELS)}
        />
      ) : (
        <CountField control={control} label="Number struck" />
      )}
      <Card>
        {STRIKE_SECTIONS.map((section) => (
          <StrikeSection key={section.title} control={control} section={section} />
        ))}
      </Card>
      <LiveAssessmentBanner control={control} />
      <LocationField control={control} />
      <MediaField control={control} name="files" label="Photos" isOptional record={event} />
      <CustomFieldsInput control={control} customFields={customFields} />
      <TextField control={control} name="remarks" label="Remarks" isOptional multiline />
    </FormScreen>
  );
}
