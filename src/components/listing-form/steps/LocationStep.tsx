import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CenterPin } from '@/components/map/CenterPin';
import { MapCanvas } from '@/components/map/MapCanvas';
import { ActionBar } from '@/components/ui/ActionBar';
import { Text } from '@/components/ui/Text';
import { useListingField } from '@/hooks/listing-form/useListingField';
import { usePinPlacement } from '@/hooks/listing-form/usePinPlacement';

import { AreaFields } from '../location/AreaFields';
import { MyLocationButton } from '../location/MyLocationButton';
import type { StepProps } from './StepProps';

/** Does not scroll, because a scroll view would compete with the map for vertical drags. */
export function LocationStep({ actions }: StepProps) {
  const { t } = useTranslation();
  const placement = usePinPlacement();
  const hasPin = useListingField('pin').value !== null;

  return (
    <>
      <MapCanvas target={placement.mapTarget} onUserMove={placement.placePin}>
        <CenterPin />
        {!hasPin && (
          <View
            className="m-3 self-center rounded-2xl bg-navy/90 px-3.5 py-1.5"
            style={{ pointerEvents: 'none' }}
          >
            <Text variant="caption" weight="medium" color="on-navy" align="center">
              {t('listingForm.location.hint')}
            </Text>
          </View>
        )}
      </MapCanvas>
      <View className="gap-3 border-t border-border bg-card px-4 py-3">
        <AreaFields placement={placement} />
        <MyLocationButton onLocate={placement.centerPin} />
      </View>
      <ActionBar>{actions}</ActionBar>
    </>
  );
}
