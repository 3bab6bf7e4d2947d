import { getRatingLabel } from '@airfield/domain/hazards/risk';
import { ACTIVE_HAZARD_STATUSES, HAZARD_STATUS_LABELS, type Hazard } from '@airfield/domain/hazards/schemas';
import { selectByStatus, type Collection } from '../../sync/collection.ts';

export const hazardCollection: Collection<Hazard> = {
  entity: 'hazard',
  permission: 'airport:read',
  activeSet: selectByStatus(ACTIVE_HAZARD_STATUSES),
  getTitle: (hazard) => hazard.title,
  hasForm: true,
  fields: {
    title: { label: 'Title' },
    description: { label: 'Description' },
    location: { label: 'Location' },
    likelihood: { label: 'Likelihood', format: (rating) => getRatingLabel('likelihood', Number(rating)) },
    severity: { label: 'Severity', format: (rating) => getRatingLabel('severity', Number(rating)) },
    status: { label: 'Status', format: HAZARD_STATUS_LABELS },
    correctiveActions: { label: 'Corrective actions' },
    note: { label: 'Reasoning' },
    ownerId: { label: 'Owner', format: 'member' },
    dueAt: { label: 'Due', format: 'dateTime' },
  },
};
