import { mediaFilesSchema } from '@airfield/domain/media/schemas';
import { PRIORITY_LABELS } from '@airfield/domain/records/priority';
import { taskFieldsSchema, type Task, type TaskFields } from '@airfield/domain/tasks/schemas';
import type { ReactElement } from 'react';
import type { z } from 'zod';
import { useAirportClock, usePermission } from '../../sync/airportContext.ts';
import { useDraftForm } from '../../sync/useDraftForm.ts';
import { InstantField } from '../../ui/form/DateFields.tsx';
import { FormScreen } from '../../ui/form/FormScreen.tsx';
import { SegmentedField } from '../../ui/form/SegmentedField.tsx';
import { SelectField } from '../../ui/form/SelectField.tsx';
import { TextField } from '../../ui/form/TextField.tsx';
import { goBack } from '../../ui/navigation.ts';
import { toOptions } from '../../ui/OptionSheet.tsx';
import { MediaField } from '../media/MediaField.tsx';
import { useEnqueueUploads } from '../media/mutations.ts';
import { useMemberOptions } from '../members/useMemberOptions.tsx';
import { useTaskMutations } from './mutations.ts';

const taskFormSchema = taskFieldsSchema.extend({ files: mediaFilesSchema });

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
  const enqueueUploads = useEnqueueUploads();
  const { control, recordId, baseRecord, discardDraft, submitWith } = useDraftForm({
    draftKey: `task:${task?.id ?? 'new'}`,
    schema: taskFormSchema,
    defaultValues: { ...(task ?? NEW_TASK_FIELDS), files: [] },
    record: task,
  });

  function saveTask({ files, ...fields }: z.infer<typeof taskFormSchema>): boolean {
    const isSaved = baseRecord ? editTask(baseRecord, fields) : createTask(recordId, fields);
    return isSaved && enqueueUploads({ entity: 'task', recordId, recordTitle: fields.title }, files);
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
      <MediaField control={control} name="files" label="Photos and files" isOptional record={task} />
    </FormScreen>
  );
}
