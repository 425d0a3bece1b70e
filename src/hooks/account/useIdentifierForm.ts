import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getRefusalMessage } from '@/lib/account/accountErrors';
import { identifierSchema, type IdentifierValues } from '@/lib/account/accountInput';
import { hasErrorStatus } from '@/lib/apiError';
import { requireOnline } from '@/lib/guards';

import { useRequestCode } from './useRequestCode';

const DEFAULT_VALUES: IdentifierValues = { method: 'phone', phone: '', email: '' };

export interface IdentifierForm {
  control: Control<IdentifierValues, unknown, { identifier: string }>;
  isSending: boolean;
  isSmsUnavailable: boolean;
  sendCode: () => void;
  /** The phone or email that the code went to; null until then. */
  recipient: string | null;
  clearRecipient: () => void;
}

/** The first step of signing in and of changing the phone: an identifier, and its code request. */
export function useIdentifierForm(): IdentifierForm {
  const { t } = useTranslation();
  const [recipient, setRecipient] = useState<string | null>(null);
  const { control, handleSubmit, getValues, setError } = useForm({
    resolver: zodResolver(identifierSchema),
    defaultValues: DEFAULT_VALUES,
  });
  const {
    mutate,
    isPending,
    error: requestError,
  } = useRequestCode({
    onSuccess: (_data, identifier) => setRecipient(identifier),
    onError: (error) => {
      const method = getValues('method');
      const isInvalid = hasErrorStatus(error, 422) && 'identifier' in error.fields;
      const message = isInvalid ? t(`account.${method}.invalid`) : getRefusalMessage(error);
      if (message) setError(method, { message });
    },
  });
  const submitForm = handleSubmit(({ identifier }) => requireOnline(() => mutate(identifier)));

  return {
    control,
    isSending: isPending,
    isSmsUnavailable: hasErrorStatus(requestError, 422) && requestError.code === 'sms_unavailable',
    sendCode: () => {
      if (!isPending) void submitForm();
    },
    recipient,
    clearRecipient: () => setRecipient(null),
  };
}
