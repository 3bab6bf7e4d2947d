import type { Task } from '@airfield/domain/tasks/schemas';
import type { WorkOrder } from '@airfield/domain/workOrders/schemas';
import { uploadMedia } from '@airfield/testing/factories/media';
import type { DemoContext } from './demoContext.ts';
import { findDemoDiscrepancy, type DemoDiscrepancyKey } from './findDemoDiscrepancy.ts';
import { attachPicture, renderPicture, type PictureName } from './pictures/attachPicture.ts';
import { attachVideo } from './pictures/attachVideo.ts';

interface DiscrepancyMedia {
  key: DemoDiscrepancyKey;
  pictures: PictureName[];
  hasVideo?: boolean;
  /** Attached to the discrepancy's work order when the work is submitted. */
  repairPicture?: PictureName;
}

const DISCREPANCY_MEDIA: DiscrepancyMedia[] = [
  { key: 'fenceGap', pictures: ['fence'] },
  { key: 'spall', pictures: ['pothole'], repairPicture: 'pavementPatch' },
  { key: 'cracks', pictures: ['cracks'] },
  { key: 'windsock', pictures: ['tornWindsock'], repairPicture: 'windsock' },
  { key: 'edgeLights', pictures: ['edgeLights'] },
  { key: 'fadedSign', pictures: ['fadedSign'] },
  { key: 'hole', pictures: ['pothole', 'cracks'], hasVideo: true },
  { key: 'leadInLine', pictures: ['wornMarking'] },
];

const GATE_LIST = 'Gate,Lock,Condition\n14,Padlock and chain,Stiff in the cold\n15,Padlock and chain,Good\n';

async function seedDiscrepancyMedia(
  demo: DemoContext,
  { key, pictures, hasVideo, repairPicture }: DiscrepancyMedia,
): Promise<void> {
  const { main, server } = demo;
  const { id, reportedAt, workOrderId } = await findDemoDiscrepancy(demo, key);
  server.clock.setNow(reportedAt);
  for (const picture of pictures) await attachPicture(main.inspector, 'discrepancy', id, picture);
  if (hasVideo) await attachVideo(main.inspector, 'discrepancy', id);
  if (!repairPicture) return;

  const workOrder = await main.supervisor.get<WorkOrder>(`work-orders/${workOrderId}`);
  server.clock.setNow(workOrder.submittedAt);
  await attachPicture(main.maintenance, 'work_order', workOrder.id, repairPicture);
}

async function seedTaskMedia({ main, server }: DemoContext): Promise<void> {
  const tasks = await main.supervisor.list<Task>('tasks?limit=200');
  const task = tasks.find(({ title }) => title === 'Check gate 14 and 15 locks');
  if (!task) throw new Error('the demo task for gates 14 and 15 has not been seeded');

  server.clock.setNow(task.createdAt);
  await attachPicture(main.supervisor, 'task', task.id, 'fence');
  await uploadMedia(main.supervisor, {
    entity: 'task',
    entityId: task.id,
    fileName: 'Gate locks.csv',
    mime: 'text/csv',
    bytes: Buffer.from(GATE_LIST),
  });
}

export async function seedMedia(demo: DemoContext): Promise<void> {
  // Rendering takes longer than uploading, and can run in parallel.
  await Promise.all(DISCREPANCY_MEDIA.flatMap(({ pictures }) => pictures).map(renderPicture));
  for (const media of DISCREPANCY_MEDIA) await seedDiscrepancyMedia(demo, media);
  await seedTaskMedia(demo);
}
