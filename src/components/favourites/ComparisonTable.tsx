import Banknote from 'lucide-react-native/icons/banknote';
import Bath from 'lucide-react-native/icons/bath';
import BedDouble from 'lucide-react-native/icons/bed-double';
import MapPin from 'lucide-react-native/icons/map-pin';
import Ruler from 'lucide-react-native/icons/ruler';
import Scaling from 'lucide-react-native/icons/scaling';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { useListingFormatters } from '@/hooks/useListingFormatters';
import { useScreenBottom } from '@/hooks/useScreenBottom';
import { getComparablePricePerM2, hasLowestPricePerM2 } from '@/lib/comparison';
import type { Listing } from '@/types/api';

import { ComparisonColumnHeader } from './ComparisonColumnHeader';
import { type ComparisonCell, ComparisonRow } from './ComparisonRow';

/** Nine digits overflow one of three columns. */
const MIN_COMPACT_PRICE_SAR = 100_000_000;
/** Below this, the fraction tells prices apart: farmland costs a few riyals for each m². */
const MIN_ROUNDED_PRICE_SAR = 100;

export function ComparisonTable({ listings }: { listings: Listing[] }) {
  const { t } = useTranslation();
  const { inset } = useScreenBottom();
  const { formatNumber, getLocalizedName } = useFormatters();
  const { formatCompactPrice, formatPrice } = useListingFormatters();
  const hasMixedPurposes = new Set(listings.map(({ purpose }) => purpose)).size > 1;

  function buildPriceCell(priceSar: number, rentPeriod: Listing['rentPeriod']): ComparisonCell {
    return {
      value:
        priceSar >= MIN_COMPACT_PRICE_SAR
          ? t('favourites.compare.compactPrice', { price: formatCompactPrice(priceSar) })
          : formatPrice(priceSar >= MIN_ROUNDED_PRICE_SAR ? Math.round(priceSar) : priceSar),
      caption: rentPeriod ? t(`listing.rentPeriod.${rentPeriod}`) : undefined,
    };
  }

  function buildCountCell(count: number | null): ComparisonCell {
    return { value: count === null ? null : formatNumber(count) };
  }

  return (
    <>
      <View className="flex-row border-b border-border bg-card px-1.5 pb-2 pt-3">
        {listings.map((listing) => (
          <ComparisonColumnHeader key={listing.id} listing={listing} />
        ))}
      </View>
      <ScrollView contentContainerStyle={{ paddingBottom: inset }}>
        <ComparisonRow
          icon={Banknote}
          label={t('listing.fields.price')}
          cells={listings.map(({ priceSar, rentPeriod }) => buildPriceCell(priceSar, rentPeriod))}
        />
        <ComparisonRow
          icon={Ruler}
          label={t('listing.fields.pricePerM2')}
          cells={listings.map((listing) => ({
            ...buildPriceCell(getComparablePricePerM2(listing), listing.rentPeriod && 'yearly'),
            isLowest: hasLowestPricePerM2(listing, listings),
          }))}
        />
        <ComparisonRow
          icon={Scaling}
          label={t('listing.fields.area')}
          cells={listings.map(({ areaM2 }) => ({ value: t('listing.area', { value: areaM2 }) }))}
        />
        <ComparisonRow
          icon={BedDouble}
          label={t('listing.fields.bedrooms')}
          cells={listings.map(({ bedrooms }) =>
            bedrooms === 0
              ? { value: t('listing.bedrooms', { count: 0 }) }
              : buildCountCell(bedrooms),
          )}
        />
        <ComparisonRow
          icon={Bath}
          label={t('listing.fields.bathrooms')}
          cells={listings.map(({ bathrooms }) => buildCountCell(bathrooms))}
        />
        <ComparisonRow
          icon={MapPin}
          label={t('listing.fields.district')}
          cells={listings.map(({ district, city }) => ({
            value: getLocalizedName(district),
            caption: getLocalizedName(city),
          }))}
        />
        {hasMixedPurposes && (
          <Text variant="caption" color="muted" align="center" className="p-4">
            {t('favourites.compare.mixedPurposes')}
          </Text>
        )}
      </ScrollView>
    </>
  );
}
