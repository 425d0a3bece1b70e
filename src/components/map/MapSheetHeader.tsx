import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';

interface MapSheetHeaderProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  onClose: () => void;
}

export function MapSheetHeader({ title, subtitle, onClose, children }: MapSheetHeaderProps) {
  const { t } = useTranslation();

  return (
    <View className="flex-row items-center gap-1 pb-1 pe-2 ps-4">
      <View className="flex-1">
        <Text role="heading" variant="section" numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
      <IconButton icon={X} color="muted" label={t('common.close')} onPress={onClose} />
    </View>
  );
}
