import { randomInt } from 'node:crypto';

import { expect } from '@playwright/test';

import type { components } from '@/types/api.generated';

import { callApi } from './api';

type User = components['schemas']['User'];
export type TestUser = User & { token: string };
type UserOptions = Partial<Pick<User, 'displayName' | 'locale' | 'theme' | 'digits'>> & {
  /** An E.164 phone or a lower-case email; a random phone when omitted. */
  identifier?: string;
};

/** Waits for the worker to send a one-time code to `recipient`, and returns the newest one. */
export async function readOneTimeCode(recipient: string): Promise<string> {
  const readCode = async () => {
    const query = new URLSearchParams({ recipient });
    const [message] = await callApi<{ text: string }[]>('GET', `/dev/outbox?${query}`);
    return message?.text.match(/\d{6}/)?.[0] ?? '';
  };
  await expect.poll(readCode, { intervals: [50], timeout: 60_000 }).not.toBe('');
  return readCode();
}

export async function createUser({
  identifier = `+96655${randomInt(1_000_000, 10_000_000)}`,
  ...profile
}: UserOptions = {}): Promise<TestUser> {
  await callApi('POST', '/auth/request-code', { body: { identifier } });
  const code = await readOneTimeCode(identifier);
  const { token } = await callApi<{ token: string }>('POST', '/auth/verify', {
    body: { identifier, code },
  });
  const user = await callApi<User>('PATCH', '/me', {
    user: { token },
    body: { displayName: 'Noura', locale: 'en', theme: 'light', ...profile },
  });
  return { ...user, token };
}

export async function createCoordinator(options: UserOptions = {}): Promise<TestUser> {
  const user = await createUser({ displayName: 'Reem', ...options });
  await callApi('POST', `/e2e/coordinators/${user.id}`);
  return { ...user, role: 'coordinator' };
}
