import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from '../../ui/Icon.tsx';
import { RADIUS, SPACING, useColors } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { AirfieldMap, type AirfieldMapProps } from './AirfieldMap.tsx';
import { FLOATING_STYLE } from './MapButton.tsx';

const DEFAULT_HEIGHT = 160;

interface MapThumbnailProps extends Omit<AirfieldMapProps, 'onPress'> {
  actionLabel: string;
  actionIcon: IconComponent;
  onPress: () => void;
  /** Leaves the border and corners to the Card around it. */
  isInCard?: boolean;
}

/** A map that takes no gestures and is one button, so the screen around it scrolls normally. */
export function MapThumbnail({
  actionLabel,
  actionIcon,
  onPress,
  isInCard,
  height = DEFAULT_HEIGHT,
  ...mapProps
}: MapThumbnailProps): ReactElement {
  const colors = useColors();
  return (
    <View style={!isInCard && [styles.frame, { borderColor: colors.border }]}>
      <View aria-hidden style={styles.map}>
        <AirfieldMap {...mapProps} height={height} hasControls={false} />
      </View>
      <Touchable aria-label={actionLabel} onPress={onPress} style={StyleSheet.absoluteFill}>
        <View style={[styles.action, { backgroundColor: colors.surface }]}>
          <Icon icon={actionIcon} size={16} />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderWidth: 1, borderRadius: RADIUS.card },
  map: { pointerEvents: 'none' },
  action: { ...FLOATING_STYLE, alignSelf: 'flex-end', margin: SPACING.sm, padding: SPACING.sm },
});
