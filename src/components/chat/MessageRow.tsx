import { clsx } from 'clsx';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useChatFormatters } from '@/hooks/chat/useChatFormatters';
import type { MessagePosition, ThreadMessage } from '@/lib/chat/threadMessages';

import { FailedMessageActions } from './FailedMessageActions';
import { MessageBubble } from './MessageBubble';

function DaySeparator({ sentAt }: { sentAt: string }) {
  const { formatMessageDay } = useChatFormatters();

  return (
    <View className="mb-3 mt-1.5 self-center rounded-full bg-border px-3 py-0.5">
      <Text role="heading" variant="caption" weight="medium">
        {formatMessageDay(sentAt)}
      </Text>
    </View>
  );
}

function UnreadSeparator() {
  const { t } = useTranslation();

  return (
    <View className="mb-2.5 mt-1 flex-row items-center gap-3">
      <View className="h-px flex-1 bg-primary/30" />
      <Text variant="caption" weight="semibold" color="primary">
        {t('chat.newMessages')}
      </Text>
      <View className="h-px flex-1 bg-primary/30" />
    </View>
  );
}

interface MessageRowProps extends ThreadMessage, MessagePosition {
  isFirstUnread: boolean;
  canRetry: boolean;
}

/** Every prop is a primitive, so a new message or a receipt renders only the rows that it changes. */
export const MessageRow = memo(function MessageRow({
  isFirstOfDay,
  isFirstOfGroup,
  isFirstUnread,
  canRetry,
  ...message
}: MessageRowProps) {
  return (
    <View className={clsx('px-3', isFirstOfGroup ? 'pt-2.5' : 'pt-[3px]')}>
      {isFirstOfDay && <DaySeparator sentAt={message.sentAt} />}
      {isFirstUnread && <UnreadSeparator />}
      <MessageBubble message={message} hasTail={isFirstOfGroup} />
      {message.status === 'failed' && (
        <FailedMessageActions key={message.id} message={message} canRetry={canRetry} />
      )}
    </View>
  );
});
