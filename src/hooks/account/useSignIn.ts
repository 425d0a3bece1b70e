import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSuccessEffect } from '@/hooks/useSuccessEffect';
import { isClientError } from '@/lib/apiError';
import { navigateBack } from '@/lib/navigation';
import { startSession } from '@/lib/session';
import { completeRegistration, verifyCode } from '@/services/auth';
import { useAuthStore } from '@/store/useAuthStore';
import { pickSettings, useSettingsStore } from '@/store/useSettingsStore';
import type { Session } from '@/types/api';

export type CodeVerification<Result = unknown> = UseMutationResult<
  Result,
  Error,
  { identifier: string; code: string }
>;

function finishSignIn({ token, user }: Session): void {
  const { pendingAction } = useAuthStore.getState();
  startSession(token, user);
  navigateBack();
  pendingAction?.();
}

function discardPendingAction(): void {
  useAuthStore.setState({ pendingAction: null });
}

/** Verifies a code. A new user has no name, and their session waits for `useRegistration`. */
export function useSignIn(): CodeVerification<Session> {
  const locale = useSettingsStore((settings) => settings.locale);
  useEffect(() => discardPendingAction, []);

  const verification: CodeVerification<Session> = useMutation({
    mutationFn: (request) => verifyCode({ ...request, locale }),
    meta: { isErrorHandled: isClientError },
  });
  useSuccessEffect(verification, (session) => {
    if (session.user.displayName) finishSignIn(session);
  });
  return verification;
}

/** Saves a new user's name with this device's settings, then starts their session. */
export function useRegistration(token: string): UseMutationResult<Session, Error, string> {
  const registration = useMutation({
    mutationFn: (displayName: string) =>
      completeRegistration(token, { displayName, ...pickSettings(useSettingsStore.getState()) }),
  });
  useSuccessEffect(registration, finishSignIn);
  return registration;
}
