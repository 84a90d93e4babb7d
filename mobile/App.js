import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import Toasts from './src/components/Toasts';
import { ConfirmProvider } from './src/context/confirm';
import AppNavigation from './src/navigation/AppNavigation';
import { createStore } from './src/store';
import { connectToDevice } from './src/store/connectToDevice';

export default function App() {
  const [store] = useState(createStore);
  useEffect(() => connectToDevice(store), [store]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <Provider store={store}>
          <ConfirmProvider>
            <AppNavigation />
          </ConfirmProvider>
          <Toasts />
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
