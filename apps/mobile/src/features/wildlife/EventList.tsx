import { capitalizeText } from '@airfield/domain/text/format';
import { formatDay } from '@airfield/domain/time/format';
import type { WildlifeFilters } from '@airfield/domain/wildlife/schemas';
import type { ReactElement, ReactNode } from 'react';
import { useAirportClock } from '../../sync/airportContext.ts';
import { RecordList } from '../../ui/RecordList.tsx';
import { EventRow } from './EventRow.tsx';
import { useWildlifeEvents } from './queries.ts';

interface EventListProps {
  filters: WildlifeFilters;
  header?: ReactNode;
  empty: ReactElement;
}

export function EventList({ filters, ...listProps }: EventListProps): ReactElement {
  const clock = useAirportClock();
  return (
    <RecordList
      {...listProps}
      state={useWildlifeEvents(filters)}
      renderRow={(event) => <EventRow event={event} />}
      getSectionTitle={(event) => capitalizeText(formatDay(event.occurredAt, clock))}
    />
  );
}
