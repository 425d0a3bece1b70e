import { zodResolver } from '@hookform/resolvers/zod';
import HardHat from 'lucide-react-native/icons/hard-hat';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { OnlineButton } from '@/components/ui/OnlineButton';
import { TextField } from '@/components/ui/TextField';
import { MAX_ENGINEER_NAME_LENGTH } from '@/constants/inspection';
import { useUpdateInspection } from '@/hooks/inspection/useInspectionMutations';
import { engineerSchema } from '@/lib/inspection/inspectionSchemas';
import type { InspectionRequest } from '@/types/api';

interface EngineerFormProps {
  inspection: InspectionRequest;
  onSaved?: () => void;
}

/** Assigns the engineer of a confirmed request, or replaces the assigned one. */
export function EngineerForm({ inspection, onSaved }: EngineerFormProps) {
  const { t } = useTranslation();
  const { mutate, isPending } = useUpdateInspection(inspection.id, onSaved);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(engineerSchema),
    defaultValues: { engineerName: inspection.engineerName },
  });
  const saveEngineer = handleSubmit(({ engineerName }) =>
    mutate({ status: inspection.status === 'confirmed' ? 'assigned' : undefined, engineerName }),
  );

  return (
    <>
      <Controller
        control={control}
        name="engineerName"
        render={({ field: { value, onChange }, fieldState }) => (
          <TextField
            label={t('inspection.desk.engineerName')}
            icon={HardHat}
            autoCapitalize="words"
            autoCorrect={false}
            enterKeyHint="done"
            maxLength={MAX_ENGINEER_NAME_LENGTH}
            value={value}
            onChangeText={onChange}
            error={fieldState.error && t('inspection.desk.engineerError')}
          />
        )}
      />
      <OnlineButton
        label={t('inspection.desk.assign')}
        isLoading={isPending}
        onPress={saveEngineer}
      />
    </>
  );
}
