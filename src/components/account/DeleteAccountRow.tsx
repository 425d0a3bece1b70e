import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useDeleteAccount } from '@/hooks/account/useDeleteAccount';
import { requireOnline } from '@/lib/guards';
import type { User } from '@/types/api';

const CONSEQUENCES = [
  { key: 'profile', icon: UserRoundX },
  { key: 'listings', icon: House },
  { key: 'inspections', icon: ClipboardX },
  { key: 'messages', icon: MessageCircle },
] as const;

export function DeleteAccountRow({ user }: { user: User }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, isPending } = useDeleteAccount();

  return (
    <>
      <ListRow
        isDestructive
        icon={UserRoundX}
        label={t('account.deletion.label')}
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        title={t('account.deletion.title')}
        message={t('account.deletion.message')}
        confirmLabel={t('account.deletion.confirm')}
        cancelLabel={t('account.deletion.cancel')}
        isOpen={isConfirming}
        isPending={isPending}
        onClose={() => setIsConfirming(false)}
        onConfirm={() => requireOnline(() => mutate(user.id))}
      >
        <View className="gap-3 rounded-2xl bg-field p-4">
          {CONSEQUENCES.map(({ key, icon }) => (
            <View key={key} className="flex-row items-center gap-3">
              <Icon icon={icon} color="muted" />
              <Text className="flex-1">{t(`account.deletion.consequences.${key}`)}</Text>
            </View>
          ))}
        </View>
      </ConfirmSheet>
    </>
  );
}
