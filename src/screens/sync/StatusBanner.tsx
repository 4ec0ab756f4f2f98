import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { MINUTE_MS } from '../../domain/time';
import { useNow } from '../../hooks/useNow';
import { getBlockRouteName } from '../../hooks/useRecordingGuard';
import { useSignInAgain } from '../../hooks/useSignInAgain';
import { useAppSelector } from '../../hooks/useStore';
import { selectFacility, selectRecordingBlock } from '../../store/selectors/account';

/** Shows what stops syncing or recording, with its remedy. Draws nothing when all is well. */
export function StatusBanner() {
  const { t } = useTranslation(['sync', 'errors']);
  const navigation = useNavigation();
  const signInAgain = useSignInAgain();
  const nowMs = useNow(MINUTE_MS);
  const isTokenExpired = useAppSelector((state) => state.connection.isTokenExpired);
  const block = useAppSelector((state) =>
    selectFacility(state) ? selectRecordingBlock(state, nowMs) : null,
  );

  if (isTokenExpired) {
    return (
      <Banner
        tone="warning"
        icon="account-key-outline"
        message={t('banner.tokenExpired')}
        action={{ label: t('reason.sign-in-again'), onPress: signInAgain }}
      />
    );
  }
  if (block === null) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="lock-outline"
      message={t(`banner.${block}`)}
      action={{
        label: t(`errors:blocked.${block}.action`),
        onPress: () => navigation.navigate(getBlockRouteName(block)),
      }}
    />
  );
}
