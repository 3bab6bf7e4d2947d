import { splitIntoSections } from '@airfield/domain/forms/sections';
import type { Inspection } from '@airfield/domain/inspections/schemas';
import type { Facts } from '@airfield/domain/text/facts';
import { toAirportTime } from '@airfield/domain/time/airportTime';
import { stringify } from 'csv-stringify/sync';
import { uniq } from 'es-toolkit/array';
import { strToU8, zipSync } from 'fflate';
import { COVERAGE_LABELS, listCoverageDays } from './coverage.ts';
import { formatExportedAnswer, type FactContext } from './facts/formatValues.ts';
import {
  describeDiscrepancy,
  describeInspection,
  describeNotam,
  describeWorkOrder,
} from './facts/inspectionFacts.ts';
import { describeFodReport, describeHazard, describeWildlifeEvent } from './facts/safetyFacts.ts';
import { describeVoidedRecord } from './facts/voidedFacts.ts';
import type { ExportRecords } from './loadExportRecords.ts';

function toCsv(rows: Facts[]): Uint8Array {
  const columns = uniq(rows.flatMap(Object.keys));
  const lines = [columns, ...rows.map((row) => columns.map((column) => row[column]))];
  // Excel reads UTF-8 only after a byte order mark.
  return strToU8(stringify(lines, { bom: true, escape_formulas: true }));
}

function listAnswerRows(
  { id, name, submittedAt, fields, answers }: Inspection,
  context: FactContext,
): Facts[] {
  const submissionTime = context.formatInstant(submittedAt);
  return splitIntoSections(fields).flatMap((section) =>
    section.questions.map((field) => ({
      Inspection: name,
      Submitted: submissionTime,
      Section: section.title,
      Question: field.label,
      Answer: formatExportedAnswer(field, answers[field.key], context),
      'Inspection ID': id,
    })),
  );
}

/** Returns a ZIP archive with one CSV file for each kind of record in the period. ID columns join the files. */
export function buildCsvArchive(records: ExportRecords): Uint8Array {
  const context: FactContext = {
    ...records,
    formatInstant: (instant) =>
      instant && toAirportTime(instant, records.airport.timezone).toFormat('yyyy-MM-dd HH:mm'),
  };
  const voidedInspections = records.voidedRecords.flatMap(({ entity, snapshot }) =>
    entity === 'inspection' ? snapshot : [],
  );

  const rowsByFileName: Record<string, Facts[]> = {
    'daily-coverage.csv': listCoverageDays(records).map(({ date, coverage }) => ({
      Date: date,
      'Daily inspection': COVERAGE_LABELS[coverage],
    })),
    'inspections.csv': records.inspections.map((inspection) => ({
      ...describeInspection(inspection, context),
      'Inspection ID': inspection.id,
    })),
    'answers.csv': records.inspections
      .filter((inspection) => inspection.inspectorId)
      .flatMap((inspection) => listAnswerRows(inspection, context)),
    'findings.csv': records.discrepancies.map((discrepancy) => ({
      ...describeDiscrepancy(discrepancy, context),
      'Finding ID': discrepancy.id,
      'Inspection ID': discrepancy.inspectionId,
    })),
    'work-orders.csv': records.workOrders.map((workOrder) => ({
      ...describeWorkOrder(workOrder, context),
      'Finding ID': workOrder.discrepancyId,
    })),
    'notams.csv': records.notams.map((notam) => ({
      ...describeNotam(notam, context),
      'Finding ID': notam.discrepancyId,
    })),
    'wildlife.csv': records.wildlifeEvents.map((event) => describeWildlifeEvent(event, context)),
    'fod.csv': records.fodReports.map((report) => describeFodReport(report, context)),
    'hazards.csv': records.hazards.map((hazard) => describeHazard(hazard, context)),
    'voided-records.csv': records.voidedRecords.map((record) => ({
      ...describeVoidedRecord(record, context),
      'Record ID': record.snapshot.id,
    })),
    'voided-answers.csv': voidedInspections.flatMap((inspection) => listAnswerRows(inspection, context)),
  };
  const files = Object.entries(rowsByFileName).filter(([, rows]) => rows.length > 0);
  return zipSync(Object.fromEntries(files.map(([fileName, rows]) => [fileName, toCsv(rows)])));
}
