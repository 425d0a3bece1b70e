import { randomUUID } from 'node:crypto';

import { API_URL } from './environment';

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

interface RequestOptions {
  /** The caller; a guest when omitted. */
  user?: { token: string };
  /** A `Blob` or `FormData` is sent as it is, and any other value as JSON. */
  body?: object;
}

/** Calls the real API and returns the parsed response. Throws unless the status is 2xx. */
export async function callApi<Result = void>(
  method: Method,
  path: string,
  { user, body }: RequestOptions = {},
): Promise<Result> {
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      'X-Device-Id': randomUUID(),
      ...(user && { Authorization: `Bearer ${user.token}` }),
    },
    body: body && encodeBody(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return (text ? JSON.parse(text) : undefined) as Result;
}

function encodeBody(body: object): Blob | FormData {
  if (body instanceof Blob || body instanceof FormData) return body;
  return new Blob([JSON.stringify(body)], { type: 'application/json' });
}
