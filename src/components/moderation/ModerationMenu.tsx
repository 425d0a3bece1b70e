import { useNavigation } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton, type IconButtonProps } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useBlockUser, useUnblockUser } from '@/hooks/moderation/useBlocks';
import { usePublicProfile } from '@/hooks/moderation/usePublicProfile';
import { useSignedInUser } from '@/hooks/useSignedInUser';
import { getDisplayName } from '@/lib/displayName';
import { requireOnline, requireSignIn } from '@/lib/guards';
import { navigateBack } from '@/lib/navigation';
import { isolateText } from '@/lib/textDirection';
import type { PublicProfile } from '@/types/api';

import { ReportSentSheet } from './ReportSentSheet';
import { ReportSheet } from './ReportSheet';

type SheetName = 'menu' | 'report' | 'reportSent' | 'block';

interface ModerationMenuProps {
  user: Pick<PublicProfile, 'id' | 'displayName'>;
  /** Reports this listing instead of `user`. A block hides the listing, so it closes the screen. */
  listingId?: string;
  variant?: IconButtonProps['variant'];
}

export function ModerationMenu({ user, listingId, variant }: ModerationMenuProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewer = useSignedInUser();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  // The owner of a visible listing is never blocked, so Details needs no request.
  const profile = usePublicProfile(user.id, { enabled: !listingId });
  const isBlocked = !listingId && profile.data?.isBlocked;
  const unblock = useUnblockUser();
  const block = useBlockUser();
  if (viewer?.id === user.id) return null;

  function openGuardedSheet(sheetName: SheetName): void {
    closeSheet();
    requireSignIn(() => setOpenSheet(sheetName));
  }

  function handleBlocked(): void {
    closeSheet();
    // The user can leave the screen before a slow or retried request succeeds.
    if (listingId && navigation.isFocused()) navigateBack();
  }

  function unblockUser(): void {
    closeSheet();
    requireOnline(() => unblock.mutate(user.id));
  }

  const targetKind = listingId ? 'listing' : 'user';
  const blockRow = (
    <ListRow
      isDestructive
      icon={Ban}
      label={t(`moderation.block.label.${targetKind}`)}
      hint={t('moderation.block.hint')}
      onPress={() => openGuardedSheet('block')}
    />
  );

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('moderation.menu')}
        variant={variant}
        onPress={() => setOpenSheet('menu')}
      />
      <Sheet title={t('moderation.menu')} isOpen={openSheet === 'menu'} onClose={closeSheet}>
        <RowGroup>
          <ListRow
            icon={Flag}
            label={t(`moderation.report.${targetKind}.title`)}
            hint={t(`moderation.report.${targetKind}.hint`)}
            onPress={() => openGuardedSheet('report')}
          />
          {isBlocked ? (
            <ListRow
              icon={UserRoundCheck}
              label={t('moderation.unblock.label')}
              trailing={null}
              onPress={unblockUser}
            />
          ) : (
            blockRow
          )}
        </RowGroup>
      </Sheet>
      <ReportSheet
        target={listingId ? { listingId } : { userId: user.id }}
        isOpen={openSheet === 'report'}
        onClose={closeSheet}
        onSent={() => setOpenSheet('reportSent')}
      />
      <ReportSentSheet isOpen={openSheet === 'reportSent'} onClose={closeSheet}>
        {!isBlocked && <RowGroup>{blockRow}</RowGroup>}
      </ReportSentSheet>
      <ConfirmSheet
        title={t('moderation.block.title', { name: isolateText(getDisplayName(user)) })}
        message={t('moderation.block.message')}
        confirmLabel={t('moderation.block.confirm')}
        isOpen={openSheet === 'block'}
        isPending={block.isPending}
        onClose={closeSheet}
        onConfirm={() => requireOnline(() => block.mutate(user.id, { onSuccess: handleBlocked }))}
      />
    </>
  );
}
