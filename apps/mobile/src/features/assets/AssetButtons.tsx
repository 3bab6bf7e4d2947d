import type { AssetSummary } from '@airfield/domain/assets/schemas';
import { router } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState, type ReactElement } from 'react';
import { usePermission } from '../../sync/airportContext.ts';
import { Button, type ButtonProps } from '../../ui/Button.tsx';
import { LabelSheet } from './LabelSheet.tsx';

interface AssetButtonProps extends Pick<ButtonProps, 'variant'> {
  asset: AssetSummary;
}

export function PrintLabelButton({ asset }: AssetButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Print QR" icon={QrCode} variant="muted" onPress={() => setIsOpen(true)} />
      {isOpen && <LabelSheet title="QR label" assets={[asset]} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function NewWorkOrderButton({ asset, variant }: AssetButtonProps): ReactElement | null {
  if (!usePermission('work_order:write')) return null;
  return (
    <Button
      label="New work order"
      variant={variant}
      onPress={() => router.push(`/work-orders/new?assetIds=${asset.id}`)}
    />
  );
}

/** "Start inspection", or "New work order" for a role that does not inspect. */
export function MainAssetButton({ asset }: AssetButtonProps): ReactElement {
  if (!usePermission('inspection:run')) return <NewWorkOrderButton asset={asset} />;
  return (
    <Button label="Start inspection" onPress={() => router.push(`/inspections/new?assetId=${asset.id}`)} />
  );
}
