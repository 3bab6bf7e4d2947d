import { getPin } from '@airfield/domain/discrepancies/rules';
import { DISCREPANCY_STATUS_LABELS, type Discrepancy } from '@airfield/domain/discrepancies/schemas';
import { toPoint } from '@airfield/domain/geometry/positions';
import { INSPECTION_STATUS_LABELS, type Inspection } from '@airfield/domain/inspections/schemas';
import { ROLE_LABELS } from '@airfield/domain/members/schemas';
import { getNotamStatus, NOTAM_STATUS_LABELS } from '@airfield/domain/notams/rules';
import type { Notam } from '@airfield/domain/notams/schemas';
import { PRIORITY_LABELS } from '@airfield/domain/records/priority';
import { INSPECTION_TYPE_LABELS } from '@airfield/domain/templates/schemas';
import type { Facts } from '@airfield/domain/text/facts';
import { formatYesNo, joinDetails } from '@airfield/domain/text/format';
import { formatWorkOrderNumber } from '@airfield/domain/workOrders/rules';
import {
  WORK_ORDER_STATUS_LABELS,
  type ReviewStep,
  type WorkOrder,
} from '@airfield/domain/workOrders/schemas';
import { formatGeometry, type FactContext } from './formatValues.ts';

// An inspection, and the records that follow from it.

export function describeInspection(inspection: Inspection, { getName, formatInstant }: FactContext): Facts {
  return {
    Title: inspection.name,
    Type: INSPECTION_TYPE_LABELS[inspection.inspectionType],
    'Part 139': formatYesNo(inspection.part139),
    Status: INSPECTION_STATUS_LABELS[inspection.status],
    Due: inspection.occurrenceDate && formatInstant(inspection.dueAt),
    Inspector: getName(inspection.inspectorId),
    Submitted: formatInstant(inspection.submittedAt),
    'Reviewed by': getName(inspection.reviewedBy),
    Reviewed: formatInstant(inspection.reviewedAt),
  };
}

export function describeDiscrepancy(discrepancy: Discrepancy, context: FactContext): Facts {
  const { getName, formatInstant } = context;
  const pin = getPin(discrepancy);
  return {
    Title: discrepancy.description,
    'Checklist item': discrepancy.fieldLabel,
    Location: discrepancy.locationName,
    Position: formatGeometry(pin && toPoint(pin), context),
    Severity: PRIORITY_LABELS[discrepancy.severity],
    Status: DISCREPANCY_STATUS_LABELS[discrepancy.status],
    'NOTAM required': formatYesNo(discrepancy.notamRequired),
    'Reported by': getName(discrepancy.createdBy),
    Reported: formatInstant(discrepancy.reportedAt),
    'Corrected by': getName(discrepancy.correctedBy),
    Corrected: formatInstant(discrepancy.correctedAt),
    'Corrective action': discrepancy.correctiveAction,
    'Dismissed by': getName(discrepancy.dismissedBy),
    Dismissed: formatInstant(discrepancy.dismissedAt),
    'Reason for dismissal': discrepancy.dismissalReason,
  };
}

export function formatSigner(
  { role, signedBy, signedAt }: ReviewStep,
  { getName, formatInstant }: FactContext,
): string {
  return joinDetails(ROLE_LABELS[role], getName(signedBy) ?? 'Not signed', formatInstant(signedAt));
}

export function describeWorkOrder(workOrder: WorkOrder, context: FactContext): Facts {
  const { getName, formatInstant } = context;
  return {
    Title: workOrder.title,
    'Work order': formatWorkOrderNumber(workOrder),
    Status: WORK_ORDER_STATUS_LABELS[workOrder.status],
    Location: workOrder.locationName,
    Raised: formatInstant(workOrder.createdAt),
    'Approved by': getName(workOrder.approvedBy),
    Assignee: getName(workOrder.assigneeId),
    Due: formatInstant(workOrder.dueAt),
    Closed: formatInstant(workOrder.closedAt),
    'Work done': workOrder.completionNote,
    'Sign-off': workOrder.reviewSteps.map((step) => formatSigner(step, context)).join('\n'),
  };
}

export function describeNotam(notam: Notam, { now, getName, formatInstant }: FactContext): Facts {
  return {
    Title: notam.text,
    Number: notam.number,
    Status: NOTAM_STATUS_LABELS[getNotamStatus(notam, now)],
    Starts: formatInstant(notam.startsAt),
    Ends: formatInstant(notam.endsAt),
    Surfaces: notam.surfaceNames.join(', '),
    'Closes them': notam.assetIds.length > 0 ? formatYesNo(notam.closesSurfaces) : null,
    'Recorded by': getName(notam.createdBy),
    Recorded: formatInstant(notam.createdAt),
    'Cancelled by': getName(notam.cancelledBy),
    Cancelled: formatInstant(notam.cancelledAt),
  };
}
