import type { Position } from '@airfield/domain/geometry/schemas';
import type { LayerSpecification, RasterLayerSpecification } from '@maplibre/maplibre-react-native';
import type { ComponentType, ReactElement } from 'react';

export const MAX_MAP_ZOOM = 20;
export const CAMERA_ANIMATION_MS = 400;

/** The map is always north up and flat. */
export interface MapCamera {
  center: Position;
  zoom: number;
}

export interface MapSource {
  id: string;
  /** Serialized GeoJSON, so that unchanged data compares equal and is not sent to the renderer again. */
  data: string;
  layers: LayerSpecification[];
}

interface MapTiles {
  /** A result of `openTilePack`. */
  url: string;
  minZoom: number;
  maxZoom: number;
  layer: RasterLayerSpecification;
  /** The layer that is drawn directly over the tiles. */
  beforeLayerId: string;
}

/** A view that is centered on a position. */
export interface MapAnnotation {
  id: string;
  position: Position;
  content: ReactElement;
  onPress: () => void;
}

export interface MapViewProps {
  backgroundColor: string;
  /** In drawing order. The ids of the sources and their layers must not change while the map is mounted. */
  sources: MapSource[];
  tiles: MapTiles | null;
  annotations: MapAnnotation[];
  /** The map moves to this camera whenever its identity changes. */
  camera: MapCamera;
  /** Called when a movement ends. */
  onCameraChange: (camera: MapCamera) => void;
  onGestureStart: () => void;
  onPress: (position: Position) => void;
}

export interface TilePackRequest {
  airportId: string;
  checksum: string;
  url: string;
  getAccessToken: () => Promise<string>;
}

export type LocationFailure = 'denied' | 'unavailable';

export interface ScannerViewProps {
  isTorchOn: boolean;
  /** Called repeatedly while a code is in view. */
  onScan: (text: string) => void;
}

export interface PrintJob {
  html: string;
  /** The page size in points, 72 to the inch. */
  width: number;
  height: number;
}

export interface MapServices {
  MapView: ComponentType<MapViewProps>;
  /** Makes a tile pack available offline, and returns its URL for `MapView`. */
  openTilePack: (request: TilePackRequest) => Promise<string>;
  /** Asks for permission if necessary. */
  getCurrentPosition: () => Promise<Position | LocationFailure>;
  /** Resolves to whether `ScannerView` may use the camera. */
  requestScannerAccess: () => Promise<boolean>;
  ScannerView: ComponentType<ScannerViewProps>;
  /** Opens the system's print dialog. Cancelling it is not an error. */
  printHtml: (job: PrintJob) => Promise<void>;
}
