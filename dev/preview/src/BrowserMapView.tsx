import 'maplibre-gl/dist/maplibre-gl.css';
import { TILE_SIZE } from '@airfield/domain/map/schemas';
import {
  CAMERA_ANIMATION_MS,
  MAX_MAP_ZOOM,
  type MapAnnotation,
  type MapViewProps,
} from '@airfield/mobile/src/platform/mapServices.ts';
import { Map as MapLibreMap, Marker, type StyleSpecification } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';

function buildStyle({
  backgroundColor,
  sources,
  tiles,
}: Pick<MapViewProps, 'backgroundColor' | 'sources' | 'tiles'>): StyleSpecification {
  const layers = sources
    .flatMap((source) => source.layers)
    .flatMap((layer) => (layer.id === tiles?.beforeLayerId ? [tiles.layer, layer] : layer));
  return {
    version: 8,
    transition: { duration: 0 },
    sources: {
      ...Object.fromEntries(sources.map(({ id, data }) => [id, { type: 'geojson', data: JSON.parse(data) }])),
      ...(tiles && {
        [tiles.layer.source]: {
          type: 'raster',
          tiles: [tiles.url],
          tileSize: TILE_SIZE,
          minzoom: tiles.minZoom,
          maxzoom: tiles.maxZoom,
        },
      }),
    },
    layers: [
      { id: 'background', type: 'background', paint: { 'background-color': backgroundColor } },
      ...layers,
    ],
  } as StyleSpecification;
}

function Annotation({ map, position, content, onPress }: MapAnnotation & { map: MapLibreMap }): ReactElement {
  const elementRef = useRef<HTMLDivElement>(null);
  const [longitude, latitude] = position;
  useEffect(() => {
    const marker = new Marker({ element: elementRef.current as HTMLDivElement })
      .setLngLat([longitude, latitude])
      .addTo(map);
    return () => void marker.remove();
  }, [map, longitude, latitude]);

  // MapLibre moves the inner element into its own container, so React needs an outer one to unmount.
  return (
    <div>
      <div ref={elementRef} role="presentation" aria-label="" onClick={onPress}>
        {content}
      </div>
    </div>
  );
}

export function BrowserMapView(props: MapViewProps): ReactElement {
  const { backgroundColor, sources, tiles, annotations, camera } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap | null>(null);
  const getProps = useEffectEvent(() => props);

  useEffect(() => {
    const container = containerRef.current as HTMLDivElement;
    const { center, zoom } = getProps().camera;
    const newMap = new MapLibreMap({
      container,
      style: buildStyle(getProps()),
      center: [center[0], center[1]],
      zoom,
      maxZoom: MAX_MAP_ZOOM,
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
    });
    newMap.touchZoomRotate.disableRotation();
    newMap.once('style.load', () => setMap(newMap));
    newMap.on('render', () => container.setAttribute('aria-busy', 'true'));
    newMap.on('idle', () => container.setAttribute('aria-busy', 'false'));
    newMap.on('movestart', (event) => event.originalEvent && getProps().onGestureStart());
    newMap.on('moveend', () =>
      getProps().onCameraChange({ center: newMap.getCenter().toArray(), zoom: newMap.getZoom() }),
    );
    newMap.on('click', (event) => {
      if (event.originalEvent.target === newMap.getCanvas()) getProps().onPress(event.lngLat.toArray());
    });
    return () => newMap.remove();
  }, []);

  useEffect(() => {
    map?.setStyle(buildStyle({ backgroundColor, sources, tiles }));
  }, [map, backgroundColor, sources, tiles]);

  useEffect(() => {
    map?.easeTo({
      center: [camera.center[0], camera.center[1]],
      zoom: camera.zoom,
      duration: CAMERA_ANIMATION_MS,
    });
  }, [map, camera]);

  return (
    <div ref={containerRef} aria-busy style={{ position: 'absolute', inset: 0 }}>
      {map && annotations.map((annotation) => <Annotation key={annotation.id} map={map} {...annotation} />)}
    </div>
  );
}
