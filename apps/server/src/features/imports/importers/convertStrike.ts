import { formatRunwayDesignator } from '@airfield/domain/assets/classifyFeature';
import { isInFuture } from '@airfield/domain/wildlife/rules';
import { wildlifeEventFieldsSchema } from '@airfield/domain/wildlife/schemas';
import {
  EFFECT_LABELS,
  LIGHT_LABELS,
  PHASE_LABELS,
  PRECIPITATION_LABELS,
  SIZE_LABELS,
  SKY_LABELS,
  type StrikeFields,
} from '@airfield/domain/wildlife/strikeSchemas';
import { invert } from 'es-toolkit/object';
import type { ImportedWildlifeEvent } from '../../wildlife/importWildlifeEvents.ts';
import { validateRow } from '../importPlan.ts';
import { parseTime } from '../tables/parseDate.ts';
import { createChoiceParser, type RowReader } from '../tables/RowReader.ts';
import type { InstantConverter } from './createInstantConverter.ts';
import { DAMAGED_COLUMNS, INGESTION_COLUMNS, STRUCK_COLUMNS, type FlagColumns } from './strikeColumns.ts';

const EXPECTED_VALUE = 'a value of the FAA’s database';
const UNKNOWN_TIME = '12:00';
/** Business, private, government and military aircraft. */
const NON_CARRIER_OPERATOR_CODES = ['BUS', 'PVT', 'GOV', 'MIL'];
/** A spreadsheet reads the range "2-10" as February 10 or October 2, and saves that date. */
const RANGE_AS_DATE_PATTERN = /^(10-feb|feb-10|0?2-oct|\d{4}-(02-10|10-02))$/i;

const DAMAGE_BY_CODE = new Map<string, StrikeFields['damage']>([
  ['N', 'none'],
  ['M', 'minor'],
  ['M?', 'extent_unknown'],
  ['S', 'substantial'],
  ['D', 'destroyed'],
]);

const FLAGS_BY_TEXT = new Map([
  ['1', true],
  ['1.0', true],
  ['-1', true],
  ['true', true],
  ['yes', true],
  ['y', true],
  ['0', false],
  ['0.0', false],
  ['false', false],
  ['no', false],
  ['n', false],
]);

const strikeSchema = wildlifeEventFieldsSchema.partial().required({ type: true, occurredAt: true });

const parsePhase = createChoiceParser(invert(PHASE_LABELS));
const parseLight = createChoiceParser(invert(LIGHT_LABELS));
const parseSky = createChoiceParser(invert(SKY_LABELS));
const parseSize = createChoiceParser(invert(SIZE_LABELS));
const parseEffect = createChoiceParser(invert(EFFECT_LABELS));
const parsePrecipitation = createChoiceParser(invert(PRECIPITATION_LABELS));
const parseRangeName = createChoiceParser<StrikeFields['seenRange']>({
  '2-10': '2-10',
  '11-100': '11-100',
  'More than 100': 'more_than_100',
  'Over 100': 'more_than_100',
});

function parseCountRange(text: string): StrikeFields['seenRange'] {
  if (Number(text) === 1) return '1';
  return RANGE_AS_DATE_PATTERN.test(text) ? '2-10' : parseRangeName(text);
}

/** Returns undefined for "Unknown", and null for an invalid text. */
function parseFlag(text: string): boolean | null | undefined {
  const lowercaseText = text.toLowerCase();
  return lowercaseText === 'unknown' ? undefined : (FLAGS_BY_TEXT.get(lowercaseText) ?? null);
}

function getFlag(row: RowReader, field: string): boolean | undefined {
  return row.getValue(field, parseFlag, 'true or false');
}

function listFlaggedItems<Item>(row: RowReader, columns: FlagColumns<Item>): Item[] {
  return columns.filter(([, header]) => getFlag(row, header)).map(([item]) => item);
}

function getList<Item>(
  row: RowReader,
  field: string,
  parseItem: (text: string) => Item | null,
): Item[] | undefined {
  function parseList(text: string): Item[] | null {
    const items = text.split(',').map(parseItem);
    return items.every((item) => item !== null) ? items : null;
  }
  return row.getValue(field, parseList, EXPECTED_VALUE);
}

function getDamage(row: RowReader): StrikeFields['damage'] | undefined {
  const damage = row.getValue(
    'damage',
    (code) => DAMAGE_BY_CODE.get(code.toUpperCase()) ?? null,
    'N, M, M?, S or D',
  );
  return damage ?? (getFlag(row, 'isDamageIndicated') ? 'extent_unknown' : undefined);
}

/** The FAA's coordinates are the airport's, not the strike's, so the event has a runway and no geometry. */
export function convertStrike(
  row: RowReader,
  now: string,
  toInstant: InstantConverter,
): ImportedWildlifeEvent {
  const reportNumber = row.getNumber('reportNumber') ?? row.refuseEmptyCell('reportNumber');
  const date = row.getDate('date') ?? row.refuseEmptyCell('date');
  const time = row.getValue('time', parseTime, 'a time, such as 14:05');
  const occurredAt = toInstant(date, time ?? UNKNOWN_TIME);
  if (isInFuture(occurredAt, now)) row.refuseCell('date', 'is in the future');

  const fields = validateRow(row, strikeSchema, {
    type: 'strike',
    occurredAt,
    isTimeKnown: time !== undefined,
    species: row.getText('species'),
    countRange: row.getValue('countRange', parseCountRange, EXPECTED_VALUE),
    seenRange: row.getValue('seenRange', parseCountRange, EXPECTED_VALUE),
    remarks: row.getText('remarks'),
    isAirCarrier: !NON_CARRIER_OPERATOR_CODES.includes(row.getText('operatorCode')?.toUpperCase() ?? ''),
    operator: row.getText('operator'),
    flightNumber: row.getText('flightNumber'),
    aircraft: row.getText('aircraft'),
    registration: row.getText('registration'),
    runway: formatRunwayDesignator(row.getText('runway')?.toUpperCase() ?? ''),
    phase: row.getValue('phase', parsePhase, EXPECTED_VALUE),
    heightFeet: row.getNumber('heightFeet'),
    speedKnots: row.getNumber('speedKnots'),
    light: row.getValue('light', parseLight, EXPECTED_VALUE),
    sky: row.getValue('sky', parseSky, EXPECTED_VALUE),
    size: row.getValue('size', parseSize, EXPECTED_VALUE),
    precipitation: getList(row, 'precipitation', parsePrecipitation),
    effects: getList(row, 'effects', parseEffect),
    partsStruck: listFlaggedItems(row, STRUCK_COLUMNS),
    partsDamaged: listFlaggedItems(row, DAMAGED_COLUMNS),
    ingestions: listFlaggedItems(row, INGESTION_COLUMNS),
    damage: getDamage(row),
    pilotWarned: getFlag(row, 'pilotWarned'),
    remainsCollected: getFlag(row, 'remainsCollected'),
    hoursOutOfService: row.getNumber('hoursOutOfService'),
    repairCostCents: row.getCents('repairCostCents'),
    otherCostCents: row.getCents('otherCostCents'),
  });
  return {
    ...fields,
    importKey: `faa:${reportNumber}`,
    speciesCode: row.getText('speciesCode')?.toUpperCase(),
  };
}
