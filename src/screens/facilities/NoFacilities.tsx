import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { ErrorText } from '../../components/ErrorText';
import { Skeleton } from '../../components/Skeleton';
import { useAppSelector } from '../../hooks/useStore';
import { selectSupervisedMemberships } from '../../store/selectors/profile';
import type { AccountRefresh } from './useAccountRefresh';

/** Explains an empty facility list, and offers the next step. */
export function NoFacilities({ refreshFacilities, isRefreshing, errorMessage }: AccountRefresh) {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { isLoaded, email, memberships } = useAppSelector((state) => state.account);
  const isSupervisor = useAppSelector(selectSupervisedMemberships).length > 0;

  if (!isLoaded) {
    return errorMessage ? (
      <ErrorState
        title={t('picker.loadFailed')}
        message={errorMessage}
        onRetry={refreshFacilities}
      />
    ) : (
      <Skeleton rowCount={3} />
    );
  }
  if (isSupervisor) {
    return (
      <EmptyState
        illustration="facility"
        title={t('picker.supervisor.title')}
        message={t('picker.supervisor.message')}
        action={{
          label: t('facility.create'),
          icon: 'plus',
          onPress: () => navigation.navigate('FacilityEditor'),
        }}
      />
    );
  }
  const cause = memberships.some(({ active }) => active) ? 'guard' : 'deactivated';
  return (
    <EmptyState
      illustration="team"
      title={t(`picker.${cause}.title`)}
      message={t(`picker.${cause}.message`, { email })}
      action={{
        label: t('picker.refresh'),
        icon: 'refresh',
        isBusy: isRefreshing,
        onPress: refreshFacilities,
      }}
    >
      <ErrorText message={errorMessage ?? undefined} />
    </EmptyState>
  );
}
