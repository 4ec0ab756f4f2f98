import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';

import { Screen } from '../../components/Screen';
import type { ChatMessage } from '../../domain/types';
import { useFacility } from '../../hooks/useFacility';
import { useRecords } from '../../hooks/useRecords';
import { OfflineBanner } from '../sync/OfflineBanner';
import { StatusBanner } from '../sync/StatusBanner';
import { Composer } from './Composer';
import { EmptyChat } from './EmptyChat';
import { MessageList } from './MessageList';
import { useReadMarker } from './useReadMarker';

export function ChatScreen() {
  const { t } = useTranslation('chat');
  const facility = useFacility();
  const messages = useRecords('chat-message');
  const firstUnreadId = useReadMarker();
  const listRef = useRef<FlatList<ChatMessage>>(null);

  const scrollToLatest = () => listRef.current?.scrollToOffset({ offset: 0 });

  return (
    <Screen
      title={facility.name}
      body="plain"
      banner={
        <>
          <StatusBanner />
          <OfflineBanner message={t('offline')} />
        </>
      }
      footer={<Composer onSent={scrollToLatest} />}
    >
      {messages.length === 0 ? (
        <EmptyChat />
      ) : (
        <MessageList
          messages={messages}
          firstUnreadId={firstUnreadId}
          listRef={listRef}
          onScrollToLatest={scrollToLatest}
        />
      )}
    </Screen>
  );
}
