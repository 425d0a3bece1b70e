import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ModerationMenu } from '@/components/moderation/ModerationMenu';
import { IconButton } from '@/components/ui/IconButton';
import { useCallAdvertiser } from '@/hooks/listing/useCallAdvertiser';
import type { Conversation } from '@/types/api';

export function ThreadActions({ conversation }: { conversation: Conversation }) {
  const { listing, otherParty, readOnlyReason } = conversation;
  const { t } = useTranslation();
  const { callAdvertiser, isCallPending } = useCallAdvertiser();
  const hasPhone = otherParty.id === listing.ownerId && listing.showPhone;
  if (otherParty.isDeleted) return null;

  return (
    <View className="flex-row">
      {hasPhone && listing.status === 'active' && !readOnlyReason && (
        <IconButton
          icon={Phone}
          label={t('listing.actions.call')}
          variant="tint"
          disabled={isCallPending}
          onPress={() => callAdvertiser(listing.id)}
        />
      )}
      <ModerationMenu user={otherParty} />
    </View>
  );
}
