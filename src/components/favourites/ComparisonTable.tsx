import Banknote from 'lucide-react-native/icons/banknote';
import Bath from 'lucide-react-native/icons/bath';
import BedDouble from 'lucide-react-native/icons/bed-double';
import MapPin from 'lucide-react-native/icons/map-pin';
import Ruler from 'lucide-react-native/icons/ruler';
import Scaling from 'lucide-react-native/icons/scaling';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useFormatListingFields } from '@/hooks/listing/useListingFieldTexts';
import { useFormatters } from '@/hooks/useFormatters';
import { useScreenBottom } from '@/hooks/useScreenBottom';
import { getRoundedPricePerM2, hasLowestPricePerM2 } from '@/lib/listing/comparison';
import type { Listing } from '@/types/api';

import { ComparisonColumnHeader } from './ComparisonColumnHeader';
import { type ComparisonCell, ComparisonRow } from './ComparisonRow';

const SIZE_ROWS = [
  { field: 'area', icon: Scaling },
  { field: 'bedrooms', icon: BedDouble },
  { field: 'bathrooms', icon: Bath },
] as const;

export function ComparisonTable({ listings }: { listings: Listing[] }) {
  const { t } = useTranslation();
  const { inset } = useScreenBottom();
  const { formatNumber } = useFormatters();
  const formatListingFields = useFormatListingFields();
  const columns = listings.map(formatListingFields);
  const hasMixedPurposes = new Set(listings.map(({ purpose }) => purpose)).size > 1;

  function buildPriceCell(priceSar: number, rentPeriod: Listing['rentPeriod']): ComparisonCell {
    const unit = t('listing.units.sar');
    return {
      value: formatNumber(priceSar),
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
          icon={Banknote}
          label={t('listing.fields.price')}
          cells={listings.map(({ priceSar, rentPeriod }) => buildPriceCell(priceSar, rentPeriod))}
        />
        <ComparisonRow
          icon={Ruler}
          label={t('listing.fields.pricePerM2')}
          cells={listings.map((listing) => ({
            ...buildPriceCell(getRoundedPricePerM2(listing), listing.rentPeriod && 'yearly'),
            isLowest: hasLowestPricePerM2(listing, listings),
          }))}
        />
        {SIZE_ROWS.map(({ field, icon }) => (
          <ComparisonRow
            key={field}
            icon={icon}
            label={t(`listing.fields.${field}`)}
            cells={columns.map((texts) => ({ value: texts[field] }))}
          />
        ))}
        <ComparisonRow
          icon={MapPin}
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
