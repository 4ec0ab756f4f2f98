import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import type { Subscription } from '../../domain/types';
import { useAppSelector } from '../../hooks/useStore';
import { selectSubscription } from '../../store/selectors/account';
import { PlanStatus } from './PlanStatus';
import { usePlanSummary } from './usePlanSummary';

/** Opens the Subscription screen. A deactivated member has no plan to show, and gets no card. */
export function PlanCard() {
  const subscription = useAppSelector(selectSubscription);
  return subscription ? <SubscriptionLink subscription={subscription} /> : null;
}

function SubscriptionLink({ subscription }: { subscription: Subscription }) {
  const { t } = useTranslation('subscription');
  const navigation = useNavigation();
  const summary = usePlanSummary(subscription);
  return (
    <Card
      variant="accent"
      label={[summary.title, summary.badgeLabel, summary.dateText, t('title')].join(', ')}
      onPress={() => navigation.navigate('Subscription')}
    >
      <PlanStatus summary={summary} linkLabel={t('title')} />
    </Card>
  );
}
