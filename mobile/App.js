import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import Toasts from './src/components/Toasts';
import { ConfirmProvider } from './src/context/confirm';
import { GrownUpProvider } from './src/context/grownUp';
import GestureRoot from './src/device/GestureRoot';
import AppNavigation from './src/navigation/AppNavigation';
import { createStore } from './src/store';
import { connectToDevice } from './src/store/connectToDevice';

export default function App() {
  // Left to themselves, the icons would load their font and not handle its failure.
  useFonts(Ionicons.font);
  const [store] = useState(createStore);
  useEffect(() => connectToDevice(store), [store]);

  return (
    <GestureRoot>
      <SafeAreaProvider>
        <Provider store={store}>
          <ConfirmProvider>
            <GrownUpProvider>
              <AppNavigation />
            </GrownUpProvider>
          </ConfirmProvider>
          <Toasts />
        </Provider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
