import type { PlanPoint, TerminalMap } from '@airfield/domain/terminalMaps/schemas';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text.tsx';
import { RADIUS, useColors } from '../../ui/theme.ts';
import { useImageUri } from '../media/queries.ts';
import { getPinStyle, PlanPin } from './PlanPin.tsx';
import { useFloorPlan } from './queries.ts';

const MAX_HEIGHT = 220;
const INITIAL_ASPECT_RATIO = 2;

export function FloorPlanThumbnail({
  terminalMap,
  point,
}: {
  terminalMap: TerminalMap;
  point?: PlanPoint;
}): ReactElement {
  const colors = useColors();
  const plan = useFloorPlan(terminalMap);
  return (
    <View style={[styles.frame, { backgroundColor: colors.muted, borderColor: colors.border }]}>
      {plan ? (
        <PinnedImage mediaId={plan.id} point={point} />
      ) : (
        <Text variant="caption">The floor plan is not uploaded yet.</Text>
      )}
    </View>
  );
}

function PinnedImage({ mediaId, point }: { mediaId: string; point?: PlanPoint }): ReactElement {
  const { source: uri, hasFailed } = useImageUri(mediaId, 'thumbnail');
  const [aspectRatio, setAspectRatio] = useState(INITIAL_ASPECT_RATIO);
  if (hasFailed) return <Text variant="caption">The floor plan is not saved on this phone yet.</Text>;

  return (
    <View aria-hidden style={{ width: '100%', maxWidth: MAX_HEIGHT * aspectRatio }}>
      <Image
        source={uri ? { uri } : null}
        cachePolicy="memory"
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        style={{ aspectRatio }}
      />
      {point && (
        <View style={getPinStyle(point)}>
          <PlanPin />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: 96,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
});
