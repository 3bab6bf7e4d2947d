import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text.tsx';
import { RADIUS, SIGN_COLORS, TOUCH_TARGET_SIZE } from '../../ui/theme.ts';
import type { MarkerCluster } from './clusterMarkers.ts';
import { MARKER_COLORS } from './mapColors.ts';
import type { MapSign } from './signCandidates.ts';

const { red, white, black, yellow } = SIGN_COLORS;
const MAX_SHOWN_COUNT = 99;
/** Appended to a hex color. */
const HALO_ALPHA = '55';

export function ClusterSymbol({ cluster: { lead, markers } }: { cluster: MarkerCluster }): ReactElement {
  const color = MARKER_COLORS[lead.tone];
  const showsIcon = markers.length === 1 || lead.isSelected;
  return (
    <View
      accessible
      collapsable={false}
      role={lead.onPress || !showsIcon ? 'button' : 'img'}
      aria-label={showsIcon ? lead.label : `${lead.label} and ${markers.length - 1} more`}
      style={[styles.target, lead.isSelected && { backgroundColor: color + HALO_ALPHA }]}
    >
      <View style={[styles.disc, { backgroundColor: color }]}>
        {showsIcon ? (
          <lead.icon size={17} color={white} />
        ) : (
          <Text variant="label" allowFontScaling={false} style={{ color: white }}>
            {markers.length > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : markers.length}
          </Text>
        )}
      </View>
    </View>
  );
}

/** Yellow, like the cross that marks a closed surface on the airfield. */
function ClosureSymbol({ name, legend }: MapSign): ReactElement {
  return (
    <View accessible collapsable={false} role="img" aria-label={`${name} is closed`} style={styles.closure}>
      <X size={19} strokeWidth={4} color={yellow} />
      {legend ? (
        <Text variant="sign" allowFontScaling={false} numberOfLines={1} style={styles.closureLegend}>
          {legend}
        </Text>
      ) : null}
    </View>
  );
}

export function SignSymbol({ sign }: { sign: MapSign }): ReactElement {
  if (sign.kind === 'closure') return <ClosureSymbol {...sign} />;
  const isRunway = sign.kind === 'runway';
  return (
    <View
      aria-hidden
      collapsable={false}
      style={[styles.sign, isRunway ? styles.runwaySign : styles.taxiwaySign]}
    >
      <Text
        variant="sign"
        allowFontScaling={false}
        numberOfLines={1}
        style={{ color: isRunway ? white : yellow }}
      >
        {sign.legend}
      </Text>
    </View>
  );
}

export function CurrentLocationSymbol(): ReactElement {
  return (
    <View
      accessible
      collapsable={false}
      role="img"
      aria-label="Your location"
      style={[styles.target, { backgroundColor: MARKER_COLORS.primary + HALO_ALPHA }]}
    >
      <View style={[styles.disc, styles.locationDot]} />
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  disc: {
    width: 33,
    height: 33,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: white,
    boxShadow: '0 2px 5px rgba(9, 15, 25, 0.35)',
  },
  locationDot: { width: 20, height: 20, borderWidth: 3, backgroundColor: MARKER_COLORS.primary },
  sign: { paddingHorizontal: 5, paddingVertical: 1, borderWidth: 1.5, borderRadius: RADIUS.sign },
  closureLegend: { paddingRight: 4, color: yellow },
  closure: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 1,
    borderWidth: 1.5,
    borderRadius: RADIUS.sign,
    borderColor: white,
    backgroundColor: black,
  },
  runwaySign: { backgroundColor: red, borderColor: red },
  taxiwaySign: { backgroundColor: black, borderColor: yellow },
});
