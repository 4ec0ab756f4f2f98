import { isSameDay } from 'date-fns';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { getArrivalTimeMs, getWrittenTimeMs } from '../../domain/chat';
import { MINUTE_MS } from '../../domain/time';
import type { ChatMessage } from '../../domain/types';
import { useFormat } from '../../i18n/FormatProvider';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { MessageBubble } from './MessageBubble';

/** One author's messages this close together share one name. */
const GROUP_INTERVAL_MS = 5 * MINUTE_MS;

interface MessageRowProps {
  message: ChatMessage;
  /** The message above this one. */
  previousMessage: ChatMessage | undefined;
  isFirstUnread: boolean;
  todayStartMs: number;
}

/** A message, under its separators. Days follow arrival, so one written earlier shows its date. */
export const MessageRow = memo(function MessageRow({
  message,
  previousMessage,
  isFirstUnread,
  todayStartMs,
}: MessageRowProps) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const { formatDayHeading, formatRecentTime } = useFormat();
  const previousTimeMs = previousMessage ? getArrivalTimeMs(previousMessage) : 0;
  const listedTimeMs = Math.max(getArrivalTimeMs(message), previousTimeMs);
  const writtenTimeMs = getWrittenTimeMs(message);
  const isFirstOfDay = !isSameDay(listedTimeMs, previousTimeMs);
  const isContinuation =
    !isFirstOfDay &&
    !isFirstUnread &&
    previousMessage?.userId === message.userId &&
    listedTimeMs - previousTimeMs < GROUP_INTERVAL_MS;

  return (
    <View>
      {isFirstOfDay && (
        <Text role="heading" variant="label" tone="secondary" align="center" style={styles.day}>
          {formatDayHeading(listedTimeMs, todayStartMs)}
        </Text>
      )}
      {isFirstUnread && (
        <View style={styles.unread}>
          <View style={styles.rule} />
          <Text role="heading" variant="captionStrong" tone="accent">
            {t('newMessages')}
          </Text>
          <View style={styles.rule} />
        </View>
      )}
      <MessageBubble
        message={message}
        timeText={formatRecentTime(writtenTimeMs, listedTimeMs)}
        isContinuation={isContinuation}
      />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  day: { paddingTop: spacing.lg },
  unread: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingTop: spacing.md },
  rule: { flex: 1, height: 1, backgroundColor: colors.tabPill },
}));
