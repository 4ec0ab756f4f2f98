import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import type { Membership, Subscription } from '../../domain/types';
import { useAccountRefresh } from '../../hooks/useAccountRefresh';
import { useDevice } from '../../hooks/useEnvironment';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { selectMembership, selectSubscription } from '../../store/selectors/account';
import { ContactPlan } from './ContactPlan';
import { PlanBenefits } from './PlanBenefits';
import { PlanOverview } from './PlanOverview';
import { PlanScreenFrame } from './PlanScreenFrame';
import { StorePlan } from './StorePlan';
import { usePlanSummary } from './usePlanSummary';

export function SubscriptionScreen({ navigation }: ScreenProps<'Subscription'>) {
  const { t } = useTranslation('errors');
  const membership = useAppSelector(selectMembership);
  const subscription = useAppSelector(selectSubscription);

  useAccountRefresh();

  if (membership && subscription) {
    return <MemberPlan membership={membership} subscription={subscription} />;
  }
  // The server reports no plan to a deactivated member.
  return (
    <PlanScreenFrame>
      <EmptyState
        illustration="subscription"
        title={t('blocked.deactivated.title')}
        message={t('blocked.deactivated.message')}
        action={{
          label: t('blocked.deactivated.action'),
          onPress: () => navigation.navigate('Export'),
        }}
      />
    </PlanScreenFrame>
  );
}

interface MemberPlanProps {
  membership: Membership;
  subscription: Subscription;
}

function MemberPlan({ membership, subscription }: MemberPlanProps) {
  const { t } = useTranslation('subscription');
  const { billing } = useDevice();
  const summary = usePlanSummary(subscription);
  const isSupervisor = membership.role === 'supervisor';

  if (isSupervisor && billing) {
    return <StorePlan billing={billing} orgId={membership.orgId} summary={summary} />;
  }
  if (isSupervisor) {
    return <ContactPlan membership={membership} summary={summary} />;
  }
  return (
    <PlanScreenFrame>
      <PlanOverview summary={summary} />

      <ListGroup>
        <ListRow
          icon="account-tie-outline"
          title={t('askSupervisor.title')}
          subtitle={summary.state === 'active' ? undefined : t('askSupervisor.message')}
          maxLineCount={0}
        />
      </ListGroup>
      <PlanBenefits />
    </PlanScreenFrame>
  );
}
