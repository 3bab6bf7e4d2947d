import { getAnchorPosition } from '@airfield/domain/geometry/positions';
import { joinDetails } from '@airfield/domain/text/format';
import { formatOccurrence, getEventTitle } from '@airfield/domain/wildlife/format';
import type { WildlifeEvent } from '@airfield/domain/wildlife/schemas';
import type { MapMarker, MapShape } from '../../map/overlays.ts';
import { EVENT_APPEARANCES } from '../eventAppearance.ts';

/** Gives each located event a marker, and a shape too if it is a path or a zone. */
export function buildEventOverlays(
  events: WildlifeEvent[],
  timezone: string,
  onPress?: (eventId: string) => void,
): { markers: MapMarker[]; shapes: MapShape[] } {
  const markers: MapMarker[] = [];
  const shapes: MapShape[] = [];
  for (const event of events) {
    const { id, geometry } = event;
    if (!geometry) continue;

    const { icon, tone } = EVENT_APPEARANCES[event.type];
    const label = joinDetails(getEventTitle(event), formatOccurrence(event, timezone));
    markers.push({
      id,
      position: getAnchorPosition(geometry),
      icon,
      tone,
      label,
      onPress: onPress && (() => onPress(id)),
    });
    if (geometry.type !== 'Point') shapes.push({ geometry, tone });
  }
  return { markers, shapes };
}
