import { findTriggerErrors } from '@airfield/domain/maintenance/rules';
import {
  pmScheduleFieldsSchema,
  type PmSchedule,
  type PmScheduleFields,
} from '@airfield/domain/maintenance/schemas';
import { SCOPE_LABELS } from '@airfield/domain/members/schemas';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useAirport } from '../../sync/airportContext.ts';
import { useDraftForm } from '../../sync/useDraftForm.ts';
import { useRecordMutations } from '../../sync/useRecordMutations.ts';
import { FormScreen } from '../../ui/form/FormScreen.tsx';
import { NumberField } from '../../ui/form/NumberField.tsx';
import { SegmentedField } from '../../ui/form/SegmentedField.tsx';
import { SelectField } from '../../ui/form/SelectField.tsx';
import { TextField } from '../../ui/form/TextField.tsx';
import { goBack } from '../../ui/navigation.ts';
import { toOptions } from '../../ui/OptionSheet.tsx';
import { SectionHeader } from '../../ui/Section.tsx';
import { useMemberOptions } from '../members/useMemberOptions.tsx';
import { NeededPartsField } from '../workOrders/form/NeededPartsField.tsx';
import { ClassificationFields } from './ClassificationFields.tsx';
import { pmScheduleCollection } from './queries.ts';
import { TriggerFields } from './TriggerFields.tsx';

const NEW_SCHEDULE_FIELDS: Omit<PmScheduleFields, 'scope'> = {
  title: '',
  assetId: '',
  category: '',
  subCategory: null,
  intervalDays: 30,
  intervalBasis: 'due_date',
  nextDue: null,
  leadDays: 0,
  meterId: null,
  meterThreshold: null,
  instructions: '',
  neededParts: [],
  assigneeId: null,
  estimatedCostCents: 0,
};

/** The form hides the fields of a trigger that is off, so their old values must not be saved. */
function clearUnusedTriggers(fields: PmScheduleFields): PmScheduleFields {
  return {
    ...fields,
    ...(fields.intervalDays === null && fields.nextDue === null && { leadDays: 0 }),
    ...(fields.meterId === null && { meterThreshold: null }),
  };
}

const scheduleFormSchema = pmScheduleFieldsSchema
  .overwrite(clearUnusedTriggers)
  .superRefine((fields, context) => {
    for (const [name, message] of Object.entries(findTriggerErrors(fields)))
      context.addIssue({ code: 'custom', path: [name], message });
  });

export function PmScheduleForm({ schedule }: { schedule?: PmSchedule }): ReactElement {
  const { scopes, currency } = useAirport();
  const { createRecord, updateRecord } = useRecordMutations(pmScheduleCollection);
  const form = useDraftForm({
    draftKey: `pm_schedule:${schedule?.id ?? 'new'}`,
    schema: scheduleFormSchema,
    defaultValues: {
      ...NEW_SCHEDULE_FIELDS,
      scope: scopes[0] ?? 'airfield',
      ...schedule,
      estimatedCostCents: schedule?.estimatedCostCents ?? 0,
    },
    record: schedule,
  });
  const { control, recordId, baseRecord } = form;
  const scope = useWatch({ control, name: 'scope' });
  const memberOptions = useMemberOptions(scope);

  function saveSchedule(fields: PmScheduleFields): boolean {
    const dependencyIds = [
      fields.assetId,
      fields.meterId,
      ...fields.neededParts.map((part) => part.partId),
    ].filter((id) => id !== null);
    if (baseRecord) return updateRecord(baseRecord, fields, { dependencyIds });
    return createRecord(
      { id: recordId, ...fields },
      { isPaused: false, meterBaseline: null, dueOccurrence: null },
      { dependencyIds },
    );
  }

  return (
    <FormScreen
      title={schedule ? 'Edit schedule' : 'New schedule'}
      submitLabel="Save schedule"
      onSubmit={form.submitWith(saveSchedule, goBack)}
      onDiscardDraft={form.discardDraft}
    >
      <SegmentedField
        control={control}
        name="scope"
        label="Scope"
        options={toOptions(SCOPE_LABELS).filter(({ value }) => scopes.includes(value))}
      />
      <TextField control={control} name="title" label="Title" placeholder="Such as Regulator output test" />
      <ClassificationFields form={form} />
      <SectionHeader title="When it is due" />
      <TriggerFields control={control} />
      <SectionHeader title="The work order" />
      <TextField control={control} name="instructions" label="Instructions" isOptional multiline />
      <NeededPartsField control={control} />
      <SelectField
        control={control}
        name="assigneeId"
        label="Assignee"
        placeholder="Unassigned"
        options={[{ value: null, label: 'Unassigned' }, ...memberOptions]}
      />
      <NumberField
        control={control}
        name="estimatedCostCents"
        label="Estimated cost"
        kind="money"
        unit={currency}
      />
    </FormScreen>
  );
}
