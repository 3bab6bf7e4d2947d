import type { Discrepancy } from '@airfield/domain/discrepancies/schemas';
import { getAnchorPosition, toLatLng } from '@airfield/domain/geometry/positions';
import type { LightingSystem } from '@airfield/domain/lighting/schemas';
import type { NewNotam, Notam } from '@airfield/domain/notams/schemas';
import type { ReadinessItem } from '@airfield/domain/readiness/schemas';
import { alertUrgentReadinessItems } from '@airfield/server/features/readiness/timeBasedRules';
import { findDemoAsset } from './airfield/findDemoAsset.ts';
import type { DemoContext } from './demoContext.ts';
import { findDemoDiscrepancy } from './findDemoDiscrepancy.ts';
import { findDemoPart } from './seedWarehouse.ts';

/** The NOTAM starts at the clock's time unless `fields` say otherwise. */
async function recordNotam(
  demo: DemoContext,
  surfaceName: string,
  fields: Partial<NewNotam>,
): Promise<Notam> {
  const layer = surfaceName.startsWith('Runway') ? 'Runways' : 'Taxiways';
  const surface = await findDemoAsset(demo.main, layer, surfaceName);
  return demo.main.supervisor.post('notams', {
    startsAt: demo.server.clock.getNow(),
    assetIds: [surface.id],
    ...fields,
  });
}

async function seedNotams(demo: DemoContext): Promise<void> {
  const brokenLight = await findDemoDiscrepancy(demo, 'brokenEdgeLight');
  demo.setTime(-19, '07:10');
  const { id } = await recordNotam(demo, 'Runway 10R-28L', {
    number: 'A0398',
    text: 'RWY 10R/28L EDGE LGT PART U/S',
    discrepancyId: brokenLight.id,
  });
  demo.server.clock.setNow(brokenLight.correctedAt);
  await demo.main.supervisor.post(`notams/${id}/cancel`);

  demo.setTime(-12, '07:15');
  await recordNotam(demo, 'Taxiway A', {
    number: 'A0405',
    text: 'TWY A IRREGULAR SFC',
    discrepancyId: (await findDemoDiscrepancy(demo, 'spall')).id,
  });

  demo.setTime(-1, '16:00');
  await recordNotam(demo, 'Runway 10R-28L', {
    number: 'A0412',
    text: 'RWY 10R/28L CLSD',
    closesSurfaces: true,
    endsAt: demo.getInstant(4, '18:00'),
    discrepancyId: (await findDemoDiscrepancy(demo, 'ruts')).id,
  });
  await recordNotam(demo, 'Taxiway B', {
    number: 'A0413',
    text: 'TWY B CLSD WIP JOINT SEALING',
    closesSurfaces: true,
    startsAt: demo.getInstant(8, '08:00'),
    endsAt: demo.getInstant(8, '16:00'),
  });

  demo.setMinutesAgo(10);
  await recordNotam(demo, 'Taxiway B2', {
    number: 'A0415',
    text: 'TWY B2 HLDG PSN SIGN FOR RWY 10R/28L NOT STD',
    endsAt: demo.getInstant(3, '18:00'),
    discrepancyId: (await findDemoDiscrepancy(demo, 'fadedSign')).id,
  });
}

/** With the CAT II limit, the fourth outage brings 10L-28R's edge lights to their limit. */
async function seedLighting(demo: DemoContext): Promise<void> {
  const { manager, supervisor, night } = demo.main;
  const { id: sparePartId } = await findDemoPart(demo, 'LAMP-120');
  const systems = await manager.list<LightingSystem>('lighting-systems');
  demo.setTime(-20, '10:00');
  for (const { id, version, runwayName } of systems.filter(({ layer }) => layer === 'Runway edge lights')) {
    const minWorkingPercent = runwayName === 'Runway 10L-28R' ? 95 : undefined;
    await manager.patch(`lighting-systems/${id}`, { version, sparePartId, minWorkingPercent });
  }

  const light = await findDemoAsset(demo.main, 'Runway edge lights', 'Edge light L-031 (10L-28R)');
  demo.setMinutesAgo(70);
  const { id } = await night.post<Discrepancy>('discrepancies', {
    ...toLatLng(getAnchorPosition(light.geometry)),
    description: 'Edge light dark at all steps',
    severity: 'medium',
    assetId: light.id,
    marksOutOfService: true,
  });
  demo.advanceMinutes(5);
  await supervisor.post(`discrepancies/${id}/triage`, { notamRequired: true });
}

async function seedAcknowledgement(demo: DemoContext): Promise<void> {
  const { workOrderId } = await findDemoDiscrepancy(demo, 'ruts');
  demo.setMinutesAgo(60);
  const items = await demo.main.manager.list<ReadinessItem>('readiness');
  const item = items.find(({ entityId }) => entityId === workOrderId);
  await demo.main.manager.post(`readiness-items/${item?.id}/acknowledge`, {
    note: 'The ground is too wet to grade. The runway stays closed until it is done.',
  });
}

export async function seedPart139Records(demo: DemoContext): Promise<void> {
  await seedLighting(demo);
  await seedAcknowledgement(demo);
  await seedNotams(demo);
  await demo.runAsSystem(demo.main, alertUrgentReadinessItems);
}
