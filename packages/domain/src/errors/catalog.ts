import { ACCOUNT_ERRORS } from '../accounts/errors.ts';
import { RECORD_ERRORS } from '../records/errors.ts';
import { WORK_ORDER_ERRORS } from '../workOrders/errors.ts';

export const ERROR_CATALOG = {
  ...ACCOUNT_ERRORS,
  ...RECORD_ERRORS,
  ...WORK_ORDER_ERRORS,
};

export type ErrorCode = keyof typeof ERROR_CATALOG;
