import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { Text } from '../../components/Text';
import { useDevice } from '../../hooks/useEnvironment';
import { useAppSelector } from '../../hooks/useStore';
import { selectUnsyncedCount } from '../../store/selectors/outbox';

/** What deleting does to the account itself and to this phone. */
export function DeletionSummary() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { billing } = useDevice();
  const { email, subscriptions } = useAppSelector((state) => state.account);
  const count = useAppSelector(selectUnsyncedCount);
  const mayBeBilled = billing !== null && subscriptions.some(({ plan }) => plan === 'active');

  return (
    <>
      {count > 0 && (
        <Banner
          isInline
          tone="danger"
          message={t('deletion.unsynced', { count })}
          action={{
            label: t('deletion.review'),
            onPress: () => navigation.navigate('PendingSync'),
          }}
        />
      )}
      <Card>
        <Fact
          icon="account-remove-outline"
          tone="danger"
          title={t('deletion.accountTitle')}
          text={t('deletion.accountText', { email })}
        />
        {mayBeBilled && <Text variant="label">{t('deletion.storeSubscription')}</Text>}
      </Card>
    </>
  );
}
