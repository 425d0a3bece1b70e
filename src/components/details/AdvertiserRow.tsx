import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { UserText } from '@/components/ui/UserText';
import { useFormatters } from '@/hooks/useFormatters';
import { getDisplayName } from '@/lib/displayName';
import type { Listing } from '@/types/api';

export function AdvertiserRow({ advertiser }: { advertiser: Listing['owner'] }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const name = getDisplayName(advertiser);

  return (
    <Pressable
      role="link"
      aria-label={name}
      className="min-h-11 flex-row items-center gap-3 active:opacity-70"
      onPress={() => router.navigate(`/advertisers/${advertiser.id}`)}
    >
      <Avatar name={advertiser.displayName} />
      <View className="flex-1">
        <UserText variant="row" weight="semibold" align="start" numberOfLines={2}>
          {name}
        </UserText>
        <Text variant="caption" color="muted">
          {t('details.memberSince', { date: formatDate(advertiser.createdAt, 'MMMM yyyy') })}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={18} color="muted" isDirectional />
    </Pressable>
  );
}
