import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { getEventTimeMs } from '../../domain/records';
import type { AccessRecord } from '../../domain/types';
import { getVisitorLabel } from '../../domain/visitorKeys';
import { useFormat } from '../../i18n/FormatProvider';
import { useDescribeVisit } from '../onSite/useDescribeVisit';
import { ICON_BY_SUBJECT } from '../records/describeRecord';

interface SuggestionRowProps {
  entry: AccessRecord;
  isOnSite: boolean;
  nowMs: number;
  onPress: () => void;
}

export function SuggestionRow({ entry, isOnSite, nowMs, onPress }: SuggestionRowProps) {
  const { t } = useTranslation('access');
  const { formatDayHeading, formatElapsedTime } = useFormat();
  const describeVisit = useDescribeVisit();
  const timeText = isOnSite
    ? t('suggestion.onSiteFor', { duration: formatElapsedTime(nowMs - getEventTimeMs(entry)) })
    : formatDayHeading(entry.occurredAt, nowMs);

  return (
    <ListRow
      title={getVisitorLabel(entry)}
      subtitle={describeVisit(entry, timeText)}
      icon={ICON_BY_SUBJECT[entry.subject]}
      tone={isOnSite ? 'success' : 'neutral'}
      maxLineCount={3}
      trailing={<Icon name="arrow-top-left" size={20} tone="secondary" />}
      onPress={onPress}
    />
  );
}
