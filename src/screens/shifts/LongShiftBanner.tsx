import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { DateTimeSheet } from '../../components/pickers/DateTimeSheet';
import { isForgottenShift, suggestShiftEndMs } from '../../domain/shiftHours';
import { MINUTE_MS } from '../../domain/time';
import type { Shift } from '../../domain/types';
import { useNow } from '../../hooks/useNow';
import { useFormat } from '../../i18n/FormatProvider';

interface LongShiftBannerProps {
  shift: Shift;
  correctedEndMs: number | null;
  onChange(correctedEndMs: number): void;
}

/** Offers to set the real end of an implausibly long open `shift`; otherwise draws nothing. */
export function LongShiftBanner({ shift, correctedEndMs, onChange }: LongShiftBannerProps) {
  const { t } = useTranslation('shifts');
  const { formatDateTime } = useFormat();
  const nowMs = useNow(MINUTE_MS);
  const [isPicking, setIsPicking] = useState(false);
  const startMs = Date.parse(shift.startAt);

  if (correctedEndMs === null && !isForgottenShift(shift, nowMs)) {
    return null;
  }
  const openPicker = () => setIsPicking(true);
  return (
    <>
      {correctedEndMs === null ? (
        <Banner
          isInline
          tone="warning"
          icon="clock-alert-outline"
          message={t('clockOut.longShift')}
          action={{ label: t('clockOut.setEnd'), onPress: openPicker }}
        />
      ) : (
        <Banner
          isInline
          icon="clock-edit-outline"
          message={t('clockOut.correctedEnd', { time: formatDateTime(correctedEndMs) })}
          action={{ label: t('clockOut.changeEnd'), onPress: openPicker }}
        />
      )}
      {isPicking && (
        <DateTimeSheet
          title={t('clockOut.endTitle')}
          valueMs={correctedEndMs ?? suggestShiftEndMs(shift, nowMs)}
          minMs={startMs}
          maxMs={nowMs}
          onChange={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
