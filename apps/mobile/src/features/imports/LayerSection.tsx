import type { ImportReport } from '@airfield/domain/imports/schemas';
import { formatNumber } from '@airfield/domain/text/format';
import type { ReactElement } from 'react';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { getLayerAppearance } from '../assets/assetAppearance.ts';
import { ExpandableCard } from './ExpandableCard.tsx';

export function LayerSection({ layers }: Pick<ImportReport, 'layers'>): ReactElement | null {
  if (layers.length === 0) return null;
  return (
    <Section title="Layers">
      <ExpandableCard expandLabel={`Show ${layers.length} layers`}>
        {layers.map(({ name, assetCount }) => (
          <ListRow
            key={name}
            title={name}
            leading={<IconTile {...getLayerAppearance(name)} />}
            trailing={<Text variant="heading">{formatNumber(assetCount)}</Text>}
          />
        ))}
      </ExpandableCard>
    </Section>
  );
}
