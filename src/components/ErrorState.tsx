import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { useAnnouncement } from './useAnnouncement';

interface ErrorStateProps {
  /** Defaults to "Something went wrong". */
  title?: string;
  message: string;
  onRetry: () => void;
  isRetrying?: boolean;
}

export function ErrorState({ title, message, onRetry, isRetrying }: ErrorStateProps) {
  const { t } = useTranslation();
  useAnnouncement(message);
  return (
    <EmptyState
      illustration="error"
      title={title ?? t('errorTitle')}
      message={message}
      action={{ label: t('actions.retry'), icon: 'refresh', onPress: onRetry, isBusy: isRetrying }}
    />
  );
}
