import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { isLongStay } from '../../domain/onSite';
import { getEventTimeMs } from '../../domain/records';
import type { AccessRecord } from '../../domain/types';
import { getVisitorLabel } from '../../domain/visitorKeys';
import { useFormat } from '../../i18n/FormatProvider';
import { describeVisit, preventWrapping } from '../onSite/describeVisit';
import { ICON_BY_SUBJECT } from '../records/describeRecord';

interface SuggestionRowProps {
  entry: AccessRecord;
  isOnSite: boolean;
  nowMs: number;
  onPress: () => void;
}

export function SuggestionRow({ entry, isOnSite, nowMs, onPress }: SuggestionRowProps) {
  const { t } = useTranslation('access');
  const { formatDayAndMonth, formatDayHeading, formatDuration } = useFormat();

  function getTimeText(): string {
    if (!isOnSite) {
      return formatDayHeading(entry.occurredAt, nowMs);
    }
    return isLongStay(entry, nowMs)
      ? t('suggestion.onSiteSince', { day: formatDayAndMonth(entry.occurredAt) })
      : t('suggestion.onSiteFor', {
          duration: preventWrapping(formatDuration(nowMs - getEventTimeMs(entry))),
        });
  }

  return (
    <ListRow
      title={getVisitorLabel(entry)}
      subtitle={describeVisit(entry, getTimeText())}
      icon={ICON_BY_SUBJECT[entry.subject]}
      tone={isOnSite ? 'success' : 'neutral'}
      maxLineCount={3}
      trailing={<Icon name="arrow-top-left" size={20} tone="secondary" />}
      onPress={onPress}
    />
  );
}
