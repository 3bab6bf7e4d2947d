import type { AssetSummary } from '@airfield/domain/assets/schemas';
import { router } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState, type ReactElement } from 'react';
import { usePermission } from '../../sync/airportContext.ts';
import { Button } from '../../ui/Button.tsx';
import { openNewWorkOrder } from './AssetActions.tsx';
import { LabelSheet } from './LabelSheet.tsx';

/** "Print QR" with "Start inspection", or with "New work order" for a role that does not inspect. */
export function AssetButtons({ asset }: { asset: AssetSummary }): ReactElement {
  const canInspect = usePermission('inspection:run');
  const [isPrinting, setIsPrinting] = useState(false);
  return (
    <>
      <Button label="Print QR" icon={QrCode} variant="muted" onPress={() => setIsPrinting(true)} />
      {canInspect ? (
        <Button
          label="Start inspection"
          onPress={() => router.push(`/inspections/new?assetId=${asset.id}`)}
        />
      ) : (
        <Button label="New work order" onPress={() => openNewWorkOrder(asset.id)} />
      )}
      {isPrinting && <LabelSheet title="QR label" assets={[asset]} onClose={() => setIsPrinting(false)} />}
    </>
  );
}
