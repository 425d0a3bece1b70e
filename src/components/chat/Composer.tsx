import { clsx } from 'clsx';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { MAX_FONT_SCALE, Text } from '@/components/ui/Text';
import { FONT_FAMILIES } from '@/constants/fonts';
import { MAX_MESSAGE_LENGTH, useComposer } from '@/hooks/chat/useComposer';
import { useFormatters } from '@/hooks/useFormatters';
import { useThemeColors } from '@/hooks/useThemeColors';
import { detectTextLocale, isolateLeftToRight } from '@/lib/textDirection';
import { useSettingsStore } from '@/store/useSettingsStore';

const COUNTER_THRESHOLD = MAX_MESSAGE_LENGTH * 0.9;

function LengthNotice({ characterCount }: { characterCount: number }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const isTooLong = characterCount > MAX_MESSAGE_LENGTH;

  return (
    <View className="flex-row items-center justify-end gap-3 px-1">
      {isTooLong && (
        <Text role="alert" variant="caption" color="danger" className="flex-1">
          {t('chat.composer.tooLong')}
        </Text>
      )}
      <Text variant="caption" weight="medium" color={isTooLong ? 'danger' : 'muted'}>
        {isolateLeftToRight(`${formatNumber(characterCount)}/${formatNumber(MAX_MESSAGE_LENGTH)}`)}
      </Text>
    </View>
  );
}

export function Composer({ conversationId }: { conversationId: string }) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const { draft, characterCount, isOffline, setDraft, sendDraft } = useComposer(conversationId);
  const locale = useSettingsStore((settings) => detectTextLocale(draft) ?? settings.locale);
  const isTooLong = characterCount > MAX_MESSAGE_LENGTH;

  return (
    <View className="gap-2 px-3 py-2">
      {isOffline && characterCount > 0 && (
        <Text role="status" variant="caption" weight="medium" color="warning" className="px-1">
          {t('chat.composer.offline')}
        </Text>
      )}
      {characterCount >= COUNTER_THRESHOLD && <LengthNotice characterCount={characterCount} />}
      <View className="flex-row items-end gap-2">
        <View
          className={clsx(
            'flex-1 overflow-hidden rounded-[23px] border bg-field',
            isTooLong ? 'border-danger' : 'border-outline',
          )}
        >
          {/* There is no maxLength, because it would silently truncate pasted text. */}
          <TextInput
            multiline
            aria-label={t('chat.composer.label')}
            placeholder={t('chat.composer.placeholder')}
            placeholderTextColor={colors.muted}
            cursorColor={colors.primary}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            value={draft}
            onChangeText={setDraft}
            style={{
              minHeight: 44,
              maxHeight: 132,
              paddingHorizontal: 16,
              paddingTop: 11,
              paddingBottom: 10,
              color: colors.foreground,
              fontFamily: FONT_FAMILIES[locale].regular,
              fontSize: 15,
              textAlign: locale === 'ar' ? 'right' : 'left',
            }}
          />
        </View>
        <IconButton
          icon={SendHorizontal}
          isDirectional
          label={t('chat.composer.send')}
          variant="primary"
          disabled={characterCount === 0 || isTooLong}
          className={clsx('mb-px', isOffline && characterCount > 0 && 'opacity-50')}
          onPress={sendDraft}
        />
      </View>
    </View>
  );
}
