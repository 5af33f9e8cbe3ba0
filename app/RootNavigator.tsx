import { DarkTheme, DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { useModalStack } from '@/contexts/ModalStackContext';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsAlarmSounding } from '@/hooks/useMonitoring';
import { useBaby, useSettings } from '@/hooks/useSettings';

import { BabySetupScreen } from './baby-setup';
import { OnboardingScreen } from './onboarding';
import { PairMatScreen } from './pair-mat';
import type { StackRoutes, TabRoutes } from './routes';
import { SessionReportScreen } from './session-report';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootNavigator(): ReactNode {
  const { onNotificationTap } = useServices();
  const { colors, scheme } = useTheme();
  const { modalIds } = useModalStack();
  const navigationRef = useNavigationContainerRef<StackRoutes>();
  const [isReady, setIsReady] = useState(false);
  const isAlarmSounding = useIsAlarmSounding();
  const isNoticeAccepted = useSettings().disclaimerAcceptedAt !== null;
  const hasBaby = useBaby() !== null;
  const isSetUp = isNoticeAccepted && hasBaby;

  // Leaving a screen would discard what is typed in its open sheet.
  const openTab = useEffectEvent((screen: keyof TabRoutes) => {
    if (isSetUp && modalIds.length === 0) navigationRef.navigate('Tabs', { screen }, { pop: true });
  });
  useEffect(() => {
    if (isReady && isAlarmSounding) openTab('Monitor');
  }, [isReady, isAlarmSounding]);
  useEffect(() => {
    if (isReady) return onNotificationTap(({ kind }) => openTab(kind === 'reminder' ? 'Feeding' : 'Monitor'));
  }, [isReady, onNotificationTap]);

  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const { background, border, tint, textStrong } = colors;

  return (
    <NavigationContainer
      ref={navigationRef}
      onReady={() => setIsReady(true)}
      initialState={isSetUp ? { routes: [{ name: 'Tabs' }] } : undefined}
      theme={{
        ...baseTheme,
        colors: { ...baseTheme.colors, background, border, card: background, primary: tint, text: textStrong },
      }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {!isNoticeAccepted && <Stack.Screen name="Onboarding" component={OnboardingScreen} />}
        {isNoticeAccepted && !hasBaby && <Stack.Screen name="BabySetup" component={BabySetupScreen} />}
        {isSetUp && (
          // Finishing the set-up opens the first screen of this group. A later launch opens `initialState`.
          <Stack.Group>
            <Stack.Screen name="PairMat" component={PairMatScreen} />
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="SessionReport" component={SessionReportScreen} />
          </Stack.Group>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
