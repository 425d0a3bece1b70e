import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './Button';
import { Sheet, type SheetVisibility } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps extends SheetVisibility, PropsWithChildren {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  confirmVariant?: 'danger' | 'primary';
  cancelLabel?: string;
  isPending?: boolean;
  onConfirm: () => void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  confirmVariant = 'danger',
  cancelLabel,
  isPending,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();

  return (
    <Sheet {...sheetProps}>
      <Text variant="row" weight="regular" color="muted">
        {message}
      </Text>
      {children}
      <View className="gap-1 pt-2">
        <Button
          variant={confirmVariant}
          label={confirmLabel}
          isLoading={isPending}
          onPress={() => onConfirm()}
        />
        <Button
          variant="ghost"
          label={cancelLabel ?? t('common.cancel')}
          onPress={sheetProps.onClose}
        />
      </View>
    </Sheet>
  );
}
