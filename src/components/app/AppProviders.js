import { QueryClientProvider } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { queryClient } from '@api/queryClient';
import { AdapterContext } from '@hooks/useAdapters';
import { ControllerContext } from '@hooks/useControllers';
import { colors } from '@theme';

const AppProviders = ({ adapters, controllers, children }) => (
  <GestureHandlerRootView style={styles.root}>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <QueryClientProvider client={queryClient}>
        <AdapterContext value={adapters}>
          <ControllerContext value={controllers}>{children}</ControllerContext>
        </AdapterContext>
      </QueryClientProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

const styles = StyleSheet.create({
  root: { backgroundColor: colors.background, flex: 1 },
});

export default AppProviders;
