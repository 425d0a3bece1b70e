import { View } from 'react-native';

import { QueryView } from '@/components/ui/QueryView';
import { useMessageHistory, useThreadMessages } from '@/hooks/chat/useMessages';
import { useScreenBottom } from '@/hooks/useScreenBottom';
import { isMissingMessages, type MessageHistory } from '@/lib/chat/messageHistory';
import type { Conversation } from '@/types/api';

import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { ReadOnlyNotice } from './ReadOnlyNotice';
import { SuggestedQuestions } from './SuggestedQuestions';
import { ThreadSkeleton } from './ThreadSkeleton';

function ThreadHistory({
  conversation,
  history,
}: {
  conversation: Conversation;
  history: MessageHistory;
}) {
  const messages = useThreadMessages(conversation, history.messages);

  if (messages.length > 0) {
    return <MessageList conversation={conversation} history={history} messages={messages} />;
  }
  return conversation.readOnlyReason ? null : <SuggestedQuestions conversation={conversation} />;
}

export function ThreadBody({ conversation }: { conversation: Conversation }) {
  const { id, otherParty, readOnlyReason } = conversation;
  const { inset } = useScreenBottom();
  const historyQuery = useMessageHistory(conversation);
  // The list opens at the first unread message, so it waits for one that is not cached yet.
  const isOpening = historyQuery.isFetching && !historyQuery.isFetchedAfterMount;

  return (
    <>
      <View className="flex-1">
        <QueryView query={historyQuery} skeleton={<ThreadSkeleton />}>
          {(history) =>
            isOpening && isMissingMessages(history, conversation.lastMessage) ? (
              <ThreadSkeleton />
            ) : (
              <ThreadHistory conversation={conversation} history={history} />
            )
          }
        </QueryView>
      </View>
      <View className="border-t border-border bg-card" style={{ paddingBottom: inset }}>
        {readOnlyReason ? (
          <ReadOnlyNotice reason={readOnlyReason} otherPartyId={otherParty.id} />
        ) : (
          <Composer conversationId={id} />
        )}
      </View>
    </>
  );
}
