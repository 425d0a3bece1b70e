import type { TokenStorage } from '@/adapters/token-storage/TokenStorage';

const TOKEN_KEY = 'laqta.token';

export const browserTokenStorage: TokenStorage = {
  loadToken: async () => localStorage.getItem(TOKEN_KEY),
  saveToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};
