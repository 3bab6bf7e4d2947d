import type { QueueJob } from '../jobs/rule.ts';
import { sendPendingMail } from './mail/sendPendingMail.ts';
import { runQueuedExports } from './recordsExport/runQueuedExports.ts';

export const QUEUE_JOBS: QueueJob[] = [sendPendingMail, runQueuedExports];
