import {
  AIRCRAFT_PART_LABELS,
  COUNT_RANGE_LABELS,
  DAMAGE_LABELS,
  EFFECT_LABELS,
  INGESTION_LABELS,
  LIGHT_LABELS,
  PHASE_LABELS,
  PRECIPITATION_LABELS,
  SIZE_LABELS,
  SKY_LABELS,
  type StrikeFields,
} from '@airfield/domain/wildlife/strikeSchemas';
import Bird from 'lucide-react-native/icons/bird';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Plane from 'lucide-react-native/icons/plane';
import PlaneTakeoff from 'lucide-react-native/icons/plane-takeoff';
import Receipt from 'lucide-react-native/icons/receipt';
import Wrench from 'lucide-react-native/icons/wrench';
import type { IconComponent } from '../../../ui/Icon.tsx';
import type { NumberInputProps } from '../../../ui/NumberInput.tsx';
import { toOptions, type Option } from '../../../ui/OptionSheet.tsx';

export type StrikeInput = { name: keyof StrikeFields } & (
  | { type: 'text'; placeholder?: string; autoCapitalize: 'words' | 'characters' }
  | ({ type: 'number' } & Pick<NumberInputProps, 'kind' | 'unit'>)
  | { type: 'choice' | 'choices'; options: Option<unknown>[] }
  | { type: 'switch'; hint: string }
);

export interface StrikeSectionDefinition {
  title: string;
  icon: IconComponent;
  inputs: StrikeInput[];
}

const YES_NO_OPTIONS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

export const STRIKE_SECTIONS: StrikeSectionDefinition[] = [
  {
    title: 'Impact and damage',
    icon: Wrench,
    inputs: [
      { name: 'damage', type: 'choice', options: toOptions(DAMAGE_LABELS) },
      { name: 'ingestions', type: 'choices', options: toOptions(INGESTION_LABELS) },
      { name: 'partsStruck', type: 'choices', options: toOptions(AIRCRAFT_PART_LABELS) },
      { name: 'partsDamaged', type: 'choices', options: toOptions(AIRCRAFT_PART_LABELS) },
    ],
  },
  {
    title: 'Aircraft',
    icon: Plane,
    inputs: [
      { name: 'operator', type: 'text', autoCapitalize: 'words' },
      { name: 'flightNumber', type: 'text', autoCapitalize: 'characters' },
      { name: 'aircraft', type: 'text', autoCapitalize: 'characters', placeholder: 'Make and model' },
      { name: 'engine', type: 'text', autoCapitalize: 'characters', placeholder: 'Make and model' },
      { name: 'registration', type: 'text', autoCapitalize: 'characters' },
      { name: 'isAirCarrier', type: 'switch', hint: 'Turn off for private and military aircraft.' },
    ],
  },
  {
    title: 'Flight',
    icon: PlaneTakeoff,
    inputs: [
      { name: 'phase', type: 'choice', options: toOptions(PHASE_LABELS) },
      { name: 'heightFeet', type: 'number', kind: 'integer', unit: 'ft AGL' },
      { name: 'speedKnots', type: 'number', kind: 'integer', unit: 'kt' },
      { name: 'effects', type: 'choices', options: toOptions(EFFECT_LABELS) },
      { name: 'pilotWarned', type: 'choice', options: YES_NO_OPTIONS },
    ],
  },
  {
    title: 'Conditions',
    icon: CloudSun,
    inputs: [
      { name: 'light', type: 'choice', options: toOptions(LIGHT_LABELS) },
      { name: 'sky', type: 'choice', options: toOptions(SKY_LABELS) },
      { name: 'precipitation', type: 'choices', options: toOptions(PRECIPITATION_LABELS) },
    ],
  },
  {
    title: 'Size and remains',
    icon: Bird,
    inputs: [
      { name: 'size', type: 'choice', options: toOptions(SIZE_LABELS) },
      { name: 'seenRange', type: 'choice', options: toOptions(COUNT_RANGE_LABELS) },
      { name: 'remainsCollected', type: 'choice', options: YES_NO_OPTIONS },
    ],
  },
  {
    title: 'Cost',
    icon: Receipt,
    inputs: [
      { name: 'hoursOutOfService', type: 'number', kind: 'decimal', unit: 'hours' },
      { name: 'repairCostCents', type: 'number', kind: 'money' },
      { name: 'otherCostCents', type: 'number', kind: 'money' },
    ],
  },
];
