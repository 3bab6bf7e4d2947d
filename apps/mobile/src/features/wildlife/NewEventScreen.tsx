import {
  DEFAULT_EVENT_FIELDS,
  eventGeometrySchema,
  type WildlifeEventFields,
} from '@airfield/domain/wildlife/schemas';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useAccount } from '../../sync/accountContext.ts';
import { PermissionGuard } from '../records/PermissionGuard.tsx';
import { SightingForm } from './form/SightingForm.tsx';
import { StrikeForm } from './form/StrikeForm.tsx';

type RouteParameters = Partial<Record<'type' | 'species' | 'geometry' | 'mutationId', string>>;

/** A link may carry any text. */
function parseGeometry(text: string): WildlifeEventFields['geometry'] {
  try {
    return eventGeometrySchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

function buildInitialFields(isStrike: boolean, parameters: RouteParameters): WildlifeEventFields {
  return {
    ...DEFAULT_EVENT_FIELDS,
    ...(isStrike ? { type: 'strike' } : { type: 'sighting', count: 1 }),
    occurredAt: new Date().toISOString(),
    species: parameters.species || null,
    geometry: parameters.geometry ? parseGeometry(parameters.geometry) : null,
  };
}

export function NewEventScreen(): ReactElement {
  const parameters = useLocalSearchParams<RouteParameters>();
  const { mutationQueue } = useAccount();
  const [initialFields] = useState(() => {
    // The Sync screen opens a rejected report by `mutationId` alone.
    const mutation = mutationQueue.store.getState().mutations.find(({ id }) => id === parameters.mutationId);
    return buildInitialFields((mutation?.body?.type ?? parameters.type) === 'strike', parameters);
  });
  const EventForm = initialFields.type === 'strike' ? StrikeForm : SightingForm;

  return (
    <PermissionGuard title="Wildlife report" permission="safety:report">
      <EventForm initialFields={initialFields} />
    </PermissionGuard>
  );
}
