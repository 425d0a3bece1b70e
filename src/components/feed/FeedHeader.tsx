import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Scrim } from '@/components/playback/Scrim';
import { FilterButton } from '@/components/search/FilterButton';
import { FilterChips } from '@/components/search/FilterChips';
import { PurposeToggle } from '@/components/search/PurposeToggle';
import { BrandMark } from '@/components/ui/BrandMark';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Text } from '@/components/ui/Text';

import { MIN_REGULAR_WIDTH } from './feedLayout';

const SCRIM_HEIGHT = 96;

/** Floats over the top of the feed. */
export function FeedHeader() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WIDTH;

  return (
    <>
      <Scrim edge="top" height={insets.top + SCRIM_HEIGHT} />
      <View pointerEvents="box-none" className="absolute inset-x-0" style={{ top: insets.top }}>
        <View
          pointerEvents="box-none"
          className="flex-row items-center justify-between gap-2.5 px-4 py-2"
        >
          <View
            accessible
            role="heading"
            aria-label={t('common.appName')}
            className="flex-row items-center gap-1.5"
          >
            <BrandMark size={28} />
            {!isNarrow && (
              <Text variant="price" maxFontSizeMultiplier={1}>
                {t('common.appName')}
              </Text>
            )}
          </View>
          <PurposeToggle variant="overlay" className="max-w-56 flex-1" />
          <FilterButton variant="overlay" />
        </View>
        <FilterChips isPurposeHidden />
        <OfflineBanner className="mt-1 self-center rounded-full" />
      </View>
    </>
  );
}
