import type { Position } from '@airfield/domain/geometry/schemas';
import { TILE_SIZE } from '@airfield/domain/map/schemas';
import {
  Camera,
  GeoJSONSource,
  Layer,
  Map as MapLibreMap,
  Marker,
  RasterSource,
  type CameraRef,
  type LngLat,
} from '@maplibre/maplibre-react-native';
import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import {
  CAMERA_ANIMATION_MS,
  MAX_MAP_ZOOM,
  type MapAnnotation,
  type MapSource,
  type MapViewProps,
} from '../mapServices.ts';

function toLngLat([longitude, latitude]: Position): LngLat {
  return [longitude, latitude];
}

const Source = memo(function Source({ id, data, layers }: MapSource): ReactElement {
  return (
    <GeoJSONSource id={id} data={data}>
      {layers.map((layer) => (
        <Layer key={layer.id} {...layer} />
      ))}
    </GeoJSONSource>
  );
});

function Annotation({ position, content, onPress }: MapAnnotation): ReactElement {
  // iOS keeps a pressed marker selected, and reports its later removal as a tap on the map. Remounting it
  // during the press clears the selection without that tap.
  const [pressCount, setPressCount] = useState(0);
  return (
    <Marker
      key={pressCount}
      lngLat={toLngLat(position)}
      onPress={(event) => {
        // The event would otherwise bubble to the map's `onPress`.
        event.stopPropagation();
        setPressCount(pressCount + 1);
        onPress();
      }}
    >
      {content}
    </Marker>
  );
}

function StyledMap({
  backgroundColor,
  sources,
  tiles,
  annotations,
  camera,
  onCameraChange,
  onGestureStart,
  onPress,
}: MapViewProps): ReactElement {
  const cameraRef = useRef<CameraRef>(null);
  const [initialViewState] = useState({ center: toLngLat(camera.center), zoom: camera.zoom });
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);

  useEffect(() => {
    if (!isStyleLoaded) return;
    cameraRef.current?.easeTo({
      center: toLngLat(camera.center),
      zoom: camera.zoom,
      duration: CAMERA_ANIMATION_MS,
    });
  }, [camera, isStyleLoaded]);

  return (
    <MapLibreMap
      mapStyle={{
        version: 8,
        sources: {},
        layers: [{ id: 'background', type: 'background', paint: { 'background-color': backgroundColor } }],
      }}
      // A SurfaceView ignores rounded corners and screen transitions.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      onDidFinishLoadingStyle={() => setIsStyleLoaded(true)}
      onRegionWillChange={({ nativeEvent }) => nativeEvent.userInteraction && onGestureStart()}
      onRegionDidChange={({ nativeEvent: { center, zoom } }) => onCameraChange({ center, zoom })}
      onPress={({ nativeEvent }) => onPress(nativeEvent.lngLat)}
    >
      <Camera ref={cameraRef} initialViewState={initialViewState} maxZoom={MAX_MAP_ZOOM} />
      {sources.map((source) => (
        <Source key={source.id} {...source} />
      ))}
      {tiles && (
        <RasterSource key={tiles.url} id={tiles.layer.source} url={tiles.url} tileSize={TILE_SIZE}>
          <Layer {...tiles.layer} beforeId={tiles.beforeLayerId} />
        </RasterSource>
      )}
      {annotations.map((annotation) => (
        <Annotation key={annotation.id} {...annotation} />
      ))}
    </MapLibreMap>
  );
}

export function DeviceMapView(props: MapViewProps): ReactElement {
  // After `mapStyle` changes, Android adds the sources again in HashMap order, which loses the drawing order.
  return <StyledMap key={props.backgroundColor} {...props} />;
}
