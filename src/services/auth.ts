import type { AxiosRequestConfig } from 'axios';

import { apiClient } from '@/lib/apiClient';
import type { Schemas, Session, User, UserUpdate } from '@/types/api';

/** For the requests that precede the start of a session or follow its end. */
function authorizeWith(token: string): AxiosRequestConfig {
  return { headers: { Authorization: `Bearer ${token}` } };
}

export async function requestCode(request: Schemas['OneTimeCodeRequest']): Promise<void> {
  await apiClient.post('/auth/request-code', request);
}

export async function verifyCode(request: Schemas['SignInRequest']): Promise<Session> {
  const { data } = await apiClient.post<Session>('/auth/verify', request);
  return data;
}

export async function completeRegistration(token: string, profile: UserUpdate): Promise<Session> {
  const { data: user } = await apiClient.patch<User>('/me', profile, authorizeWith(token));
  return { token, user };
}

export async function revokeToken(token: string): Promise<void> {
  await apiClient.post('/auth/sign-out', undefined, authorizeWith(token));
}
