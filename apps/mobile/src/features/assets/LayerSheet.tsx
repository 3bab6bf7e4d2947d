import { formatCount } from '@airfield/domain/text/format';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { SwitchRow } from '../../ui/SwitchRow.tsx';
import { Text } from '../../ui/Text.tsx';
import { getLayerAppearance } from './assetAppearance.ts';
import type { LayerVisibility } from './useLayerVisibility.ts';

export function LayerSheet({
  optionalLayers,
  shownLayerNames,
  setLayersShown,
  onClose,
}: LayerVisibility & { onClose: () => void }): ReactElement {
  return (
    <Sheet title="Map layers" onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      <Text variant="caption">Runways, taxiways, aprons and buildings are always shown.</Text>
      {optionalLayers.map(({ name, assets }) => (
        <Row key={name} gap="md">
          <IconTile {...getLayerAppearance(name)} />
          <Column fill>
            <SwitchRow
              label={name}
              hint={formatCount(assets.length, 'asset')}
              value={shownLayerNames.includes(name)}
              onChange={(isShown) => setLayersShown([name], isShown)}
            />
          </Column>
        </Row>
      ))}
    </Sheet>
  );
}
