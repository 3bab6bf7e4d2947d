import { measurePixelDistance } from '@airfield/domain/geometry/mercator';
import type { Geometry, Position } from '@airfield/domain/geometry/schemas';
import { compact } from 'es-toolkit/array';
import { useImperativeHandle, useState, type ReactElement, type Ref } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { MapAnnotation } from '../../platform/mapServices.ts';
import { useServices } from '../../platform/services.ts';
import { IconTile } from '../../ui/IconTile.tsx';
import { OptionSheet } from '../../ui/OptionSheet.tsx';
import { TOUCH_TARGET_SIZE } from '../../ui/theme.ts';
import { useAssetLayers, useAssetLookup } from '../assets/catalog.ts';
import { clusterMarkers, type MarkerCluster } from './clusterMarkers.ts';
import { MapAttribution, useAttributionBox } from './MapAttribution.tsx';
import { getButtonBox, MapControls } from './MapControls.tsx';
import { ClusterSymbol, CurrentLocationSymbol, SignSymbol } from './MapSymbols.tsx';
import type { MapMarker, MapOverlays } from './overlays.ts';
import { placeSigns } from './placeSigns.ts';
import { listClosureCandidates, listDesignatorCandidates, type MapSign } from './signCandidates.ts';
import { useMapCamera } from './useMapCamera.ts';
import { useMapStyle } from './useMapStyle.ts';

/** Markers that still overlap at this zoom are offered as a list. */
const MAX_CLUSTER_ZOOM = 17;
/** How much closer a press on a cluster can zoom, so that its markers stay clear of the screen's edges. */
const CLUSTER_ZOOM_STEP = 2;

export interface AirfieldMapHandle {
  showGeometries: (geometries: Geometry[], maxZoom?: number) => void;
  revealPosition: (position: Position) => void;
}

export interface AirfieldMapProps extends MapOverlays {
  /** What the map shows until the user moves it. Defaults to the whole airfield. */
  focus?: Geometry[];
  /** Without it, the map fills its parent. */
  height?: number;
  /** How many points of the map's top and bottom the caller covers with its own views. */
  topInset?: number;
  bottomInset?: number;
  hasControls?: boolean;
  /** Tells the user what to do when the current location is not available. */
  locationFallbackHint?: string;
  onPress?: (position: Position, zoom: number) => void;
  /** Without it, a press on a sign counts as a press on the map at the sign's position. */
  onSignPress?: (sign: MapSign) => void;
  /** Called when the current location button has found the user. */
  onLocate?: (position: Position) => void;
  ref?: Ref<AirfieldMapHandle>;
}

function toPoint(coordinates: Position): Geometry {
  return { type: 'Point', coordinates };
}

