import { detectTextLocale } from '@/lib/textDirection';
import { useSettingsStore } from '@/store/useSettingsStore';

import { Text, type TextProps } from './Text';

/** Text that a user wrote. Its own script sets the typeface and, by default, the alignment. */
export function UserText({ children, style, ...props }: TextProps & { children: string }) {
  const interfaceLocale = useSettingsStore((settings) => settings.locale);
  const locale = detectTextLocale(children) ?? interfaceLocale;

  return (
    <Text
      locale={locale}
      align={locale === interfaceLocale ? 'start' : 'end'}
      style={[{ writingDirection: locale === 'ar' ? 'rtl' : 'ltr' }, style]}
      {...props}
    >
      {children}
    </Text>
  );
}
