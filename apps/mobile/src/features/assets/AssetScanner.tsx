import type { AssetSummary } from '@airfield/domain/assets/schemas';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useServices } from '../../platform/services.ts';
import { useAirport } from '../../sync/airportContext.ts';
import { LoadFallback } from '../../ui/LoadFallback.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { Scanner } from '../scanner/Scanner.tsx';
import { useAssetCatalog, useAssetLookup } from './catalog.ts';

/** Scans until it sees the label of one of this airport's assets. It works offline. */
export function AssetScanner({ onScan }: { onScan: (asset: AssetSummary) => void }): ReactElement {
  const { playSuccessHaptic } = useServices();
  const airport = useAirport();
  const catalog = useAssetCatalog();
  const [scannedText, setScannedText] = useState<string | null>(null);
  const asset = useAssetLookup()(scannedText?.trim().toLowerCase());

  const reportAsset = useEffectEvent(() => {
    if (!asset) return;
    playSuccessHaptic();
    onScan(asset);
  });
  useEffect(() => reportAsset(), [asset?.id]);

  if (catalog.status !== 'ready') {
    return (
      <ScrollContent>
        <LoadFallback state={catalog} />
      </ScrollContent>
    );
  }
  return (
    <Scanner
      hint="Point the camera at an asset’s QR label."
      errorMessage={
        scannedText !== null && !asset
          ? `Code not recognised. It is not an asset label of ${airport.name}.`
          : null
      }
      onScan={setScannedText}
    />
  );
}
