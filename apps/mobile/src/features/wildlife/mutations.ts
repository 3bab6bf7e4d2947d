import type { CustomAnswers } from '@airfield/domain/customFields/schemas';
import { getAnchorPosition } from '@airfield/domain/geometry/positions';
import { listAssessmentTriggers } from '@airfield/domain/wildlife/rules';
import {
  DEFAULT_EVENT_FIELDS,
  type WildlifeEvent,
  type WildlifeEventFields,
} from '@airfield/domain/wildlife/schemas';
import { getChangedFields } from '../../sync/fields.ts';
import { useRecordMutations } from '../../sync/useRecordMutations.ts';
import { useLocator } from '../map/useLocator.ts';
import { wildlifeEventCollection } from './queries.ts';

interface WildlifeMutations {
  createEvent: (id: string, fields: WildlifeEventFields & CustomAnswers) => boolean;
  editEvent: (event: WildlifeEvent, fields: Partial<WildlifeEventFields>) => boolean;
}

export function useWildlifeMutations(): WildlifeMutations {
  const { createRecord, updateRecord } = useRecordMutations(wildlifeEventCollection);
  const { getLocationName } = useLocator();

  return {
    createEvent: (id, { customFields, ...fields }) =>
      createRecord(
        { id, ...getChangedFields(DEFAULT_EVENT_FIELDS, fields) },
        {
          ...fields,
          customFields,
          speciesCode: null,
          locationName: fields.geometry && getLocationName(getAnchorPosition(fields.geometry)),
          assessmentTriggers: listAssessmentTriggers(fields),
          comments: [],
          media: [],
        },
        fields.type === 'strike'
          ? { label: 'Report strike', confirmation: 'Strike reported', isUrgent: true }
          : { label: 'Log sighting', confirmation: 'Sighting logged' },
      ),
    editEvent: (event, fields) =>
      updateRecord(event, fields, {
        isUrgent:
          event.assessmentTriggers.length === 0 && listAssessmentTriggers({ ...event, ...fields }).length > 0,
      }),
  };
}
