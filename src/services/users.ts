import { apiClient } from '@/lib/apiClient';
import type { User } from '@/types/api';

export async function fetchCurrentUser(): Promise<User> {
  const { data } = await apiClient.get<User>('/me');
  return data;
}
