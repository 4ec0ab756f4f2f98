import { useTranslation } from 'react-i18next';

import { SubmitFooter } from '../../components/SubmitFooter';
import type { AccessRecord } from '../../domain/types';
import { useAction } from '../../hooks/useAction';
import { useDevice } from '../../hooks/useEnvironment';
import { useFacility } from '../../hooks/useFacility';
import { useFormat } from '../../i18n/FormatProvider';
import { useFreshnessText } from './useFreshnessText';

const SUBJECTS = ['person', 'vehicle'] as const;

interface RollCallButtonProps {
  entries: readonly AccessRecord[];
  /** Null for the present. */
  pastMs: number | null;
  isIncomplete: boolean;
}

/** Shares everyone on site as plain text, whatever the screen's filter. */
export function RollCallButton({ entries, pastMs, isIncomplete }: RollCallButtonProps) {
  const { t } = useTranslation('onSite');
  const { clock, shareSheet } = useDevice();
  const { formatDateTime } = useFormat();
  const facility = useFacility();
  const freshnessText = useFreshnessText();
  const { runAction, isBusy, errorMessage } = useAction();

  function formatLine(entry: AccessRecord, index: number): string {
    const enteredText = t('entered', { time: formatDateTime(entry.occurredAt) });
    // A roll call goes to people outside the team, who have no need of document ids.
    const parts = [entry.plate, entry.name, entry.destination, enteredText];
    return `${index + 1}. ${parts.filter(Boolean).join(' · ')}`;
  }

  function formatGroup(subject: AccessRecord['subject']): string {
    const lines = entries.filter((entry) => entry.subject === subject).map(formatLine);
    return [t(`${subject}Count`, { count: lines.length }), ...lines].join('\n');
  }

  function formatRollCall(): string {
    const title = t('rollCall.title', { facility: facility.name });
    return [
      `${title}\n${formatDateTime(pastMs ?? clock.getTimeMs())}`,
      ...SUBJECTS.map(formatGroup),
      isIncomplete ? t('freshness.incomplete') : freshnessText,
    ].join('\n\n');
  }

  return (
    <SubmitFooter
      label={t('rollCall.share')}
      icon="share-variant-outline"
      variant="secondary"
      isBusy={isBusy}
      onPress={() => runAction(() => shareSheet.shareText(formatRollCall()))}
      errorMessage={errorMessage}
    />
  );
}
