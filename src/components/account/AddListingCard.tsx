import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BrandMark } from '@/components/ui/BrandMark';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { requireSignIn } from '@/lib/guards';

export function AddListingCard() {
  const { t } = useTranslation();

  return (
    <PressableScale
      aria-label={t('listing.actions.add')}
      onPress={() => requireSignIn(() => router.navigate('/listings/new'))}
    >
      <View className="flex-row items-center gap-3 rounded-2xl border border-gold/30 bg-navy p-4">
        <BrandMark size={40} />
        <View className="flex-1">
          <Text variant="section" color="on-navy">
            {t('listing.actions.add')}
          </Text>
          <Text variant="chip" weight="regular" color="on-navy-muted">
            {t('account.profile.addListingHint')}
          </Text>
        </View>
        <View className="size-11 items-center justify-center rounded-full bg-gold">
          <Icon icon={Plus} size={22} color="navy" strokeWidth={2.5} />
        </View>
      </View>
    </PressableScale>
  );
}
