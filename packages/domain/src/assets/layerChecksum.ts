import { sumBy } from 'es-toolkit/math';
import type { AssetSummary } from './schemas.ts';

/**
 * Changes when an asset joins a layer, leaves it or gets a new version. A phone that has applied a change to its
 * copy arrives at the server's value, and so knows that it need not download the layer.
 * The column `assets.checksum` holds the same term for each asset.
 */
export function computeLayerChecksum(assets: Pick<AssetSummary, 'id' | 'version'>[]): number {
  return sumBy(assets, ({ id, version }) => parseInt(id.slice(-8), 16) + version);
}
