import { useEffect, useMemo, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Appearance, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppBackground } from './components/AppBackground';
import { DialogProvider } from './components/DialogProvider';
import { ModalQueueProvider } from './components/QueuedModal';
import { ToastProvider } from './components/ToastProvider';
import type { AppConfig } from './config';
import type { Device } from './device';
import { DisplaySettingsContext, useDisplaySettingsState } from './hooks/useDisplaySettings';
import { EnvironmentContext } from './hooks/useEnvironment';
import { createI18n } from './i18n/createI18n';
import { FormatProvider } from './i18n/FormatProvider';
import { resolveLanguage } from './i18n/language';
import { SessionGate } from './navigation/SessionGate';
import { ThemeProvider } from './styles/ThemeProvider';

interface AppProps {
  /** Both props must keep their identity for the life of the app. */
  device: Device;
  config: AppConfig;
}

export function App({ device, config }: AppProps) {
  const displaySettingsState = useDisplaySettingsState(device);
  const { displaySettings, isLoaded } = displaySettingsState;
  const [localeSettings] = useState(() => device.system.getLocaleSettings());
  const language = resolveLanguage(displaySettings.language, localeSettings.languageTags);
  const [i18n] = useState(() => createI18n(language));
  const environment = useMemo(
    () => ({ device, config, getLanguage: () => i18n.language }),
    [config, device, i18n],
  );

  useEffect(() => {
    void i18n.changeLanguage(language);
  }, [i18n, language]);

  // The system's own parts follow this: scroll indicators, the share sheet, the navigation bar.
  useEffect(() => {
    Appearance.setColorScheme(
      displaySettings.theme === 'system' ? 'unspecified' : displaySettings.theme,
    );
  }, [displaySettings.theme]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <EnvironmentContext value={environment}>
          <DisplaySettingsContext value={displaySettingsState}>
            <I18nextProvider i18n={i18n}>
              <FormatProvider language={language} localeSettings={localeSettings}>
                <ThemeProvider preference={displaySettings.theme}>
                  <AppBackground>
                    <ToastProvider>
                      <ModalQueueProvider>
                        <DialogProvider>{isLoaded && <SessionGate />}</DialogProvider>
                      </ModalQueueProvider>
                    </ToastProvider>
                  </AppBackground>
                </ThemeProvider>
              </FormatProvider>
            </I18nextProvider>
          </DisplaySettingsContext>
        </EnvironmentContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
