import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { Text } from '@/components/ui/Text';
import { dequeueMessage, enqueueMessage } from '@/lib/chat/outbox';
import type { ThreadMessage } from '@/lib/chat/threadMessages';

interface FailedMessageActionsProps {
  message: ThreadMessage;
  canRetry: boolean;
}

export function FailedMessageActions({ message, canRetry }: FailedMessageActionsProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, conversationId, text } = message;

  function deleteMessage(): void {
    setIsConfirming(false);
    dequeueMessage(id);
  }

  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-2">
      <Text role="alert" variant="chip" color="danger">
        {t('chat.status.failed')}
      </Text>
      {canRetry && (
        <OnlineButton
          size="small"
          variant="outline"
          label={t('common.retry')}
          onPress={() => enqueueMessage(conversationId, text, id)}
        />
      )}
      <Button
        size="small"
        variant="ghost"
        label={t('common.delete')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        title={t('chat.deleteUnsent.title')}
        message={t('chat.deleteUnsent.message')}
        confirmLabel={t('chat.deleteUnsent.confirm')}
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={deleteMessage}
      />
    </View>
  );
}
