import { apiClient } from '@/lib/apiClient';
import type { Schemas, User, UserUpdate } from '@/types/api';

export async function fetchCurrentUser(): Promise<User> {
  const { data } = await apiClient.get<User>('/me');
  return data;
}

export async function updateCurrentUser(update: UserUpdate): Promise<User> {
  const { data } = await apiClient.patch<User>('/me', update);
  return data;
}

export async function changePhone(change: Schemas['PhoneChangeRequest']): Promise<User> {
  const { data } = await apiClient.put<User>('/me/phone', change);
  return data;
}

export async function deleteCurrentUser(): Promise<void> {
  await apiClient.delete('/me');
}
