import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import type { RowPosition } from '../../components/RowFrame';
import type { Facility } from '../../domain/types';
import { useAppSelector } from '../../hooks/useStore';

interface FacilityRowProps {
  facility: Facility;
  subtitle: string;
  position: RowPosition;
  onPress(facilityId: string): void;
}

export const FacilityRow = memo(function FacilityRow({
  facility,
  subtitle,
  position,
  onPress,
}: FacilityRowProps) {
  const { t } = useTranslation('account');
  const isSelected = useAppSelector((state) => state.account.selectedFacilityId === facility.id);
  return (
    <ListRow
      icon="office-building-outline"
      title={facility.name}
      tone={isSelected ? 'success' : 'accent'}
      subtitle={isSelected ? `${t('facility.current')} · ${subtitle}` : subtitle}
      position={position}
      trailing={
        isSelected ? (
          <Icon name="check-circle" tone="success" />
        ) : (
          <Icon name="chevron-right" size={20} tone="secondary" />
        )
      }
      onPress={() => onPress(facility.id)}
    />
  );
});
