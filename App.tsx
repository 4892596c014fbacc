import {useState} from 'react';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {Portal} from 'react-native-paper';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {ClosedSheetGuard} from './src/components/ClosedSheetGuard';
import {ToastHost} from './src/components/ToastHost';
import {ServicesContext} from './src/context/ServicesContext';
import {ThemeProvider} from './src/context/ThemeContext';
import './src/i18n';
import {AppLock} from './src/navigation/AppLock';
import {CrashBoundary} from './src/navigation/CrashBoundary';
import {Gate} from './src/navigation/Gate';
import {keepSheetsBehindLock} from './src/navigation/systemSheets';
import {keepClockSet} from './src/services/core/keepClockSet';
import type {Services} from './src/services/core/services';
import {withRereads} from './src/services/core/stored';
import {createStore, type Store} from './src/store/store';

function start(device: Services): {services: Services; store: Store} {
  const services = keepSheetsBehindLock(
    {...device, storage: withRereads(device.storage)},
    () => store,
  );
  keepClockSet(services);
  const store = createStore(services);
  return {services, store};
}

export function App(props: {services: Services}) {
  const [{services, store}] = useState(() => start(props.services));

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
                    <ClosedSheetGuard />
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
