import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useSignInAgain } from '../../hooks/useSignInAgain';
import { useAppSelector } from '../../hooks/useStore';
import { OfflineBanner } from './OfflineBanner';

/** Says why a change that needs the server would fail: an expired token or no connection. */
export function ConnectionBanner({ offlineMessage }: { offlineMessage?: string }) {
  const { t } = useTranslation(['account', 'errors']);
  const signInAgain = useSignInAgain();
  const isTokenExpired = useAppSelector((state) => state.connection.isTokenExpired);

  if (isTokenExpired) {
    const action = { label: t('errors:code.unauthorized'), onPress: signInAgain };
    return <Banner tone="warning" message={t('tokenExpired')} action={action} />;
  }
  return <OfflineBanner message={offlineMessage ?? t('offline')} />;
}
