import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { ErrorText } from '../../components/ErrorText';
import { Skeleton } from '../../components/Skeleton';
import type { AccountRefresh } from '../../hooks/useAccountRefresh';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsSupervisorAnywhere } from '../../store/selectors/profile';

/** Explains an empty facility list, and offers the next step. */
export function NoFacilities({ reloadData, isLoading, errorMessage }: AccountRefresh) {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { isLoaded, email, memberships } = useAppSelector((state) => state.account);
  const isSupervisor = useAppSelector(selectIsSupervisorAnywhere);

  if (!isLoaded) {
    return errorMessage ? (
      <ErrorState title={t('picker.loadFailed')} message={errorMessage} onRetry={reloadData} />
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
        isBusy: isLoading,
        onPress: reloadData,
      }}
    >
      <ErrorText message={errorMessage} />
    </EmptyState>
  );
}
