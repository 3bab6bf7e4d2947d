import {
  DETECTION_METHOD_LABELS,
  FOD_TYPE_LABELS,
  SURFACE_LABELS,
  type FodReport,
} from '@airfield/domain/fod/schemas';
import { describeRisk, toRisk } from '@airfield/domain/hazards/risk';
import {
  HAZARD_STATUS_LABELS,
  type CorrectiveAction,
  type Hazard,
  type RiskAssessment,
} from '@airfield/domain/hazards/schemas';
import type { Facts } from '@airfield/domain/text/facts';
import { capitalizeText, joinDetails } from '@airfield/domain/text/format';
import {
  describeAssessmentTriggers,
  getEventLocationName,
  getEventTitle,
  listFactSections,
} from '@airfield/domain/wildlife/format';
import type { WildlifeEvent } from '@airfield/domain/wildlife/schemas';
import { formatCustomAnswers, formatGeometry, type FactContext } from './formatValues.ts';

export function describeWildlifeEvent(event: WildlifeEvent, context: FactContext): Facts {
  const sections = listFactSections(event, context.airport.currency);
  return {
    Title: getEventTitle(event),
    Occurred: context.formatInstant(event.occurredAt),
    'Time of day': event.isTimeKnown ? null : 'Not known',
    Location: getEventLocationName(event),
    Position: formatGeometry(event.geometry, context),
    'Reported by': context.getName(event.createdBy),
    ...Object.fromEntries(sections.flatMap(([, facts]) => Object.entries(facts))),
    '14 CFR 139.337(b)':
      event.assessmentTriggers.length > 0 ? describeAssessmentTriggers(event.assessmentTriggers) : null,
    Remarks: event.remarks,
    'Custom fields': formatCustomAnswers(event, context),
  };
}

export function describeFodReport(report: FodReport, context: FactContext): Facts {
  return {
    Title: report.item,
    Found: context.formatInstant(report.foundAt),
    Removed: context.formatInstant(report.removedAt),
    Location: report.locationName,
    Position: formatGeometry(report.location, context),
    Surface: SURFACE_LABELS[report.surface],
    Type: report.type && FOD_TYPE_LABELS[report.type],
    'Detected by': report.detectionMethod && DETECTION_METHOD_LABELS[report.detectionMethod],
    Size: report.size,
    Color: report.color,
    'Likely source': report.likelySource,
    Weather: report.weather,
    'Found by': report.finderName,
    'Reported by': context.getName(report.createdBy),
    'Custom fields': formatCustomAnswers(report, context),
  };
}

function formatAssessment(assessment: RiskAssessment, { getName, formatInstant }: FactContext): string {
  const residualRisk = toRisk(assessment.residualLikelihood, assessment.residualSeverity);
  return joinDetails(
    formatInstant(assessment.assessedAt),
    getName(assessment.assessedBy),
    describeRisk(assessment),
    residualRisk && `after mitigation ${describeRisk(residualRisk)}`,
    assessment.note,
  );
}

function formatAction(action: CorrectiveAction, { getName, formatInstant }: FactContext): string {
  return joinDetails(
    action.description,
    getName(action.ownerId),
    `due ${formatInstant(action.dueAt)}`,
    action.doneAt ? `done ${formatInstant(action.doneAt)}` : 'not done',
  );
}

export function describeHazard(hazard: Hazard, context: FactContext): Facts {
  return {
    Title: hazard.title,
    Status: HAZARD_STATUS_LABELS[hazard.status],
    Risk: `${capitalizeText(hazard.riskLevel)}, score ${hazard.riskScore}`,
    Location: hazard.locationName,
    Position: formatGeometry(hazard.location, context),
    'Reported by': context.getName(hazard.createdBy),
    Reported: context.formatInstant(hazard.createdAt),
    Closed: context.formatInstant(hazard.closedAt),
    Description: hazard.description,
    Assessments: hazard.assessments.map((assessment) => formatAssessment(assessment, context)).join('\n'),
    'Corrective actions': hazard.correctiveActions.map((action) => formatAction(action, context)).join('\n'),
    'Custom fields': formatCustomAnswers(hazard, context),
  };
}
