import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { UserText } from '@/components/ui/UserText';
import { formatPhone } from '@/lib/phone';
import { isolateLeftToRight } from '@/lib/textDirection';
import type { User } from '@/types/api';

export function UserSummary({ user }: { user: User }) {
  const { t } = useTranslation();

  return (
    <View className="flex-row items-center gap-4 px-1 py-1">
      <Avatar name={user.displayName} size="large" />
      <View className="flex-1">
        <UserText variant="price" align="start" numberOfLines={2}>
          {user.displayName}
        </UserText>
        {user.phone ? <Text color="muted">{formatPhone(user.phone)}</Text> : null}
        {user.email ? (
          <Text color="muted" numberOfLines={1} ellipsizeMode="middle">
            {isolateLeftToRight(user.email)}
          </Text>
        ) : null}
        {user.role === 'coordinator' && (
          <Badge tone="gold" label={t('account.profile.coordinator')} className="mt-1 self-start" />
        )}
      </View>
    </View>
  );
}
