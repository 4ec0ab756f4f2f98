// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import type { Language } from './language';
import { en } from './locales/en';
import { es } from './locales/es';
import { ptBR } from './locales/pt-BR';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

interface TextTree {
  [key: string]: string | TextTree;
}

/**
 * Copies each `_other` text to the plural `categories` that `texts` leaves out. CLDR puts whole
 * millions in `many` for Spanish and Portuguese, and 0 in `one` for Portuguese ("0 registro").
 */
function addPluralForms(texts: TextTree, categories: string[]): TextTree {
  const result: TextTree = {};
  for (const [key, value] of Object.entries(texts)) {
    result[key] = typeof value === 'string' ? value : addPluralForms(value, categories);
    if (!key.endsWith('_other')) continue;
    for (const category of categories) {
      result[key.replace(/other$/, category)] ??= value;
    }
  }
  return result;
}

/** Returns an initialized i18next instance for `I18nextProvider`. */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: {
      en,
      es: addPluralForms(es, ['many']),
      'pt-BR': addPluralForms(ptBR, ['zero', 'many']),
    },
    ns: Object.keys(en),
    defaultNS: 'common',
    initAsync: false,
    // React Native draws strings as text. HTML templates escape their own values.
    interpolation: { escapeValue: false },
  });
  return instance;
}
