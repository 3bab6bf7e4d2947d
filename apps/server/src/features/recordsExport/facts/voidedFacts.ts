import { ENTITIES } from '@airfield/domain/records/entities';
import type { Facts } from '@airfield/domain/text/facts';
import { capitalizeText } from '@airfield/domain/text/format';
import type { VoidedRecord } from '../loadExportRecords.ts';
import type { FactContext } from './formatValues.ts';
import {
  describeDiscrepancy,
  describeInspection,
  describeNotam,
  describeWorkOrder,
} from './inspectionFacts.ts';
import { describeFodReport, describeHazard } from './safetyFacts.ts';

function describeSnapshot({ entity, snapshot }: VoidedRecord, context: FactContext): Facts {
  switch (entity) {
    case 'inspection':
      return describeInspection(snapshot, context);
    case 'discrepancy':
      return describeDiscrepancy(snapshot, context);
    case 'work_order':
      return describeWorkOrder(snapshot, context);
    case 'notam':
      return describeNotam(snapshot, context);
    case 'fod_report':
      return describeFodReport(snapshot, context);
    case 'hazard':
      return describeHazard(snapshot, context);
  }
}

export function describeVoidedRecord(record: VoidedRecord, context: FactContext): Facts {
  return {
    Record: capitalizeText(ENTITIES[record.entity].label),
    'Voided by': context.getName(record.voidedBy),
    Voided: context.formatInstant(record.voidedAt),
    'Reason for voiding': record.reason,
    ...describeSnapshot(record, context),
  };
}
