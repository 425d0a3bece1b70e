import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { FLOATING_SHADOW } from '@/constants/theme';

/** Smaller than an EmptyState, so that it fits a mini map and the space above a sheet. */
export function MapFailure({ action, onRetry }: { action?: ButtonProps; onRetry?: () => void }) {
  const { t } = useTranslation();

  return (
    <View className="items-center gap-2 px-4">
      <View
        className="size-12 items-center justify-center rounded-full bg-card"
        style={FLOATING_SHADOW}
      >
        <Icon icon={MapPinOff} size={22} color="primary" />
      </View>
      <Text role="alert" variant="row" weight="semibold" align="center">
        {t('map.unavailable')}
      </Text>
      <View className="flex-row flex-wrap justify-center gap-x-2">
        {action && <Button size="medium" {...action} />}
        {onRetry && (
          <Button variant="ghost" size="medium" label={t('common.retry')} onPress={onRetry} />
        )}
      </View>
    </View>
  );
}
