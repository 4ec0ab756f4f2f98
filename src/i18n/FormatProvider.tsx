import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocaleSettings } from '../device/system';
import { createFormatters, type Formatters } from './createFormatters';
import type { Language } from './language';

const FormatContext = createContext<Formatters | null>(null);

interface FormatProviderProps {
  language: Language;
  /** Keep its identity stable: a new object re-renders every consumer. */
  localeSettings: LocaleSettings;
  children: ReactNode;
}

/** Must be inside `I18nextProvider`. */
export function FormatProvider({ language, localeSettings, children }: FormatProviderProps) {
  const { t } = useTranslation();
  const formatters = useMemo(
    () => createFormatters({ language, ...localeSettings, t }),
    [language, localeSettings, t],
  );
  return <FormatContext value={formatters}>{children}</FormatContext>;
}

export function useFormat(): Formatters {
  const formatters = useContext(FormatContext);
  if (!formatters) throw new Error('useFormat requires a FormatProvider ancestor');
  return formatters;
}
