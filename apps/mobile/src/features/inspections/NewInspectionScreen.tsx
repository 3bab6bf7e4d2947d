import type { Template } from '@airfield/domain/templates/schemas';
import { formatDayAndTime } from '@airfield/domain/time/format';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useAirportClock } from '../../sync/airportContext.ts';
import { useDraftForm } from '../../sync/useDraftForm.ts';
import { ChoiceList } from '../../ui/ChoiceList.tsx';
import { FieldFrame } from '../../ui/form/FieldFrame.tsx';
import { FormScreen } from '../../ui/form/FormScreen.tsx';
import { SwitchField } from '../../ui/form/SwitchField.tsx';
import { useField } from '../../ui/form/useField.ts';
import { AssetField } from '../assets/AssetFields.tsx';
import { AvailableTemplates, getOnlyTemplateId } from '../templates/AvailableTemplates.tsx';
import { toTemplateOption } from '../templates/describeTemplate.ts';
import { useInspectionMutations } from './mutations.ts';
import { useCurrentInspections, useIsDueByToday } from './queries.ts';

type StartValues = { templateId: string; assetId: string | null; claimsOccurrence: boolean };

function NewInspectionForm({ templates }: { templates: Template[] }): ReactElement {
  const parameters = useLocalSearchParams<{ templateId?: string; assetId?: string }>();
  const clock = useAirportClock();
  const isDueByToday = useIsDueByToday();
  const { data: inspections = [] } = useCurrentInspections();
  const { createInspection, startOccurrence } = useInspectionMutations();
  const findTemplate = (id: string): Template | undefined => templates.find((template) => template.id === id);
  const { control, recordId, discardDraft, submitWith } = useDraftForm<StartValues>({
    draftKey: ['inspection:new', parameters.templateId, parameters.assetId].join(':'),
    schema: z.object({
      templateId: z.string().refine(findTemplate, 'Choose a template.'),
      assetId: z.string().nullable(),
      claimsOccurrence: z.boolean(),
    }),
    defaultValues: {
      templateId: parameters.templateId ?? getOnlyTemplateId(templates) ?? '',
      assetId: parameters.assetId ?? null,
      claimsOccurrence: true,
    },
  });
  const templateField = useField<StartValues, string>({ control, name: 'templateId', label: 'Template' });
  const [assetId, claimsOccurrence] = useWatch({ control, name: ['assetId', 'claimsOccurrence'] });
  const template = findTemplate(templateField.value);
  const dueOccurrence = inspections.findLast(
    (inspection) =>
      inspection.status === 'scheduled' &&
      inspection.templateId === template?.id &&
      inspection.assetId === assetId &&
      isDueByToday(inspection),
  );
  const occurrence = claimsOccurrence ? dueOccurrence : undefined;

  function startInspection(): boolean {
    return occurrence
      ? startOccurrence(occurrence)
      : template !== undefined && createInspection(recordId, template, assetId);
  }

  return (
    <FormScreen
      title="New inspection"
      submitLabel="Start inspection"
      onSubmit={submitWith(startInspection, () =>
        router.replace(`/inspections/${occurrence?.id ?? recordId}/edit`),
      )}
      onDiscardDraft={discardDraft}
    >
      <FieldFrame {...templateField.frameProps}>
        <ChoiceList
          role="radio"
          options={templates.map(toTemplateOption)}
          checkedValues={[templateField.value]}
          onPress={templateField.setValue}
        />
      </FieldFrame>
      {dueOccurrence && (
        <SwitchField
          control={control}
          name="claimsOccurrence"
          label={`This is the one due ${formatDayAndTime(dueOccurrence.dueAt, clock)}`}
          hint="Turn off for an extra, unscheduled inspection."
        />
      )}
      <AssetField control={control} name="assetId" label="Asset" isOptional />
    </FormScreen>
  );
}

export function NewInspectionScreen(): ReactElement {
  return (
    <AvailableTemplates title="New inspection">
      {(templates) => <NewInspectionForm templates={templates} />}
    </AvailableTemplates>
  );
}
