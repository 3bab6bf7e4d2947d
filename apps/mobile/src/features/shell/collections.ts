import type { Collection } from '../../sync/collection.ts';
import { assetCollection } from '../assets/queries.ts';
import { categoryCollection } from '../categories/queries.ts';
import { customFieldSetCollection } from '../customFields/queries.ts';
import { contactCollection, leaseCollection, propertyCollection } from '../directory/queries.ts';
import { discrepancyCollection } from '../discrepancies/queries.ts';
import { fodCollection } from '../fod/queries.ts';
import { hazardCollection } from '../hazards/queries.ts';
import { inspectionCollection } from '../inspections/queries.ts';
import { lightingSystemCollection } from '../lighting/queries.ts';
import { meterCollection, pmScheduleCollection } from '../maintenance/queries.ts';
import { memberCollection } from '../members/queries.ts';
import { notamCollection } from '../notams/queries.ts';
import { recordsExportCollection } from '../recordsExport/queries.ts';
import { reviewPolicyCollection } from '../reviewPolicies/queries.ts';
import { scheduleCollection } from '../schedules/queries.ts';
import { speciesCollection } from '../species/queries.ts';
import { taskCollection } from '../tasks/queries.ts';
import { templateCollection } from '../templates/queries.ts';
import { terminalMapCollection } from '../terminalMaps/queries.ts';
import { binCollection, partCollection } from '../warehouse/queries.ts';
import { handoverNoteCollection } from '../wildlife/handover/queries.ts';
import { wildlifeEventCollection } from '../wildlife/queries.ts';
import { workOrderCollection } from '../workOrders/queries.ts';

/** The collections that are prefetched, kept live and written through the queue. */
export const COLLECTIONS: Collection[] = [
  assetCollection,
  binCollection,
  categoryCollection,
  contactCollection,
  customFieldSetCollection,
  discrepancyCollection,
  fodCollection,
  handoverNoteCollection,
  hazardCollection,
  inspectionCollection,
  leaseCollection,
  lightingSystemCollection,
  memberCollection,
  meterCollection,
  notamCollection,
  partCollection,
  pmScheduleCollection,
  propertyCollection,
  recordsExportCollection,
  reviewPolicyCollection,
  scheduleCollection,
  speciesCollection,
  taskCollection,
  templateCollection,
  terminalMapCollection,
  wildlifeEventCollection,
  workOrderCollection,
];
