import { BottomTabBar, createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FEED_ICON } from '@/components/feeding/icons';
import { MonitoringStrip } from '@/components/monitor/MonitoringStrip';
import { Icon } from '@/components/ui/Icon';
import { SPACING } from '@/constants/layout';
import { TYPOGRAPHY } from '@/constants/typography';
import { useLayout } from '@/contexts/LayoutContext';
import { useTheme } from '@/contexts/ThemeContext';

import { AudioScreen } from './audio';
import { FeedingScreen } from './feeding';
import { MonitorTab } from './MonitorTab';
import type { TabRoutes } from './routes';
import { SettingsScreen } from './settings';
import { SleepLogScreen } from './sleep-log';

const TAB_BAR_HEIGHT = 58;

const Tab = createBottomTabNavigator<TabRoutes>();

const TABS: { name: keyof TabRoutes; title: string; icon: string; component: ComponentType }[] = [
  { name: 'Monitor', title: 'Monitor', icon: 'wave-square', component: MonitorTab },
  { name: 'SleepLog', title: 'Sleep Log', icon: 'moon', component: SleepLogScreen },
  { name: 'Feeding', title: 'Feeding', icon: FEED_ICON, component: FeedingScreen },
  { name: 'Audio', title: 'Audio', icon: 'music', component: AudioScreen },
  { name: 'Settings', title: 'Settings', icon: 'gear', component: SettingsScreen },
];

function renderTabBar(props: BottomTabBarProps): ReactNode {
  const isMonitorTab = props.state.routes[props.state.index].name === 'Monitor';
  return (
    <>
      {!isMonitorTab && <MonitoringStrip onPress={() => props.navigation.navigate('Monitor')} />}
      <BottomTabBar {...props} />
    </>
  );
}

export function TabNavigator(): ReactNode {
  const { colors } = useTheme();
  const { width, isWide } = useLayout();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelStyle: isWide
          ? TYPOGRAPHY.bodyStrong
          : { ...TYPOGRAPHY.caption, maxWidth: width / TABS.length, marginHorizontal: -SPACING.xs },
        tabBarLabelPosition: isWide ? 'beside-icon' : 'below-icon',
        // Five labels have no room to grow. iOS shows them enlarged on a long press.
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS.map(({ name, title, icon, component }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => <Icon name={icon} size="lg" color={focused ? 'tint' : 'textSecondary'} />,
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
