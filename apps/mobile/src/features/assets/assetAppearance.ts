import { formatAssetTitle } from '@airfield/domain/assets/assetTitle';
import { getLayerKind, getLayerTag, type LayerKind } from '@airfield/domain/assets/layers';
import type { AssetStatus, AssetSummary } from '@airfield/domain/assets/schemas';
import { getAnchorPosition } from '@airfield/domain/geometry/positions';
import Box from 'lucide-react-native/icons/box';
import Building from 'lucide-react-native/icons/building';
import Fence from 'lucide-react-native/icons/fence';
import LandPlot from 'lucide-react-native/icons/land-plot';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Plane from 'lucide-react-native/icons/plane';
import PlaneTakeoff from 'lucide-react-native/icons/plane-takeoff';
import Route from 'lucide-react-native/icons/route';
import Signpost from 'lucide-react-native/icons/signpost';
import Wind from 'lucide-react-native/icons/wind';
import type { IconComponent } from '../../ui/Icon.tsx';
import type { Tone } from '../../ui/theme.ts';
import type { MapMarker } from '../map/overlays.ts';

interface LayerAppearance {
  icon: IconComponent;
  tone: Tone;
}

const APPEARANCES: Record<LayerKind, LayerAppearance> = {
  light: { icon: Lightbulb, tone: 'warning' },
  sign: { icon: Signpost, tone: 'warning' },
  stand: { icon: Plane, tone: 'primary' },
  other: { icon: Box, tone: 'review' },
  runway: { icon: PlaneTakeoff, tone: 'neutral' },
  taxiway: { icon: Route, tone: 'neutral' },
  apron: { icon: LandPlot, tone: 'neutral' },
  building: { icon: Building, tone: 'neutral' },
  boundary: { icon: Fence, tone: 'neutral' },
};
const OVERRIDES_BY_LAYER_TAG: Partial<Record<string, Partial<LayerAppearance>>> = {
  txc: { tone: 'success' },
  rwt: { tone: 'success' },
  txe: { tone: 'primary' },
  windsock: { icon: Wind },
};

export const ASSET_STATUS_TONES: Record<AssetStatus, Tone> = {
  in_service: 'success',
  degraded: 'warning',
  out_of_service: 'danger',
};

export function getLayerAppearance(layerName: string): LayerAppearance {
  return { ...APPEARANCES[getLayerKind(layerName)], ...OVERRIDES_BY_LAYER_TAG[getLayerTag(layerName)] };
}

export function buildAssetMarker(asset: AssetSummary): MapMarker {
  return {
    id: asset.id,
    position: getAnchorPosition(asset.geometry),
    icon: getLayerAppearance(asset.layer).icon,
    // A green marker on a surface would read as "open", which the app cannot know.
    tone: asset.status === 'in_service' ? 'primary' : ASSET_STATUS_TONES[asset.status],
    label: formatAssetTitle(asset),
  };
}
