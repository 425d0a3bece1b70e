import { apiClient } from '@/lib/apiClient';
import type { AbuseReportRequest, Page, PublicProfile, UserBlock } from '@/types/api';

export async function createAbuseReport(report: AbuseReportRequest): Promise<void> {
  await apiClient.post('/abuse-reports', report);
}

export async function fetchBlocks(cursor?: string): Promise<Page<UserBlock>> {
  const { data } = await apiClient.get<Page<UserBlock>>('/blocks', { params: { cursor } });
  return data;
}

export async function blockUser(userId: string): Promise<void> {
  await apiClient.put(`/blocks/${userId}`);
}

export async function unblockUser(userId: string): Promise<void> {
  await apiClient.delete(`/blocks/${userId}`);
}

export async function fetchPublicProfile(userId: string): Promise<PublicProfile> {
  const { data } = await apiClient.get<PublicProfile>(`/users/${encodeURIComponent(userId)}`);
  return data;
}
