export type LayerKind =
  'runway' | 'taxiway' | 'apron' | 'building' | 'boundary' | 'light' | 'sign' | 'stand' | 'other';

export interface StandardLayer {
  name: string;
  /** What one asset of the layer is called. */
  assetNoun: string;
  kind: LayerKind;
}

/** Keyed by the value of OpenStreetMap's `aeroway` tag, or of `navigationaid` for lights. */
export const STANDARD_LAYERS: ReadonlyMap<string, StandardLayer> = new Map([
  ['runway', { name: 'Runways', assetNoun: 'Runway', kind: 'runway' }],
  ['stopway', { name: 'Stopways', assetNoun: 'Stopway', kind: 'apron' }],
  ['taxiway', { name: 'Taxiways', assetNoun: 'Taxiway', kind: 'taxiway' }],
  ['taxilane', { name: 'Taxilanes', assetNoun: 'Taxilane', kind: 'taxiway' }],
  ['apron', { name: 'Aprons', assetNoun: 'Apron', kind: 'apron' }],
  ['helipad', { name: 'Helipads', assetNoun: 'Helipad', kind: 'apron' }],
  ['terminal', { name: 'Terminals', assetNoun: 'Terminal', kind: 'building' }],
  ['hangar', { name: 'Hangars', assetNoun: 'Hangar', kind: 'building' }],
  ['tower', { name: 'Towers', assetNoun: 'Tower', kind: 'building' }],
  ['aerodrome', { name: 'Airport boundary', assetNoun: 'Airport boundary', kind: 'boundary' }],
  ['gate', { name: 'Gates', assetNoun: 'Gate', kind: 'stand' }],
  ['parking_position', { name: 'Stands', assetNoun: 'Stand', kind: 'stand' }],
  ['jet_bridge', { name: 'Jet bridges', assetNoun: 'Jet bridge', kind: 'stand' }],
  ['holding_position', { name: 'Holding positions', assetNoun: 'Holding position', kind: 'sign' }],
  ['sign', { name: 'Signs', assetNoun: 'Sign', kind: 'sign' }],
  ['threshold', { name: 'Thresholds', assetNoun: 'Threshold', kind: 'other' }],
  ['windsock', { name: 'Windsocks', assetNoun: 'Windsock', kind: 'other' }],
  ['navigationaid', { name: 'Navigational aids', assetNoun: 'Navigational aid', kind: 'other' }],
  ['rwe', { name: 'Runway edge lights', assetNoun: 'Edge light', kind: 'light' }],
  ['rwc', { name: 'Runway centerline lights', assetNoun: 'Centerline light', kind: 'light' }],
  ['tdz', { name: 'Touchdown zone lights', assetNoun: 'Touchdown zone light', kind: 'light' }],
  ['rwt', { name: 'Threshold lights', assetNoun: 'Threshold light', kind: 'light' }],
  ['txc', { name: 'Taxiway centerline lights', assetNoun: 'Taxiway centerline light', kind: 'light' }],
  ['txe', { name: 'Taxiway edge lights', assetNoun: 'Taxiway edge light', kind: 'light' }],
  ['als', { name: 'Approach lights', assetNoun: 'Approach light', kind: 'light' }],
  ['papi', { name: 'PAPI lights', assetNoun: 'PAPI', kind: 'light' }],
  ['beacon', { name: 'Beacons', assetNoun: 'Beacon', kind: 'light' }],
]);

const TAGS_BY_LAYER_NAME = new Map([...STANDARD_LAYERS].map(([tag, layer]) => [layer.name, tag]));

/** The kinds that make up the airfield itself, which every map draws. */
export const BASE_KINDS: readonly LayerKind[] = ['boundary', 'apron', 'taxiway', 'runway', 'building'];

/** Returns the layer's key in STANDARD_LAYERS, or an empty string for a layer of the airport's own. */
export function getLayerTag(layerName: string): string {
  return TAGS_BY_LAYER_NAME.get(layerName) ?? '';
}

export function isBaseLayer(layerName: string): boolean {
  return BASE_KINDS.includes(getLayerKind(layerName));
}

export function getLayerKind(layerName: string): LayerKind {
  return STANDARD_LAYERS.get(getLayerTag(layerName))?.kind ?? 'other';
}

export function getLayerNames(kinds: readonly LayerKind[]): string[] {
  return [...STANDARD_LAYERS.values()]
    .filter((layer) => kinds.includes(layer.kind))
    .map((layer) => layer.name);
}
