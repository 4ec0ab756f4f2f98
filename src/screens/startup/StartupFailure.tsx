import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';

interface StartupFailureProps {
  cause: 'readFailed' | 'newerFormat' | 'crash';
  onRetry(): void;
}

export function StartupFailure({ cause, onRetry }: StartupFailureProps) {
  const { t } = useTranslation('startup');
  return (
    <Screen backdrop="surface">
      <ErrorState title={t(`${cause}.title`)} message={t(`${cause}.message`)} onRetry={onRetry} />
    </Screen>
  );
}
