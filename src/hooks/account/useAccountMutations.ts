import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { isClientError } from '@/lib/apiError';
import { changePhone, updateCurrentUser } from '@/services/users';
import { replaceStoredUser } from '@/store/useAuthStore';
import type { User, UserUpdate } from '@/types/api';

import type { CodeVerification } from './useSignIn';

export function useUpdateUser({ isSilent = false } = {}): UseMutationResult<
  User,
  Error,
  UserUpdate
> {
  return useMutation({
    mutationFn: updateCurrentUser,
    scope: { id: 'user' },
    meta: { isErrorHandled: () => isSilent },
    onSuccess: replaceStoredUser,
  });
}

export function useChangePhone(): CodeVerification<User> {
  return useMutation({
    mutationFn: ({ identifier, code }) => changePhone({ phone: identifier, code }),
    meta: { isErrorHandled: isClientError },
    onSuccess: replaceStoredUser,
  });
}
