import { formatAnswer } from '@airfield/domain/forms/formatAnswer';
import { joinDetails } from '@airfield/domain/text/format';
import { formatDateTime } from '@airfield/domain/time/format';
import {
  describeAssessmentTriggers,
  formatOccurrence,
  getEventLocationName,
  getEventTitle,
  listFactSections,
} from '@airfield/domain/wildlife/format';
import type { WildlifeEvent } from '@airfield/domain/wildlife/schemas';
import { mapValues } from 'es-toolkit/object';
import type { Content } from 'pdfmake';
import type { AirportContext } from '../../database/context.ts';
import { buildFacts, buildSection, buildTable, buildTitle, type PdfColumn } from '../../pdf/blocks.ts';
import { buildPhotoSection } from '../../pdf/buildPhotoSection.ts';
import { renderPdf } from '../../pdf/renderPdf.ts';
import { getAirport } from '../airports/queries.ts';
import type { MediaStore } from '../media/mediaStore.ts';
import { loadMemberNames } from '../members/loadMemberNames.ts';

const ANSWER_COLUMNS: PdfColumn[] = [
  { label: 'Question', width: '40%' },
  { label: 'Answer', width: '60%' },
];

function buildCustomAnswerSection({ customFields, custom }: WildlifeEvent): Content {
  if (customFields.length === 0) return [];
  const rows = customFields.map((field) => [field.label, formatAnswer(field, custom[field.key])]);
  return buildSection('More details', buildTable(ANSWER_COLUMNS, rows));
}

export async function renderEventPdf(
  context: AirportContext,
  mediaStore: MediaStore,
  event: WildlifeEvent,
): Promise<Buffer> {
  const { database, airportId, timezone, now } = context;
  const airport = await getAirport(database, airportId);
  const getMemberName = await loadMemberNames(context);

  const content = [
    buildTitle(
      getEventTitle(event),
      joinDetails(formatOccurrence(event, timezone), event.type === 'strike' && 'Fields of FAA Form 5200-7'),
    ),
    buildFacts({
      Location: getEventLocationName(event),
      'Reported by': getMemberName(event.createdBy),
      Recorded: formatDateTime(event.createdAt, timezone),
    }),
    event.assessmentTriggers.length > 0
      ? buildSection('Meets 14 CFR 139.337(b)', describeAssessmentTriggers(event.assessmentTriggers))
      : [],
    ...listFactSections(event, airport.currency).map(([heading, facts]) =>
      buildSection(heading, buildFacts(mapValues(facts, (value) => value || 'Not reported'))),
    ),
    buildCustomAnswerSection(event),
    event.remarks ? buildSection('Remarks', event.remarks) : [],
    await buildPhotoSection(mediaStore, 'Photos', event.media),
  ];
  return renderPdf({ title: `Wildlife ${event.type} report`, airport, createdAt: now, content });
}
