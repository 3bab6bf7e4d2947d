import { range } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { SpeciesImage } from './SpeciesImage.tsx';

export const TILE_COLUMN_COUNT = 3;

interface SpeciesTileRowProps {
  /** The first TILE_COLUMN_COUNT are shown. */
  names: string[];
  onSelect: (name: string) => void;
}

export function SpeciesTileRow({ names, onSelect }: SpeciesTileRowProps): ReactElement {
  return (
    <Row align="flex-start">
      {range(TILE_COLUMN_COUNT).map((columnIndex) => {
        const name = names[columnIndex];
        return name ? (
          <Touchable key={name} onPress={() => onSelect(name)} style={styles.tile}>
            <SpeciesImage name={name} width="100%" aspectRatio={1.1} />
            <Text variant="control" color="text" numberOfLines={3}>
              {name}
            </Text>
          </Touchable>
        ) : (
          <View key={columnIndex} style={styles.tile} />
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1, gap: SPACING.xs } });
