import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Button } from '../../components/Button';
import { DetailRow } from '../../components/DetailRow';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useToast } from '../../components/ToastProvider';
import type { Membership } from '../../domain/types';
import { useEnvironment } from '../../hooks/useEnvironment';
import { PlanBenefits } from './PlanBenefits';
import { PlanOverview } from './PlanOverview';
import { PlanScreenFrame } from './PlanScreenFrame';
import type { PlanSummary } from './usePlanSummary';

interface ContactPlanProps {
  membership: Membership;
  summary: PlanSummary;
}

/** How to subscribe in a build without store billing. The operator's command takes the `orgId`. */
export function ContactPlan({ membership, summary }: ContactPlanProps) {
  const { t } = useTranslation('subscription');
  const { showToast } = useToast();
  const address = useEnvironment().config.subscriptionContact;
  const { orgId, organizationName } = membership;

  function openMailApp(): void {
    const subject = encodeURIComponent(t('contact.subject', { name: organizationName }));
    const body = encodeURIComponent(`${t('contact.organizationId')}: ${orgId}`);
    Linking.openURL(`mailto:${address}?subject=${subject}&body=${body}`).catch(() =>
      showToast({ message: t('contact.noMailApp'), tone: 'warning' }),
    );
  }

  return (
    <PlanScreenFrame
      footer={
        address ? (
          <Button label={t('contact.write')} icon="email-outline" onPress={openMailApp} />
        ) : null
      }
    >
      <PlanOverview summary={summary} />
      <ListGroup>
        <ListRow
          icon="email-outline"
          title={t('contact.title')}
          subtitle={t(address ? 'contact.message' : 'contact.providerMessage')}
          maxLineCount={0}
        />
        {address ? <DetailRow label={t('contact.address')} value={address} /> : null}
        <DetailRow label={t('contact.organizationId')} value={orgId} />
      </ListGroup>
      <PlanBenefits />
    </PlanScreenFrame>
  );
}
