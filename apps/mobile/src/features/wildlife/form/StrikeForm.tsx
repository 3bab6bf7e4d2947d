import { ALL_SHAPE_TYPES } from '@airfield/domain/geometry/sketch';
import { listAssessmentTriggers } from '@airfield/domain/wildlife/rules';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Card } from '../../../ui/Card.tsx';
import { FormScreen } from '../../../ui/form/FormScreen.tsx';
import { SwitchField } from '../../../ui/form/SwitchField.tsx';
import { TextField } from '../../../ui/form/TextField.tsx';
import { Text } from '../../../ui/Text.tsx';
import { CustomFieldsInput } from '../../customFields/CustomFieldsInput.tsx';
import { ShapeField } from '../../map/ShapeField.tsx';
import { MediaField } from '../../media/MediaField.tsx';
import { SpeciesField } from '../../species/SpeciesField.tsx';
import { AssessmentBanner } from '../AssessmentBanner.tsx';
import { CountField } from './CountField.tsx';
import { OccurrenceField } from './OccurrenceField.tsx';
import { RunwayField } from './RunwayField.tsx';
import { StrikeSection } from './StrikeSection.tsx';
import { STRIKE_SECTIONS } from './strikeSections.ts';
import { useEventForm, type ControlProps, type EventFormProps } from './useEventForm.ts';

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
      <CountField control={control} label="Number struck" />
      <Card>
        {STRIKE_SECTIONS.map((section) => (
          <StrikeSection key={section.title} control={control} section={section} />
        ))}
      </Card>
      <LiveAssessmentBanner control={control} />
      <ShapeField control={control} name="geometry" label="Location" isOptional types={ALL_SHAPE_TYPES} />
      <MediaField control={control} name="files" label="Photos and files" isOptional record={event} />
      <CustomFieldsInput control={control} customFields={customFields} />
      <TextField control={control} name="remarks" label="Remarks" isOptional multiline />
    </FormScreen>
  );
}
