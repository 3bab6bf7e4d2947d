import type { QueueJob } from '../jobs/rule.ts';
import { sendPendingMail } from './mail/sendPendingMail.ts';

export const QUEUE_JOBS: QueueJob[] = [sendPendingMail];
