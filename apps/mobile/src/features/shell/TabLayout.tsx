import { Tabs } from 'expo-router/js-tabs';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MapIcon from 'lucide-react-native/icons/map';
import Warehouse from 'lucide-react-native/icons/warehouse';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ComponentProps, ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePermission } from '../../sync/airportContext.ts';
import { Icon, type IconComponent } from '../../ui/Icon.tsx';
import { SPACING, TEXT_STYLES, useColors } from '../../ui/theme.ts';
import { useIsNarrowScreen } from '../../ui/useIsNarrowScreen.ts';

const TAB_BAR_HEIGHT = 56;
const NARROW_LABEL_STYLE = { fontSize: 10 };

function buildTabOptions(title: string, icon: IconComponent): ComponentProps<typeof Tabs.Screen>['options'] {
  return {
    title,
    tabBarAccessibilityLabel: `${title} tab`,
    tabBarIcon: ({ focused }) => <Icon icon={icon} size={24} color={focused ? 'primary' : 'textSecondary'} />,
  };
}

export function TabLayout(): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrowScreen();
  const canInspect = usePermission('inspection:manage');
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        // "Work orders" needs the tab's padding on a screen 320 points wide.
        tabBarLabelStyle: [
          TEXT_STYLES.tab,
          { marginHorizontal: -SPACING.sm, maxWidth: 80 },
          isNarrow && NARROW_LABEL_STYLE,
        ],
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          backgroundColor: colors.surface,
          borderTopColor: colors.border,
        },
      }}
    >
      <Tabs.Screen name="index" options={buildTabOptions('Home', House)} />
      <Tabs.Protected guard={canInspect}>
        <Tabs.Screen name="inspections" options={buildTabOptions('Inspections', ClipboardCheck)} />
      </Tabs.Protected>
      <Tabs.Protected guard={!canInspect}>
        <Tabs.Screen name="warehouse" options={buildTabOptions('Warehouse', Warehouse)} />
      </Tabs.Protected>
      <Tabs.Screen name="work-orders" options={buildTabOptions('Work orders', Wrench)} />
      <Tabs.Screen name="map" options={buildTabOptions('Map', MapIcon)} />
      <Tabs.Screen name="more" options={buildTabOptions('More', LayoutGrid)} />
    </Tabs>
  );
}
