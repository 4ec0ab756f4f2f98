import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '../../components/ChoiceRow';
import { ListGroup } from '../../components/ListGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import type { StoreProduct } from '../../device/billing';

interface ProductChoicesProps {
  products: StoreProduct[];
  selectedId: string;
  onSelect: (productId: string) => void;
}

export function ProductChoices({ products, selectedId, onSelect }: ProductChoicesProps) {
  const { t } = useTranslation('subscription');
  return (
    <>
      <SectionHeader title={t('store.choosePlan')} isSubtle />
      <ListGroup radioGroupLabel={t('store.choosePlan')}>
        {products.map(({ id, period, displayPrice }) => (
          <ChoiceRow
            key={id}
            role="radio"
            label={t(`store.period.${period}`)}
            description={t(`store.price.${period}`, { price: displayPrice })}
            isChecked={id === selectedId}
            onPress={() => onSelect(id)}
          />
        ))}
      </ListGroup>
      <Text variant="footnote" tone="secondary">
        {t('store.terms')}
      </Text>
    </>
  );
}
