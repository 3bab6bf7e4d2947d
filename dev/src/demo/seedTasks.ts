import type { NewTask, Task, TaskStatus } from '@airfield/domain/tasks/schemas';
import type { DemoUserKey } from './accounts.ts';
import type { DemoContext } from './demoContext.ts';

interface DemoTask extends NewTask {
  assignee: DemoUserKey;
  due: [dayOffset: number, localTime: string];
  status?: TaskStatus;
  comment?: string;
}

const DEMO_TASKS: DemoTask[] = [
  {
    title: 'Check gate 14 and 15 locks',
    assignee: 'inspector',
    due: [0, '21:00'],
    description: 'Security saw gate 14 standing ajar on Thursday. Check that both latch by themselves.',
    comment: 'Gate 15 is fine. Gate 14 needs a new spring; I have one in the truck.',
  },
  { title: 'Escort paint crew', assignee: 'technician', due: [0, '22:30'], status: 'in_progress' },
  { title: 'FOD walk, terminal apron', assignee: 'maintenance', due: [0, '23:30'], priority: 'high' },
  { title: 'Test the crash phone', assignee: 'inspector', due: [2, '08:00'] },
  { title: 'Check crane lighting', assignee: 'technician', due: [3, '19:00'] },
  { title: 'Update the snow call-out list', assignee: 'night', due: [12, '17:00'], priority: 'low' },
  { title: 'Measure friction on 10L', assignee: 'technician', due: [-1, '15:00'], status: 'done' },
  {
    title: 'Stage plows for the overnight storm',
    assignee: 'maintenance',
    due: [-1, '20:00'],
    status: 'cancelled',
  },
];

async function seedTaskDoneToday(demo: DemoContext): Promise<void> {
  const { supervisor, inspector } = demo.main;
  const { id, version } = await supervisor.post<Task>('tasks', {
    title: 'Refuel the inspection truck',
    assigneeId: inspector.userId,
  });
  demo.setMinutesAgo(1);
  await inspector.patch(`tasks/${id}`, { version, status: 'done' });
}

export async function seedTasks(demo: DemoContext): Promise<void> {
  demo.setTime(-1, '08:10');
  for (const { assignee, due, status, comment, ...fields } of DEMO_TASKS) {
    const client = demo.main[assignee];
    const { id, version } = await demo.main.supervisor.post<Task>('tasks', {
      ...fields,
      assigneeId: client.userId,
      dueAt: demo.getInstant(...due),
    });
    demo.advanceMinutes(40);
    if (status) await client.patch(`tasks/${id}`, { version, status });
    if (comment) await client.post('comments', { entity: 'task', entityId: id, body: comment });
  }
  await seedTaskDoneToday(demo);
  await demo.second.supervisor.post('tasks', {
    title: 'Check the seawall after high tide',
    assigneeId: demo.second.inspector.userId,
  });
}
