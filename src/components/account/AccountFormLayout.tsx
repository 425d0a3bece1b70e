import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from '@/components/ui/BackButton';
import { BrandMark } from '@/components/ui/BrandMark';
import { FocusedStatusBar } from '@/components/ui/FocusedStatusBar';
import { Icon } from '@/components/ui/Icon';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Text } from '@/components/ui/Text';

/** Keeps the field's error and the button under it above the keyboard. */
const KEYBOARD_OFFSET = 140;

interface AccountFormLayoutProps extends PropsWithChildren {
  title: string;
  hint: string;
  /** The phone number or email address that `hint` introduces. */
  identifier?: string;
  /** Replaces the brand mark. */
  icon?: LucideIcon;
  headerAction?: ReactNode;
  onBack?: () => void;
}

export function AccountFormLayout({
  title,
  hint,
  identifier,
  icon,
  headerAction,
  onBack,
  children,
}: AccountFormLayoutProps) {
  const insets = useSafeAreaInsets();

  return (
    <View className="flex-1 bg-page" style={{ paddingTop: insets.top }}>
      <FocusedStatusBar />
      <View className="min-h-16 flex-row items-center justify-between pe-4 ps-3">
        <BackButton onPress={onBack} />
        {headerAction}
      </View>
      <OfflineBanner />
      <KeyboardAwareScrollView bottomOffset={KEYBOARD_OFFSET} keyboardShouldPersistTaps="handled">
        <View className="gap-3 px-4 pb-4" style={{ marginBottom: insets.bottom }}>
          <View className="items-center gap-1 px-4 pb-3">
            <View className="mb-3 size-[72px] items-center justify-center rounded-[20px] border border-gold/30 bg-navy">
              {icon ? <Icon icon={icon} size={32} color="gold" /> : <BrandMark size={44} />}
            </View>
            <Text role="heading" variant="title" align="center">
              {title}
            </Text>
            <Text color="muted" align="center">
              {hint}
            </Text>
            {identifier ? (
              <Text variant="row" weight="semibold" align="center" className="max-w-full">
                {identifier}
              </Text>
            ) : null}
          </View>
          {children}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}
