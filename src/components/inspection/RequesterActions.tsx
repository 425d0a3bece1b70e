import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Icon } from '@/components/ui/Icon';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { Text } from '@/components/ui/Text';
import { useCancelInspection } from '@/hooks/inspection/useInspectionMutations';
import type { InspectionRequest } from '@/types/api';

/** Cancel while it is allowed, then why it is not, and a new request after a cancellation. */
export function RequesterActions({ inspection }: { inspection: InspectionRequest }) {
  const { t } = useTranslation();
  const { listing, status } = inspection;

  if (inspection.canRequesterCancel) return <CancelButton inspectionId={inspection.id} />;
  if (status === 'assigned') {
    return (
      <View className="flex-row items-center justify-center gap-1.5 p-2">
        <Icon icon={Lock} size={14} color="muted" />
        <Text variant="caption" color="muted" className="shrink">
          {t('inspection.cancellation.locked')}
        </Text>
      </View>
    );
  }
  if (status === 'cancelled' && listing.status === 'active' && listing.purpose === 'sale') {
    return (
      <Button
        label={t('inspection.details.requestAgain')}
        onPress={() => router.replace(`/listings/${listing.id}/request-inspection`)}
      />
    );
  }
  return null;
}

function CancelButton({ inspectionId }: { inspectionId: string }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, isPending } = useCancelInspection(inspectionId);
  return (
    <>
      <OnlineButton
        variant="dangerTint"
        label={t('inspection.cancellation.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('inspection.cancellation.title')}
        message={t('inspection.cancellation.message')}
        confirmLabel={t('inspection.cancellation.confirm')}
        cancelLabel={t('inspection.cancellation.keep')}
        isPending={isPending}
        onConfirm={() => mutate({})}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
