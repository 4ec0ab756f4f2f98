import { useTranslation } from 'react-i18next';

/**
 * Returns a function that translates a key of the `errors` namespace, such as a validation
 * message. An unknown key gives a generic text, and `undefined` gives `undefined`.
 */
export function useErrorText() {
  const { t } = useTranslation(['errors', 'common']);
  return function getErrorText(errorKey: string | undefined): string | undefined {
    if (errorKey === undefined) return undefined;
    return t(errorKey, { defaultValue: t('common:field.invalid') });
  };
}
