import type { FormField } from '../forms/schemas.ts';
import { buildConditionSection, DAILY_SELF_INSPECTION } from './dailySelfInspection.ts';
import type { TemplateFields } from './schemas.ts';

const REMARKS_FIELD: FormField = { key: 'remarks', type: 'text', label: 'Remarks' };

export const NIGHT_LIGHTING_CHECK: TemplateFields = {
  name: 'Night lighting check',
  inspectionType: 'regular',
  part139: true,
  fields: [
    ...buildConditionSection('Runways', [
      'Edge lights',
      'Centerline lights',
      'Touchdown zone lights',
      'Threshold and end lights',
    ]),
    ...buildConditionSection('Taxiways', [
      'Edge lights',
      'Centerline lights',
      'Runway guard lights',
      'Lighted signs',
    ]),
    ...buildConditionSection('Visual aids', [
      'Beacon',
      'Wind indicator lights',
      'Glide slope lights',
      'Obstruction lights',
      'Apron floodlights',
    ]),
    REMARKS_FIELD,
  ],
};

const SPECIAL_INSPECTION: TemplateFields = {
  name: 'Special inspection',
  inspectionType: 'special',
  part139: true,
  fields: [
    { key: 'event', type: 'section', label: 'Event' },
    {
      key: 'reason',
      type: 'dropdown',
      label: 'Reason',
      required: true,
      options: [
        'Accident or incident',
        'Severe weather',
        'Snow or ice',
        'Construction',
        'Pilot report',
        'Other',
      ],
    },
    { key: 'area', type: 'line_drawing', label: 'Area inspected' },
    ...buildConditionSection('Conditions', [
      'Pavement',
      'Debris',
      'Safety areas',
      'Markings and signs',
      'Lighting',
    ]),
    { key: 'outcome', type: 'section', label: 'Outcome' },
    { key: 'safe_to_open', type: 'yes_no', label: 'Safe for aircraft', required: true },
    { key: 'photos', type: 'photo', label: 'Photos' },
    REMARKS_FIELD,
  ],
};

export const ASSET_CHECK: TemplateFields = {
  name: 'Asset check',
  inspectionType: 'periodic',
  part139: false,
  fields: [
    ...buildConditionSection('Condition', [
      'Working',
      'Undamaged',
      'Securely mounted',
      'Clean and unobscured',
    ]),
    { key: 'photo', type: 'annotation', label: 'Photo' },
    REMARKS_FIELD,
  ],
};

/** Editable defaults: each airport's certification manual decides what it inspects. */
export const STARTER_TEMPLATES: { template: TemplateFields; description: string }[] = [
  { template: DAILY_SELF_INSPECTION, description: 'Based on FAA AC 150/5200-18C' },
  { template: NIGHT_LIGHTING_CHECK, description: 'Runway, taxiway and approach aids after dark' },
  { template: SPECIAL_INSPECTION, description: 'After an incident or unusual conditions, §139.327' },
  { template: ASSET_CHECK, description: 'One light, sign, gate or vehicle' },
];
