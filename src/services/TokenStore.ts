export interface AuthTokens {
  accessToken: string;
  refreshToken: string;
}

/** Persists the session's tokens in the platform's secure storage. */
export interface TokenStore {
  loadTokens(): Promise<AuthTokens | null>;
  saveTokens(tokens: AuthTokens): Promise<void>;
  clearTokens(): Promise<void>;
}
