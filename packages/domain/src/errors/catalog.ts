import { ACCOUNT_ERRORS } from '../accounts/errors.ts';
import { ASSET_ERRORS } from '../assets/errors.ts';
import { DIRECTORY_ERRORS } from '../directory/errors.ts';
import { HAZARD_ERRORS } from '../hazards/errors.ts';
import { IMPORT_ERRORS } from '../imports/errors.ts';
import { INSPECTION_ERRORS } from '../inspections/errors.ts';
import { MAINTENANCE_ERRORS } from '../maintenance/errors.ts';
import { MEDIA_ERRORS } from '../media/errors.ts';
import { NOTAM_ERRORS } from '../notams/errors.ts';
import { RECORD_ERRORS } from '../records/errors.ts';
import { SPECIES_ERRORS } from '../species/errors.ts';
import { WAREHOUSE_ERRORS } from '../warehouse/errors.ts';
import { WORK_ORDER_ERRORS } from '../workOrders/errors.ts';

export const ERROR_CATALOG = {
  ...NOTAM_ERRORS,
  ...IMPORT_ERRORS,
  ...DIRECTORY_ERRORS,
  ...HAZARD_ERRORS,
  ...SPECIES_ERRORS,
  ...INSPECTION_ERRORS,
  ...MAINTENANCE_ERRORS,
  ...WAREHOUSE_ERRORS,
  ...ASSET_ERRORS,
  ...MEDIA_ERRORS,
  ...ACCOUNT_ERRORS,
  ...RECORD_ERRORS,
  ...WORK_ORDER_ERRORS,
};

export type ErrorCode = keyof typeof ERROR_CATALOG;
