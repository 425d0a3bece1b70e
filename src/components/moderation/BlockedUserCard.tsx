import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { Text } from '@/components/ui/Text';
import { UserText } from '@/components/ui/UserText';
import { useUnblockUser } from '@/hooks/moderation/useBlocks';
import { useFormatters } from '@/hooks/useFormatters';
import { getDisplayName } from '@/lib/displayName';
import type { UserBlock } from '@/types/api';

export function BlockedUserCard({ block: { user, createdAt } }: { block: UserBlock }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const unblock = useUnblockUser();

  return (
    <Card className="flex-row items-center">
      <Avatar name={user.displayName} />
      <View className="flex-1">
        <UserText variant="row" weight="semibold" align="start" numberOfLines={2}>
          {getDisplayName(user)}
        </UserText>
        <Text variant="caption" color="muted">
          {t('moderation.blockedUsers.since', { date: formatDate(createdAt, 'd MMM yyyy') })}
        </Text>
      </View>
      <OnlineButton
        variant="secondary"
        size="small"
        label={t('moderation.unblock.label')}
        aria-label={t('moderation.unblock.namedLabel', { name: getDisplayName(user) })}
        // The list recycles this card, so its pending mutation may be for another user.
        isLoading={unblock.isPending && unblock.variables === user.id}
        onPress={() => unblock.mutate(user.id)}
      />
    </Card>
  );
}
