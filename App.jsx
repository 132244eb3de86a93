import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { ConfirmProvider } from './src/components/layout/ConfirmProvider';
import { ErrorBoundary } from './src/components/layout/ErrorBoundary';
import { ToastHost } from './src/components/layout/ToastHost';
import { colors } from './src/components/ui/theme';
import { SessionProvider } from './src/contexts/session-context';
import { RootNavigator } from './src/navigation/RootNavigator';

/** `services` is everything that touches the device or the network (docs/architecture.md). */
export default function App({ services }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="dark" />
        <SessionProvider services={services}>
          <ErrorBoundary>
            <PaperProvider>
              <ConfirmProvider>
                <RootNavigator />
              </ConfirmProvider>
            </PaperProvider>
          </ErrorBoundary>
        </SessionProvider>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});
