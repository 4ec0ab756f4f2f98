import { useTranslation } from 'react-i18next';

import { SettingsRow } from '../../components/SettingsRow';
import { useSignOut } from './useSignOut';

export function SignOutRow() {
  const { t } = useTranslation('account');
  const requestSignOut = useSignOut();
  return (
    <SettingsRow icon="logout" label={t('signOut.action')} isDanger onPress={requestSignOut} />
  );
}
