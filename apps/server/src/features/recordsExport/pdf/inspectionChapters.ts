import type { Discrepancy } from '@airfield/domain/discrepancies/schemas';
import type { Inspection } from '@airfield/domain/inspections/schemas';
import { formatNotamTitle } from '@airfield/domain/notams/rules';
import { joinDetails } from '@airfield/domain/text/format';
import { formatDate } from '@airfield/domain/time/format';
import type { WorkOrder } from '@airfield/domain/workOrders/schemas';
import type { Content } from 'pdfmake';
import { buildSignature } from '../../../pdf/blocks.ts';
import {
  describeDiscrepancy,
  describeInspection,
  describeNotam,
  describeWorkOrder,
  formatSigner,
} from '../facts/inspectionFacts.ts';
import { buildAnswers } from './buildAnswers.ts';
import { buildPhotos, buildRecord, type PdfContext } from './buildRecord.ts';

async function buildWorkOrder(workOrder: WorkOrder, context: PdfContext): Promise<Content> {
  const signatures = workOrder.reviewSteps.map((step): Content => ({
    columns: [
      { text: `Sign-off: ${formatSigner(step, context)}`, marginLeft: 6, marginTop: step.signature ? 12 : 0 },
      step.signature ? buildSignature(step.signature) : '',
    ],
    marginTop: 4,
    unbreakable: true,
  }));
  const facts = {
    ...describeWorkOrder(workOrder, context),
    Title: `Repair: ${workOrder.title}`,
    'Sign-off': null,
  };
  return [buildRecord(facts), signatures, await buildPhotos(context, workOrder.media)];
}

async function buildFinding(discrepancy: Discrepancy, context: PdfContext): Promise<Content> {
  const workOrder = context.workOrders.find(({ id }) => id === discrepancy.workOrderId);
  const notams = context.notams.filter(({ discrepancyId }) => discrepancyId === discrepancy.id);
  return [
    buildRecord({
      ...describeDiscrepancy(discrepancy, context),
      Title: `Finding: ${discrepancy.description}`,
      'Air carriers told by': notams.map(formatNotamTitle).join(', '),
    }),
    await buildPhotos(context, discrepancy.media),
    workOrder ? await buildWorkOrder(workOrder, context) : [],
  ];
}

async function buildInspection(inspection: Inspection, context: PdfContext): Promise<Content[]> {
  const { id, name, submittedAt, dueAt } = inspection;
  const findings = context.discrepancies.filter(({ inspectionId }) => inspectionId === id);
  const title = joinDetails(formatDate(submittedAt ?? dueAt, context.airport.timezone), name);
  return [
    buildRecord({ ...describeInspection(inspection, context), Title: title }, 'inspectionTitle'),
    await buildAnswers(inspection, context),
    await Array.fromAsync(findings, (finding) => buildFinding(finding, context)),
  ];
}

/** An inspection with answers starts a page, so that one day's record can be printed alone. */
export function buildInspections(context: PdfContext): Promise<Content[]> {
  return Array.fromAsync(context.inspections, async (inspection, index): Promise<Content> => ({
    stack: await buildInspection(inspection, context),
    pageBreak: index > 0 && inspection.inspectorId ? 'before' : undefined,
  }));
}

/** The findings and Part 139 work orders that belong to none of the period's inspections. */
export async function buildOtherFindings(context: PdfContext): Promise<Content[]> {
  const inspectionIds = new Set<string | null>(context.inspections.map(({ id }) => id));
  const linkedWorkOrderIds = new Set(context.discrepancies.map(({ workOrderId }) => workOrderId));
  const findings = context.discrepancies.filter(({ inspectionId }) => !inspectionIds.has(inspectionId));
  const workOrders = context.workOrders.filter(({ id }) => !linkedWorkOrderIds.has(id));
  return [
    ...(await Array.fromAsync(findings, (finding) => buildFinding(finding, context))),
    ...(await Array.fromAsync(workOrders, (workOrder) => buildWorkOrder(workOrder, context))),
  ];
}

export function buildNotamLog(context: PdfContext): Content[] {
  return context.notams.map((notam) => {
    const finding = context.discrepancies.find(({ id }) => id === notam.discrepancyId);
    return buildRecord({ ...describeNotam(notam, context), Finding: finding?.description ?? null });
  });
}
