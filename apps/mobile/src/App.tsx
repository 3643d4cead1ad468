import './locales/i18n';
import type { ReactElement } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { SessionGate } from './features/session/SessionGate';
import { AppNavigator } from './navigation/AppNavigator';
import { GestureRoot } from './platform/GestureRoot';
import { PaletteProvider, usePalette } from './theme/palette';

function SchemeStatusBar(): ReactElement {
  return <StatusBar barStyle={usePalette().scheme === 'dark' ? 'light-content' : 'dark-content'} />;
}

export function BookBoxApp(): ReactElement {
  return (
    <GestureRoot style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PaletteProvider>
          <SchemeStatusBar />
          <SessionGate>
            <AppNavigator />
          </SessionGate>
        </PaletteProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
