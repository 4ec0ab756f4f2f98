import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import type { AccessRecord } from '../../domain/types';
import { useDevice } from '../../hooks/useEnvironment';
import { useFormat } from '../../i18n/FormatProvider';

interface PickedVisitorNoticeProps {
  direction: AccessRecord['direction'];
  /** The picked visitor's entry, while they are on site. */
  openEntry: AccessRecord | undefined;
  onSwitchToExit: () => void;
}

/** Warns when the direction contradicts the records. It never blocks the save. */
export function PickedVisitorNotice({
  direction,
  openEntry,
  onSwitchToExit,
}: PickedVisitorNoticeProps) {
  const { t } = useTranslation('access');
  const { clock } = useDevice();
  const { formatRecentTime } = useFormat();

  if (direction === 'out') {
    return openEntry ? null : <Banner isInline message={t('notice.notOnSite')} />;
  }
  if (!openEntry) {
    return null;
  }
  const time = formatRecentTime(openEntry.occurredAt, clock.getTimeMs());
  return (
    <Banner
      isInline
      tone="warning"
      message={t('notice.alreadyOnSite', { time })}
      action={{ label: t('notice.switchToExit'), onPress: onSwitchToExit }}
    />
  );
}
