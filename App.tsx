import {useEffect, useState, type ReactElement} from 'react';
import {StatusBar} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {AppNavigator} from './src/navigation/AppNavigator';
import {ServicesContext} from './src/screens/shared/services';
import {startServices, type Services} from './src/services';
import {device} from './src/services/platform';
import {GestureHandlerRootView} from 'react-native-gesture-handler';

export default function App(): ReactElement {
  const [services, setServices] = useState<Services>();
  useEffect(() => {
    startServices(device).then(setServices);
  }, []);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar barStyle="dark-content" />
        <ServicesContext value={services}>{services && <AppNavigator />}</ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
