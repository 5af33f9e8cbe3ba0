import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AlarmOverlay } from '@/components/alarm/AlarmOverlay';
import { ConfirmProvider } from '@/components/ui/ConfirmProvider';
import { CoverableView } from '@/components/ui/CoverableView';
import { ToastProvider } from '@/components/ui/ToastProvider';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsAlarmSounding } from '@/hooks/useMonitoring';

import { RenderErrorScreen } from './render-error';
import { RootNavigator } from './RootNavigator';
import { StorageErrorScreen } from './storage-error';

void SplashScreen.preventAutoHideAsync();

/** The alarm overlay is outside the error boundary of the screens, and above their sheets, dialogs and toasts. */
export function AppRoot({ initialLoad }: { initialLoad: Promise<void> }): ReactNode {
  const services = useServices();
  const { colors, scheme } = useTheme();
  const isAlarmSounding = useIsAlarmSounding();
  const storageStatus = useStore(services.storage.store, (state) => state.status);
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    void initialLoad.then(() => {
      setIsLoaded(true);
      SplashScreen.hide();
    });
  }, [initialLoad]);

  async function reloadServices(): Promise<void> {
    setIsLoaded(false);
    await services.load();
    setIsLoaded(true);
  }

  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <StatusBar style={scheme === 'dark' || isAlarmSounding ? 'light' : 'dark'} />
      <CoverableView isCovered={isAlarmSounding}>
        <ErrorBoundary FallbackComponent={RenderErrorScreen}>
          <ToastProvider>
            <ConfirmProvider>
              {isLoaded && storageStatus === 'open' && <RootNavigator />}
              {isLoaded && storageStatus !== 'open' && (
                <StorageErrorScreen
                  isNewerFormat={storageStatus === 'newerFormat'}
                  onRetry={() => void reloadServices()}
                />
              )}
            </ConfirmProvider>
          </ToastProvider>
        </ErrorBoundary>
      </CoverableView>
      {isAlarmSounding && <AlarmOverlay />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
