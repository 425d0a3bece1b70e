import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { Controller, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import type { IdentifierForm } from '@/hooks/account/useIdentifierForm';

/** Keeps the groups of a spaced number in order. Android reads `direction`, iOS the other. */
const LEFT_TO_RIGHT_STYLE = { direction: 'ltr', writingDirection: 'ltr' } as const;
const METHODS = ['phone', 'email'] as const;
const INPUT_PROPS = {
  phone: { icon: Smartphone, inputMode: 'tel', autoComplete: 'tel', placeholder: '05X XXX XXXX' },
  email: { icon: Mail, inputMode: 'email', autoComplete: 'email', placeholder: 'name@example.com' },
} as const;

export function IdentifierCard({
  form,
  isPhoneOnly,
}: {
  form: IdentifierForm;
  isPhoneOnly?: boolean;
}) {
  const { t } = useTranslation();
  const { value: method, onChange: setMethod } = useController({
    control: form.control,
    name: 'method',
  }).field;
  const canOfferEmail = form.isSmsUnavailable && method === 'phone' && !isPhoneOnly;

  return (
    <Card>
      {!isPhoneOnly && (
        <SegmentedControl
          label={t('account.signIn.method')}
          options={METHODS.map((value) => ({ value, label: t(`account.${value}.method`) }))}
          value={method}
          onChange={setMethod}
        />
      )}
      <Controller
        key={method}
        control={form.control}
        name={method}
        render={({ field, fieldState }) => (
          <TextField
            {...INPUT_PROPS[method]}
            ref={field.ref}
            label={t(`account.${method}.label`)}
            value={field.value}
            error={fieldState.error?.message}
            autoFocus
            autoCapitalize="none"
            autoCorrect={false}
            style={LEFT_TO_RIGHT_STYLE}
            onChangeText={field.onChange}
            onSubmitEditing={form.sendCode}
          />
        )}
      />
      <Button
        label={t('account.code.send')}
        isLoading={form.isSending}
        className="mt-1"
        onPress={form.sendCode}
      />
      {canOfferEmail && (
        <Button
          variant="secondary"
          icon={Mail}
          label={t('account.signIn.useEmail')}
          onPress={() => setMethod('email')}
        />
      )}
    </Card>
  );
}
