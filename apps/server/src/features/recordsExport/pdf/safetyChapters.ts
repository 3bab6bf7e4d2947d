import type { Media } from '@airfield/domain/media/schemas';
import type { Facts } from '@airfield/domain/text/facts';
import { joinDetails } from '@airfield/domain/text/format';
import { formatOccurrence } from '@airfield/domain/wildlife/format';
import type { WildlifeEvent } from '@airfield/domain/wildlife/schemas';
import type { Content } from 'pdfmake';
import { buildTable } from '../../../pdf/blocks.ts';
import type { FactContext } from '../facts/formatValues.ts';
import { describeFodReport, describeHazard, describeWildlifeEvent } from '../facts/safetyFacts.ts';
import { buildPhotos, buildRecord, type PdfContext } from './buildRecord.ts';

function buildRecordsWithPhotos<Item extends { media: Media[] }>(
  context: PdfContext,
  records: Item[],
  describeRecord: (record: Item, context: FactContext) => Facts,
): Promise<Content[]> {
  return Array.fromAsync(records, async (record) => [
    buildRecord(describeRecord(record, context)),
    await buildPhotos(context, record.media),
  ]);
}

function describePrintedEvent(event: WildlifeEvent, context: FactContext): Facts {
  return {
    ...describeWildlifeEvent(event, context),
    Occurred: formatOccurrence(event, context.airport.timezone),
    'Time of day': null,
  };
}

export function buildStrikes(context: PdfContext): Promise<Content[]> {
  const strikes = context.wildlifeEvents.filter(({ type }) => type === 'strike');
  return buildRecordsWithPhotos(context, strikes, describePrintedEvent);
}

/** A year has thousands of sightings, so each takes one row and no photos. */
export function buildSightings(context: PdfContext): Content[] {
  const rows = context.wildlifeEvents
    .filter(({ type }) => type === 'sighting')
    .map((sighting) => {
      const { Occurred: occurrence, Title: title, ...facts } = describePrintedEvent(sighting, context);
      const details = Object.entries(facts).map(([label, value]) => value && `${label}: ${value}`);
      return [occurrence ?? '', title ?? '', joinDetails(...details)];
    });
  if (rows.length === 0) return [];
  return [
    buildTable(
      [
        { label: 'When', width: '20%' },
        { label: 'What', width: '22%' },
        { label: 'Details', width: '58%' },
      ],
      rows,
    ),
  ];
}

export function buildFodReports(context: PdfContext): Promise<Content[]> {
  return buildRecordsWithPhotos(context, context.fodReports, describeFodReport);
}

export function buildHazards(context: PdfContext): Promise<Content[]> {
  return buildRecordsWithPhotos(context, context.hazards, describeHazard);
}
