import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { isForgottenShift } from '../../domain/shiftHours';
import { MINUTE_MS } from '../../domain/time';
import type { Shift } from '../../domain/types';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useStore';
import { selectCanCorrect, selectIsCorrectionRefused } from '../../store/selectors/corrections';

/** Leads a user who may correct an implausibly long open `shift` to the correction form. */
export function ForgottenShiftBanner({ shift }: { shift: Shift }) {
  const { t } = useTranslation('shifts');
  const navigation = useNavigation();
  const nowMs = useNow(MINUTE_MS);
  const canCorrect = useAppSelector(
    (state) => selectCanCorrect(state, shift) && !selectIsCorrectionRefused(state, shift),
  );
  if (!canCorrect || !isForgottenShift(shift, nowMs)) {
    return null;
  }
  return (
    <Banner
      isInline
      tone="warning"
      icon="clock-alert-outline"
      message={t('detail.forgotten')}
      action={{
        label: t('clockOut.setEnd'),
        onPress: () => navigation.navigate('Correction', { record: shift }),
      }}
    />
  );
}
