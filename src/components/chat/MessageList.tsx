import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CountBadge } from '@/components/ui/CountBadge';
import { IconButton } from '@/components/ui/IconButton';
import { useOlderMessages } from '@/hooks/chat/useMessages';
import { useReadTracking } from '@/hooks/chat/useReadTracking';
import { useThreadScroll } from '@/hooks/chat/useThreadScroll';
import type { MessageHistory } from '@/lib/chat/messageHistory';
import { getMessagePosition, type ThreadMessage } from '@/lib/chat/threadMessages';
import type { Conversation } from '@/types/api';

import { MessageRow } from './MessageRow';
import { OlderMessagesStatus } from './OlderMessagesStatus';
import { SafetyTip } from './SafetyTip';

interface MessageListProps {
  conversation: Conversation;
  history: MessageHistory;
  messages: ThreadMessage[];
}

export function MessageList({ conversation, history, messages }: MessageListProps) {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<ThreadMessage>>(null);
  const olderMessages = useOlderMessages(conversation.id, history.olderCursor);
  const { firstUnreadId, unreadCount, onViewableItemsChanged } = useReadTracking(
    conversation,
    history.messages,
  );
  const { isAtEnd, scrollToEnd, scrollProps } = useThreadScroll(listRef, messages, firstUnreadId);
  const hasSafetyTip =
    !history.olderCursor && conversation.otherParty.id === conversation.advertiserId;

  // The keyboard and a growing composer shrink the list, which must keep its end in view.
  return (
    <View className="flex-1" onLayout={() => isAtEnd && scrollToEnd()}>
      <FlashList
        {...scrollProps}
        ref={listRef}
        data={messages}
        keyExtractor={(message) => message.id}
        renderItem={({ item, index }) => (
          <>
            {/* As the list's header, the tip would be scrolled out of a short thread. */}
            {index === 0 && hasSafetyTip && <SafetyTip />}
            <MessageRow
              {...item}
              {...getMessagePosition(item, messages[index - 1])}
              isFirstUnread={item.id === firstUnreadId}
              canRetry={!conversation.readOnlyReason}
            />
          </>
        )}
        ListHeaderComponent={
          history.olderCursor ? <OlderMessagesStatus {...olderMessages} /> : null
        }
        ListFooterComponent={<View className="h-3" />}
        onStartReached={olderMessages.loadPage}
        onStartReachedThreshold={1}
        onViewableItemsChanged={onViewableItemsChanged}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      />
      {isAtEnd === false && (
        <IconButton
          icon={ChevronDown}
          label={t('chat.scrollToLatest')}
          variant="floating"
          className="absolute bottom-3 end-3 rounded-full border border-outline"
          onPress={scrollToEnd}
        >
          <CountBadge count={unreadCount} className="absolute -top-2" />
        </IconButton>
      )}
    </View>
  );
}
