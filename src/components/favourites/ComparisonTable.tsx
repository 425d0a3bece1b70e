import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { LISTING_FIELD_ICONS } from '@/constants/listing';
import { useFormatListingFields } from '@/hooks/listing/useListingFieldTexts';
import { useListingFormatters } from '@/hooks/listing/useListingFormatters';
import { useFormatters } from '@/hooks/useFormatters';
import { useScreenBottom } from '@/hooks/useScreenBottom';
import {
  getComparablePrice,
  getRoundedPricePerM2,
  hasLowestPricePerM2,
} from '@/lib/listing/comparison';
import type { Listing } from '@/types/api';

import { ComparisonColumnHeader } from './ComparisonColumnHeader';
import { type ComparisonCell, ComparisonRow } from './ComparisonRow';

/** From this price on, the digits would not fit one of three columns. */
const MIN_COMPACT_PRICE_SAR = 100_000_000;
const SIZE_FIELDS = ['area', 'bedrooms', 'bathrooms'] as const;

export function ComparisonTable({ listings }: { listings: Listing[] }) {
  const { t } = useTranslation();
  const { inset } = useScreenBottom();
  const { formatNumber } = useFormatters();
  const { formatCompactPrice } = useListingFormatters();
  const formatListingFields = useFormatListingFields();
  const columns = listings.map(formatListingFields);
  const hasMixedPurposes = new Set(listings.map(({ purpose }) => purpose)).size > 1;
  const hasMonthlyRent = listings.some(({ rentPeriod }) => rentPeriod === 'monthly');

  function buildPriceCell(priceSar: number, rentPeriod: Listing['rentPeriod']): ComparisonCell {
    const unit = t('listing.units.sar');
    return {
      value:
        priceSar < MIN_COMPACT_PRICE_SAR ? formatNumber(priceSar) : formatCompactPrice(priceSar),
      caption: rentPeriod ? `${unit} ${t(`listing.rentPeriod.${rentPeriod}`)}` : unit,
    };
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
          icon={LISTING_FIELD_ICONS.price}
          label={t('listing.fields.price')}
          cells={listings.map(({ priceSar, rentPeriod }) => buildPriceCell(priceSar, rentPeriod))}
        />
        {hasMonthlyRent && (
          <ComparisonRow
            icon={CalendarDays}
            label={t('search.yearlyRent')}
            cells={listings.map((listing) =>
              listing.rentPeriod
                ? buildPriceCell(getComparablePrice(listing), null)
                : { value: null },
            )}
          />
        )}
        <ComparisonRow
          icon={LISTING_FIELD_ICONS.pricePerM2}
          label={t('listing.fields.pricePerM2')}
          cells={listings.map((listing) => ({
            ...buildPriceCell(getRoundedPricePerM2(listing), listing.rentPeriod && 'yearly'),
            isLowest: hasLowestPricePerM2(listing, listings),
          }))}
        />
        {SIZE_FIELDS.map((field) => (
          <ComparisonRow
            key={field}
            icon={LISTING_FIELD_ICONS[field]}
            label={t(`listing.fields.${field}`)}
            cells={columns.map((texts) => ({ value: texts[field] }))}
          />
        ))}
        <ComparisonRow
          icon={LISTING_FIELD_ICONS.district}
          label={t('listing.fields.district')}
          cells={columns.map(({ district, city }) => ({ value: district, caption: city }))}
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
