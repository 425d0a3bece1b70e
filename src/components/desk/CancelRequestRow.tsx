import { zodResolver } from '@hookform/resolvers/zod';
import Ban from 'lucide-react-native/icons/ban';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { TextField } from '@/components/ui/TextField';
import { MAX_CANCELLATION_REASON_LENGTH } from '@/constants/inspection';
import { useCancelInspection } from '@/hooks/inspection/useInspectionMutations';
import { requireOnline } from '@/lib/guards';
import { cancellationSchema } from '@/lib/inspection/inspectionSchemas';

export function CancelRequestRow({ inspectionId }: { inspectionId: string }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { mutate, isPending } = useCancelInspection(inspectionId);
  // The form outlives the sheet, so a reason survives an accidental dismissal.
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(cancellationSchema),
    defaultValues: { cancellationReason: '' },
  });

  return (
    <RowGroup>
      <ListRow
        isDestructive
        icon={Ban}
        label={t('inspection.cancellation.action')}
        trailing={null}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        isOpen={isSheetOpen}
        title={t('inspection.cancellation.title')}
        message={t('inspection.cancellation.coordinatorMessage')}
        confirmLabel={t('inspection.cancellation.confirm')}
        cancelLabel={t('inspection.cancellation.keep')}
        isPending={isPending}
        onConfirm={() => requireOnline(handleSubmit((values) => mutate(values)))}
        onClose={() => setIsSheetOpen(false)}
      >
        <Controller
          control={control}
          name="cancellationReason"
          render={({ field: { value, onChange }, fieldState }) => (
            <TextField
              multiline
              label={t('inspection.cancellation.reason')}
              maxLength={MAX_CANCELLATION_REASON_LENGTH}
              value={value}
              onChangeText={onChange}
              error={fieldState.error && t('inspection.cancellation.reasonError')}
            />
          )}
        />
      </ConfirmSheet>
    </RowGroup>
  );
}
