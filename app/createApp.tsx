import type { ComponentType, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { Adapters } from '@/adapters/types';
import { DateTimePickerProvider } from '@/contexts/DateTimePickerContext';
import { LayoutProvider } from '@/contexts/LayoutContext';
import { ServicesProvider } from '@/contexts/ServicesContext';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { createServices, type Services } from '@/services/createServices';

import { AppRoot } from './AppRoot';

/** Creates the services and starts loading them at once, since iOS may launch the app without a screen. */
export function createApp(adapters: Adapters): { App: ComponentType; services: Services } {
  const services = createServices(adapters);
  const initialLoad = services.load();

  function App(): ReactNode {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ServicesProvider value={services}>
            <DateTimePickerProvider value={adapters}>
              <ThemeProvider>
                <LayoutProvider>
                  <AppRoot initialLoad={initialLoad} />
                </LayoutProvider>
              </ThemeProvider>
            </DateTimePickerProvider>
          </ServicesProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  }

  return { App, services };
}
