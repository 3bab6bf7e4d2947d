import type { NewTask, Task } from '@airfield/domain/tasks/schemas';
import type { TestAirport } from '../airports.ts';

export function createTask(airport: TestAirport, fields: Partial<NewTask> = {}): Promise<Task> {
  return airport.manager.post('tasks', { title: 'Check gate 14 lock', ...fields });
}
