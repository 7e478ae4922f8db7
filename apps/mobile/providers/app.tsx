import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';

import { QuestionHost } from '@/components/ask';
import { ToastHost } from '@/components/toast';
import { themedStyles } from '@/hooks/use-theme';
import { persistor, store } from '@/store/store';

import { SessionGate } from './session-gate';

export function App(): ReactElement {
  return (
    <Provider store={store}>
      <SafeAreaProvider>
        <View style={useStyles().page}>
          <StatusBar style="auto" />
          <PersistGate persistor={persistor}>
            <SessionGate />
          </PersistGate>
          <QuestionHost />
          <ToastHost />
        </View>
      </SafeAreaProvider>
    </Provider>
  );
}

const useStyles = themedStyles((colors) => ({ page: { flex: 1, backgroundColor: colors.page } }));