/** The airport's map with the caller's overlays. */
export function AirfieldMap({
  focus = [],
  height,
  topInset = 0,
  bottomInset = 0,
  hasControls = true,
  locationFallbackHint,
  onPress,
  onSignPress,
  onLocate,
  ref,
  markers = [],
  ...overlays
}: AirfieldMapProps): ReactElement {
  const { MapView } = useServices();
  const layers = useAssetLayers();
  const getAsset = useAssetLookup();
  const windowSize = useWindowDimensions();
  const [size, setSize] = useState({ width: windowSize.width, height: height ?? windowSize.height });
  const [userPosition, setUserPosition] = useState<Position | null>(null);
  const [listedMarkers, setListedMarkers] = useState<MapMarker[] | null>(null);

  const frame = { width: size.width, height: size.height, topInset, bottomInset };
  const attributionBox = useAttributionBox(frame);
  const overlayGeometries = [
    ...markers.map((marker) => toPoint(marker.position)),
    ...(overlays.shapes ?? []).map((shape) => shape.geometry),
  ];
  const { camera, viewport, setVisibleCamera, holdCamera, showGeometries, showAirfield, revealPosition } =
    useMapCamera(focus, frame, overlayGeometries);
  const closedAssets = compact(
    (overlays.highlights ?? []).map(({ assetId, isClosed }) => isClosed && getAsset(assetId)),
  );
  const style = useMapStyle(overlays, viewport);
  useImperativeHandle(ref, () => ({ showGeometries, revealPosition }));

  function handlePress(position: Position): void {
    holdCamera();
    onPress?.(position, viewport.zoom);
  }

  function handleSignPress(sign: MapSign): void {
    if (!onSignPress) return handlePress(sign.position);
    holdCamera();
    onSignPress(sign);
  }

  function handleClusterPress({ lead, markers: members }: MarkerCluster): void {
    holdCamera();
    if (members.length === 1) return lead.onPress ? lead.onPress() : handlePress(lead.position);
    const isSeparable =
      viewport.zoom < MAX_CLUSTER_ZOOM &&
      members.some(
        ({ position }) => measurePixelDistance(position, lead.position, MAX_CLUSTER_ZOOM) > TOUCH_TARGET_SIZE,
      );
    if (!isSeparable) return setListedMarkers(members);
    showGeometries(
      members.map((marker) => toPoint(marker.position)),
      Math.min(MAX_CLUSTER_ZOOM, viewport.zoom + CLUSTER_ZOOM_STEP),
    );
  }

  function handleLocate(position: Position): void {
    setUserPosition(position);
    showGeometries([toPoint(position)]);
    onLocate?.(position);
  }

  function buildAnnotation(id: string, position: Position, content: ReactElement): MapAnnotation {
    return { id, position, content, onPress: () => handlePress(position) };
  }

  const clusters = clusterMarkers(markers, viewport);
  const signs = placeSigns(
    [...listClosureCandidates(closedAssets, viewport.zoom), ...listDesignatorCandidates(layers, viewport)],
    viewport,
    clusters.map((cluster) => cluster.pixel),
    // A map without controls is a MapThumbnail, which has one button.
    [getButtonBox(frame, hasControls ? 2 : 1), attributionBox],
  );
  const isUserMarked = markers.some((marker) => marker.position === userPosition);
  const annotations = [
    ...(userPosition && !isUserMarked
      ? [buildAnnotation('user', userPosition, <CurrentLocationSymbol />)]
      : []),
    ...clusters.map((cluster) => ({
      ...buildAnnotation(
        `marker:${cluster.lead.id}`,
        cluster.lead.position,
        <ClusterSymbol cluster={cluster} />,
      ),
      onPress: () => handleClusterPress(cluster),
    })),
    ...signs.map((sign) => ({
      ...buildAnnotation(`${sign.kind}:${sign.name}`, sign.position, <SignSymbol sign={sign} />),
      onPress: () => handleSignPress(sign),
    })),
  ];

  return (
    <View
      // A screen under another one in the stack can be laid out with no size.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
      style={[
        { overflow: 'hidden', backgroundColor: style.backgroundColor },
        height ? { height } : { flex: 1 },
      ]}
    >
      <MapView
        {...style}
        annotations={annotations}
        camera={camera}
        onCameraChange={setVisibleCamera}
        onGestureStart={holdCamera}
        onPress={handlePress}
      />
      <MapAttribution bottomInset={bottomInset} />
      {hasControls && (
        <MapControls
          topInset={topInset}
          fallbackHint={locationFallbackHint}
          onShowAirfield={showAirfield}
          onLocate={handleLocate}
        />
      )}
      {listedMarkers && (
        <OptionSheet
          title="At this spot"
          options={listedMarkers.map(({ id, label, icon, tone }) => ({
            value: id,
            label,
            leading: <IconTile icon={icon} tone={tone} />,
          }))}
          onSelect={(id) => listedMarkers.find((marker) => marker.id === id)?.onPress?.()}
          onClose={() => setListedMarkers(null)}
        />
      )}
    </View>
  );
}
