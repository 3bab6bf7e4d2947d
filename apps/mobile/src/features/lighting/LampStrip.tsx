import type { EvaluatedSystem } from '@airfield/domain/lighting/limits';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { DARK_COLORS, RADIUS, SPACING } from '../../ui/theme.ts';
import { getAssetColor } from '../map/mapColors.ts';

interface LampStripProps {
  system: EvaluatedSystem;
  lightIds: string[];
  selectedId?: string;
  justify?: ViewStyle['justifyContent'];
}

/** Draws lights in order, as they look at night. */
export function LampStrip({ system, lightIds, selectedId, justify }: LampStripProps): ReactElement {
  const workingStyle = { backgroundColor: getAssetColor(system.layer) };
  return (
    <View aria-hidden style={[styles.strip, { justifyContent: justify }]}>
      {lightIds.map((id) => (
        <View key={id} style={[styles.socket, id === selectedId && styles.selectedSocket]}>
          <View
            style={[styles.lamp, system.failedLightIds.includes(id) ? styles.failedLamp : workingStyle]}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: DARK_COLORS.background,
  },
  socket: { padding: SPACING.xxs, borderRadius: RADIUS.pill },
  selectedSocket: { borderWidth: 1.5, borderColor: DARK_COLORS.text },
  lamp: { width: 9, height: 9, borderRadius: RADIUS.pill },
  failedLamp: { borderWidth: 2, borderColor: DARK_COLORS.danger },
});
