const apiPort = process.env.EXPO_PUBLIC_API_PORT ?? '8000';

/** End-to-end tests and benchmarks point the preview at their own server through localStorage. */
export const API_URL =
  localStorage.getItem('laqta.apiUrl') ?? `http://${location.hostname}:${apiPort}`;
