import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from './TokenStorage';

const TOKEN_KEY = 'laqta.token';

export const secureTokenStorage: TokenStorage = {
  loadToken: () => SecureStore.getItemAsync(TOKEN_KEY),
  saveToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
