import { PRIORITY_LABELS } from '@airfield/domain/records/priority';
import { taskFieldsSchema, type Task, type TaskFields } from '@airfield/domain/tasks/schemas';
import type { ReactElement } from 'react';
import { useAirportClock, usePermission } from '../../sync/airportContext.ts';
import { useDraftForm } from '../../sync/useDraftForm.ts';
import { InstantField } from '../../ui/form/DateFields.tsx';
import { FormScreen } from '../../ui/form/FormScreen.tsx';
import { SegmentedField } from '../../ui/form/SegmentedField.tsx';
import { SelectField } from '../../ui/form/SelectField.tsx';
import { TextField } from '../../ui/form/TextField.tsx';
import { goBack } from '../../ui/navigation.ts';
import { toOptions } from '../../ui/OptionSheet.tsx';
import { useMemberOptions } from '../members/useMemberOptions.tsx';
import { useTaskMutations } from './mutations.ts';

const NEW_TASK_FIELDS: TaskFields = {
  title: '',
  description: '',
  assigneeId: null,
  dueAt: null,
  priority: 'medium',
};

/** Edits `task`, or creates a task without it. */
export function TaskForm({ task }: { task?: Task }): ReactElement {
  const clock = useAirportClock();
  const canAssign = usePermission('task:write');
  const memberOptions = useMemberOptions();
  const { createTask, editTask } = useTaskMutations();
  const { control, recordId, baseRecord, discardDraft, submitWith } = useDraftForm({
    draftKey: `task:${task?.id ?? 'new'}`,
    schema: taskFieldsSchema,
    defaultValues: task ?? NEW_TASK_FIELDS,
    record: task,
  });

  function saveTask(fields: TaskFields): boolean {
    return baseRecord ? editTask(baseRecord, fields) : createTask(recordId, fields);
  }

  return (
    <FormScreen
      title={task ? 'Edit task' : 'New task'}
      submitLabel="Save task"
      onSubmit={submitWith(saveTask, goBack)}
      onDiscardDraft={discardDraft}
    >
      <TextField control={control} name="title" label="Title" placeholder="What needs doing" />
      <TextField control={control} name="description" label="Description" isOptional multiline />
      {canAssign && (
        <SelectField
          control={control}
          name="assigneeId"
          label="Assignee"
          placeholder="Unassigned"
          options={[{ value: null, label: 'Unassigned' }, ...memberOptions]}
        />
      )}
      <InstantField control={control} name="dueAt" label="Due" isOptional clock={clock} />
      <SegmentedField
        control={control}
        name="priority"
        label="Priority"
        options={toOptions(PRIORITY_LABELS)}
      />
    </FormScreen>
  );
}
