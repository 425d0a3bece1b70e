import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';

import { isClientError } from '@/lib/apiError';
import { requestCode } from '@/services/auth';
import { useSettingsStore } from '@/store/useSettingsStore';

export function useRequestCode(
  callbacks: Pick<UseMutationOptions<void, Error, string>, 'onSuccess' | 'onError'>,
): UseMutationResult<void, Error, string> {
  const locale = useSettingsStore((settings) => settings.locale);
  return useMutation({
    mutationFn: (identifier) => requestCode({ identifier, locale }),
    meta: { isErrorHandled: isClientError },
    ...callbacks,
  });
}
