import type { Task } from '@airfield/domain/tasks/schemas';
import { useState, type ReactElement } from 'react';
import { OptionSheet } from '../../ui/OptionSheet.tsx';
import { TextButton } from '../../ui/TextButton.tsx';
import { useMemberOptions } from '../members/useMemberOptions.tsx';
import { useTaskMutations } from './mutations.ts';

export function AssignTaskButton({ task }: { task: Task }): ReactElement {
  const memberOptions = useMemberOptions();
  const { assignTask } = useTaskMutations();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <TextButton label={task.assigneeId ? 'Reassign' : 'Assign'} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title="Assign to"
          options={memberOptions}
          value={task.assigneeId}
          onSelect={(assigneeId) => assignTask(task, assigneeId)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
