import { mediaFilesSchema, type MediaFile } from '@airfield/domain/media/schemas';
import { longTextSchema } from '@airfield/domain/records/schemas';
import { getEventTitle } from '@airfield/domain/wildlife/format';
import { FUTURE_EVENT_MESSAGE, isInFuture } from '@airfield/domain/wildlife/rules';
import {
  wildlifeEventFieldsSchema,
  type WildlifeEvent,
  type WildlifeEventFields,
} from '@airfield/domain/wildlife/schemas';
import { useEffect } from 'react';
import type { Control } from 'react-hook-form';
import { useDraftForm } from '../../../sync/useDraftForm.ts';
import { goBack } from '../../../ui/navigation.ts';
import { useAddComment } from '../../comments/mutations.ts';
import {
  useCustomFields,
  type CustomFieldsForm,
  type CustomFormValues,
} from '../../customFields/useCustomFields.ts';
import { useEnqueueUploads } from '../../media/mutations.ts';
import { useWildlifeMutations } from '../mutations.ts';

export type EventFormValues = WildlifeEventFields &
  CustomFormValues & { files: MediaFile[]; comment: string };
export interface ControlProps {
  control: Control<EventFormValues, unknown, EventFormValues>;
}

export interface EventFormProps {
  initialFields: WildlifeEventFields;
  /** The event that the form edits. */
  event?: WildlifeEvent;
}

interface EventForm extends ControlProps {
  customFields: CustomFieldsForm;
  addPhoto: (photo: MediaFile) => void;
  screenProps: { onSubmit: () => void; onDiscardDraft?: () => void };
}

const { shape } = wildlifeEventFieldsSchema;
const eventFormSchema = wildlifeEventFieldsSchema.extend({
  occurredAt: shape.occurredAt.refine(
    (instant) => !isInFuture(instant, new Date().toISOString()),
    FUTURE_EVENT_MESSAGE,
  ),
  files: mediaFilesSchema,
  comment: longTextSchema,
});

export function useEventForm({ initialFields, event }: EventFormProps): EventForm {
  const customFields = useCustomFields('wildlife', event);
  const { createEvent, editEvent } = useWildlifeMutations();
  const enqueueUploads = useEnqueueUploads();
  const addComment = useAddComment();
  const isSpeciesRequired = !event && initialFields.type === 'sighting';

  const { control, recordId, baseRecord, discardDraft, submitWith, getValues, setValue } = useDraftForm<
    EventFormValues,
    WildlifeEvent
  >({
    draftKey: `wildlife_event:${event?.id ?? `${initialFields.type}:${initialFields.species}`}`,
    schema: eventFormSchema.extend({
      ...customFields.shape,
      species: shape.species.refine((species) => species !== null || !isSpeciesRequired, 'Choose a species.'),
    }),
    defaultValues: { ...initialFields, ...customFields.defaultValues, files: [], comment: '' },
    record: event,
  });

  // A shape drawn on the map joins the draft at once, so that closing the form does not lose it.
  const drawnGeometry = event ? null : initialFields.geometry;
  useEffect(() => {
    if (drawnGeometry) setValue('geometry', drawnGeometry);
  }, [drawnGeometry, setValue]);

  function saveEvent({ files, customFiles, comment, ...values }: EventFormValues): boolean {
    const target = { entity: 'wildlife_event', recordId, recordTitle: getEventTitle(values) } as const;
    const isSaved = baseRecord
      ? editEvent(baseRecord, values)
      : createEvent(recordId, { ...values, customFields: customFields.fields });
    return (
      isSaved &&
      enqueueUploads(target, [...files, ...customFiles]) &&
      (!comment || addComment(target, comment))
    );
  }

  return {
    control,
    customFields,
    addPhoto: (photo) => setValue('files', [...getValues('files'), photo]),
    screenProps: { onSubmit: submitWith(saveEvent, goBack), onDiscardDraft: discardDraft },
  };
}
