import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '../../ui/Screen.tsx';
import { AssetScanner } from './AssetScanner.tsx';

export function ScanScreen(): ReactElement {
  return (
    <Screen title="Scan a label">
      <AssetScanner onScan={(asset) => router.replace(`/assets/${asset.id}`)} />
    </Screen>
  );
}
