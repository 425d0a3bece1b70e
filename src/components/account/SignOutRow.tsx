import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { useSignOut } from '@/hooks/account/useSignOut';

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
      />
    </>
  );
}
