import type { ReactNode } from 'react';

import { detectTextLocale } from '@/lib/textDirection';
import { useSettingsStore } from '@/store/useSettingsStore';

import { Text, type TextProps } from './Text';

interface UserTextProps extends TextProps {
  children: string;
  /** Replaces parts of the text with nested Text elements, such as links. */
  renderText?: (text: string) => ReactNode;
}

/** Text that a user wrote. Its own script sets the typeface and, by default, the alignment. */
export function UserText({ children, renderText, style, ...props }: UserTextProps) {
  const interfaceLocale = useSettingsStore((settings) => settings.locale);
  const locale = detectTextLocale(children) ?? interfaceLocale;

  return (
    <Text
      locale={locale}
      align={locale === interfaceLocale ? 'start' : 'end'}
      style={[{ writingDirection: locale === 'ar' ? 'rtl' : 'ltr' }, style]}
      {...props}
    >
      {renderText?.(children) ?? children}
    </Text>
  );
}
