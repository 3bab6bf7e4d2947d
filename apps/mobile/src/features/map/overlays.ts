import type { Geometry, Position } from '@airfield/domain/geometry/schemas';
import type { IconComponent } from '../../ui/Icon.tsx';
import type { Tone } from '../../ui/theme.ts';

/** Markers that would overlap are shown as one count. */
export interface MapMarker {
  id: string;
  position: Position;
  icon: IconComponent;
  tone: Tone;
  /** For screen readers, and for choosing among markers at one position. */
  label: string;
  isSelected?: boolean;
  onPress?: () => void;
}

/** A line, a zone, or a dot for a point. */
export interface MapShape {
  geometry: Geometry;
  tone: Tone;
  /** Draws a point as a smaller dot. */
  isMinor?: boolean;
}

/** Colors an asset's pavement. A closed surface also gets a cross. */
export interface SurfaceHighlight {
  assetId: string;
  tone: Tone;
  isClosed?: boolean;
}

export interface HeatPoint {
  position: Position;
  reportCount: number;
}

export interface MapOverlays {
  markers?: MapMarker[];
  shapes?: MapShape[];
  /** Serialized again whenever the array's identity changes. */
  heatPoints?: HeatPoint[];
  highlights?: SurfaceHighlight[];
  /** The asset layers to draw over the pavement and buildings, which are always drawn. */
  layerNames?: string[];
}
