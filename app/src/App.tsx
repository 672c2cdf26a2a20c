import {useState, type ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar} from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {TapShield} from './components/basics/TapShield';
import {Toasts} from './components/feedback/Toasts';
import {CoreProvider} from './contexts/CoreProvider';
import {DeviceContext} from './contexts/DeviceContext';
import type {Core} from './core/createCore';
import type {Device} from './device/ports';
import {createI18n} from './i18n';
import {PersonScope} from './navigation/PersonScope';
import {SessionGate} from './navigation/SessionGate';
import {ThemeProvider, ThemeScope, useTheme} from './themes/ThemeProvider';

function ThemedStatusBar(): ReactNode {
  const {scheme} = useTheme();
  return (
    <StatusBar
      barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
    />
  );
}

export function App({device, core}: {device: Device; core: Core}): ReactNode {
  const [i18n] = useState(createI18n);
  return (
    <DeviceContext value={device}>
      <I18nextProvider i18n={i18n}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeProvider>
            <ThemeScope className="flex-1 bg-page">
              <ThemedStatusBar />
              <CoreProvider core={core}>
                <PersonScope>
                  <SessionGate />
                </PersonScope>
              </CoreProvider>
              <Toasts />
              <TapShield />
            </ThemeScope>
          </ThemeProvider>
        </SafeAreaProvider>
      </I18nextProvider>
    </DeviceContext>
  );
}
