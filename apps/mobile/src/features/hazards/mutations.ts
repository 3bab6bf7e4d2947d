import type { CustomAnswers } from '@airfield/domain/customFields/schemas';
import { getRiskLevel, getRiskScore, needsEscalation } from '@airfield/domain/hazards/risk';
import { getActiveStatus } from '@airfield/domain/hazards/rules';
import type {
  ActionFields,
  CorrectiveAction,
  Hazard,
  HazardFields,
  NewAssessment,
} from '@airfield/domain/hazards/schemas';
import { useMembership } from '../../sync/airportContext.ts';
import { useRecordMutations } from '../../sync/useRecordMutations.ts';
import { useLocator } from '../map/useLocator.ts';
import { hazardCollection } from './queries.ts';

interface HazardEdits {
  createHazard: (id: string, fields: HazardFields & CustomAnswers) => boolean;
  editHazard: (hazard: Hazard, fields: HazardFields) => boolean;
}

export function useHazardEdits(): HazardEdits {
  const { userId } = useMembership();
  const { getLocationName } = useLocator();
  const { createRecord, updateRecord } = useRecordMutations(hazardCollection);

  return {
    createHazard(id, { customFields, ...fields }) {
      const { likelihood, severity, location } = fields;
      return createRecord(
        { id, ...fields },
        {
          status: 'open',
          closedAt: null,
          riskScore: getRiskScore(fields),
          riskLevel: getRiskLevel(fields),
          locationName: location && getLocationName(location.coordinates),
          assessments: [{ likelihood, severity, assessedBy: userId, assessedAt: new Date().toISOString() }],
          customFields,
          correctiveActions: [],
          comments: [],
          media: [],
        },
        { isUrgent: needsEscalation(fields), confirmation: 'Hazard reported' },
      );
    },

    editHazard: updateRecord,
  };
}

interface HazardMutations {
  assessHazard: (assessment: NewAssessment) => boolean;
  saveAction: (id: string, fields: ActionFields) => boolean;
  setActionDone: (action: CorrectiveAction, done: boolean) => boolean;
  removeAction: (id: string) => boolean;
  closeHazard: () => boolean;
  reopenHazard: () => boolean;
}

function buildActionFields(correctiveActions: CorrectiveAction[]): Partial<Hazard> {
  return { correctiveActions, status: getActiveStatus(correctiveActions) };
}

export function useHazardMutations(hazard: Hazard): HazardMutations {
  const { userId } = useMembership();
  const { performAction } = useRecordMutations(hazardCollection);
  const actions = hazard.correctiveActions;

  function changeAction(id: string, changes: Partial<CorrectiveAction>): CorrectiveAction[] {
    return actions.map((action) => (action.id === id ? { ...action, ...changes } : action));
  }

  return {
    assessHazard: (body) =>
      performAction(hazard, 'assess', {
        label: 'Reassess risk',
        confirmation: 'Risk reassessed',
        isUrgent: needsEscalation(body) && !needsEscalation(hazard),
        body,
        optimisticFields: {
          likelihood: body.likelihood,
          severity: body.severity,
          assessments: [
            ...hazard.assessments,
            { ...body, assessedBy: userId, assessedAt: new Date().toISOString() },
          ],
        },
      }),
    saveAction(id, fields) {
      const isNew = actions.every((action) => action.id !== id);
      return performAction(hazard, 'save-action', {
        label: 'Save corrective action',
        confirmation: 'Action saved',
        body: { id, ...fields },
        optimisticFields: buildActionFields(
          isNew ? [...actions, { id, ...fields, done: false, doneAt: null }] : changeAction(id, fields),
        ),
      });
    },
    setActionDone: ({ id }, done) =>
      performAction(hazard, 'complete-action', {
        label: done ? 'Complete corrective action' : 'Reopen corrective action',
        confirmation: done ? 'Action done' : 'Action reopened',
        body: { id, done },
        optimisticFields: buildActionFields(
          changeAction(id, { done, doneAt: done ? new Date().toISOString() : null }),
        ),
      }),
    removeAction: (id) =>
      performAction(hazard, 'remove-action', {
        label: 'Remove corrective action',
        confirmation: 'Action removed',
        body: { id },
        optimisticFields: buildActionFields(actions.filter((action) => action.id !== id)),
      }),
    closeHazard: () =>
      performAction(hazard, 'close', {
        label: 'Close hazard',
        confirmation: 'Hazard closed',
        optimisticFields: { status: 'closed' },
      }),
    reopenHazard: () =>
      performAction(hazard, 'reopen', {
        label: 'Reopen hazard',
        confirmation: 'Hazard reopened',
        optimisticFields: buildActionFields(actions),
      }),
  };
}
