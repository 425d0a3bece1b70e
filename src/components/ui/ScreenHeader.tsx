import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from './BackButton';
import { FocusedStatusBar } from './FocusedStatusBar';
import { Text } from './Text';
import { UserText } from './UserText';

const MAX_TITLE_FONT_SCALE = 1.3;

const VARIANTS = {
  card: {
    className: 'border-b border-border bg-card',
    titleColor: 'foreground',
    subtitleColor: 'muted',
    backButtonVariant: 'plain',
  },
  navy: {
    className: 'bg-navy',
    titleColor: 'on-navy',
    subtitleColor: 'on-navy-muted',
    backButtonVariant: 'onNavy',
  },
  overlay: {
    className: '',
    titleColor: 'on-navy',
    subtitleColor: 'on-navy',
    backButtonVariant: 'overlay',
  },
} as const;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Card for seekers' screens; navy for advertisers' and coordinators'. */
  variant?: keyof typeof VARIANTS;
  /** A tab has a larger title and no back button. */
  isTab?: boolean;
  /** Replaces the back arrow, for a flow whose own Back button goes to its previous step. */
  hasCloseButton?: boolean;
  onBack?: () => void;
  actions?: ReactNode;
  /** Shown inside the band, under the title row and without gutters. */
  headerContent?: ReactNode;
  headerClassName?: string;
}

export function ScreenHeader({
  title,
  subtitle,
  variant = 'card',
  isTab,
  hasCloseButton,
  onBack,
  actions,
  headerContent,
  headerClassName,
}: ScreenHeaderProps) {
  const insets = useSafeAreaInsets();
  const { className, titleColor, subtitleColor, backButtonVariant } = VARIANTS[variant];

  return (
    <View className={clsx(className, headerClassName)} style={{ paddingTop: insets.top }}>
      <FocusedStatusBar isOverDarkContent={variant !== 'card'} />
      <View className={clsx('min-h-16 flex-row items-center gap-2 py-2', isTab ? 'px-4' : 'px-3')}>
        {!isTab && (
          <BackButton isClose={hasCloseButton} variant={backButtonVariant} onPress={onBack} />
        )}
        <View className="flex-1">
          <UserText
            role="heading"
            align="start"
            variant={isTab ? 'title' : 'section'}
            color={titleColor}
            numberOfLines={subtitle ? 1 : 2}
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          >
            {title}
          </UserText>
          {subtitle ? (
            <Text variant="caption" color={subtitleColor} numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
      {headerContent}
    </View>
  );
}
