import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { IconButton } from '../../ui/IconButton.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { AssetScanner } from './AssetScanner.tsx';

export function ScanScreen(): ReactElement {
  return (
    <Screen
      title="Scan a label"
      actions={<IconButton icon={Search} label="Search assets" onPress={() => router.replace('/assets')} />}
    >
      <AssetScanner onScan={(asset) => router.replace(`/assets/${asset.id}`)} />
    </Screen>
  );
}
