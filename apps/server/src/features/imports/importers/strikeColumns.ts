import type { StrikeFields } from '@airfield/domain/wildlife/strikeSchemas';
import type { FieldDefinitions } from '../tables/matchColumns.ts';

// The columns of the FAA Wildlife Strike Database, as its full download and its web search spell them.

const PART_SUFFIXES: Record<StrikeFields['partsStruck'][number], string> = {
  radome: 'RAD',
  windshield: 'WINDSHLD',
  nose: 'NOSE',
  engine_1: 'ENG1',
  engine_2: 'ENG2',
  engine_3: 'ENG3',
  engine_4: 'ENG4',
  propeller: 'PROP',
  wing_rotor: 'WING_ROT',
  fuselage: 'FUSE',
  landing_gear: 'LG',
  tail: 'TAIL',
  lights: 'LGHTS',
  other: 'OTHER',
};

/** Each item of a list field has a true-or-false column of its own. */
export type FlagColumns<Item> = [item: Item, header: string][];

function buildFlagColumns<Item extends string>(
  prefix: string,
  suffixes: Record<Item, string>,
): FlagColumns<Item> {
  return Object.entries<string>(suffixes).map(([item, suffix]) => [item as Item, `${prefix}${suffix}`]);
}

export const STRUCK_COLUMNS = buildFlagColumns('STR_', PART_SUFFIXES);
export const DAMAGED_COLUMNS = buildFlagColumns('DAM_', PART_SUFFIXES);
export const INGESTION_COLUMNS: FlagColumns<StrikeFields['ingestions'][number]> = [
  ['engine_1', 'ING_ENG1'],
  ['engine_2', 'ING_ENG2'],
  ['engine_3', 'ING_ENG3'],
  ['engine_4', 'ING_ENG4'],
  ['unknown_engine', 'INGESTED_OTHER'],
];

export const STRIKE_FIELDS: FieldDefinitions = {
  reportNumber: {
    label: 'Report number',
    isRequired: true,
    type: 'number',
    names: ['INDEX_NR', 'INDX_NR', 'Record ID'],
  },
  airport: { label: 'Airport code', isRequired: true, names: ['AIRPORT_ID', 'ICAO'] },
  date: { label: 'Date', isRequired: true, type: 'date', names: ['INCIDENT_DATE', 'Date'] },
  time: { label: 'Time', names: ['TIME', 'INCIDENT_TIME'] },
  species: { label: 'Species', names: ['SPECIES', 'Species name'] },
  countRange: { label: 'Number struck', names: ['NUM_STRUCK', 'BIRDS_STRUCK'] },
  runway: { label: 'Runway', names: ['RUNWAY'] },
  damage: { label: 'Damage', names: ['DAMAGE_LEVEL', 'DAMAGE'] },
  operator: { label: 'Operator', names: ['OPERATOR'] },
  aircraft: { label: 'Aircraft type', names: ['AIRCRAFT', 'ATYPE'] },
  phase: { label: 'Phase of flight', names: ['PHASE_OF_FLIGHT', 'PHASE_OF_FLT'] },
  remarks: { label: 'Remarks', names: ['REMARKS'] },
  speciesCode: { names: ['SPECIES_ID'] },
  operatorCode: { names: ['OPID'] },
  isDamageIndicated: { names: ['INDICATED_DAMAGE'] },
  flightNumber: { names: ['FLT'] },
  registration: { names: ['REG'] },
  heightFeet: { type: 'number', names: ['HEIGHT'] },
  speedKnots: { type: 'number', names: ['SPEED'] },
  light: { names: ['TIME_OF_DAY'] },
  sky: { names: ['SKY'] },
  precipitation: { names: ['PRECIPITATION', 'PRECIP'] },
  effects: { names: ['EFFECT'] },
  size: { names: ['SIZE'] },
  seenRange: { names: ['NUM_SEEN', 'BIRDS_SEEN'] },
  pilotWarned: { names: ['WARNED'] },
  remainsCollected: { names: ['REMAINS_COLLECTED'] },
  hoursOutOfService: { type: 'number', names: ['AOS'] },
  repairCostCents: { type: 'number', names: ['COST_REPAIRS'] },
  otherCostCents: { type: 'number', names: ['COST_OTHER'] },
  ...Object.fromEntries(
    [...STRUCK_COLUMNS, ...DAMAGED_COLUMNS, ...INGESTION_COLUMNS].map(([, header]) => [
      header,
      { names: [header] },
    ]),
  ),
};
