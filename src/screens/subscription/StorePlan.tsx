import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import type { StoreBilling } from '../../device/billing';
import { useListProductsQuery } from '../../store/productsApi';
import { PlanBenefits } from './PlanBenefits';
import { PlanOverview } from './PlanOverview';
import { PlanScreenFrame } from './PlanScreenFrame';
import { ProductChoices } from './ProductChoices';
import type { PlanSummary } from './usePlanSummary';
import { usePurchase, type StoreStatus } from './usePurchase';

const RESULT_TONES = {
  pending: 'warning',
  cancelled: 'info',
  failed: 'danger',
  'no-purchase': 'info',
  'store-unavailable': 'danger',
} as const satisfies Record<StoreStatus, string>;

interface StorePlanProps {
  billing: StoreBilling;
  orgId: string;
  summary: PlanSummary;
}

/** The Subscription screen of a supervisor who can buy in the app store. */
export function StorePlan({ billing, orgId, summary }: StorePlanProps) {
  const { t } = useTranslation(['subscription', 'common']);
  const purchase = usePurchase(billing, orgId);
  const { result, errorMessage, hasSavedReceipt, isBusy } = purchase;
  const isActive = summary.state === 'active';
  const products = useListProductsQuery(undefined, { skip: isActive });
  const [selectedId, setSelectedId] = useState<string>();
  const productId = selectedId ?? products.data?.[0]?.id;
  // A second purchase is not offered while the first is unconfirmed.
  const isAwaitingServer = hasSavedReceipt && !isBusy;
  const canSubscribe = !isActive && !isAwaitingServer;

  function renderOffer() {
    if (products.isFetching) {
      return <Skeleton rowCount={2} />;
    }
    if (products.data && productId) {
      return (
        <ProductChoices products={products.data} selectedId={productId} onSelect={setSelectedId} />
      );
    }
    return (
      <Banner
        isInline
        tone="warning"
        message={t('result.store-unavailable')}
        action={{ label: t('common:actions.retry'), onPress: () => void products.refetch() }}
      />
    );
  }

  const footer = (
    <>
      {result && <Banner isInline tone={RESULT_TONES[result]} message={t(`result.${result}`)} />}
      {isAwaitingServer && <Banner isInline tone="warning" message={t('store.unconfirmed')} />}
      {errorMessage ? <Banner isInline tone="danger" message={errorMessage} /> : null}
      {canSubscribe && (
        <Button
          label={t('store.subscribe')}
          isBusy={isBusy}
          isDisabled={!productId}
          onPress={() => productId && purchase.purchaseProduct(productId)}
        />
      )}
      <Button
        label={t(isAwaitingServer ? 'store.confirm' : 'store.restore')}
        variant={isAwaitingServer ? 'primary' : 'text'}
        isCompact={!isAwaitingServer}
        isDisabled={isBusy}
        onPress={purchase.restorePurchase}
      />
    </>
  );

  return (
    <PlanScreenFrame footer={footer}>
      <PlanOverview summary={summary} />
      {canSubscribe && renderOffer()}
      <PlanBenefits />
      {isActive && (
        <Text variant="footnote" tone="secondary">
          {t('store.manage')}
        </Text>
      )}
    </PlanScreenFrame>
  );
}
