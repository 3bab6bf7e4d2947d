import { getAnchorPosition } from '@airfield/domain/geometry/positions';
import { getEventTitle } from '@airfield/domain/wildlife/format';
import { RECENT_DAY_COUNT, type WildlifeEvent } from '@airfield/domain/wildlife/schemas';
import { useMemo } from 'react';
import { useActiveRecords } from '../../sync/useActiveRecords.ts';
import { EVENT_APPEARANCES } from '../wildlife/eventAppearance.ts';
import { EventRow } from '../wildlife/EventRow.tsx';
import { wildlifeEventCollection } from '../wildlife/queries.ts';
import type { OpenItem } from './useOpenItems.tsx';

function buildWildlifeItems(event: WildlifeEvent): OpenItem[] {
  if (!event.geometry) return [];
  const { icon, tone } = EVENT_APPEARANCES[event.type];
  const summary = {
    heading: `Wildlife, last ${RECENT_DAY_COUNT} days`,
    row: <EventRow event={event} showsDay />,
  };
  return [
    {
      id: event.id,
      position: getAnchorPosition(event.geometry),
      icon,
      tone,
      label: getEventTitle(event),
      summary,
    },
  ];
}

/** Returns a marker for each located recent wildlife event. */
export function useWildlifeItems(): OpenItem[] {
  const events = useActiveRecords(wildlifeEventCollection).data;
  return useMemo(() => events?.flatMap(buildWildlifeItems) ?? [], [events]);
}
