import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { Text } from '@/components/ui/Text';
import { useUnblockUser } from '@/hooks/moderation/useBlocks';
import type { Schemas } from '@/types/api';

interface ReadOnlyNoticeProps {
  reason: Schemas['ReadOnlyReason'];
  otherPartyId: string;
}

/** Replaces the composer of a conversation that accepts no more messages. */
export function ReadOnlyNotice({ reason, otherPartyId }: ReadOnlyNoticeProps) {
  const { t } = useTranslation();
  const unblock = useUnblockUser();

  return (
    <View className="min-h-16 flex-row items-center justify-center gap-2.5 px-4 py-2">
      <Icon icon={Lock} size={16} color="muted" />
      <Text role="status" variant="chip" color="muted" className="shrink">
        {t(`chat.readOnly.${reason}`)}
      </Text>
      {reason === 'user_blocked' && (
        <OnlineButton
          size="small"
          variant="secondary"
          label={t('moderation.unblock.label')}
          isLoading={unblock.isPending}
          onPress={() => unblock.mutate(otherPartyId)}
        />
      )}
    </View>
  );
}
