import type { PushMessage } from '../PushGateway';
import { createSocketConnection } from './createSocketConnection';

class FakeWebSocket {
  static instances: FakeWebSocket[] = [];
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  readonly close = jest.fn();

  constructor(
    readonly url: string,
    readonly protocols: string[],
  ) {
    FakeWebSocket.instances.push(this);
  }
}

const getSocket = () => FakeWebSocket.instances.at(-1);
const receiveEvent = (event: object) => getSocket()?.onmessage?.({ data: JSON.stringify(event) });
const closeFromServer = (code = 1006) => getSocket()?.onclose?.({ code });

function connect() {
  const messages: PushMessage[] = [];
  const connection = createSocketConnection('wss://gearproof.test/events');
  connection.onMessage(message => messages.push(message));
  connection.register('token');
  return { connection, messages };
}

beforeEach(() => {
  jest.useFakeTimers();
  FakeWebSocket.instances = [];
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
});
afterEach(() => jest.restoreAllMocks());

it('sends the token as a subprotocol and not in the URL', () => {
  connect();
  expect(getSocket()).toMatchObject({
    url: 'wss://gearproof.test/events',
    protocols: ['gearproof', 'bearer.token'],
  });
});

it('reports the connection once, and then only the change events', () => {
  const { messages } = connect();
  receiveEvent({ type: 'notifications_changed' });
  receiveEvent({ type: 'heartbeat' });
  receiveEvent({ type: 'unknown_type' });
  getSocket()?.onmessage?.({ data: '<html>' });
  receiveEvent({ type: 'company_changed', companyId: 'acme' });
  expect(messages).toEqual([
    { type: 'connected' },
    { type: 'notifications_changed' },
    { type: 'company_changed', companyId: 'acme' },
  ]);
});

it('closes the socket only after a missed heartbeat', () => {
  const { messages } = connect();
  receiveEvent({ type: 'heartbeat' });
  jest.advanceTimersByTime(25_000);
  receiveEvent({ type: 'heartbeat' });
  jest.advanceTimersByTime(25_000);
  expect(getSocket()?.close).not.toHaveBeenCalled();
  jest.advanceTimersByTime(11_000);
  expect(getSocket()?.close).toHaveBeenCalled();
  expect(messages.at(-1)).toEqual({ type: 'registration_required' });
});

it('abandons a connection attempt without a response', () => {
  const { messages } = connect();
  jest.advanceTimersByTime(16_000);
  expect(messages).toEqual([{ type: 'registration_required' }]);
});

it('doubles the jittered backoff up to its maximum, and resets it after a message', () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);
  const { connection } = connect();
  function measureBackoff() {
    const startTime = Date.now();
    closeFromServer();
    jest.runOnlyPendingTimers();
    connection.register('token');
    return Date.now() - startTime;
  }
  expect(Array.from({ length: 7 }, measureBackoff)).toEqual([
    500, 1000, 2000, 4000, 8000, 15_000, 15_000,
  ]);
  receiveEvent({ type: 'heartbeat' });
  expect(measureBackoff()).toBe(500);
});

it('reports changed memberships for close code 4403, and reconnects', () => {
  const { messages } = connect();
  closeFromServer(4403);
  jest.runOnlyPendingTimers();
  expect(messages).toEqual([{ type: 'memberships_changed' }, { type: 'registration_required' }]);
});

it('does not reconnect after unregister', () => {
  const { connection, messages } = connect();
  closeFromServer();
  connection.unregister();
  jest.runAllTimers();
  expect(messages).toEqual([]);
});
