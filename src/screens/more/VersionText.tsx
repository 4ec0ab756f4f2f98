import { useTranslation } from 'react-i18next';

import { Text } from '../../components/Text';
import { useEnvironment } from '../../hooks/useEnvironment';

export function VersionText() {
  const { t } = useTranslation('more');
  const { config } = useEnvironment();
  return (
    <Text selectable variant="footnote" tone="secondary" align="center">
      {t('version', { version: config.appVersion })}
    </Text>
  );
}
