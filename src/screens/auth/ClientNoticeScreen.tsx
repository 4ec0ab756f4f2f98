import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { AccountLinks } from '../account/AccountLinks';

export function ClientNoticeScreen() {
  const { t } = useTranslation('auth');
  return (
    <Screen backdrop="surface">
      <Logo />
      <EmptyState illustration="webPanel" title={t('client.title')} message={t('client.message')} />
      <AccountLinks />
    </Screen>
  );
}
