import type { HandoverNote } from '@airfield/domain/wildlife/handoverSchemas';
import type { NewWildlifeEvent, WildlifeEvent } from '@airfield/domain/wildlife/schemas';
import { importWildlifeEvents } from '@airfield/server/features/wildlife/importWildlifeEvents';
import type { ApiClient } from '@airfield/testing/apiClient';
import { createCustomFieldSet } from '@airfield/testing/factories/customFields';
import { toPosition, type Point } from './airfield/geometry.ts';
import type { DemoContext } from './demoContext.ts';
import { buildWildlifeHistory } from './wildlife/buildHistory.ts';

// prettier-ignore
const COYOTE_PATH: Point[] = [[500, -1000], [250, -760], [-50, -600], [-250, -430], [-600, -330]];
// prettier-ignore
const GOOSE_ZONE: Point[] = [[-1680, 720], [-1350, 670], [-1000, 740], [-1100, 980], [-1560, 1000], [-1680, 720]];

const INGESTION_STRIKE: Partial<NewWildlifeEvent> = {
  type: 'strike',
  species: 'Canada goose',
  countRange: '2-10',
  seenRange: '11-100',
  size: 'large',
  geometry: { type: 'Point', coordinates: toPosition([-1250, 600]) },
  operator: 'High Plains Air',
  flightNumber: '482',
  aircraft: 'B-737-800',
  engine: 'CFM56-7B',
  registration: 'N0482Z',
  runway: '28R',
  phase: 'climb',
  heightFeet: 150,
  speedKnots: 160,
  light: 'day',
  sky: 'some_cloud',
  precipitation: ['none'],
  partsStruck: ['engine_2', 'wing_rotor'],
  partsDamaged: ['engine_2'],
  ingestions: ['engine_2'],
  damage: 'minor',
  effects: ['precautionary_landing'],
  pilotWarned: true,
  remainsCollected: true,
  hoursOutOfService: 36,
  repairCostCents: 8_400_000,
  remarks: 'A flock lifted from the west pond as the aircraft rotated. It returned and landed safely on 28L.',
};

async function seedRecentReports({
  server,
  main,
  setTime,
  setMinutesAgo,
  advanceMinutes,
}: DemoContext): Promise<void> {
  const reportEvent = (client: ApiClient, fields: Partial<NewWildlifeEvent>): Promise<WildlifeEvent> =>
    client.post('wildlife-events', { type: 'sighting', occurredAt: server.clock.getNow(), ...fields });

  setTime(-1, '08:12');
  const strike = await reportEvent(main.inspector, INGESTION_STRIKE);
  const target = { entity: 'wildlife_event', entityId: strike.id };
  advanceMinutes(35);
  await main.inspector.post('comments', {
    ...target,
    body: 'Runway swept and reopened. Feather samples are bagged.',
  });
  advanceMinutes(90);
  await main.manager.post('comments', {
    ...target,
    body: 'I have asked our biologist to schedule the assessment.',
  });

  setMinutesAgo(390);
  await reportEvent(main.night, {
    species: 'Coyote',
    count: 1,
    activity: 'crossing',
    geometry: { type: 'LineString', coordinates: COYOTE_PATH.map(toPosition) },
    controlAction: 'vehicle',
    controlResult: 'dispersed',
  });
  setMinutesAgo(200);
  await reportEvent(main.night, {
    species: 'Pronghorn',
    count: 6,
    activity: 'feeding',
    geometry: { type: 'Point', coordinates: toPosition([700, 950]) },
  });
  setMinutesAgo(95);
  await reportEvent(main.night, {
    species: 'Canada goose',
    count: 45,
    activity: 'feeding',
    geometry: { type: 'Polygon', coordinates: [GOOSE_ZONE.map(toPosition)] },
    controlAction: 'pyrotechnics',
    controlResult: 'moved',
    custom: { attractant: 'Standing water', rounds: 6 },
  });
}

async function seedHandoverNotes({
  server,
  main,
  setMinutesAgo,
  advanceMinutes,
}: DemoContext): Promise<void> {
  const shifts: [minutesAgo: number, author: ApiClient, reader: ApiClient | null, body: string][] = [
    [
      1000,
      main.inspector,
      main.supervisor,
      'Hawk is back on the east windsock mast. Restocked the truck with bangers.',
    ],
    [
      520,
      main.supervisor,
      main.night,
      'Cannon moved to the west pond and set to 20 minutes. Check the south fence.',
    ],
    [
      40,
      main.night,
      null,
      'About 45 geese keep returning to the west pond; six rounds only moved them. Tower is advised. A coyote came in under the south fence and left the same way.',
    ],
  ];
  for (const [minutesAgo, author, reader, body] of shifts) {
    setMinutesAgo(minutesAgo);
    const note = await author.post<HandoverNote>('handover-notes', { body, shiftEnd: server.clock.getNow() });
    advanceMinutes(8);
    await reader?.post(`handover-notes/${note.id}/acknowledge`);
  }
}

export async function seedWildlife(demo: DemoContext): Promise<void> {
  const { main, runAsSystem } = demo;
  await createCustomFieldSet(main, 'wildlife', [
    {
      key: 'attractant',
      type: 'dropdown',
      label: 'Attractant',
      options: ['Standing water', 'Fresh mowing', 'Insects', 'Rodents', 'Trash'],
    },
    { key: 'rounds', type: 'number', label: 'Rounds fired' },
  ]);
  await main.supervisor.post('species', { name: 'Pronghorn', group: 'deer' });
  await runAsSystem(main, (context) => importWildlifeEvents(context, buildWildlifeHistory(demo)));
  await seedRecentReports(demo);
  await seedHandoverNotes(demo);
}
