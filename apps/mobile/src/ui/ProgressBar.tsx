import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, useColors, type Tone } from './theme.ts';

interface ProgressBarProps {
  /** From 0 to 1. */
  ratio: number;
  label: string;
  tone?: Tone;
}

export function ProgressBar({ ratio, label, tone = 'primary' }: ProgressBarProps): ReactElement {
  const colors = useColors();
  const percent = Math.round(ratio * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.border }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: RADIUS.pill } });
