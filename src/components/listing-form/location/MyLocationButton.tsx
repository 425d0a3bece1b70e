import * as Linking from 'expo-linking';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { type PositionFailure, requestPosition } from '@/lib/map/location';
import { showToast } from '@/store/useToastStore';
import type { Coordinates } from '@/types/geo';

export function MyLocationButton({ onLocate }: { onLocate: (position: Coordinates) => void }) {
  const { t } = useTranslation();
  const [isLocating, setIsLocating] = useState(false);

  function showFailure(failure: PositionFailure): void {
    const reason = t(`map.location.${failure}.title`);
    const settingsAction = { label: t('map.openSettings'), onPress: Linking.openSettings };
    showToast({
      tone: 'error',
      message: t('listingForm.location.locationFailed', { reason }),
      action: failure === 'blocked' ? settingsAction : undefined,
    });
  }

  async function locateUser(): Promise<void> {
    setIsLocating(true);
    const result = await requestPosition();
    setIsLocating(false);
    if (result.status !== 'located') return showFailure(result.status);

    onLocate(result.position);
    if (result.isApproximate) {
      showToast({ tone: 'success', message: t('listingForm.location.approximate') });
    }
  }

  return (
    <Button
      variant="secondary"
      size="medium"
      icon={LocateFixed}
      label={t('listingForm.location.useMyLocation')}
      isLoading={isLocating}
      onPress={locateUser}
    />
  );
}
