import { newAssessmentSchema, type Hazard } from '@airfield/domain/hazards/schemas';
import type { ReactElement } from 'react';
import { useDraftForm } from '../../sync/useDraftForm.ts';
import { FormScreen } from '../../ui/form/FormScreen.tsx';
import { TextField } from '../../ui/form/TextField.tsx';
import { goBack } from '../../ui/navigation.ts';
import { Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { useHazardMutations } from './mutations.ts';
import { RiskFields } from './RiskFields.tsx';

export function AssessmentForm({ hazard }: { hazard: Hazard }): ReactElement {
  const { assessHazard } = useHazardMutations(hazard);
  const { likelihood, severity, assessments } = hazard;
  const { control, discardDraft, submitWith } = useDraftForm({
    draftKey: `assess:${hazard.id}`,
    schema: newAssessmentSchema,
    defaultValues: { ...assessments.at(-1), likelihood, severity, note: '' },
  });
  return (
    <FormScreen
      title="Reassess risk"
      submitLabel="Save assessment"
      onSubmit={submitWith(assessHazard, goBack)}
      onDiscardDraft={discardDraft}
    >
      <Text variant="title" numberOfLines={3}>
        {hazard.title}
      </Text>
      <Section title="As it is now">
        <RiskFields control={control} likelihoodName="likelihood" severityName="severity" />
      </Section>
      <Section title="Once the actions are done">
        <RiskFields
          control={control}
          likelihoodName="residualLikelihood"
          severityName="residualSeverity"
          isOptional
        />
      </Section>
      <TextField
        control={control}
        name="note"
        label="Reasoning"
        placeholder="What the ratings rest on"
        isOptional
        multiline
      />
    </FormScreen>
  );
}
