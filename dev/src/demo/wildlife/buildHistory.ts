import type { ImportedWildlifeEvent } from '@airfield/server/features/wildlife/importWildlifeEvents';
import { range } from 'es-toolkit/math';
import { locatePoint, toPosition } from '../airfield/geometry.ts';
import { RUNWAYS } from '../airfield/layout.ts';
import type { DemoContext } from '../demoContext.ts';
import { getNoise } from '../pictures/svg.ts';
import { SPECIES_PROFILES, type SpeciesProfile } from './speciesProfiles.ts';

const HISTORY_DAY_COUNT = 730;
const DAYS_PER_MONTH = 30;
const HABITAT_RADIUS_METERS = 220;
const OPERATORS = ['High Plains Air', 'Summit Express', 'Prairie Cargo'];
const AIRCRAFT_TYPES = ['B-737-800', 'A-320', 'EMB-175', 'CRJ-700'];

type EventDetails = Pick<ImportedWildlifeEvent, 'type'> & Partial<ImportedWildlifeEvent>;
/** Returns the next number, from 0 to 1, of a repeatable sequence. */
type RandomSource = () => number;

function pickItem<Item>(items: readonly Item[], getRandom: RandomSource): Item {
  return items[Math.floor(getRandom() * items.length)] as Item;
}

function buildSighting(profile: SpeciesProfile, getRandom: RandomSource): EventDetails {
  const [x, y] = pickItem(profile.habitats, getRandom);
  const getOffset = (): number => (getRandom() - getRandom()) * HABITAT_RADIUS_METERS;
  const controlAction = getRandom() < 0.7 ? profile.controlAction : null;
  return {
    type: 'sighting',
    count: 1 + Math.floor(getRandom() ** 2 * profile.maxCount),
    activity: pickItem(profile.activities, getRandom),
    geometry: { type: 'Point', coordinates: toPosition([x + 2 * getOffset(), y + getOffset()]) },
    controlAction,
    controlResult:
      controlAction &&
      pickItem(['dispersed', 'dispersed', 'dispersed', 'moved', 'no_effect'] as const, getRandom),
  };
}

function buildStrike(profile: SpeciesProfile, getRandom: RandomSource): EventDetails {
  const { designator, start, end } = pickItem(RUNWAYS, getRandom);
  const strike: EventDetails = {
    type: 'strike',
    countRange: '1',
    runway: pickItem(designator.split('/'), getRandom),
    geometry: { type: 'Point', coordinates: toPosition(locatePoint(start, end, 200 + getRandom() * 1500)) },
  };
  const hasDamage = getRandom() < profile.damageProbability;
  if (!hasDamage && getRandom() < 0.2)
    return {
      ...strike,
      isTimeKnown: false,
      remainsCollected: true,
      remarks: 'Remains found on a runway check.',
    };

  const partsStruck = [pickItem(['radome', 'windshield', 'wing_rotor', 'landing_gear'] as const, getRandom)];
  return {
    ...strike,
    operator: pickItem(OPERATORS, getRandom),
    aircraft: pickItem(AIRCRAFT_TYPES, getRandom),
    phase: pickItem(['takeoff_run', 'climb', 'approach', 'landing_roll'] as const, getRandom),
    partsStruck,
    partsDamaged: hasDamage ? partsStruck : [],
    damage: hasDamage ? 'minor' : 'none',
  };
}

/** Returns two years of seasonal sightings and strikes that end yesterday. */
export function buildWildlifeHistory({ main, getDate, getInstant }: DemoContext): ImportedWildlifeEvent[] {
  let drawCount = 0;
  const getRandom: RandomSource = () => getNoise(drawCount++, 1);
  const reporters = [main.inspector, main.technician, main.night];

  function buildEvent(
    profile: SpeciesProfile,
    dayOffset: number,
    details: EventDetails,
  ): ImportedWildlifeEvent {
    const hour = pickItem(profile.peakHours, getRandom) + pickItem([-1, 0, 0, 1], getRandom);
    const localTime = [hour, Math.floor(getRandom() * 60)]
      .map((part) => String(part).padStart(2, '0'))
      .join(':');
    return {
      ...details,
      importKey: `demo:${drawCount}`,
      species: profile.species,
      occurredAt: getInstant(dayOffset, localTime),
      createdBy: pickItem(reporters, getRandom).userId,
    };
  }

  const events: ImportedWildlifeEvent[] = [];
  for (const dayOffset of range(-HISTORY_DAY_COUNT, 0)) {
    const monthIndex = new Date(getDate(dayOffset)).getUTCMonth();
    for (const profile of SPECIES_PROFILES) {
      const sightingProbability = (profile.sightingsPerMonth[monthIndex] ?? 0) / DAYS_PER_MONTH;
      if (getRandom() < sightingProbability)
        events.push(buildEvent(profile, dayOffset, buildSighting(profile, getRandom)));
      if (getRandom() < sightingProbability * profile.strikesPerSighting)
        events.push(buildEvent(profile, dayOffset, buildStrike(profile, getRandom)));
    }
  }
  return events;
}
