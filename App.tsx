import {useState} from 'react';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {Portal} from 'react-native-paper';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {SheetWake} from './src/components/SheetWake';
import {ToastHost} from './src/components/ToastHost';
import {ServicesContext} from './src/context/ServicesContext';
import {ThemeProvider} from './src/context/ThemeContext';
import './src/i18n';
import {AppLock} from './src/navigation/AppLock';
import {CrashBoundary} from './src/navigation/CrashBoundary';
import {Gate} from './src/navigation/Gate';
import type {Services} from './src/services/services';
import {createStore} from './src/store/store';

export function App({services}: {services: Services}) {
  const [store] = useState(() => createStore(services));

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StoreProvider store={store}>
              <ThemeProvider>
                <StatusBar barStyle="light-content" />
                <CrashBoundary onCrash={services.reportCrash}>
                  <AppLock>
                    <Portal.Host>
                      <Gate />
                    </Portal.Host>
                    <SheetWake />
                    <ToastHost />
                  </AppLock>
                </CrashBoundary>
              </ThemeProvider>
            </StoreProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
