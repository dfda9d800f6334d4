import type { InvitationInput, TokenPair } from '../../src/domain/types';
import { ApiClient } from './ApiClient';

export interface ServerAccess {
  apiUrl: string;
  /** Resolves with the 6-digit code of the next unread message to `email`. */
  readEmailCode(email: string): Promise<string>;
}

export interface AccountDetails {
  name: string;
  email: string;
  password: string;
}

/** Registers an account and returns a client signed in as it. */
export async function registerAccount(
  server: ServerAccess,
  { name, email, password }: AccountDetails,
): Promise<ApiClient> {
  const api = new ApiClient(server.apiUrl);
  await api.post('/auth/registration-codes', { email });
  const code = await server.readEmailCode(email);
  return api.withTokens(
    await api.post<TokenPair>('/auth/register', { email, code, name, password }),
  );
}

/** Invites an account through `companyApi`, accepts, and returns a client signed in as it. */
export async function inviteAccount(
  server: ServerAccess,
  companyApi: ApiClient,
  { name, email, password }: AccountDetails,
  membership: Omit<InvitationInput, 'email'>,
): Promise<ApiClient> {
  const api = new ApiClient(server.apiUrl);
  await companyApi.post('/invitations', { email, ...membership });
  const code = await server.readEmailCode(email);
  return api.withTokens(
    await api.post<TokenPair>('/auth/invitation-acceptances', { email, code, name, password }),
  );
}
