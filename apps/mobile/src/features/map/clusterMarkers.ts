import { getBoundsAround, hasOverlap } from '@airfield/domain/geometry/bounds';
import type { Pixel } from '@airfield/domain/geometry/mercator';
import type { Tone } from '../../ui/theme.ts';
import type { MapMarker } from './overlays.ts';
import { getVisibleBounds, toScreenPixel, type Viewport } from './viewport.ts';

const CLUSTER_RADIUS_PIXELS = 42;
const OFFSCREEN_MARGIN_PIXELS = 120;
const TONES_BY_URGENCY: Tone[] = ['danger', 'warning', 'review', 'primary', 'success', 'neutral'];

export interface MarkerCluster {
  /** The selected or else the most urgent marker, which gives the cluster its position and color. */
  lead: MapMarker;
  pixel: Pixel;
  markers: MapMarker[];
}

function getRank(marker: MapMarker): number {
  return marker.isSelected ? -1 : TONES_BY_URGENCY.indexOf(marker.tone);
}

/** Groups the markers in view so that none overlap. The screen's size therefore limits the number of views. */
export function clusterMarkers(markers: MapMarker[], viewport: Viewport): MarkerCluster[] {
  const visibleBounds = getVisibleBounds(viewport, OFFSCREEN_MARGIN_PIXELS);
  const visibleMarkers = markers
    .filter((marker) => hasOverlap(getBoundsAround(marker.position, 0), visibleBounds))
    .sort((first, second) => getRank(first) - getRank(second));

  const clusters: MarkerCluster[] = [];
  for (const marker of visibleMarkers) {
    const [x, y] = toScreenPixel(marker.position, viewport);
    const cluster = clusters.find(
      ({ pixel }) => Math.hypot(pixel[0] - x, pixel[1] - y) < CLUSTER_RADIUS_PIXELS,
    );
    if (cluster) cluster.markers.push(marker);
    else clusters.push({ lead: marker, pixel: [x, y], markers: [marker] });
  }
  return clusters;
}
