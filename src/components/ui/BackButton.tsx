import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '@/lib/navigation';

import { IconButton, type IconButtonProps } from './IconButton';

export function BackButton({
  variant,
  onPress = navigateBack,
}: Pick<IconButtonProps, 'variant' | 'onPress'>) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={ArrowLeft}
      isDirectional
      label={t('common.back')}
      variant={variant}
      onPress={onPress}
    />
  );
}
