import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createI18n } from '../../i18n/createI18n';
import { FormatProvider } from '../../i18n/FormatProvider';
import { DialogProvider } from '../DialogProvider';
import { ModalQueueProvider } from '../QueuedModal';
import { ToastProvider } from '../ToastProvider';

/** Renders `element` in British English with a 24-hour clock, with no store or navigator. */
export function renderWithProviders(element: ReactElement) {
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <I18nextProvider i18n={createI18n('en')}>
        <FormatProvider
          language="en"
          localeSettings={{ languageTags: ['en-GB'], uses24HourClock: true }}
        >
          <ToastProvider>
            <ModalQueueProvider>
              <DialogProvider>{element}</DialogProvider>
            </ModalQueueProvider>
          </ToastProvider>
        </FormatProvider>
      </I18nextProvider>
    </SafeAreaInsetsContext>,
  );
}
