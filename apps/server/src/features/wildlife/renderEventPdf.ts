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
import type { AirportContext } from '../../database/context.ts';
import { buildFacts, buildSection, buildTitle } from '../../pdf/blocks.ts';
import { buildPhotoSection } from '../../pdf/buildPhotoSection.ts';
import { renderPdf } from '../../pdf/renderPdf.ts';
import { getAirport } from '../airports/queries.ts';
import type { MediaStore } from '../media/mediaStore.ts';
import { loadMemberNames } from '../members/loadMemberNames.ts';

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
    event.remarks ? buildSection('Remarks', event.remarks) : [],
    await buildPhotoSection(mediaStore, 'Photos', event.media),
  ];
  return renderPdf({ title: `Wildlife ${event.type} report`, airport, createdAt: now, content });
}
