import { z } from 'zod';

import { getBackoffDelay } from '../../utils/getBackoffDelay';
import type { PushConnection, PushMessage } from '../PushGateway';

const CONNECT_TIMEOUT_MS = 15_000;
/** The server sends a heartbeat every 25 seconds. */
const HEARTBEAT_TIMEOUT_MS = 35_000;
const BACKOFF = { initialMs: 1_000, maxMs: 30_000 };
const CLOSE_CODE_MEMBERSHIPS_CHANGED = 4403;

const changeEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('company_changed'), companyId: z.string() }),
  z.object({ type: z.literal('notifications_changed') }),
]);

/** Returns undefined for a heartbeat, and for a message that this version does not know. */
function parseChangeEvent(json: string): PushMessage | undefined {
  try {
    return changeEventSchema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}

/**
 * A refused upgrade exposes no HTTP status, so an expired token looks like any other failure.
 * Every reconnection therefore asks for a token, with the "registration_required" message.
 */
export function createSocketConnection(url: string): PushConnection {
  const handlers = new Set<(message: PushMessage) => void>();
  let socket: WebSocket | null = null;
  /** The connect or heartbeat timeout while `socket` is set, and the backoff otherwise. */
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function emitMessage(message: PushMessage): void {
    handlers.forEach(handler => handler(message));
  }

  function restartTimer(callback: () => void, delay: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delay);
  }

  function closeSocket(): void {
    clearTimeout(timer);
    if (socket !== null) {
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
      socket = null;
    }
  }

  function scheduleReconnection(): void {
    closeSocket();
    failureCount += 1;
    restartTimer(
      () => emitMessage({ type: 'registration_required' }),
      getBackoffDelay(failureCount, BACKOFF),
    );
  }

  return {
    register(token) {
      closeSocket();
      let isSubscribed = false;
      // A subprotocol keeps the token out of the URL, and so out of access logs.
      socket = new WebSocket(url, ['gearproof', `bearer.${token}`]);
      restartTimer(scheduleReconnection, CONNECT_TIMEOUT_MS);
      socket.onmessage = ({ data }) => {
        restartTimer(scheduleReconnection, HEARTBEAT_TIMEOUT_MS);
        // The server's first message follows its subscription; the open event precedes it.
        if (!isSubscribed) {
          isSubscribed = true;
          failureCount = 0;
          emitMessage({ type: 'connected' });
        }
        const message = parseChangeEvent(data);
        if (message !== undefined) {
          emitMessage(message);
        }
      };
      socket.onclose = ({ code }) => {
        scheduleReconnection();
        if (code === CLOSE_CODE_MEMBERSHIPS_CHANGED) {
          emitMessage({ type: 'memberships_changed' });
        }
      };
    },
    unregister() {
      closeSocket();
      failureCount = 0;
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => {
        handlers.delete(handler);
      };
    },
  };
}
