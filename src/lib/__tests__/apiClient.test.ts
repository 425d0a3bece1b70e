import { useAuthStore } from '@/store/useAuthStore';
import { buildErrorResponse, mockRoute, NETWORK_FAILURE } from '@/testing/fakeApi';

import { apiClient } from '../apiClient';
import { getInstallationId } from '../installation';

it('sends the bearer token and the installation id', async () => {
  const handler = mockRoute('GET /me', {});
  useAuthStore.setState({ token: 'secret' });

  await apiClient.get('/me');

  expect(handler.mock.lastCall[0].headers).toMatchObject({
    Authorization: 'Bearer secret',
    'X-Device-Id': getInstallationId(),
  });
});

it('repeats the name of an array parameter', () => {
  const url = apiClient.getUri({ url: '/listings', params: { type: ['villa', 'land'] } });

  expect(url).toBe('https://api.laqta.test/listings?type=villa&type=land');
});

it('exposes the field errors of a 422 response', async () => {
  const fields = { priceSar: ['max_value'] };
  mockRoute('POST /listings', buildErrorResponse(422, 'validation_error', { fields }));

  await expect(apiClient.post('/listings')).rejects.toMatchObject({ status: 422, fields });
});

it('reports a request without a response as network_error', async () => {
  mockRoute('GET /listings', NETWORK_FAILURE);

  await expect(apiClient.get('/listings')).rejects.toMatchObject({
    status: null,
    code: 'network_error',
  });
});

it('keeps the session when a 401 answers a previous token', async () => {
  useAuthStore.setState({ token: 'previous' });
  mockRoute('GET /me', () => {
    useAuthStore.setState({ token: 'current' });
    return buildErrorResponse(401, 'authentication_failed');
  });

  await expect(apiClient.get('/me')).rejects.toMatchObject({ status: 401 });

  expect(useAuthStore.getState().token).toBe('current');
});
