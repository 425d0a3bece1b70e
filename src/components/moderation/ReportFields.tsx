import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { OptionRow } from '@/components/ui/OptionRow';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import type { AbuseReportForm } from '@/hooks/moderation/useAbuseReportForm';
import type { AbuseReason } from '@/types/api';

const MAX_NOTES_LENGTH = 500;

/** Asks for the reason first, so that the notes and the button then fit above the keyboard. */
export function ReportFields({ form, reasons }: { form: AbuseReportForm; reasons: AbuseReason[] }) {
  const { t } = useTranslation();
  const { field: reason } = useController({ control: form.control, name: 'reason' });
  const { field: notes, fieldState } = useController({ control: form.control, name: 'notes' });
  const areNotesRequired = reason.value === 'other';

  if (!reason.value) {
    return (
      <View role="radiogroup" className="gap-2">
        <Text color="muted" className="pb-1">
          {t('moderation.report.reasonHint')}
        </Text>
        {reasons.map((value) => (
          <OptionRow
            key={value}
            label={t(`moderation.report.reasons.${value}`)}
            isSelected={false}
            onPress={() => reason.onChange(value)}
          />
        ))}
      </View>
    );
  }

  return (
    <>
      <View className="min-h-[52px] flex-row items-center rounded-tile border border-primary bg-tint ps-4">
        <Text variant="row" weight="semibold" className="flex-1">
          {t(`moderation.report.reasons.${reason.value}`)}
        </Text>
        <Button
          variant="ghost"
          size="medium"
          label={t('moderation.report.changeReason')}
          onPress={() => reason.onChange(null)}
        />
      </View>
      <TextField
        multiline
        label={t('moderation.report.notes')}
        hint={areNotesRequired ? undefined : t('common.optional')}
        error={
          areNotesRequired && fieldState.error ? t('moderation.report.notesRequired') : undefined
        }
        maxLength={MAX_NOTES_LENGTH}
        value={notes.value}
        onChangeText={notes.onChange}
      />
      <OnlineButton
        label={t('moderation.report.submit')}
        isLoading={form.isSending}
        onPress={form.submitReport}
      />
    </>
  );
}
