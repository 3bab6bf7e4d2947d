import {
  DETECTION_METHOD_LABELS,
  FOD_TYPE_LABELS,
  SURFACE_LABELS,
  type FodReport,
} from '@airfield/domain/fod/schemas';
import type { Collection, FieldDescription } from '../../sync/collection.ts';

export const FOD_DETAIL_FIELDS = {
  surface: { label: 'Surface', format: SURFACE_LABELS },
  type: { label: 'Type', format: FOD_TYPE_LABELS },
  detectionMethod: { label: 'Detected by', format: DETECTION_METHOD_LABELS },
  foundAt: { label: 'Time found', format: 'dateTime' },
  removedAt: { label: 'Time removed', format: 'dateTime' },
  size: { label: 'Size' },
  color: { label: 'Color' },
  likelySource: { label: 'Likely source' },
  finderName: { label: 'Found by' },
  weather: { label: 'Weather' },
} satisfies Record<string, FieldDescription>;

export const fodCollection: Collection<FodReport> = {
  entity: 'fod_report',
  permission: 'safety:report',
  activeSet: { query: { removed: false }, includes: (report) => !report.removed },
  getTitle: (report) => report.item,
  hasForm: true,
  fields: {
    item: { label: 'Item' },
    location: { label: 'Location' },
    removed: { label: 'Removed' },
    ...FOD_DETAIL_FIELDS,
  },
};
