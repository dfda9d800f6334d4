import type { PushGateway } from '../PushGateway';
import type { SystemNotifications } from '../SystemNotifications';
import { createSocketConnection } from './createSocketConnection';

/** Combines the WebSocket of the server at `apiBaseUrl` with the system's notification center. */
export function createPushGateway(
  apiBaseUrl: string,
  systemNotifications: SystemNotifications,
): PushGateway {
  const socketUrl = `${apiBaseUrl.replace(/^http/, 'ws')}/events`;
  return { ...systemNotifications, ...createSocketConnection(socketUrl) };
}
