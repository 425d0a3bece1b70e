import { zodResolver } from '@hookform/resolvers/zod';
import UserRound from 'lucide-react-native/icons/user-round';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DiscardChangesGuard } from '@/components/ui/DiscardChangesGuard';
import { TextField } from '@/components/ui/TextField';
import { MAX_DISPLAY_NAME_LENGTH, nameSchema } from '@/lib/account/accountInput';
import { requireOnline } from '@/lib/guards';

import { AccountFormLayout } from './AccountFormLayout';

interface NameFormProps {
  title: string;
  submitLabel: string;
  initialName?: string;
  isSaving: boolean;
  onSubmit: (displayName: string) => void;
}

export function NameForm({
  title,
  submitLabel,
  initialName = '',
  isSaving,
  onSubmit,
}: NameFormProps) {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(nameSchema),
    defaultValues: { displayName: initialName },
  });
  const submitForm = handleSubmit(({ displayName }) => {
    if (!isSaving) requireOnline(() => onSubmit(displayName));
  });

  return (
    <AccountFormLayout icon={UserRound} title={title} hint={t('account.name.hint')}>
      <Card>
        <Controller
          control={control}
          name="displayName"
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              label={t('account.name.label')}
              value={field.value}
              error={fieldState.error?.message}
              maxLength={MAX_DISPLAY_NAME_LENGTH}
              autoFocus
              autoCapitalize="words"
              autoComplete="name"
              enterKeyHint="done"
              onChangeText={field.onChange}
              onSubmitEditing={() => submitForm()}
            />
          )}
        />
        <Button
          label={submitLabel}
          isLoading={isSaving}
          className="mt-1"
          onPress={() => submitForm()}
        />
      </Card>
      <DiscardChangesGuard hasChanges={formState.isDirty && !isSaving} />
    </AccountFormLayout>
  );
}
