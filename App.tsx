import {useEffect, useState, type ReactElement} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {TextSizeProvider} from './src/components/theme';
import {AppNavigator} from './src/navigation/AppNavigator';
import {CrashScreen} from './src/screens/shared/CrashScreen';
import {ServicesContext} from './src/screens/shared/services';
import {UnitsProvider} from './src/screens/shared/UnitsProvider';
import {startServices, type Services} from './src/services';
import {device} from './src/services/platform';

// Outside the component, which Android mounts again whenever it recreates the activity.
const starting = startServices(device);

export default function App(): ReactElement {
  const [services, setServices] = useState<Services>();
  useEffect(() => {
    starting.then(setServices);
  }, []);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar barStyle="dark-content" />
        {services && (
          <ServicesContext value={services}>
            <TextSizeProvider>
              <ErrorBoundary FallbackComponent={CrashScreen}>
                <UnitsProvider>
                  <AppNavigator />
                </UnitsProvider>
              </ErrorBoundary>
            </TextSizeProvider>
          </ServicesContext>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
