import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Text } from '@/components/ui/Text';
import { useCountdown } from '@/hooks/account/useCountdown';
import { useRequestCode } from '@/hooks/account/useRequestCode';
import { useFormatters } from '@/hooks/useFormatters';
import { getRefusalMessage } from '@/lib/account/accountErrors';
import { requireOnline } from '@/lib/guards';

const RESEND_DELAY_SECONDS = 60;

interface ResendCodeButtonProps {
  identifier: string;
  /** Skips the countdown, because the current code no longer works. */
  isCodeUnusable: boolean;
  onSent: () => void;
}

export function ResendCodeButton({ identifier, isCodeUnusable, onSent }: ResendCodeButtonProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const remainingSeconds = useCountdown(RESEND_DELAY_SECONDS);
  const { mutate, isPending, error } = useRequestCode({ onSuccess: onSent });

  if (remainingSeconds > 0 && !isCodeUnusable) {
    return (
      <View className="min-h-11 justify-center">
        <Text color="muted" align="center" style={{ fontVariant: ['tabular-nums'] }}>
          {t('account.code.resendIn', { time: formatDuration(remainingSeconds) })}
        </Text>
      </View>
    );
  }

  return (
    <View className="items-center gap-2">
      <Button
        variant="secondary"
        size="medium"
        icon={RotateCw}
        label={t('account.code.resend')}
        isLoading={isPending}
        onPress={() => requireOnline(() => mutate(identifier))}
      />
      <FieldError message={getRefusalMessage(error)} />
    </View>
  );
}
