import { joinDetails } from '@airfield/domain/text/format';
import { formatClock } from '@airfield/domain/time/format';
import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import Bell from 'lucide-react-native/icons/bell';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAirport, useAirportClock } from '../../sync/airportContext.ts';
import { Text } from '../../ui/Text.tsx';
import { DARK_COLORS, SPACING, TOUCH_TARGET_SIZE, useColors } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { useIsNarrowScreen } from '../../ui/useIsNarrowScreen.ts';
import { RunwayStatusStrip } from '../runwayStatus/RunwayStatusStrip.tsx';
import { HeaderButton } from './HeaderButton.tsx';
import { useSummary } from './queries.ts';

export function HomeHeader(): ReactElement {
  const isNarrow = useIsNarrowScreen();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const airport = useAirport();
  const clock = useAirportClock();
  const { data: summary } = useSummary();

  return (
    <View
      style={[styles.header, { paddingTop: insets.top + SPACING.xs, backgroundColor: colors.homeHeader }]}
    >
      {useIsFocused() && <StatusBar style="light" />}
      <View style={styles.titleRow}>
        <Touchable
          aria-label={`${airport.name}. Switch airport`}
          onPress={() => router.push('/airports')}
          style={styles.airportButton}
        >
          <Text
            variant={isNarrow ? 'heading' : 'title'}
            numberOfLines={1}
            style={{ color: DARK_COLORS.text }}
          >
            {airport.name}
          </Text>
          <View aria-hidden>
            <ChevronDown size={20} color={DARK_COLORS.text} />
          </View>
        </Touchable>
        <HeaderButton icon={ScanLine} label="Scan a label" onPress={() => router.push('/scan')} />
        <HeaderButton
          icon={Bell}
          label="Inbox"
          badgeCount={summary?.unreadAlertCount}
          onPress={() => router.push('/alerts')}
        />
      </View>
      <Text variant="caption" style={styles.clock}>
        {joinDetails(airport.icao, formatClock(clock))}
      </Text>
      <RunwayStatusStrip />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.md, marginBottom: SPACING.xs },
  titleRow: { flexDirection: 'row', paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
  airportButton: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  clock: {
    marginTop: -SPACING.sm,
    paddingHorizontal: SPACING.lg,
    color: DARK_COLORS.textSecondary,
    pointerEvents: 'none',
  },
});
