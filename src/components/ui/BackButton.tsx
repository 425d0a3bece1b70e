import { useNavigation } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '@/lib/navigation';

import { IconButton, type IconButtonProps } from './IconButton';

interface BackButtonProps extends Pick<IconButtonProps, 'variant'> {
  isClose?: boolean;
  onPress?: () => void;
}

export function BackButton({ isClose, variant, onPress = navigateBack }: BackButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function handlePress(): void {
    // The second tap of a double tap would close the screen behind this one too.
    if (navigation.isFocused()) onPress();
  }

  return (
    <IconButton
      icon={isClose ? X : ArrowLeft}
      isDirectional
      label={t(isClose ? 'common.close' : 'common.back')}
      variant={variant}
      onPress={handlePress}
    />
  );
}
