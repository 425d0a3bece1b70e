import { clsx } from 'clsx';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '@/hooks/useIsOnline';

import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBanner({ className }: { className?: string }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) return null;

  return (
    <View
      accessible
      role="status"
      className={clsx(
        'min-h-7 flex-row items-center justify-center gap-2 bg-warning-tint px-4',
        className,
      )}
    >
      <Icon icon={WifiOff} size={14} color="warning" />
      <Text variant="caption" weight="semibold" color="warning">
        {t('common.offline')}
      </Text>
    </View>
  );
}
