import type { FormField } from '../forms/schemas.ts';
import type { TemplateFields } from './schemas.ts';

/** The 13 facilities and 52 conditions of FAA AC 150/5200-18C. */
const CONDITIONS_BY_FACILITY: Record<string, string[]> = {
  Pavement: [
    'Lips above 3 in',
    'Holes',
    'Cracks, spalls, heaves',
    'Debris',
    'Rubber deposits',
    'Ponding or edge dams',
  ],
  'Safety areas': [
    'Ruts, humps, erosion',
    'Drainage or construction',
    'Load bearing',
    'Frangible bases',
    'Unauthorized objects',
  ],
  Markings: ['Visible and standard', 'Runway', 'Taxiway', 'Holding position', 'Glass beads'],
  Signs: ['Match the sign plan', 'Unobscured and working', 'Undamaged and reflective'],
  Lighting: ['Clean, unobscured, working', 'Damaged or missing', 'Aim', 'Runway', 'Taxiway', 'Pilot control'],
  'Navigational aids': ['Beacon', 'Wind indicators', 'Runway end identifiers and glide slope lights'],
  Obstructions: ['Lights working', 'Cranes and trees'],
  Fueling: ['Fence, gates, signs', 'Labels', 'Extinguishers', 'Frayed wires', 'Leaks and vegetation'],
  'Snow and ice': [
    'Surface',
    'Snowbank clearance',
    'Buried lights and signs',
    'Navigational aids',
    'Fire access',
  ],
  Construction: ['Barricades and lights', 'Parked equipment', 'Stockpiles', 'Misleading signs or markings'],
  'Rescue and fire': ['Vehicles and crew', 'Radios and alarms', 'Response routes'],
  'Public protection': ['Fence, gates, signs', 'Jet blast'],
  Wildlife: ['Presence and location', 'Plan being followed', 'Dead birds'],
};

function toFieldKey(text: string): string {
  return text.toLowerCase().replace(/[^a-z0-9]+/g, '_');
}

export function buildConditionSection(facility: string, conditions: string[]): FormField[] {
  return [
    { key: toFieldKey(facility), type: 'section', label: facility },
    ...conditions.map((label): FormField => ({
      key: toFieldKey(`${facility} ${label}`),
      type: 'condition',
      label,
      required: true,
    })),
  ];
}

export const DAILY_SELF_INSPECTION: TemplateFields = {
  name: 'Daily self-inspection',
  inspectionType: 'regular',
  part139: true,
  fields: Object.entries(CONDITIONS_BY_FACILITY).flatMap(([facility, conditions]) =>
    buildConditionSection(facility, conditions),
  ),
};
