import { getLocationSign } from '@airfield/domain/assets/locationSign';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text.tsx';
import { RADIUS, SIGN_COLORS } from './theme.ts';

const { red, white, black, yellow } = SIGN_COLORS;

const COLORS_BY_KIND = {
  runway: { background: red, legend: white, outline: red },
  taxiway: { background: black, legend: yellow, outline: yellow },
  area: { background: yellow, legend: black, outline: yellow },
};

/** Shows a location as the airfield sign that marks it. */
export function LocationBadge({ locationName }: { locationName: string | null }): ReactElement | null {
  if (!locationName) return null;

  const sign = getLocationSign(locationName);
  const { background, legend, outline } = COLORS_BY_KIND[sign.kind];
  return (
    <View
      accessible
      role="img"
      aria-label={locationName}
      style={[styles.panel, { backgroundColor: background }]}
    >
      <View style={[styles.outline, { borderColor: outline }]}>
        <Text variant="sign" numberOfLines={1} style={{ color: legend }}>
          {sign.text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { maxWidth: 170, padding: 2, borderRadius: RADIUS.sign },
  outline: { paddingHorizontal: 5, paddingVertical: 1, borderWidth: 1, borderRadius: RADIUS.sign - 2 },
});
