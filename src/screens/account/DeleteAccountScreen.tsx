import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { SubmitFooter } from '../../components/SubmitFooter';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import type { ScreenProps } from '../../navigation/routes';
import { useGetDeletionEffectsQuery } from '../../store/deletionApi';
import { ConnectionBanner } from '../sync/ConnectionBanner';
import { DeletionEffectCard } from './DeletionEffectCard';
import { DeletionSummary } from './DeletionSummary';
import { useAccountDeletion } from './useAccountDeletion';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation('account');
  const getErrorMessage = useErrorMessage();
  const { data: effects, error, isFetching, refetch } = useGetDeletionEffectsQuery();
  const reloadEffects = () => void refetch();
  const deletion = useAccountDeletion(effects ?? [], reloadEffects);
  const frameProps = {
    title: t('deletion.title'),
    onBack: navigation.goBack,
    banner: <ConnectionBanner />,
  };

  if (!effects) {
    return (
      <Screen {...frameProps}>
        {error ? (
          <ErrorState
            title={t('deletion.loadFailed')}
            message={getErrorMessage(error)}
            isRetrying={isFetching}
            onRetry={reloadEffects}
          />
        ) : (
          <Skeleton rowCount={2} />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      {...frameProps}
      footer={
        <SubmitFooter
          variant="destructive"
          label={t('deletion.title')}
          errorMessage={deletion.errorMessage}
          isBusy={deletion.isDeleting}
          onPress={() => void deletion.requestDeletion()}
        />
      }
    >
      <DeletionSummary />
      {effects.map((organization) => (
        <DeletionEffectCard
          key={organization.orgId}
          organization={organization}
          successorId={deletion.successorIdByOrgId[organization.orgId]}
          onChooseSuccessor={(userId) => deletion.chooseSuccessor(organization.orgId, userId)}
        />
      ))}
    </Screen>
  );
}
