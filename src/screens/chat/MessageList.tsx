import { useMemo, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { sortByArrival } from '../../domain/chat';
import type { ChatMessage } from '../../domain/types';
import { useTodayStartMs } from '../../hooks/useTodayStartMs';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { HistoryNotice } from './HistoryNotice';
import { MessageRow } from './MessageRow';
import { useOlderMessages } from './useOlderMessages';

/** Within this many points of the newest message, the list follows new ones; beyond, it holds still. */
const FOLLOW_DISTANCE = 160;
/** In screen heights. */
const RENDERED_WINDOW_SIZE = 7;
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: FOLLOW_DISTANCE };

interface MessageListProps {
  messages: readonly ChatMessage[];
  firstUnreadId: string | undefined;
  listRef: RefObject<FlatList<ChatMessage> | null>;
  onScrollToLatest(): void;
}

export function MessageList({
  messages,
  firstUnreadId,
  listRef,
  onScrollToLatest,
}: MessageListProps) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const sortedMessages = useMemo(() => sortByArrival(messages), [messages]);
  const todayStartMs = useTodayStartMs();
  const { historyStatus, loadOlderMessages } = useOlderMessages();
  const [isScrolledBack, setIsScrolledBack] = useState(false);

  return (
    <>
      <FlatList
        ref={listRef}
        inverted
        aria-label={t('listLabel')}
        data={sortedMessages}
        initialNumToRender={14}
        windowSize={RENDERED_WINDOW_SIZE}
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) =>
          setIsScrolledBack(nativeEvent.contentOffset.y > FOLLOW_DISTANCE)
        }
        onEndReached={loadOlderMessages}
        ListFooterComponent={<HistoryNotice status={historyStatus} onRetry={loadOlderMessages} />}
        renderItem={({ item, index }) => (
          <MessageRow
            message={item}
            previousMessage={sortedMessages[index + 1]}
            isFirstUnread={item.id === firstUnreadId}
            todayStartMs={todayStartMs}
          />
        )}
      />
      {isScrolledBack && (
        <View style={styles.latestButton}>
          <IconButton
            icon="chevron-double-down"
            tone="accent"
            label={t('scrollToLatest')}
            onPress={onScrollToLatest}
          />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  latestButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.md,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.tabPill,
    borderRadius: radii.full,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
}));
