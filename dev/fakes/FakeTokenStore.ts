import type { AuthTokens, TokenStore } from '../../src/services/TokenStore';

export class FakeTokenStore implements TokenStore {
  tokens: AuthTokens | null = null;

  async loadTokens() {
    return this.tokens;
  }

  async saveTokens(tokens: AuthTokens) {
    this.tokens = tokens;
  }

  async clearTokens() {
    this.tokens = null;
  }
}
