import { createFakeDatePicker } from './fakeDatePicker';
import { createFakeFileAdapter } from './fakeFileAdapter';
import { createFakeMap } from './fakeMap';
import { createFakePushGateway } from './fakePushGateway';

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
    datePicker: createFakeDatePicker(),
    files: createFakeFileAdapter(),
    map: createFakeMap(),
    pushGateway: createFakePushGateway(),
    shareSheet: { shareMessage: jest.fn(async () => {}) },
    tokenStorage: createFakeTokenStorage(),
  };
}
