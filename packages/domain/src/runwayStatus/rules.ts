import type { EvaluatedSystem } from '../lighting/limits.ts';
import { getNotamStatus, isNotamCurrent } from '../notams/rules.ts';
import type { Notam } from '../notams/schemas.ts';
import type { RunwayDebris } from './schemas.ts';

/** There is no "open", because the app knows only its own log. */
export const RUNWAY_CONDITION_LABELS = {
  closed: 'Closed',
  debris: 'Debris',
  possible_debris: 'Debris?',
  lights_below_limit: 'Lights out',
  lights_warning: 'Lights',
  notam: 'NOTAM',
  no_reports: 'No reports',
};
export type RunwayCondition = keyof typeof RUNWAY_CONDITION_LABELS;

interface RunwayReports {
  notams: Notam[];
  debris: RunwayDebris[];
  lightingSystems: EvaluatedSystem[];
}

export interface RunwayStatus extends RunwayReports {
  runwayName: string;
  condition: RunwayCondition;
}

export function isClosureInEffect(notam: Notam, now: string): boolean {
  return notam.closesSurfaces && getNotamStatus(notam, now) === 'active';
}

function getCondition(
  runwayName: string,
  { notams, debris, lightingSystems }: RunwayReports,
  now: string,
): RunwayCondition {
  if (notams.some((notam) => isClosureInEffect(notam, now))) return 'closed';
  if (debris.some(({ locationName }) => locationName === runwayName)) return 'debris';
  if (debris.length > 0) return 'possible_debris';
  if (lightingSystems.some(({ level }) => level === 'below_limit')) return 'lights_below_limit';
  if (lightingSystems.length > 0) return 'lights_warning';
  return notams.length > 0 ? 'notam' : 'no_reports';
}

/** Debris whose location names none of `runwayNames` may be on any runway, so it is listed for each. */
export function listRunwayStatuses(
  runwayNames: string[],
  reports: RunwayReports,
  now: string,
): RunwayStatus[] {
  return runwayNames.map((runwayName) => {
    const runwayReports = {
      notams: reports.notams.filter(
        (notam) => notam.surfaceNames.includes(runwayName) && isNotamCurrent(notam, now),
      ),
      debris: reports.debris.filter(
        ({ locationName }) => locationName === runwayName || !runwayNames.includes(locationName ?? ''),
      ),
      lightingSystems: reports.lightingSystems.filter(
        (system) => system.runwayName === runwayName && system.level !== 'within_limit',
      ),
    };
    return { ...runwayReports, runwayName, condition: getCondition(runwayName, runwayReports, now) };
  });
}
