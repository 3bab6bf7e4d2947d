import { newAssessmentSchema, type Hazard } from '@airfield/domain/hazards/schemas';
import type { ReactElement } from 'react';
import { useDraftForm } from '../../sync/useDraftForm.ts';
import { FormScreen } from '../../ui/form/FormScreen.tsx';
import { TextField } from '../../ui/form/TextField.tsx';
import { goBack } from '../../ui/navigation.ts';
import { SectionHeader } from '../../ui/Section.tsx';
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
      <RiskFields control={control} likelihoodName="likelihood" severityName="severity" />
      <SectionHeader title="Once the actions are done" />
      <RiskFields
        control={control}
        likelihoodName="residualLikelihood"
        severityName="residualSeverity"
        isOptional
      />
      <TextField control={control} name="note" label="Reasoning" isOptional multiline />
    </FormScreen>
  );
}
