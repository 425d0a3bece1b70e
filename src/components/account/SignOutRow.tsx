import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useSignOut } from '@/hooks/account/useSignOut';
import { useUploads } from '@/hooks/listing-form/useUploads';

export function SignOutRow() {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useSignOut();

  return (
    <>
      <ListRow
        isDestructive
        icon={LogOut}
        label={t('account.signOut.label')}
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        title={t('account.signOut.title')}
        message={t('account.signOut.message')}
        confirmLabel={t('account.signOut.confirm')}
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={signOut}
      >
        <UnfinishedUploadsWarning />
      </ConfirmSheet>
    </>
  );
}

function UnfinishedUploadsWarning() {
  const { t } = useTranslation();
  const isUploading = useUploads().some(({ status }) => status === 'uploading');
  if (!isUploading) return null;

  return (
    <View className="flex-row items-center gap-3 rounded-2xl bg-warning-tint p-4">
      <Icon icon={CloudUpload} color="warning" />
      <Text className="flex-1">{t('account.signOut.unfinishedUploads')}</Text>
    </View>
  );
}
