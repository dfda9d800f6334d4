import type { SystemNotifications } from './SystemNotifications';

/** A message says only what to refetch. */
export type PushMessage =
  | { type: 'company_changed'; companyId: string }
  | { type: 'notifications_changed' }
  | { type: 'memberships_changed' }
  /** The server accepted the registration. Earlier changes were not reported. */
  | { type: 'connected' }
  /** The connection ended and its backoff elapsed. Call `register` with a valid access token. */
  | { type: 'registration_required' };

export interface PushConnection {
  /** Connects as the user of the access token `token`, replacing any previous connection. */
  register(token: string): void;
  /** Disconnects. No message follows until the next `register`. */
  unregister(): void;
  /** Returns the unsubscribe function. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}

/** Receives the server's messages and shows notifications, without a push vendor. */
export interface PushGateway extends PushConnection, SystemNotifications {}
