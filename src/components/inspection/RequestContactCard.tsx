import Phone from 'lucide-react-native/icons/phone';
import { type Control, Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { TextField } from '@/components/ui/TextField';
import { MAX_NOTES_LENGTH } from '@/constants/inspection';
import type { InspectionRequestValues } from '@/lib/inspection/inspectionSchemas';

export function RequestContactCard({ control }: { control: Control<InspectionRequestValues> }) {
  const { t } = useTranslation();
  return (
    <Card title={t('inspection.request.contactTitle')}>
      <Controller
        control={control}
        name="contactPhone"
        render={({ field: { ref, value, onChange }, fieldState }) => (
          <TextField
            ref={ref}
            label={t('inspection.request.phone')}
            icon={Phone}
            inputMode="tel"
            autoComplete="tel"
            value={value}
            onChangeText={onChange}
            hint={t('inspection.request.phoneHint')}
            error={fieldState.error && t('inspection.request.phoneError')}
          />
        )}
      />
      <Controller
        control={control}
        name="notes"
        render={({ field: { value, onChange } }) => (
          <TextField
            multiline
            label={t('inspection.request.notes')}
            placeholder={t('inspection.request.notesPlaceholder')}
            maxLength={MAX_NOTES_LENGTH}
            value={value}
            onChangeText={onChange}
            hint={t('inspection.request.notesLength', {
              length: value.length,
              maxLength: MAX_NOTES_LENGTH,
            })}
          />
        )}
      />
    </Card>
  );
}
