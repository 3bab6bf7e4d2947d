import type { PlanPoint } from '@airfield/domain/terminalMaps/schemas';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { RADIUS, SIGN_COLORS } from '../../ui/theme.ts';

const PIN_SIZE = 32;

/** Centers a PlanPin on `point` of its parent, which has the size of the plan. */
export function getPinStyle({ x, y }: PlanPoint): ViewStyle {
  return { position: 'absolute', left: `${x * 100}%`, top: `${y * 100}%`, margin: -PIN_SIZE / 2 };
}

export function PlanPin(): ReactElement {
  return (
    <View style={styles.pin}>
      <Wrench size={16} color={SIGN_COLORS.white} />
    </View>
  );
}

// A floor plan keeps its own colors in both themes, so the pin does too.
const styles = StyleSheet.create({
  pin: {
    width: PIN_SIZE,
    height: PIN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.pill,
    borderColor: SIGN_COLORS.white,
    backgroundColor: SIGN_COLORS.red,
    boxShadow: '0 1px 4px rgba(9, 15, 25, 0.4)',
  },
});
