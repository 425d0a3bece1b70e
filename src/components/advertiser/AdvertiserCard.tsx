import CalendarDays from 'lucide-react-native/icons/calendar-days';
import House from 'lucide-react-native/icons/house';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { UserText } from '@/components/ui/UserText';
import { useFormatters } from '@/hooks/useFormatters';
import { getDisplayName } from '@/lib/displayName';
import type { PublicProfile } from '@/types/api';

export function AdvertiserCard({ profile }: { profile: PublicProfile }) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const facts = [
    {
      icon: House,
      label: t('advertiser.activeListings'),
      value: formatNumber(profile.activeListingCount),
    },
    {
      icon: CalendarDays,
      label: t('advertiser.memberSince'),
      value: formatDate(profile.createdAt, 'MMMM yyyy'),
    },
  ];

  return (
    <View className="mb-3 gap-4 rounded-2xl border border-border bg-navy p-4">
      <View className="flex-row items-center gap-3">
        <View className="rounded-full border-2 border-gold p-0.5">
          <Avatar name={profile.displayName} size="large" />
        </View>
        <UserText role="heading" variant="price" color="on-navy" align="start" className="flex-1">
          {getDisplayName(profile)}
        </UserText>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {facts.map(({ icon, label, value }) => (
          <View key={label} accessible className="grow rounded-tile bg-white/10 px-3 py-2.5">
            <View className="flex-row items-center gap-1.5">
              <Icon icon={icon} size={14} color="gold" />
              <Text variant="caption" color="on-navy-muted">
                {label}
              </Text>
            </View>
            <Text variant="row" weight="bold" color="on-navy">
              {value}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
