import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type NativeScrollEvent, View } from 'react-native';

import { CountBadge } from '@/components/ui/CountBadge';
import { IconButton } from '@/components/ui/IconButton';
import { Spinner } from '@/components/ui/Spinner';
import { useMarkRead } from '@/hooks/chat/useMarkRead';
import { useLoadOlderMessages } from '@/hooks/chat/useMessages';
import type { MessageHistory } from '@/lib/chat/messageHistory';
import type { ThreadMessage } from '@/lib/chat/threadMessages';
import type { Conversation } from '@/types/api';

import { MessageRow } from './MessageRow';
import { SafetyTip } from './SafetyTip';

/** Within this fraction of its height from the end, the list follows new messages. */
const END_THRESHOLD = 0.25;
const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: END_THRESHOLD,
  // An animation falls behind a burst of messages, and the list then stops following.
  animateAutoScrollToBottom: false,
};

function isScrolledToEnd({
  contentOffset,
  contentSize,
  layoutMeasurement,
}: NativeScrollEvent): boolean {
  const distanceToEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
  return distanceToEnd <= layoutMeasurement.height * END_THRESHOLD;
}

interface MessageListProps {
  conversation: Conversation;
  history: MessageHistory;
  messages: ThreadMessage[];
}

export function MessageList({ conversation, history, messages }: MessageListProps) {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<ThreadMessage>>(null);
  const scrollToEnd = useCallback(() => listRef.current?.scrollToEnd({ animated: false }), []);
  const [isAtEnd, setIsAtEnd] = useState(true);
  const loadOlderMessages = useLoadOlderMessages(conversation.id, history.olderCursor);

  const unreadMessages = history.messages.filter(
    ({ senderId, readAt }) => senderId === conversation.otherParty.id && !readAt,
  );
  // The separator stays where it was when the thread opened.
  const [firstUnreadId] = useState(unreadMessages[0]?.id);
  useMarkRead(conversation, isAtEnd ? unreadMessages.at(-1)?.id : undefined);

  const hasSafetyTip =
    !history.olderCursor && conversation.otherParty.id === conversation.advertiserId;
  const lastMessage = messages.at(-1);
  const sendingId = lastMessage?.status === 'sending' ? lastMessage.id : undefined;
  useEffect(() => {
    if (sendingId) scrollToEnd();
  }, [scrollToEnd, sendingId]);

  // The keyboard and a growing composer shrink the list, which must keep its end in view.
  return (
    <View className="flex-1" onLayout={() => isAtEnd && scrollToEnd()}>
      <FlashList
        ref={listRef}
        data={messages}
        keyExtractor={(message) => message.id}
        renderItem={({ item, index }) => (
          <>
            {/* As the list's header, the tip would be scrolled out of a short thread. */}
            {index === 0 && hasSafetyTip && <SafetyTip />}
            <MessageRow
              message={item}
              previousMessage={messages[index - 1]}
              isFirstUnread={item.id === firstUnreadId}
            />
          </>
        )}
        ListHeaderComponent={history.olderCursor ? <Spinner className="py-4" /> : null}
        ListFooterComponent={<View className="h-3" />}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onStartReached={loadOlderMessages}
        onStartReachedThreshold={1}
        onScroll={({ nativeEvent }) => setIsAtEnd(isScrolledToEnd(nativeEvent))}
        keyboardShouldPersistTaps="handled"
      />
      {!isAtEnd && (
        <IconButton
          icon={ChevronDown}
          label={t('chat.scrollToLatest')}
          variant="floating"
          className="absolute bottom-3 end-3 rounded-full border border-outline"
          onPress={scrollToEnd}
        >
          <CountBadge count={unreadMessages.length} className="absolute -top-2" />
        </IconButton>
      )}
    </View>
  );
}
