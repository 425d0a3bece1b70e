import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { openSignIn } from '@/lib/guards';

export function GuestCard() {
  const { t } = useTranslation();

  return (
    <Card>
      <View className="flex-row items-center gap-4">
        <Avatar name="" size="large" />
        <View className="flex-1">
          <Text role="heading" variant="section">
            {t('account.guest.title')}
          </Text>
          <Text color="muted">{t('account.guest.hint')}</Text>
        </View>
      </View>
      <Button label={t('common.signIn')} className="mt-1" onPress={() => openSignIn()} />
    </Card>
  );
}
