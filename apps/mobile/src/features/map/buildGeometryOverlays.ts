import type { Geometry } from '@airfield/domain/geometry/schemas';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { MapMarker, MapOverlays } from './overlays.ts';

/** Shows a point as a marker, and a line or zone as a shape. */
export function buildGeometryOverlays(
  geometry: Geometry,
  {
    label,
    icon = MapPin,
    tone = 'primary',
  }: Pick<MapMarker, 'label'> & Partial<Pick<MapMarker, 'icon' | 'tone'>>,
): Required<Pick<MapOverlays, 'markers' | 'shapes'>> {
  return geometry.type === 'Point'
    ? {
        markers: [{ id: 'subject', position: geometry.coordinates, icon, tone, label, isSelected: true }],
        shapes: [],
      }
    : { markers: [], shapes: [{ geometry, tone }] };
}
