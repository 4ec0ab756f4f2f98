import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';

interface QueryBannerProps {
  query: { errorMessage: string | null; isIncomplete: boolean; retryQuery(): void };
  incompleteMessage: string;
  isInline?: boolean;
}

/** Says that a `useHistoryQuery` failed or could not download everything; otherwise nothing. */
export function QueryBanner({ query, incompleteMessage, isInline }: QueryBannerProps) {
  const { t } = useTranslation();
  const action = { label: t('actions.retry'), onPress: query.retryQuery };
  if (query.errorMessage) {
    return (
      <Banner tone="danger" message={query.errorMessage} action={action} isInline={isInline} />
    );
  }
  return query.isIncomplete ? (
    <Banner
      icon="cloud-off-outline"
      message={incompleteMessage}
      action={action}
      isInline={isInline}
    />
  ) : null;
}
