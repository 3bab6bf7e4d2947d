import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import { Card } from './Card.tsx';
import { Column, Row } from './layout.tsx';
import { RADIUS, useColors } from './theme.ts';

function SkeletonBlock({ width, height }: { width: DimensionValue; height: number }): ReactElement {
  const colors = useColors();
  return <View style={{ width, height, borderRadius: RADIUS.control, backgroundColor: colors.muted }} />;
}

export function SkeletonRows({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <Card>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap="md" padding="lg">
            <SkeletonBlock width={40} height={40} />
            <Column fill gap="sm">
              <SkeletonBlock width="55%" height={14} />
              <SkeletonBlock width="85%" height={14} />
            </Column>
          </Row>
        ))}
      </Card>
    </View>
  );
}

export function SkeletonDetail(): ReactElement {
  return (
    <Column gap="md">
      <SkeletonBlock width="75%" height={28} />
      <SkeletonBlock width="50%" height={24} />
      <SkeletonRows rowCount={3} />
    </Column>
  );
}
