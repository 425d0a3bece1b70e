import axios, { isAxiosError, isCancel } from 'axios';

import { useAuthStore } from '@/store/useAuthStore';
import { useSettingsStore } from '@/store/useSettingsStore';

import { ApiError } from './apiError';
import { recheckConnectivity } from './connectivity';
import { getInstallationId } from './installation';
import { endSession } from './session';

const REQUEST_TIMEOUT_MS = 15_000;

export const apiClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  // Arrays become `type=villa&type=land`.
  paramsSerializer: { indexes: null },
});

export function setApiUrl(apiUrl: string): void {
  apiClient.defaults.baseURL = apiUrl;
}

/** The absolute URL of `path` on the API server. */
export function buildApiUrl(path: string): string {
  return apiClient.getUri({ url: path });
}

function getAuthorizationHeader(): string | null {
  const { token } = useAuthStore.getState();
  return token ? `Bearer ${token}` : null;
}

apiClient.interceptors.request.use((request) => {
  request.headers.Authorization ??= getAuthorizationHeader();
  request.headers.set({
    'Accept-Language': useSettingsStore.getState().locale,
    'X-Device-Id': getInstallationId(),
  });
  return request;
});

apiClient.interceptors.response.use(undefined, (error: unknown) => {
  if (isCancel(error) || !isAxiosError(error)) throw error;
  const apiError = new ApiError(error);
  const sentAuthorization = error.config?.headers.Authorization;

  // A late 401 for a previous token must not end the current session.
  const isCurrentToken = sentAuthorization && sentAuthorization === getAuthorizationHeader();
  if (apiError.status === 401 && isCurrentToken) endSession();
  if (apiError.status === null) recheckConnectivity();
  throw apiError;
});
