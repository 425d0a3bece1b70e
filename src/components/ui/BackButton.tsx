import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '@/lib/navigation';

import { IconButton, type IconButtonProps } from './IconButton';

export function BackButton({
  isClose,
  variant,
  onPress = navigateBack,
}: Pick<IconButtonProps, 'variant' | 'onPress'> & { isClose?: boolean }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={isClose ? X : ArrowLeft}
      isDirectional
      label={t(isClose ? 'common.close' : 'common.back')}
      variant={variant}
      onPress={onPress}
    />
  );
}
