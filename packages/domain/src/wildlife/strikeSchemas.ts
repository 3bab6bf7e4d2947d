import { z } from 'zod';
import { createEnumSchema, createTextSchema } from '../records/schemas.ts';

// The fields of FAA Form 5200-7, with the values that the FAA's database exports add.

export const COUNT_RANGE_LABELS = {
  '1': '1',
  '2-10': '2–10',
  '11-100': '11–100',
  more_than_100: 'More than 100',
};

export const LIGHT_LABELS = { dawn: 'Dawn', day: 'Day', dusk: 'Dusk', night: 'Night' };

export const PHASE_LABELS = {
  parked: 'Parked',
  taxi: 'Taxi',
  takeoff_run: 'Take-off run',
  climb: 'Climb',
  en_route: 'En route',
  descent: 'Descent',
  approach: 'Approach',
  landing_roll: 'Landing roll',
  departure: 'Departure',
  arrival: 'Arrival',
  local: 'Local',
};

const ENGINE_LABELS = {
  engine_1: 'Engine 1',
  engine_2: 'Engine 2',
  engine_3: 'Engine 3',
  engine_4: 'Engine 4',
};

export const INGESTION_LABELS = { ...ENGINE_LABELS, unknown_engine: 'Unknown engine' };

export const AIRCRAFT_PART_LABELS = {
  radome: 'Radome',
  windshield: 'Windshield',
  nose: 'Nose',
  ...ENGINE_LABELS,
  propeller: 'Propeller',
  wing_rotor: 'Wing or rotor',
  fuselage: 'Fuselage',
  landing_gear: 'Landing gear',
  tail: 'Tail',
  lights: 'Lights',
  other: 'Other',
};

/** The FAA's codes, in this order, are N, M, M?, S and D. */
export const DAMAGE_LABELS = {
  none: 'No damage',
  minor: 'Minor damage',
  extent_unknown: 'Damage, extent unknown',
  substantial: 'Substantial damage',
  destroyed: 'Destroyed',
};

export const EFFECT_LABELS = {
  none: 'None',
  aborted_takeoff: 'Aborted take-off',
  precautionary_landing: 'Precautionary landing',
  engine_shutdown: 'Engine shut down',
  other: 'Other',
};

export const SKY_LABELS = { no_cloud: 'No cloud', some_cloud: 'Some cloud', overcast: 'Overcast' };
export const PRECIPITATION_LABELS = { none: 'None', fog: 'Fog', rain: 'Rain', snow: 'Snow' };
export const SIZE_LABELS = { small: 'Small', medium: 'Medium', large: 'Large' };

function createAmountSchema(max: number): z.ZodNumber {
  return z.number('Enter a number.').min(0, 'Enter zero or more.').max(max, 'This is too large.');
}

export const countRangeSchema = createEnumSchema(COUNT_RANGE_LABELS);

const shortTextSchema = createTextSchema(100);
const partsSchema = z.array(createEnumSchema(AIRCRAFT_PART_LABELS));
const costCentsSchema = createAmountSchema(1e12).int().nullable();

export const strikeFieldsSchema = z.object({
  isAirCarrier: z.boolean(),
  operator: shortTextSchema,
  flightNumber: shortTextSchema,
  aircraft: shortTextSchema,
  engine: shortTextSchema,
  registration: shortTextSchema,
  runway: shortTextSchema,
  phase: createEnumSchema(PHASE_LABELS).nullable(),
  heightFeet: createAmountSchema(60_000).int('Enter a whole number.').nullable(),
  speedKnots: createAmountSchema(2000).int('Enter a whole number.').nullable(),
  light: createEnumSchema(LIGHT_LABELS).nullable(),
  sky: createEnumSchema(SKY_LABELS).nullable(),
  precipitation: z.array(createEnumSchema(PRECIPITATION_LABELS)),
  partsStruck: partsSchema,
  partsDamaged: partsSchema,
  ingestions: z.array(createEnumSchema(INGESTION_LABELS)),
  damage: createEnumSchema(DAMAGE_LABELS).nullable(),
  effects: z.array(createEnumSchema(EFFECT_LABELS)),
  size: createEnumSchema(SIZE_LABELS).nullable(),
  seenRange: countRangeSchema.nullable(),
  pilotWarned: z.boolean().nullable(),
  remainsCollected: z.boolean().nullable(),
  hoursOutOfService: createAmountSchema(1e6).nullable(),
  repairCostCents: costCentsSchema,
  otherCostCents: costCentsSchema,
});
export type StrikeFields = z.infer<typeof strikeFieldsSchema>;

export const DEFAULT_STRIKE_FIELDS: StrikeFields = {
  // An unknown operator counts as an air carrier, so that no assessment trigger is missed.
  isAirCarrier: true,
  operator: '',
  flightNumber: '',
  aircraft: '',
  engine: '',
  registration: '',
  runway: '',
  phase: null,
  heightFeet: null,
  speedKnots: null,
  light: null,
  sky: null,
  precipitation: [],
  partsStruck: [],
  partsDamaged: [],
  ingestions: [],
  damage: null,
  effects: [],
  size: null,
  seenRange: null,
  pilotWarned: null,
  remainsCollected: null,
  hoursOutOfService: null,
  repairCostCents: null,
  otherCostCents: null,
};

export const STRIKE_FIELD_LABELS: Record<keyof StrikeFields, string> = {
  isAirCarrier: 'Air carrier aircraft',
  operator: 'Operator',
  flightNumber: 'Flight number',
  aircraft: 'Aircraft type',
  engine: 'Engine type',
  registration: 'Registration',
  runway: 'Runway',
  phase: 'Phase of flight',
  heightFeet: 'Height',
  speedKnots: 'Speed',
  light: 'Light',
  sky: 'Sky',
  precipitation: 'Precipitation',
  partsStruck: 'Parts struck',
  partsDamaged: 'Parts damaged',
  ingestions: 'Ingested by',
  damage: 'Damage',
  effects: 'Effect on flight',
  size: 'Size',
  seenRange: 'Number seen',
  pilotWarned: 'Pilot warned',
  remainsCollected: 'Remains collected',
  hoursOutOfService: 'Out of service',
  repairCostCents: 'Repair cost',
  otherCostCents: 'Other cost',
};
