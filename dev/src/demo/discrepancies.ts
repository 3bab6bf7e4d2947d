import type { Severity } from '@airfield/domain/discrepancies/schemas';
import type { Point } from './airfield/geometry.ts';

export interface DemoDiscrepancy {
  description: string;
  severity: Severity;
  /** The item of the daily self-inspection that it is found under. */
  fieldKey: string;
  point: Point;
  asset?: { layer: string; title: string };
}

/** `dayOffset` is the day of the inspection that found it. */
export const DEMO_DISCREPANCIES = {
  brokenEdgeLight: {
    dayOffset: -19,
    description: 'Edge light knocked over by a plow',
    severity: 'high',
    fieldKey: 'lighting_damaged_or_missing',
    point: [-500, -622],
  },
  fenceGap: {
    dayOffset: -15,
    description: 'Gap under the perimeter fence',
    severity: 'medium',
    fieldKey: 'public_protection_fence_gates_signs',
    point: [-1500, -130],
  },
  spall: {
    dayOffset: -12,
    description: 'Spall at a joint, 4 in across',
    severity: 'medium',
    fieldKey: 'pavement_cracks_spalls_heaves',
    point: [-200, 430],
  },
  ponding: {
    dayOffset: -9,
    description: 'Water ponding at the apron drain',
    severity: 'low',
    fieldKey: 'pavement_ponding_or_edge_dams',
    point: [700, -120],
  },
  ruts: {
    dayOffset: -6,
    description: 'Ruts in the safety area',
    severity: 'medium',
    fieldKey: 'safety_areas_ruts_humps_erosion',
    point: [100, -660],
  },
  barricadeLight: {
    dayOffset: -5,
    description: 'Barricade light not flashing',
    severity: 'low',
    fieldKey: 'construction_barricades_and_lights',
    point: [-1250, 300],
  },
  cracks: {
    dayOffset: -3,
    description: 'Cracks opening at the holding position',
    severity: 'medium',
    fieldKey: 'pavement_cracks_spalls_heaves',
    point: [290, 524],
  },
  windsock: {
    dayOffset: -1,
    description: 'Windsock torn along the seam',
    severity: 'high',
    fieldKey: 'navigational_aids_wind_indicators',
    point: [889, -877],
    asset: { layer: 'Windsocks', title: 'Windsock 3' },
  },
  edgeLights: {
    dayOffset: -1,
    description: 'Three runway edge lights out',
    severity: 'high',
    fieldKey: 'lighting_runway',
    point: [-880, 577],
    asset: { layer: 'Runway edge lights', title: 'Edge light R-014 (10L-28R)' },
  },
  fadedSign: {
    dayOffset: 0,
    description: 'Hold sign panel faded',
    severity: 'medium',
    fieldKey: 'signs_undamaged_and_reflective',
    point: [-510, -524],
    asset: { layer: 'Signs', title: 'Hold sign 10R-28L at B2' },
  },
  hole: {
    dayOffset: 0,
    description: 'Hole in pavement, loose stone',
    severity: 'high',
    fieldKey: 'pavement_holes',
    point: [-780, 140],
  },
  leadInLine: {
    dayOffset: 0,
    description: 'Lead-in line worn at gate 7',
    severity: 'low',
    fieldKey: 'markings_visible_and_standard',
    point: [-300, 120],
  },
} satisfies Record<string, DemoDiscrepancy & { dayOffset: number }>;
