import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useAppSelector } from '../../hooks/useStore';
import { useSignInAgain } from '../sync/useSignInAgain';

/** Says why a change that needs the server would fail: an expired token or no connection. */
export function ConnectionBanner() {
  const { t } = useTranslation(['account', 'errors']);
  const signInAgain = useSignInAgain();
  const isOnline = useAppSelector((state) => state.connection.isOnline);
  const isTokenExpired = useAppSelector((state) => state.connection.isTokenExpired);

  if (isTokenExpired) {
    const action = { label: t('errors:code.unauthorized'), onPress: signInAgain };
    return <Banner tone="warning" message={t('tokenExpired')} action={action} />;
  }
  return isOnline ? null : (
    <Banner tone="warning" icon="cloud-off-outline" message={t('offline')} />
  );
}
