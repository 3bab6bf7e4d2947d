import { buildCurve, buildRectangle, locatePoint, type Point } from './geometry.ts';

export interface Runway {
  designator: string;
  start: Point;
  end: Point;
  width: number;
  /** Has centerline, touchdown zone and approach lights. */
  isPrecision?: boolean;
}

const CROSSWIND_RUNWAY: Runway = { designator: '3/21', start: [880, -1150], end: [1564, 729], width: 30 };

export const RUNWAYS: Runway[] = [
  { designator: '10L/28R', start: [-1700, 600], end: [1200, 600], width: 46, isPrecision: true },
  { designator: '10R/28L', start: [-1200, -600], end: [1400, -600], width: 46 },
  CROSSWIND_RUNWAY,
];

function locateOnCrosswindRunway(distance: number, leftOffset: number): Point {
  return locatePoint(CROSSWIND_RUNWAY.start, CROSSWIND_RUNWAY.end, distance, leftOffset);
}

export const TAXIWAYS: Record<string, Point[]> = {
  A: [
    [-1600, 430],
    [1100, 430],
  ],
  A1: buildCurve([-1690, 600], [-1690, 430], [-1600, 430]),
  A2: buildCurve([-620, 600], [-820, 600], [-980, 430]),
  A3: buildCurve([40, 600], [240, 600], [400, 430]),
  A4: buildCurve([1190, 600], [1190, 430], [1100, 430]),
  B: [
    [-1100, -430],
    [1300, -430],
  ],
  B1: buildCurve([-1190, -600], [-1190, -430], [-1100, -430]),
  B2: buildCurve([-260, -600], [-460, -600], [-620, -430]),
  B3: buildCurve([260, -600], [460, -600], [620, -430]),
  B4: buildCurve([1390, -600], [1390, -430], [1300, -430]),
  C: [
    ...buildCurve([-860, 430], [-780, 430], [-780, 350]),
    ...buildCurve([-780, -350], [-780, -430], [-700, -430]),
  ],
  D: [
    ...buildCurve([380, 430], [460, 430], [460, 350]),
    ...buildCurve([460, -350], [460, -430], [380, -430]),
  ],
  E: [
    locateOnCrosswindRunway(90, 150),
    ...buildCurve(locateOnCrosswindRunway(1540, 150), locateOnCrosswindRunway(1627, 150), [1100, 430]),
  ],
  E1: buildCurve(
    locateOnCrosswindRunway(10, 0),
    locateOnCrosswindRunway(10, 150),
    locateOnCrosswindRunway(90, 150),
  ),
  F: [
    [-780, 250],
    [460, 250],
  ],
  G: [
    [-780, -250],
    [1048, -250],
  ],
  H: [[-1250, 430], ...buildCurve([-1250, 130], [-1250, 60], [-1180, 60]), [-780, 60]],
};

/** The runway that each lettered series of exits, such as A1 to A4, serves. */
export const RUNWAYS_BY_EXIT_LETTER: Record<string, string> = { A: '10L-28R', B: '10R-28L', E: '3-21' };

export const EQUIPMENT: { point: Point; properties: Record<string, string> }[] = [
  { point: [-1000, -365], properties: { layer: 'Vehicles', name: 'ARFF truck 1', Capacity: '3,000 gal' } },
  { point: [-1130, -300], properties: { layer: 'Vehicles', name: 'Runway sweeper', 'Fleet number': '22' } },
  { point: [-1170, -300], properties: { layer: 'Vehicles', name: 'Snow plow 4', 'Fleet number': '34' } },
  { point: [-880, -260], properties: { layer: 'Power', name: 'Standby generator', Rating: '500 kW' } },
  {
    point: [-880, -300],
    properties: { layer: 'Power', name: 'Regulator 1', Circuit: '10L-28R edge lights' },
  },
  { point: [-1600, -480], properties: { layer: 'Fence gates', name: 'Fence gate 14', Lock: 'Card reader' } },
  { point: [-700, -856], properties: { layer: 'Fence gates', name: 'Fence gate 15', Lock: 'Padlock' } },
];

export const AREAS: { aeroway: string; name: string; outline: Point[] }[] = [
  {
    aeroway: 'aerodrome',
    name: 'Airport boundary',
    outline: [
      [-2500, 830],
      [1380, 880],
      [1760, 960],
      [1850, 700],
      [1680, -780],
      [1080, -1400],
      [600, -1300],
      [420, -880],
      [-1480, -840],
      [-1720, -120],
      [-2500, 330],
    ],
  },
  { aeroway: 'apron', name: 'Terminal apron', outline: buildRectangle([-700, -262], 1080, 524) },
  { aeroway: 'apron', name: 'Cargo apron', outline: buildRectangle([540, -262], 380, 300) },
  { aeroway: 'apron', name: 'West apron', outline: buildRectangle([-1480, -40], 560, 260) },
  { aeroway: 'apron', name: 'Deicing pad', outline: buildRectangle([660, 300], 300, 120) },
  {
    aeroway: 'terminal',
    name: 'Main terminal',
    outline: [
      [-580, -24],
      [-270, -24],
      [-240, -90],
      [-80, -90],
      [-50, -24],
      [260, -24],
      [260, 24],
      [-50, 24],
      [-80, 90],
      [-240, 90],
      [-270, 24],
      [-580, 24],
    ],
  },
  { aeroway: 'hangar', name: 'Cargo building', outline: buildRectangle([580, 40], 300, 70) },
  { aeroway: 'hangar', name: 'Fire station', outline: buildRectangle([-1040, -340], 90, 50) },
  ...[1, 2, 3, 4, 5].map((number) => ({
    aeroway: 'hangar',
    name: `Hangar ${number}`,
    outline: buildRectangle([-1570 + number * 108, -110], 80, 68),
  })),
];
