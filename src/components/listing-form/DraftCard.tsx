import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import { useDraftSummary } from '@/hooks/listing-form/useDraftSummary';
import { useMediaItems } from '@/hooks/listing-form/useMediaItems';
import { discardDraft } from '@/lib/listing-form/localListingData';
import { getMediaIds } from '@/lib/listing-form/schema';
import type { Draft } from '@/store/useDraftStore';

import { UploadSummary } from './media/UploadSummary';

export function DraftCard({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const { listingId, editBaseline } = draft;
  const { title, price, savedAt } = useDraftSummary(draft);
  const items = useMediaItems(getMediaIds(draft.values), editBaseline?.media);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function openDraft(): void {
    router.navigate(
      editBaseline ? `/listings/${listingId}/edit` : `/listings/new?draftId=${listingId}`,
    );
  }

  function deleteDraft(): void {
    setIsConfirmingDeletion(false);
    discardDraft(draft);
  }

  return (
    <Card>
      <View className="flex-row gap-3">
        <Photo url={items[0]?.thumbUrl} className="size-24 rounded-tile" />
        <View className="flex-1 items-start justify-center gap-0.5">
          <Badge
            tone="neutral"
            label={t(editBaseline ? 'listingForm.draft.unsavedChanges' : 'listing.status.draft')}
          />
          <Text variant="row" weight="semibold" numberOfLines={2}>
            {title}
          </Text>
          {price ? (
            <Text weight="bold" color="primary">
              {price}
            </Text>
          ) : null}
          <Text variant="caption" color="muted">
            {savedAt}
          </Text>
        </View>
      </View>
      <UploadSummary items={items.filter((item) => item.hasLocalCopy)} />
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          size="medium"
          icon={Pencil}
          label={t('listingForm.draft.continue')}
          className="flex-1"
          onPress={openDraft}
        />
        <IconButton
          variant="danger"
          icon={Trash}
          label={t('listingForm.draft.delete')}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </View>
      <ConfirmSheet
        isOpen={isConfirmingDeletion}
        title={t('listingForm.draft.deleteTitle')}
        message={t('listingForm.draft.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={deleteDraft}
        onClose={() => setIsConfirmingDeletion(false)}
      />
    </Card>
  );
}
