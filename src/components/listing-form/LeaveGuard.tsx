import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useBlockedNavigation } from '@/hooks/useBlockedNavigation';
import { discardDraft } from '@/lib/listing-form/localListingData';
import { type DraftKey, isSameDraft, useDraftStore } from '@/store/useDraftStore';

interface LeaveGuardProps {
  draftKey: DraftKey;
  /** Discarding during a save would delete the files that the saved listing is waiting for. */
  isSaving: boolean;
}

/** Asks whether to keep the draft when a button, a gesture or a link would close the form. */
export function LeaveGuard({ draftKey, isSaving }: LeaveGuardProps) {
  const { t } = useTranslation();
  const hasDraft = useDraftStore(({ drafts }) =>
    drafts.some((draft) => isSameDraft(draft, draftKey)),
  );
  const { isBlocked, resumeNavigation, cancelNavigation } = useBlockedNavigation(hasDraft);

  return (
    <Sheet isOpen={isBlocked} title={t('listingForm.draft.leaveTitle')} onClose={cancelNavigation}>
      <Text variant="row" weight="regular" color="muted">
        {t('listingForm.draft.leaveMessage')}
      </Text>
      <View className="gap-2 pt-2">
        <Button label={t('listingForm.draft.keep')} onPress={resumeNavigation} />
        <Button
          variant="dangerTint"
          label={t('listingForm.draft.discard')}
          disabled={isSaving}
          onPress={() => {
            resumeNavigation();
            discardDraft(draftKey);
          }}
        />
      </View>
    </Sheet>
  );
}
