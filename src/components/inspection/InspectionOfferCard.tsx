import { router } from 'expo-router';
import HardHat from 'lucide-react-native/icons/hard-hat';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useOpenInspection } from '@/hooks/inspection/useInspections';
import { useSignedInUser } from '@/hooks/useSignedInUser';
import { requireSignIn } from '@/lib/guards';
import type { Listing } from '@/types/api';

/** Offers an inspection of another user's sale listing, or leads to the open request. */
export function InspectionOfferCard({ listing }: { listing: Listing }) {
  const user = useSignedInUser();
  if (listing.purpose !== 'sale' || listing.ownerId === user?.id) return null;
  return <InspectionOffer listingId={listing.id} />;
}

function InspectionOffer({ listingId }: { listingId: string }) {
  const { t } = useTranslation();
  const { data: inspection } = useOpenInspection(listingId);

  function openInspection(): void {
    if (inspection) router.navigate(`/inspections/${inspection.id}`);
    else requireSignIn(() => router.navigate(`/listings/${listingId}/request-inspection`));
  }

  return (
    <View className="gap-4 rounded-2xl border border-gold/30 bg-navy p-4">
      <View className="flex-row items-center gap-3">
        <View className="size-12 items-center justify-center rounded-tile bg-gold/15">
          <Icon icon={HardHat} size={24} color="gold" />
        </View>
        <View className="flex-1">
          <Text role="heading" variant="section" color="on-navy">
            {t(inspection ? 'inspection.offer.openTitle' : 'inspection.offer.title')}
          </Text>
          <Text variant="chip" weight="regular" color="on-navy-muted">
            {t(inspection ? `inspection.status.${inspection.status}` : 'inspection.offer.hint')}
          </Text>
        </View>
      </View>
      <Button
        variant="gold"
        size="medium"
        label={t(inspection ? 'inspection.offer.follow' : 'inspection.offer.request')}
        onPress={openInspection}
      />
    </View>
  );
}
