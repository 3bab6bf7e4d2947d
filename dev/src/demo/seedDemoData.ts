import type { LocalServer } from '@airfield/testing/server/startLocalServer';
import { createDemoContext } from './demoContext.ts';
import { seedAlerts } from './seedAlerts.ts';
import { seedAssets } from './seedAssets.ts';
import { seedInspections } from './seedInspections.ts';
import { seedTasks } from './seedTasks.ts';
import { seedWorkOrders } from './seedWorkOrders.ts';

/** Later steps read what earlier ones wrote. */
const SEED_STEPS = [seedAssets, seedInspections, seedWorkOrders, seedTasks, seedAlerts];

export async function seedDemoData(server: LocalServer): Promise<void> {
  const demo = await createDemoContext(server);
  for (const seedStep of SEED_STEPS) {
    await seedStep(demo);
    server.clock.setNow(null);
  }
}
