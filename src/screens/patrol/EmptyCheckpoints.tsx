import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Skeleton } from '../../components/Skeleton';
import { useFacility } from '../../hooks/useFacility';
import { useLoad } from '../../hooks/useLoad';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectIsSupervisor } from '../../store/selectors/account';
import { selectHasLoadedCheckpoints } from '../../store/selectors/checkpoints';
import { refreshCheckpoints } from '../../store/thunks/account';

/** Stands in for a list with no active checkpoint: loading, not downloaded, or none yet. */
export function EmptyCheckpoints() {
  const { t } = useTranslation('patrol');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const facilityId = useFacility().id;
  const isSupervisor = useAppSelector(selectIsSupervisor);
  const isLoaded = useAppSelector((state) => selectHasLoadedCheckpoints(state, facilityId));
  const { errorMessage, reloadData } = useLoad(
    useCallback(() => dispatch(refreshCheckpoints(facilityId)), [dispatch, facilityId]),
  );

  if (!isLoaded) {
    return errorMessage ? (
      <ErrorState title={t('empty.notLoaded')} message={errorMessage} onRetry={reloadData} />
    ) : (
      <Skeleton />
    );
  }
  const addAction = {
    label: t('empty.add'),
    icon: 'plus' as const,
    onPress: () => navigation.navigate('AddCheckpoints'),
  };
  return (
    <EmptyState
      illustration="patrol"
      title={t('empty.title')}
      message={isSupervisor ? t('empty.supervisor') : t('empty.guard')}
      action={isSupervisor ? addAction : undefined}
    />
  );
}
