import { apiClient } from '@/lib/apiClient';
import type { Schemas } from '@/types/api';

export async function saveDeviceToken(deviceToken: Schemas['DeviceTokenRequest']): Promise<void> {
  await apiClient.put('/me/device-token', deviceToken);
}
