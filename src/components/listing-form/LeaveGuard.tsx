import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { discardDraft } from '@/lib/localListingData';
import { type DraftKey, isSameDraft, useDraftStore } from '@/store/useDraftStore';

/** Asks whether to keep the draft when a button, a gesture or a link would close the form. */
export function LeaveGuard({ draftKey }: { draftKey: DraftKey }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const hasDraft = useDraftStore(({ drafts }) =>
    drafts.some((draft) => isSameDraft(draft, draftKey)),
  );
  usePreventRemove(hasDraft, ({ data }) => setBlockedAction(data.action));

  function leaveForm(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <Sheet
      isOpen={blockedAction !== null}
      title={t('listingForm.draft.leaveTitle')}
      onClose={() => setBlockedAction(null)}
    >
      <Text variant="row" weight="regular" color="muted">
        {t('listingForm.draft.leaveMessage')}
      </Text>
      <View className="gap-2 pt-2">
        <Button label={t('listingForm.draft.keep')} onPress={leaveForm} />
        <Button
          variant="dangerTint"
          label={t('listingForm.draft.discard')}
          onPress={() => {
            leaveForm();
            discardDraft(draftKey);
          }}
        />
      </View>
    </Sheet>
  );
}
