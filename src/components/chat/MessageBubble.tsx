import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import type { ThreadMessage } from '@/lib/chat/threadMessages';

import { DeliveryMark } from './DeliveryMark';
import { MessageText } from './MessageText';

const VARIANTS = {
  own: {
    className: 'self-end border-primary bg-primary',
    tailStyle: { borderTopEndRadius: 6 },
    textColor: 'on-primary',
    timeColor: 'on-primary',
  },
  received: {
    className: 'self-start border-border bg-card',
    tailStyle: { borderTopStartRadius: 6 },
    textColor: 'foreground',
    timeColor: 'muted',
  },
} as const;

export function MessageBubble({ message, hasTail }: { message: ThreadMessage; hasTail: boolean }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { text, status } = message;
  const { className, tailStyle, textColor, timeColor } = VARIANTS[status ? 'own' : 'received'];
  const time = formatTime(message.sentAt);

  // The time shares the line of a short text, and wraps under a long one.
  return (
    <View
      accessible
      role="article"
      aria-label={[text, time, status && t(`chat.status.${status}`)].filter(Boolean).join(', ')}
      className={clsx(
        'max-w-[84%] flex-row flex-wrap items-end justify-end gap-x-2.5 rounded-[18px] border px-3 py-1.5',
        className,
      )}
      style={hasTail ? tailStyle : undefined}
    >
      <MessageText text={text} color={textColor} />
      <View className="flex-row items-center gap-1">
        <Text variant="micro" weight="regular" color={timeColor}>
          {time}
        </Text>
        {status && <DeliveryMark status={status} color={timeColor} />}
      </View>
    </View>
  );
}
