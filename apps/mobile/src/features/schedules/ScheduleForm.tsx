import { hasPermission } from '@airfield/domain/members/permissions';
import { ROLE_LABELS } from '@airfield/domain/members/schemas';
import { scheduleFieldsSchema, type Schedule, type ScheduleFields } from '@airfield/domain/schedules/schemas';
import { sortBy, xor } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useAirportClock } from '../../sync/airportContext.ts';
import { useActiveQuery } from '../../sync/useActiveRecords.ts';
import { useAirportDate } from '../../sync/useAirportDate.ts';
import { useDraftForm } from '../../sync/useDraftForm.ts';
import { ChoiceList } from '../../ui/ChoiceList.tsx';
import { DateField } from '../../ui/form/DateFields.tsx';
import { DateTimeInput } from '../../ui/form/DateTimeInput.tsx';
import { FieldFrame } from '../../ui/form/FieldFrame.tsx';
import { FormScreen } from '../../ui/form/FormScreen.tsx';
import { SelectField } from '../../ui/form/SelectField.tsx';
import { useField, type FieldProps } from '../../ui/form/useField.ts';
import { Column, Row } from '../../ui/layout.tsx';
import { goBack } from '../../ui/navigation.ts';
import { Text } from '../../ui/Text.tsx';
import { memberCollection } from '../members/queries.ts';
import { toTemplateOption } from '../templates/describeTemplate.ts';
import { useAvailableTemplates } from '../templates/queries.ts';
import { useScheduleMutations } from './mutations.ts';
import { NextDates } from './NextDates.tsx';
import { RecurrenceField } from './RecurrenceField.tsx';

function TimeField(props: FieldProps<ScheduleFields>): ReactElement {
  const { value, setValue, isInvalid, frameProps } = useField<ScheduleFields, string>(props);
  return (
    <FieldFrame {...frameProps}>
      <DateTimeInput
        label={props.label}
        mode="time"
        value={value}
        initialValue={value}
        isInvalid={isInvalid}
        onChange={setValue}
      />
    </FieldFrame>
  );
}

function AssigneesField(props: FieldProps<ScheduleFields>): ReactElement {
  const { value: assigneeIds, setValue, frameProps } = useField<ScheduleFields, string[]>(props);
  const { data: members = [] } = useActiveQuery(memberCollection);
  // An assignee who has left stays listed, so that they can be removed.
  const options = sortBy(members, ['name'])
    .filter(
      (member) =>
        assigneeIds.includes(member.id) || (member.isActive && hasPermission(member, 'inspection:run')),
    )
    .map(({ id, name, role, isActive }) => ({
      value: id,
      label: name,
      description: isActive ? ROLE_LABELS[role] : 'Deactivated',
    }));
  return (
    <FieldFrame {...frameProps}>
      <ChoiceList
        role="checkbox"
        options={options}
        checkedValues={assigneeIds}
        onPress={(id) => setValue(xor(assigneeIds, [id]))}
      />
    </FieldFrame>
  );
}

/** Edits `schedule`, or creates a schedule without it. */
export function ScheduleForm({
  schedule,
  templateId = '',
}: {
  schedule?: Schedule;
  templateId?: string;
}): ReactElement {
  const clock = useAirportClock();
  const today = useAirportDate();
  const { data: templates = [] } = useAvailableTemplates();
  const { createSchedule, editSchedule } = useScheduleMutations();
  const { control, recordId, baseRecord, discardDraft, submitWith } = useDraftForm({
    draftKey: `schedule:${schedule?.id ?? `new:${templateId}`}`,
    schema: scheduleFieldsSchema,
    defaultValues: schedule ?? {
      templateId,
      rrule: 'FREQ=DAILY',
      startDate: today,
      localTime: '07:00',
      assigneeIds: [],
    },
    record: schedule,
  });
  const [rrule, startDate, localTime] = useWatch({ control, name: ['rrule', 'startDate', 'localTime'] });

  function saveSchedule(fields: ScheduleFields): boolean {
    if (baseRecord) return editSchedule(baseRecord, fields);
    return createSchedule(
      recordId,
      fields,
      templates.find(({ id }) => id === fields.templateId)?.name ?? 'Inspection',
    );
  }

  return (
    <FormScreen
      title={schedule ? 'Edit schedule' : 'New schedule'}
      submitLabel="Save schedule"
      onSubmit={submitWith(saveSchedule, goBack)}
      onDiscardDraft={discardDraft}
    >
      {schedule ? (
        <Text variant="title" numberOfLines={2}>
          {schedule.name}
        </Text>
      ) : (
        <SelectField
          control={control}
          name="templateId"
          label="Template"
          placeholder="Choose a template"
          options={templates.map(toTemplateOption)}
        />
      )}
      <RecurrenceField control={control} startDate={startDate} />
      <Row align="flex-start">
        <Column style={{ flex: 3 }}>
          <DateField control={control} name="startDate" label="Start date" clock={clock} />
        </Column>
        <Column style={{ flex: 2 }}>
          <TimeField control={control} name="localTime" label="Due at" />
        </Column>
      </Row>
      <NextDates rrule={rrule} startDate={startDate} localTime={localTime} />
      <AssigneesField
        control={control}
        name="assigneeIds"
        label="Assignees"
        isOptional
        hint="Any one of them can do it. With nobody chosen, any inspector can."
      />
    </FormScreen>
  );
}
