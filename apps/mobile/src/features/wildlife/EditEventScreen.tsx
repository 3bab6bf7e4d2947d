import type { ReactElement } from 'react';
import { RouteRecord } from '../records/RouteRecord.tsx';
import { SightingForm } from './form/SightingForm.tsx';
import { StrikeForm } from './form/StrikeForm.tsx';
import { wildlifeEventCollection } from './queries.ts';

export function EditEventScreen(): ReactElement {
  return (
    <RouteRecord collection={wildlifeEventCollection} permission="safety:write">
      {(event) => {
        const EventForm = event.type === 'strike' ? StrikeForm : SightingForm;
        return <EventForm initialFields={event} event={event} />;
      }}
    </RouteRecord>
  );
}
