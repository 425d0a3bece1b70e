import { createFakeFileAdapter } from './fakeFileAdapter';

export function createFakeTokenStorage(token = null) {
  return {
    loadToken: async () => token,
    saveToken: async (newToken) => {
      token = newToken;
    },
    deleteToken: async () => {
      token = null;
    },
  };
}

export function createFakeAdapters() {
  return {
    files: createFakeFileAdapter(),
    tokenStorage: createFakeTokenStorage(),
  };
}
