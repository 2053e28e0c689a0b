import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppearanceProvider } from './src/components/AppearanceProvider';
import { ToastHost } from './src/components/ui/ToastHost';
import { AppContextProvider } from './src/hooks/useAppContext';
import { SessionGate } from './src/navigation/SessionGate';
import type { AppContext } from './src/usecases/appContext';

interface AppProps {
  app: AppContext;
}

export function App({ app }: AppProps) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <AppContextProvider value={app}>
          <AppearanceProvider>
            <SessionGate />
            <ToastHost />
          </AppearanceProvider>
        </AppContextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
