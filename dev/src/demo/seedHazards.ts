import type { Hazard, NewHazard } from '@airfield/domain/hazards/schemas';
import { alertOverdueActions } from '@airfield/server/features/hazards/timeBasedRules';
import type { DemoUserKey } from './accounts.ts';
import { createPointFeature, type Point } from './airfield/geometry.ts';
import type { DemoContext } from './demoContext.ts';

interface DemoHazard extends NewHazard {
  dayOffset: number;
  point: Point;
  residualLikelihood?: number;
  actions?: { description: string; owner: DemoUserKey; dueOffset: number; isDone?: boolean }[];
}

const CUSTOM_FIELDS = [
  {
    key: 'source',
    type: 'dropdown',
    label: 'Raised through',
    options: ['Inspection', 'Tenant', 'Tower', 'Safety meeting'],
  },
  { key: 'tower_told', type: 'yes_no', label: 'Tower told' },
];

const DEMO_HAZARDS: DemoHazard[] = [
  {
    title: 'Jet blast reaches the cargo walkway',
    dayOffset: -60,
    point: [620, -40],
    likelihood: 2,
    severity: 3,
    actions: [
      {
        description: 'Move the walkway behind the blast fence',
        owner: 'maintenance',
        dueOffset: -50,
        isDone: true,
      },
    ],
  },
  {
    title: 'Hold line at A3 is hard to see in low sun',
    dayOffset: -24,
    point: [290, 524],
    likelihood: 2,
    severity: 4,
    residualLikelihood: 1,
    actions: [{ description: 'Add a black border and new glass beads', owner: 'maintenance', dueOffset: 21 }],
  },
  {
    title: 'Ice forms at the deicing pad exit',
    dayOffset: -11,
    point: [800, 380],
    likelihood: 4,
    severity: 3,
  },
  {
    title: 'Baggage carts parked inside the wingtip line',
    dayOffset: -9,
    point: [140, 120],
    likelihood: 3,
    severity: 2,
  },
  {
    title: 'Unlit step at the fire station door',
    dayOffset: -8,
    point: [-1000, -320],
    likelihood: 3,
    severity: 1,
  },
  {
    title: 'Service road crossing hidden by construction fence',
    description: 'Drivers heading east cannot see taxiing aircraft until they are 20 ft from the edge.',
    dayOffset: -4,
    point: [-1250, 280],
    likelihood: 4,
    severity: 4,
    residualLikelihood: 2,
    custom: { source: 'Tower', tower_told: true },
    actions: [
      { description: 'Post a flagger in working hours', owner: 'maintenance', dueOffset: -2, isDone: true },
      { description: 'Move the fence back 40 ft', owner: 'technician', dueOffset: -1 },
    ],
  },
];

async function seedHazard(
  demo: DemoContext,
  { dayOffset, point, residualLikelihood, actions = [], ...fields }: DemoHazard,
): Promise<void> {
  const { inspector, supervisor } = demo.main;
  demo.setTime(dayOffset, '10:20');
  const { id, likelihood, severity } = await inspector.post<Hazard>('hazards', {
    ...fields,
    location: createPointFeature(point, {}).geometry,
  });
  demo.advanceMinutes(90);
  if (residualLikelihood)
    await supervisor.post(`hazards/${id}/assess`, {
      likelihood,
      severity,
      residualLikelihood,
      residualSeverity: severity,
      note: 'Confirmed on site.',
    });

  for (const { description, owner, dueOffset, isDone } of actions) {
    const { correctiveActions } = await supervisor.post<Hazard>(`hazards/${id}/save-action`, {
      description,
      ownerId: demo.main[owner].userId,
      dueAt: demo.getInstant(dueOffset, '17:00'),
    });
    demo.advanceMinutes(isDone ? 20 * 60 : 5);
    if (isDone)
      await demo.main[owner].post(`hazards/${id}/complete-action`, { id: correctiveActions.at(-1)?.id });
  }
  if (actions.length > 0 && actions.every((action) => action.isDone))
    await supervisor.post(`hazards/${id}/close`);
}

export async function seedHazards(demo: DemoContext): Promise<void> {
  await demo.main.manager.post('custom-field-sets', { module: 'hazard', fields: CUSTOM_FIELDS });
  for (const hazard of DEMO_HAZARDS) await seedHazard(demo, hazard);
  demo.setTime(-1, '17:01');
  await demo.runAsSystem(demo.main, alertOverdueActions);
}
