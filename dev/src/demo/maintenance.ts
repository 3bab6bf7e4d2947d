import type { NewPmSchedule } from '@airfield/domain/maintenance/schemas';

export const DEMO_METERS = [
  {
    name: 'Sweeper engine hours',
    assetName: 'Runway sweeper',
    unit: 'hours',
    category: 'Fleet',
    subCategory: 'Sweepers',
    firstReading: 3120,
    usagePerReading: 23,
  },
  {
    name: 'ARFF truck 1 odometer',
    assetName: 'ARFF truck 1',
    unit: 'miles',
    category: 'Fleet',
    subCategory: 'Rescue vehicles',
    firstReading: 18_240,
    usagePerReading: 110,
  },
  {
    name: 'Standby generator run time',
    assetName: 'Standby generator',
    unit: 'hours',
    category: 'Electrical',
    subCategory: 'Generators',
    firstReading: 412,
    usagePerReading: 4,
  },
];

export interface DemoPmSchedule extends Omit<NewPmSchedule, 'assetId' | 'intervalDays'> {
  assetName: string;
  intervalDays: number;
  nextDueOffset: number;
  /** How many days late each past service was done, latest first. */
  delays: number[];
}

export const DEMO_PM_SCHEDULES: DemoPmSchedule[] = [
  {
    title: 'Rubber removal, 10L touchdown zone',
    assetName: 'Runway 10L-28R',
    category: 'Pavement',
    subCategory: 'Rubber removal',
    intervalDays: 60,
    nextDueOffset: -19,
    estimatedCostCents: 620_000,
    delays: [0, 0, 0, 4, 0],
    instructions: 'High-pressure water on the first 3,000 ft. Measure friction before reopening.',
  },
  {
    title: 'Regulator 1 output test',
    assetName: 'Regulator 1',
    category: 'Electrical',
    subCategory: 'Regulators',
    intervalDays: 30,
    nextDueOffset: -4,
    estimatedCostCents: 125_000,
    delays: [0, 0, 0, 0, 0, 0, 2, 0, 0, 0, 0],
    instructions: 'Record the output current at all five steps with a true-RMS meter.',
  },
  {
    title: 'Generator load test',
    assetName: 'Standby generator',
    category: 'Electrical',
    subCategory: 'Generators',
    intervalDays: 7,
    nextDueOffset: 5,
    estimatedCostCents: 18_000,
    delays: Array.from({ length: 50 }, () => 0),
  },
  {
    title: 'Rescue truck pump and turret test',
    assetName: 'ARFF truck 1',
    category: 'Fleet',
    subCategory: 'Rescue vehicles',
    intervalDays: 7,
    nextDueOffset: 6,
    estimatedCostCents: 22_000,
    delays: Array.from({ length: 50 }, (_, index) => (index === 11 || index === 12 ? 2 : 0)),
  },
  {
    title: 'Sweeper service',
    assetName: 'Runway sweeper',
    category: 'Fleet',
    subCategory: 'Sweepers',
    intervalDays: 120,
    nextDueOffset: 38,
    meterThreshold: 250,
    estimatedCostCents: 64_000,
    delays: [3, 0, 0],
    instructions: 'Oil, filters and hydraulic hoses. Check broom wear.',
  },
  {
    title: 'PAPI aiming check',
    assetName: 'Runway 10R-28L',
    category: 'Navigational aids',
    subCategory: 'PAPI',
    intervalDays: 30,
    nextDueOffset: 12,
    leadDays: 3,
    estimatedCostCents: 35_000,
    delays: [0, 0, 1, 0, 0, 0, 0, 0, 0, 0, 0],
  },
  {
    title: 'Beacon lamp and bearing service',
    assetName: 'Rotating beacon',
    category: 'Navigational aids',
    subCategory: 'Beacon',
    intervalDays: 90,
    nextDueOffset: 27,
    leadDays: 7,
    estimatedCostCents: 48_000,
    delays: [0, 0, 0],
  },
  {
    title: 'Jet bridge drive inspection',
    assetName: 'Gate 4',
    scope: 'non_airfield',
    category: 'Buildings',
    subCategory: 'Jet bridges',
    intervalDays: 30,
    intervalBasis: 'completion',
    nextDueOffset: 16,
    estimatedCostCents: 52_000,
    delays: [0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0],
  },
];
