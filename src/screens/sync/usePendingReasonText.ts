import { useTranslation } from 'react-i18next';

import type { OutboxItem, PendingReason } from '../../domain/outbox';

/** Says why `item` is unsent. For a rejected item, the text names the server's error. */
export function usePendingReasonText(item: OutboxItem, reason: PendingReason): string {
  const { t } = useTranslation(['sync', 'errors']);
  const cause = t(`errors:code.${item.lastError}`, { defaultValue: item.lastError ?? '' });
  return t(`reason.${reason}`, { cause });
}
