import { onlineManager } from '@tanstack/react-query';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { requireOnline } from '@/lib/guards';

/** Offers Retry over the poster, and retries by itself when the connection returns. */
export function VideoFailure({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();

  useEffect(() => onlineManager.subscribe((isOnline) => isOnline && onRetry()), [onRetry]);

  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 bottom-1/4 top-10 items-center justify-center px-16"
    >
      <View className="items-center gap-2 rounded-3xl bg-black/70 px-5 py-4">
        <Text weight="medium" color="on-navy" align="center">
          {t('feed.video.failed')}
        </Text>
        <Button
          variant="gold"
          size="medium"
          icon={RotateCw}
          label={t('common.retry')}
          onPress={() => requireOnline(onRetry)}
        />
      </View>
    </View>
  );
}
