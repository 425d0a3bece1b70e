import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { ThemeColor } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';

export function Spinner({
  color = 'primary',
  className,
}: {
  color?: ThemeColor;
  className?: string;
}) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors[color]}
      className={className}
    />
  );
}
