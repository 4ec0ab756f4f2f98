import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { listOverlappingShifts } from '../../domain/shiftHours';
import type { Shift } from '../../domain/types';
import { useFormat } from '../../i18n/FormatProvider';

/** Leads to the first of `shifts` that overlaps another; otherwise draws nothing. */
export function OverlapBanner({ shifts }: { shifts: readonly Shift[] }) {
  const { t } = useTranslation('shifts');
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const [shift] = listOverlappingShifts(shifts);
  if (!shift) {
    return null;
  }
  return (
    <Banner
      isInline
      tone="warning"
      message={t('statement.overlap', { date: formatDate(shift.startAt) })}
      action={{
        label: t('statement.fixOverlap'),
        onPress: () => navigation.navigate('ShiftDetail', { shift }),
      }}
    />
  );
}
