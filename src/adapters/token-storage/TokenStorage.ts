/** Keeps the bearer token between launches. */
export interface TokenStorage {
  loadToken(): Promise<string | null>;
  saveToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}
