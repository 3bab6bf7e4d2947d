import { formatAssetTitle } from '@airfield/domain/assets/assetTitle';
import type { TimelineEvent } from '@airfield/domain/audit/schemas';
import { ROLE_LABELS, SCOPE_LABELS } from '@airfield/domain/members/schemas';
import { PRIORITY_LABELS } from '@airfield/domain/records/priority';
import { formatMoney, joinDetails } from '@airfield/domain/text/format';
import { formatDateTime } from '@airfield/domain/time/format';
import { listSerials } from '@airfield/domain/warehouse/lots';
import { formatIssuedQuantity, getTotalCostCents } from '@airfield/domain/workOrders/costs';
import { formatWorkOrderNumber } from '@airfield/domain/workOrders/rules';
import { WORK_ORDER_STATUS_LABELS, type WorkOrder } from '@airfield/domain/workOrders/schemas';
import type { Content } from 'pdfmake';
import type { AirportContext } from '../../database/context.ts';
import { isAnyOf } from '../../database/expressions.ts';
import {
  buildFacts,
  buildSection,
  buildSignature,
  buildTable,
  buildTitle,
  type PdfColumn,
} from '../../pdf/blocks.ts';
import { buildPhotoSection } from '../../pdf/buildPhotoSection.ts';
import { renderPdf } from '../../pdf/renderPdf.ts';
import { getAirport } from '../airports/queries.ts';
import type { MediaStore } from '../media/mediaStore.ts';
import { loadMemberNames, type NameLookup } from '../members/loadMemberNames.ts';
import { listTimelineEvents } from './timeline.ts';

function buildCostSection(workOrder: WorkOrder, currency: string): Content {
  const partRows = workOrder.parts.map((part) => [
    [
      part.name,
      { text: joinDetails(part.sku, listSerials(part.issuedLots).join(', '), part.note), style: 'caption' },
    ],
    formatIssuedQuantity(part),
    formatMoney(part.costCents, currency),
  ]);
  const invoiceRows = workOrder.invoices.map((invoice) => [
    invoice.vendor,
    'Invoice',
    formatMoney(invoice.amountCents, invoice.currency),
  ]);
  if (partRows.length + invoiceRows.length === 0) return [];

  const totalRow = ['Total', '', formatMoney(getTotalCostCents(workOrder), currency)].map((text) => ({
    text,
    bold: true,
  }));
  const columns: PdfColumn[] = [
    { label: 'Item', width: '58%' },
    { label: 'Quantity', width: '22%' },
    { label: 'Cost', width: '20%', alignment: 'right' },
  ];
  return buildSection('Parts and invoices', buildTable(columns, [...partRows, ...invoiceRows, totalRow]));
}

function buildSignOffSection({ reviewSteps }: WorkOrder, getName: NameLookup, timezone: string): Content {
  const rows = reviewSteps.map(({ order, role, signedBy, signedAt, signature }) => [
    `${order}. ${ROLE_LABELS[role]}`,
    getName(signedBy) ?? 'Not signed',
    signedAt ? formatDateTime(signedAt, timezone) : '',
    signature ? buildSignature(signature) : '',
  ]);
  const columns = ['Step', 'Name', 'Signed', 'Signature'].map((label): PdfColumn => ({
    label,
    width: '25%',
  }));
  return { stack: [buildSection('Sign-off', buildTable(columns, rows))], unbreakable: true };
}

function buildTimelineSection(events: TimelineEvent[], timezone: string): Content {
  const rows = events.map(({ occurredAt, actorName, title, detail }) => [
    formatDateTime(occurredAt, timezone),
    actorName ?? 'Automatic',
    joinDetails(title, detail),
  ]);
  const columns: PdfColumn[] = [
    { label: 'When', width: '25%' },
    { label: 'Who', width: '25%' },
    { label: 'What', width: '50%' },
  ];
  return buildSection('Timeline', buildTable(columns, rows));
}

async function listAssetTitles(
  { database, airportId }: AirportContext,
  assetIds: string[],
): Promise<string[]> {
  const assets = await database
    .selectFrom('assets')
    .select(['name', 'attributes'])
    .where('airportId', '=', airportId)
    .where(isAnyOf('id', assetIds))
    .orderBy('name')
    .execute();
  return assets.map(formatAssetTitle);
}

export async function renderWorkOrderPdf(
  context: AirportContext,
  mediaStore: MediaStore,
  workOrder: WorkOrder,
): Promise<Buffer> {
  const { database, airportId, timezone, now } = context;
  const airport = await getAirport(database, airportId);
  const getName = await loadMemberNames(context);
  const number = formatWorkOrderNumber(workOrder);
  const formatInstant = (instant: string | null): string | null =>
    instant && formatDateTime(instant, timezone);
  const textsByHeading = {
    Assets: (await listAssetTitles(context, workOrder.assetIds)).join(', '),
    Description: workOrder.description,
    'Work done': workOrder.completionNote,
    'Reason for rejection': workOrder.rejectionReason,
  };

  const content = [
    buildTitle(
      workOrder.title,
      joinDetails(number, WORK_ORDER_STATUS_LABELS[workOrder.status], workOrder.part139 && 'Part 139'),
    ),
    buildFacts({
      Category: joinDetails(workOrder.category, SCOPE_LABELS[workOrder.scope]),
      Priority: PRIORITY_LABELS[workOrder.priority],
      Location: workOrder.locationName,
      Assignee: getName(workOrder.assigneeId),
      Raised: formatInstant(workOrder.createdAt),
      Due: formatInstant(workOrder.dueAt),
      Closed: formatInstant(workOrder.closedAt),
    }),
    ...Object.entries(textsByHeading).map(([heading, text]) => (text ? buildSection(heading, text) : [])),
    buildCostSection(workOrder, airport.currency),
    workOrder.status === 'rejected' ? [] : buildSignOffSection(workOrder, getName, timezone),
    await buildPhotoSection(mediaStore, 'Photos of the finding', workOrder.discrepancyMedia),
    await buildPhotoSection(mediaStore, 'Photos', workOrder.media),
    buildTimelineSection(await listTimelineEvents(context, workOrder), timezone),
  ];
  return renderPdf({ title: `Work order ${number}`, airport, createdAt: now, content });
}
