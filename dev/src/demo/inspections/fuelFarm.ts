import type { Answers } from '@airfield/domain/forms/schemas';
import { buildConditionSection } from '@airfield/domain/templates/dailySelfInspection';
import type { TemplateFields } from '@airfield/domain/templates/schemas';
import type { ApiClient } from '@airfield/testing/apiClient';
import { toPosition, type Point } from '../airfield/geometry.ts';
import { attachPicture } from '../pictures/attachPicture.ts';

const WALKED_ROUTE: Point[] = [
  [-1460, -20],
  [-1460, 190],
  [-1200, 190],
  [-1200, 40],
];

/** Has a field of every type. */
export const FUEL_FARM_INSPECTION: TemplateFields = {
  name: 'Fuel farm inspection',
  inspectionType: 'periodic',
  part139: false,
  fields: [
    { key: 'storage', type: 'section', label: 'Storage' },
    {
      key: 'tank',
      type: 'searchable_dropdown',
      label: 'Tank sampled',
      required: true,
      options: ['Jet A tank 1', 'Jet A tank 2', 'Jet A tank 3', 'Avgas tank', 'Diesel tank'],
    },
    {
      key: 'sample',
      type: 'dropdown',
      label: 'Sump sample',
      required: true,
      options: ['Clear and bright', 'Hazy', 'Free water'],
    },
    { key: 'pressure', type: 'number', label: 'Filter pressure drop (psi)', required: true },
    { key: 'shutoff', type: 'yes_no', label: 'Emergency shutoff works', required: true },
    { key: 'extinguisher_date', type: 'date', label: 'Extinguishers last serviced' },
    { key: 'site', type: 'section', label: 'Site' },
    { key: 'damage', type: 'annotation', label: 'Loading pad' },
    { key: 'photos', type: 'photo', label: 'Fence and gates' },
    { key: 'spill_kit', type: 'location', label: 'Spill kit' },
    { key: 'route', type: 'line_drawing', label: 'Route walked' },
    ...buildConditionSection('Safety', ['Bonding cables', 'Hoses and nozzles', 'No smoking signs']),
    { key: 'remarks', type: 'text', label: 'Remarks' },
  ],
};

/** Also uploads the photos that the answers refer to. */
export async function buildFuelFarmAnswers(
  client: ApiClient,
  inspectionId: string,
  serviceDate: string,
): Promise<Answers> {
  const padPhoto = await attachPicture(client, 'inspection', inspectionId, 'pothole');
  const fencePhoto = await attachPicture(client, 'inspection', inspectionId, 'fence');
  return {
    tank: 'Jet A tank 2',
    sample: 'Clear and bright',
    pressure: 6.5,
    shutoff: true,
    extinguisher_date: serviceDate,
    damage: {
      mediaId: padPhoto.id,
      marks: [
        {
          tool: 'circle',
          color: 'red',
          points: [
            [0.18, 0.28],
            [0.81, 0.87],
          ],
        },
        {
          tool: 'arrow',
          color: 'white',
          points: [
            [0.92, 0.18],
            [0.74, 0.38],
          ],
        },
      ],
    },
    photos: [fencePhoto.id],
    spill_kit: { type: 'Point', coordinates: toPosition([-1440, 170]) },
    route: { type: 'LineString', coordinates: WALKED_ROUTE.map(toPosition) },
    remarks: 'The tenant has the loading pad repair booked for next week.',
  };
}
