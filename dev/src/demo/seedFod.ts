import type { FodReport, FodSurface, FodType } from '@airfield/domain/fod/schemas';
import { createPointFeature, type Point } from './airfield/geometry.ts';
import type { DemoContext } from './demoContext.ts';
import { attachPicture } from './pictures/attachPicture.ts';

const HISTORY_DAY_COUNT = 85;

const HOT_SPOTS: {
  center: Point;
  surface: FodSurface;
  reportCount: number;
  finds: [item: string, type: FodType][];
}[] = [
  {
    center: [-420, 130],
    surface: 'apron',
    reportCount: 16,
    finds: [
      ['Suitcase wheel', 'apron_item'],
      ['Zipper pull', 'apron_item'],
      ['Catering seal', 'catering'],
      ['Bag tag', 'apron_item'],
    ],
  },
  {
    center: [730, -110],
    surface: 'apron',
    reportCount: 10,
    finds: [
      ['Shrink wrap', 'plastic'],
      ['Pallet nail', 'fastener'],
      ['Cargo strap', 'apron_item'],
    ],
  },
  {
    center: [-1250, 330],
    surface: 'taxiway',
    reportCount: 7,
    finds: [
      ['Gravel', 'construction'],
      ['Tie wire', 'construction'],
      ['Socket, 13 mm', 'tool'],
    ],
  },
  {
    center: [-1300, 600],
    surface: 'runway',
    reportCount: 4,
    finds: [
      ['Tire tread', 'aircraft_part'],
      ['Joint sealant strip', 'pavement'],
    ],
  },
];

export async function seedFod(demo: DemoContext): Promise<void> {
  const { inspector } = demo.main;
  for (const { center, surface, reportCount, finds } of HOT_SPOTS) {
    for (let index = 0; index < reportCount; index++) {
      const [item, type] = finds[index % finds.length] ?? [];
      const spreadMeters = surface === 'apron' ? 70 : 10;
      const point: Point = [
        center[0] + spreadMeters * Math.sin(index * 2.4),
        center[1] + spreadMeters * Math.cos(index * 1.3),
      ];
      demo.setTime(-Math.ceil(((index + 0.4) / reportCount) * HISTORY_DAY_COUNT), '13:10');
      await inspector.post('fod-reports', {
        item,
        type,
        surface,
        removed: true,
        detectionMethod: surface === 'apron' ? 'fod_walk' : 'inspection',
        location: createPointFeature(point, {}).geometry,
      });
    }
  }

  demo.setMinutesAgo(55);
  const { id } = await inspector.post<FodReport>('fod-reports', {
    item: 'Steel bolt',
    type: 'fastener',
    surface: 'taxiway',
    detectionMethod: 'pilot_report',
    size: '3 in',
    color: 'Silver',
    likelySource: 'Snow plow',
    weather: 'Clear, light wind',
    location: createPointFeature([100, -430], {}).geometry,
  });
  await attachPicture(inspector, 'fod_report', id, 'looseBolt');
}
