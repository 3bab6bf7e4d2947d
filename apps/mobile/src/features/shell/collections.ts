import type { Collection } from '../../sync/collection.ts';
import { ASSET_COLLECTIONS } from '../assets/collections.ts';
import { categoryCollection } from '../categories/queries.ts';
import { CUSTOM_FIELD_COLLECTIONS } from '../customFields/collections.ts';
import { DIRECTORY_COLLECTIONS } from '../directory/collections.ts';
import { discrepancyCollection } from '../discrepancies/queries.ts';
import { FOD_COLLECTIONS } from '../fod/collections.ts';
import { HAZARD_COLLECTIONS } from '../hazards/collections.ts';
import { inspectionCollection } from '../inspections/queries.ts';
import { LIGHTING_COLLECTIONS } from '../lighting/collections.ts';
import { MAINTENANCE_COLLECTIONS } from '../maintenance/collections.ts';
import { memberCollection } from '../members/queries.ts';
import { NOTAM_COLLECTIONS } from '../notams/collections.ts';
import { RECORDS_EXPORT_COLLECTIONS } from '../recordsExport/collections.ts';
import { REVIEW_POLICY_COLLECTIONS } from '../reviewPolicies/collections.ts';
import { SCHEDULE_COLLECTIONS } from '../schedules/collections.ts';
import { SPECIES_COLLECTIONS } from '../species/collections.ts';
import { taskCollection } from '../tasks/queries.ts';
import { TEMPLATE_COLLECTIONS } from '../templates/collections.ts';
import { TERMINAL_MAP_COLLECTIONS } from '../terminalMaps/collections.ts';
import { WAREHOUSE_COLLECTIONS } from '../warehouse/collections.ts';
import { WILDLIFE_COLLECTIONS } from '../wildlife/collections.ts';
import { workOrderCollection } from '../workOrders/queries.ts';

/** The collections that are prefetched, kept live and written through the queue. */
export const COLLECTIONS: Collection[] = [
  categoryCollection,
  discrepancyCollection,
  inspectionCollection,
  memberCollection,
  taskCollection,
  workOrderCollection,
  ...REVIEW_POLICY_COLLECTIONS,
  ...RECORDS_EXPORT_COLLECTIONS,
  ...LIGHTING_COLLECTIONS,
  ...NOTAM_COLLECTIONS,
  ...DIRECTORY_COLLECTIONS,
  ...FOD_COLLECTIONS,
  ...HAZARD_COLLECTIONS,
  ...SPECIES_COLLECTIONS,
  ...WILDLIFE_COLLECTIONS,
  ...TERMINAL_MAP_COLLECTIONS,
  ...TEMPLATE_COLLECTIONS,
  ...CUSTOM_FIELD_COLLECTIONS,
  ...SCHEDULE_COLLECTIONS,
  ...MAINTENANCE_COLLECTIONS,
  ...WAREHOUSE_COLLECTIONS,
  ...ASSET_COLLECTIONS,
];
