import { AxiosError } from 'axios';

import { apiClient } from '@/lib/apiClient';

class ErrorResponse {
  constructor(
    readonly status: number,
    readonly data: object,
    readonly headers: object,
  ) {}
}

/** A response that makes the request fail without reaching the server. */
export const NETWORK_FAILURE = Symbol('network failure');

export function buildErrorResponse(
  status: number,
  code: string,
  { fields = undefined, headers = {} } = {},
) {
  return new ErrorResponse(status, { code, detail: code, fields }, headers);
}

const handlers = new Map();

/**
 * Answers `route`, such as `GET /listings`, with `response`: a body, or a function of the request.
 * Returns the mock that records each `{ params, body, headers }`. An unmocked route answers 404.
 */
export function mockRoute(route: string, response = undefined) {
  const handler = jest.fn(typeof response === 'function' ? response : () => response);
  handlers.set(route, handler);
  return handler;
}

async function answerRequest(config) {
  const handler = handlers.get(`${config.method.toUpperCase()} ${config.url}`);
  const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
  const result = handler
    ? await handler({ params: config.params, body, headers: config.headers })
    : buildErrorResponse(404, 'not_found');

  if (result === NETWORK_FAILURE)
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  if (result instanceof ErrorResponse) {
    throw new AxiosError(
      `status ${result.status}`,
      AxiosError.ERR_BAD_RESPONSE,
      config,
      null,
      result,
    );
  }
  return { status: 200, data: result, headers: {}, config };
}

export function resetFakeApi() {
  handlers.clear();
  apiClient.defaults.baseURL = 'https://api.laqta.test';
  apiClient.defaults.adapter = answerRequest;
}
