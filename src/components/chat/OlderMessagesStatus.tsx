import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OnlineButton } from '@/components/ui/OnlineButton';
import { Spinner } from '@/components/ui/Spinner';
import type { OlderMessages } from '@/hooks/chat/useMessages';

export function OlderMessagesStatus({ isInterrupted, loadPage }: OlderMessages) {
  const { t } = useTranslation();

  // Both states have one height, so that the messages under them do not move.
  return (
    <View className="h-14 items-center justify-center">
      {isInterrupted ? (
        <OnlineButton
          size="small"
          variant="outline"
          label={t('chat.loadOlder')}
          onPress={loadPage}
        />
      ) : (
        <Spinner />
      )}
    </View>
  );
}
