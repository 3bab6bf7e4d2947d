import type { LocalServer } from '@airfield/testing/server/startLocalServer';
import { createDemoContext } from './demoContext.ts';
import { seedAlerts } from './seedAlerts.ts';
import { seedAssets } from './seedAssets.ts';
import { seedDirectory } from './seedDirectory.ts';
import { seedFod } from './seedFod.ts';
import { seedHazards } from './seedHazards.ts';
import { seedInspections } from './seedInspections.ts';
import { seedMaintenance } from './seedMaintenance.ts';
import { seedMedia } from './seedMedia.ts';
import { seedPart139Records } from './seedPart139Records.ts';
import { seedRecordsExports } from './seedRecordsExports.ts';
import { seedTasks } from './seedTasks.ts';
import { seedWarehouse } from './seedWarehouse.ts';
import { seedWildlife } from './seedWildlife.ts';
import { seedWorkOrderDetails } from './seedWorkOrderDetails.ts';
import { seedWorkOrders } from './seedWorkOrders.ts';

/** Later steps read what earlier ones wrote. */
const SEED_STEPS = [
  seedAssets,
  seedInspections,
  seedWorkOrders,
  seedTasks,
  seedWarehouse,
  seedWorkOrderDetails,
  seedMaintenance,
  seedWildlife,
  seedHazards,
  seedFod,
  seedDirectory,
  seedMedia,
  seedPart139Records,
  seedRecordsExports,
  seedAlerts,
];

export async function seedDemoData(server: LocalServer): Promise<void> {
  const demo = await createDemoContext(server);
  for (const seedStep of SEED_STEPS) {
    await seedStep(demo);
    server.clock.setNow(null);
  }
}
