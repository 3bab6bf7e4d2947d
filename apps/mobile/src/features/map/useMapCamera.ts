import { getLayerTag, isBaseLayer } from '@airfield/domain/assets/layers';
import { getCombinedBounds, type Bounds } from '@airfield/domain/geometry/bounds';
import { memoizeByIdentity } from '@airfield/domain/geometry/memoizeByIdentity';
import type { Geometry, Position } from '@airfield/domain/geometry/schemas';
import { useMemo, useState } from 'react';
import type { MapCamera } from '../../platform/mapServices.ts';
import { TOUCH_TARGET_SIZE } from '../../ui/theme.ts';
import { useAssetLayers, type CatalogLayer } from '../assets/catalog.ts';
import { fitCamera, toScreenPixel, type MapFrame, type Viewport } from './viewport.ts';

/** Shows a point with the surfaces around it. */
const CONTEXT_ZOOM = 15;
const WORLD_BOUNDS: Bounds = [-170, -55, 170, 70];

interface MapCameraControls {
  /** The camera that the map was last asked to move to. */
  camera: MapCamera;
  /** What the map showed when it last came to rest. */
  viewport: Viewport;
  setVisibleCamera: (camera: MapCamera) => void;
  /** Stops fitting the camera to changes of the focus and the frame. */
  holdCamera: () => void;
  showGeometries: (geometries: Geometry[], maxZoom?: number) => void;
  showAirfield: () => void;
  /** Centers a held camera on `position` if the bottom inset covers a marker there. */
  revealPosition: (position: Position) => void;
}

const getAirfieldBounds = memoizeByIdentity((layers: CatalogLayer[]): Bounds | null => {
  // An export by area can include helipads outside the airport.
  const baseLayers = layers.filter(({ name }) => isBaseLayer(name) && getLayerTag(name) !== 'helipad');
  const assets = (baseLayers.length > 0 ? baseLayers : layers).flatMap((layer) => layer.assets);
  return getCombinedBounds(assets.map((asset) => asset.geometry));
});

/** The camera fits `focus`, or else the whole airfield, until the user or the caller moves it. */
export function useMapCamera(
  focus: Geometry[],
  frame: MapFrame,
  overlayGeometries: Geometry[],
): MapCameraControls {
  const fullBounds =
    getAirfieldBounds(useAssetLayers()) ?? getCombinedBounds(overlayGeometries) ?? WORLD_BOUNDS;
  const [request, setRequest] = useState<{ geometries: Geometry[]; maxZoom?: number } | null>(null);
  const [heldCamera, setHeldCamera] = useState<MapCamera | null>(null);
  const [visibleCamera, setVisibleCamera] = useState<MapCamera | null>(null);

  const bounds = getCombinedBounds(request?.geometries ?? focus) ?? fullBounds;
  const {
    center: [longitude, latitude],
    zoom,
  } = fitCamera(bounds, frame, request?.maxZoom ?? CONTEXT_ZOOM);
  // Including `request` gives a repeated request a new identity, which moves the map back after a gesture.
  const fittedCamera = useMemo(
    () => ({ center: [longitude, latitude] as Position, zoom, request }),
    [longitude, latitude, zoom, request],
  );
  const camera = heldCamera ?? fittedCamera;
  const viewport = { ...(visibleCamera ?? camera), ...frame };

  function showGeometries(geometries: Geometry[], maxZoom?: number): void {
    setRequest({ geometries, maxZoom });
    setHeldCamera(null);
  }

  function revealPosition(position: Position): void {
    const markerBottom = toScreenPixel(position, viewport)[1] + TOUCH_TARGET_SIZE / 2;
    if (heldCamera && markerBottom > frame.height - frame.bottomInset)
      showGeometries([{ type: 'Point', coordinates: position }], viewport.zoom);
  }

  return {
    camera,
    viewport,
    setVisibleCamera,
    holdCamera: () => setHeldCamera(camera),
    showGeometries,
    showAirfield: () => showGeometries([]),
    revealPosition,
  };
}
