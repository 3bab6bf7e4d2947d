import type { Answers } from '@airfield/domain/forms/schemas';
import { getStartedStatus } from '@airfield/domain/inspections/rules';
import type { Inspection } from '@airfield/domain/inspections/schemas';
import type { Template } from '@airfield/domain/templates/schemas';
import { compact } from 'es-toolkit/array';
import { useAccount } from '../../sync/accountContext.ts';
import { useRecordMutations } from '../../sync/useRecordMutations.ts';
import { inspectionCollection } from './queries.ts';

interface InspectionMutations {
  createInspection: (id: string, template: Template, assetId: string | null) => boolean;
  startOccurrence: (occurrence: Inspection) => boolean;
  /** `answers` holds every answer, not only the changed ones. */
  saveAnswers: (inspection: Inspection, answers: Answers) => boolean;
  submitInspection: (inspection: Inspection) => boolean;
  reviewInspection: (inspection: Inspection) => boolean;
}

export function useInspectionMutations(): InspectionMutations {
  const { user, mutationQueue } = useAccount();
  const { createRecord, updateRecord, performAction } = useRecordMutations(inspectionCollection);
  return {
    createInspection(id, { id: templateId, version, name, inspectionType, part139, fields }, assetId) {
      // A template with a queued change has no version number yet, and is sent first.
      const isTemplateQueued = mutationQueue.store
        .getState()
        .mutations.some(({ recordId }) => recordId === templateId);
      const performedAt = new Date().toISOString();
      return createRecord(
        { id, templateId, templateVersion: isTemplateQueued ? undefined : version, assetId, performedAt },
        {
          name,
          inspectionType,
          part139,
          fields,
          status: 'in_progress',
          inspectorId: user.id,
          dueAt: performedAt,
          scheduleId: null,
          occurrenceDate: null,
          assigneeIds: [],
          answers: {},
          submittedAt: null,
          receivedAt: null,
          reviewedBy: null,
          reviewedAt: null,
          discrepancyIds: [],
          media: [],
        },
        { label: 'Start inspection', confirmation: undefined, dependencyIds: compact([templateId, assetId]) },
      );
    },
    startOccurrence: (occurrence) =>
      performAction(occurrence, 'start', {
        label: 'Start inspection',
        body: { templateId: occurrence.templateId, templateVersion: occurrence.templateVersion },
        mayReplaceRecord: true,
        optimisticFields: { status: getStartedStatus(occurrence), inspectorId: user.id },
      }),
    saveAnswers: (inspection, answers) =>
      updateRecord(inspection, { answers }, { label: 'Answers', confirmation: undefined }),
    submitInspection: (inspection) =>
      performAction(inspection, 'submit', {
        label: 'Submit inspection',
        confirmation: 'Inspection submitted',
        optimisticFields: { status: 'submitted', submittedAt: new Date().toISOString() },
      }),
    reviewInspection: (inspection) =>
      performAction(inspection, 'review', {
        label: 'Mark reviewed',
        confirmation: 'Inspection reviewed',
        isAttestation: true,
        optimisticFields: { status: 'reviewed', reviewedBy: user.id, reviewedAt: new Date().toISOString() },
      }),
  };
}
