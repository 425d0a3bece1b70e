import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

export function SafetyTip() {
  const { t } = useTranslation();

  return (
    <View className="mx-6 mt-3 flex-row items-center gap-2 self-center rounded-xl bg-gold/15 px-3 py-2">
      <Icon icon={ShieldCheck} size={18} color="warning" />
      <Text variant="caption" className="shrink">
        {t('chat.safetyTip')}
      </Text>
    </View>
  );
}
