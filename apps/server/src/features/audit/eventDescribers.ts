import { describeDiscrepancyEvent } from '../discrepancies/auditEvents.ts';
import { describeFodEvent } from '../fod/auditEvents.ts';
import { describeActionEvent, describeAssessmentEvent, describeHazardEvent } from '../hazards/auditEvents.ts';
import { describeInspectionEvent } from '../inspections/auditEvents.ts';
import { describeNotamEvent } from '../notams/auditEvents.ts';
import {
  describeInvoiceEvent,
  describePartEvent,
  describeReviewStepEvent,
  describeWorkOrderEvent,
} from '../workOrders/auditEvents.ts';
import { getText, type AuditEvent, type EventDescriber, type EventDescription } from './auditEvent.ts';

function describeMediaEvent(event: AuditEvent): EventDescription | null {
  if (event.operation === 'update') return null;
  const title = event.operation === 'insert' ? 'Added a file' : 'Removed a file';
  return { kind: 'file', title, detail: getText(event, 'file_name') };
}

/** By table name. */
export const EVENT_DESCRIBERS: Record<string, EventDescriber | undefined> = {
  comments: () => ({ kind: 'comment', title: 'Commented' }),
  corrective_actions: describeActionEvent,
  discrepancies: describeDiscrepancyEvent,
  fod_reports: describeFodEvent,
  hazards: describeHazardEvent,
  inspections: describeInspectionEvent,
  invoices: describeInvoiceEvent,
  media: describeMediaEvent,
  notam_assets: () => ({ kind: 'edited', title: 'Changed surfaces' }),
  notams: describeNotamEvent,
  review_steps: describeReviewStepEvent,
  risk_assessments: describeAssessmentEvent,
  work_order_assets: () => ({ kind: 'edited', title: 'Changed assets' }),
  work_order_parts: describePartEvent,
  work_orders: describeWorkOrderEvent,
};
