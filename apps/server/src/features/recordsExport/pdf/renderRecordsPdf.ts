import { formatExportPeriod } from '@airfield/domain/recordsExport/rules';
import { formatNumber, joinDetails } from '@airfield/domain/text/format';
import { formatDateTime } from '@airfield/domain/time/format';
import type { Content } from 'pdfmake';
import { buildFacts } from '../../../pdf/blocks.ts';
import { renderPdf } from '../../../pdf/renderPdf.ts';
import type { MediaStore } from '../../media/mediaStore.ts';
import { describeVoidedRecord } from '../facts/voidedFacts.ts';
import type { ExportRecords } from '../loadExportRecords.ts';
import { buildAnswers } from './buildAnswers.ts';
import { buildCalendar, describeMissingDays } from './buildCalendar.ts';
import { buildPhotos, buildRecord, type PdfContext } from './buildRecord.ts';
import { buildInspections, buildNotamLog, buildOtherFindings } from './inspectionChapters.ts';
import { buildFodReports, buildHazards, buildSightings, buildStrikes } from './safetyChapters.ts';

const DOCUMENT_TITLE = 'Part 139 records';
const RECORD_FONT_SIZE = 8.5;

interface Chapter {
  title: string;
  subtitle: string;
  buildContent: (context: PdfContext) => Content[] | Promise<Content[]>;
}

function buildVoidedRecords(context: PdfContext): Promise<Content[]> {
  return Array.fromAsync(context.voidedRecords, async (record) => {
    const facts = buildRecord(describeVoidedRecord(record, context));
    if (record.entity === 'notam') return facts;
    if (record.entity === 'inspection') return [facts, await buildAnswers(record.snapshot, context)];
    return [facts, await buildPhotos(context, record.snapshot.media)];
  });
}

const CHAPTERS: Chapter[] = [
  { title: 'Daily coverage', subtitle: '14 CFR 139.327(a)', buildContent: buildCalendar },
  { title: 'Inspections', subtitle: '14 CFR 139.327(c)', buildContent: buildInspections },
  {
    title: 'Other findings and repairs',
    subtitle: 'Not from an inspection of this period',
    buildContent: buildOtherFindings,
  },
  { title: 'NOTAM log', subtitle: '14 CFR 139.339', buildContent: buildNotamLog },
  { title: 'Wildlife strikes', subtitle: '14 CFR 139.337', buildContent: buildStrikes },
  { title: 'Wildlife sightings', subtitle: '14 CFR 139.337', buildContent: buildSightings },
  { title: 'Foreign object debris', subtitle: 'AC 150/5210-24A', buildContent: buildFodReports },
  { title: 'Hazards', subtitle: 'Open at any time in this period', buildContent: buildHazards },
  { title: 'Voided records', subtitle: 'As they were when voided', buildContent: buildVoidedRecords },
];

/** A chapter with records starts a page. An empty one follows the previous chapter. */
async function buildChapter(
  { title, subtitle, buildContent }: Chapter,
  context: PdfContext,
): Promise<Content> {
  const content = await buildContent(context);
  if (content.length === 0)
    return [{ text: title, style: 'heading', tocItem: true }, { text: 'None in this period.' }];
  return [
    { text: title, style: 'title', tocItem: true, pageBreak: 'before' },
    { text: subtitle, style: 'subtitle' },
    { stack: content, fontSize: RECORD_FONT_SIZE },
  ];
}

function buildCover(context: PdfContext): Content {
  const { airport, period, inspections, discrepancies } = context;
  return [
    { text: DOCUMENT_TITLE, style: 'title', fontSize: 30, marginTop: 60 },
    { text: joinDetails(airport.name, airport.icao), style: 'subtitle', fontSize: 14, marginBottom: 24 },
    buildFacts({
      Period: formatExportPeriod(period),
      'Exported by': context.requesterName,
      Exported: context.formatInstant(context.now),
      'Inspections submitted': formatNumber(inspections.filter(({ submittedAt }) => submittedAt).length),
      Findings: formatNumber(discrepancies.length),
      'Findings corrected': formatNumber(discrepancies.filter(({ correctedAt }) => correctedAt).length),
      NOTAMs: formatNumber(context.notams.length),
      'Wildlife reports': formatNumber(context.wildlifeEvents.length),
      'FOD reports': formatNumber(context.fodReports.length),
      Hazards: formatNumber(context.hazards.length),
      'Voided records': formatNumber(context.voidedRecords.length),
    }),
    { stack: [describeMissingDays(context)], margin: [0, 16] },
    { toc: { title: { text: 'Contents', style: 'heading' }, textMargin: [0, 3, 0, 0] } },
  ];
}

export async function renderRecordsPdf(records: ExportRecords, mediaStore: MediaStore): Promise<Buffer> {
  const { airport, period, now } = records;
  const context: PdfContext = {
    ...records,
    mediaStore,
    formatInstant: (instant) => instant && formatDateTime(instant, airport.timezone),
  };
  const chapters = await Array.fromAsync(CHAPTERS, (chapter) => buildChapter(chapter, context));
  return renderPdf({
    title: joinDetails(DOCUMENT_TITLE, formatExportPeriod(period)),
    airport,
    createdAt: now,
    content: [buildCover(context), ...chapters],
  });
}
