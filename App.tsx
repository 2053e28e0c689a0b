import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppearanceProvider } from './src/components/AppearanceProvider';
import { ToastHost } from './src/components/ui/ToastHost';
import { AppContextProvider } from './src/hooks/useAppContext';
import { SessionGate } from './src/navigation/SessionGate';
import type { Services } from './src/services';
import { createAppContext } from './src/usecases/appContext';
import { closeSession } from './src/usecases/session/closeSession';
import { restoreSession } from './src/usecases/session/restoreSession';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps) {
  const [app] = useState(() => createAppContext(services));

  useEffect(() => {
    void restoreSession(app);
    return () => void closeSession(app);
  }, [app]);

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
