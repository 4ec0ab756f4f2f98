import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Text } from '../../components/Text';
import type { ChatMessage } from '../../domain/types';
import { useAppSelector } from '../../hooks/useStore';
import { selectUserId } from '../../store/selectors/account';
import { selectSyncState } from '../../store/selectors/outbox';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { SyncMark } from '../records/SyncMark';

interface MessageBubbleProps {
  message: ChatMessage;
  timeText: string;
  /** True when it follows a message of the same author, whose name then stands for both. */
  isContinuation: boolean;
}

export function MessageBubble({ message, timeText, isContinuation }: MessageBubbleProps) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const navigation = useNavigation();
  const isOwn = useAppSelector(selectUserId) === message.userId;
  const isRejected = useAppSelector((state) => selectSyncState(state, message.id) === 'rejected');
  return (
    <View style={[styles.row, isOwn && styles.ownRow, isContinuation && styles.continuation]}>
      <View accessible style={[styles.bubble, isOwn ? styles.ownBubble : styles.colleagueBubble]}>
        {!isOwn && !isContinuation && (
          <Text variant="labelStrong" tone="accent" numberOfLines={1}>
            {message.authorName}
          </Text>
        )}
        <Text selectable>{message.text}</Text>
        <View style={styles.status}>
          <Text variant="caption" tone="secondary" isTabular>
            {timeText}
          </Text>
          {isOwn && <SyncMark recordId={message.id} />}
        </View>
      </View>
      {isRejected && (
        <Badge
          label={t('rejected')}
          tone="danger"
          onPress={() => navigation.navigate('PendingSync')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones, spacing, radii }) => ({
  row: { alignItems: 'flex-start', paddingTop: spacing.sm },
  ownRow: { alignItems: 'flex-end' },
  continuation: { paddingTop: spacing.xs },
  bubble: {
    gap: 2,
    maxWidth: '82%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.lg - 2,
  },
  ownBubble: { backgroundColor: tones.accent.background, borderBottomRightRadius: spacing.xs },
  colleagueBubble: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderBottomLeftRadius: spacing.xs,
  },
  status: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-end', gap: spacing.xs },
}));
