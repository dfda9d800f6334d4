import {
  discardQueueEntry,
  enqueueReturns,
  refreshData,
  retryQueueEntry,
  selectAllQueueEntries,
  selectQueueEntry,
  signOut,
} from '..';
import { buildReturnInput } from '../../domain/__tests__/builders';
import { createErrorResponse, throwNetworkError } from './FakeApiServer';
import { advanceTime, StoreHarness } from './StoreHarness';

let app: StoreHarness;

beforeEach(async () => {
  app = await StoreHarness.start();
});

afterEach(async () => {
  await app.dispose();
  jest.restoreAllMocks();
});

const getEntryState = (entryId: string) => selectQueueEntry(app.state, entryId)?.state;

describe('enqueueing', () => {
  it('keeps queued entries applied after an offline restart', async () => {
    app.server.isReachable = false;
    await app.enqueueSignedDelivery();
    await app.enqueueReturn({ lineId: 'new-line' });
    await app.restart();
    expect(app.getQuantities()).toEqual({ line: 3, 'new-line': 1 });
  });

  it('queues nothing when one of several writes fails', async () => {
    app.failWrites('second');
    const inputs = [buildReturnInput({ id: 'first' }), buildReturnInput({ id: 'second' })];
    await expect(
      app.store.dispatch(enqueueReturns({ employeeId: 'joao', inputs })),
    ).rejects.toThrow('Disk full');
    expect(selectAllQueueEntries(app.state)).toEqual([]);
    expect(app.getStoredKeys('queue:')).toEqual([]);
  });

  it('queues a repeated submission once', async () => {
    app.server.isReachable = false;
    await Promise.all([app.enqueueReturn(), app.enqueueReturn()]);
    expect(app.getQuantities()).toEqual({ line: 2 });
  });

  it('hides unsent entries from another account and sends them for their owner', async () => {
    app.server.isReachable = false;
    await app.enqueueReturn();
    await app.store.dispatch(signOut());
    app.server.isReachable = true;
    await app.signIn('otto');
    expect(selectAllQueueEntries(app.state)).toEqual([]);
    expect(app.server.recordIds).toEqual([]);
    await app.store.dispatch(signOut());
    await app.signIn('tina');
    expect(app.server.recordIds).toEqual(['return']);
  });
});

describe('sending', () => {
  it('sends in order across a restart and leaves nothing stored', async () => {
    app.server.isReachable = false;
    await app.enqueueSignedDelivery({ id: 'z' });
    await app.restart();
    await app.enqueueReturn({ id: 'a', lineId: 'new-line' });
    await app.reconnect();
    expect(app.server.recordIds).toEqual(['z', 'a']);
    expect(app.getStoredKeys('queue:')).toEqual([]);
    expect(app.services.signatureStore.fileNames.size).toBe(0);
  });

  it.each([
    ['a 503', () => createErrorResponse(503)],
    ['a 408', () => createErrorResponse(408)],
    ['a 429', () => createErrorResponse(429)],
    ['a timeout', () => new Promise<Response>(() => {})],
    ["a captive portal's page", () => new Response('<html>')],
    ["a captive portal's JSON", () => Response.json({ captive: true })],
    ["a proxy's 403", () => new Response('Forbidden', { status: 403 })],
  ])('retries after %s until the server accepts', async (_name, interceptor) => {
    app.server.interceptors.set('returns', interceptor);
    await app.enqueueReturn();
    await advanceTime(300_000);
    expect(getEntryState('return')?.status).toBe('pending');
    app.server.interceptors.clear();
    await advanceTime(80_000);
    expect(app.server.recordIds).toEqual(['return']);
  });

  it('backs off between retries', async () => {
    jest.spyOn(Math, 'random').mockReturnValue(0);
    app.server.isReachable = false;
    await app.enqueueReturn();
    await advanceTime(15_000);
    // At 0, 1, 3, 7 and 15 seconds.
    expect(app.server.getRequests('returns')).toHaveLength(5);
  });

  it('keeps sending when the acknowledgement cannot be stored', async () => {
    app.server.isReachable = false;
    await app.enqueueReturn({ id: 'first' });
    await app.enqueueReturn({ id: 'second' });
    app.failWrites('queue:');
    await app.reconnect();
    expect(app.server.recordIds).toEqual(['first', 'second']);
  });
});

describe('applying an entry exactly once', () => {
  /** Collects every quantity of the default line that a screen could render. */
  function observeQuantities() {
    const quantities = new Set<number | undefined>();
    app.store.subscribe(() => quantities.add(app.getQuantities().line));
    return quantities;
  }

  it('holds when the response is lost', async () => {
    app.server.interceptors.set('returns', respond => respond() && throwNetworkError());
    await app.enqueueReturn();
    const quantities = observeQuantities();
    await app.store.dispatch(refreshData());
    app.server.interceptors.clear();
    await app.reconnect();
    expect([...quantities]).toEqual([2]);
    expect(selectAllQueueEntries(app.state)).toEqual([]);
  });

  it('holds when the entry is queued during a pull', async () => {
    app.server.interceptors.set('snapshot', async respond => {
      await new Promise(resolve => setTimeout(resolve, 1_000));
      return respond();
    });
    app.store.dispatch(refreshData());
    await advanceTime();
    await app.enqueueReturn();
    const quantities = observeQuantities();
    await advanceTime(5_000);
    expect([...quantities]).toEqual([2]);
    expect(selectAllQueueEntries(app.state)).toEqual([]);
  });

  it('holds after a restart between the acknowledgement and the pull', async () => {
    app.server.interceptors.set('snapshot', throwNetworkError);
    await app.enqueueReturn();
    await app.restart();
    expect(getEntryState('return')?.status).toBe('acknowledged');
    expect(app.getQuantities()).toEqual({ line: 2 });
  });

  it("holds after a crash between the pull and the removal of the entry's row", async () => {
    const removeItem = jest.spyOn(app.services.keyValueStore, 'removeItem').mockResolvedValue();
    await app.enqueueReturn();
    removeItem.mockRestore();
    app.server.isReachable = false;
    await app.restart();
    expect(app.getQuantities()).toEqual({ line: 2 });
  });
});

describe('failures', () => {
  async function enqueueRefusedDeliveryAndReturns() {
    app.server.isReachable = false;
    app.server.interceptors.set('deliveries', () =>
      createErrorResponse(422, 'employee_terminated', 'Employee is terminated'),
    );
    await app.enqueueSignedDelivery();
    await app.enqueueReturn({ id: 'dependent', lineId: 'new-line' });
    await app.enqueueReturn({ id: 'independent' });
    await app.reconnect();
  }

  it('fails a refused entry and its dependents, and sends the rest', async () => {
    await enqueueRefusedDeliveryAndReturns();
    expect(selectAllQueueEntries(app.state).map(entry => entry.state)).toEqual([
      {
        status: 'failed',
        failure: {
          reason: 'refused',
          code: 'employee_terminated',
          message: 'Employee is terminated',
        },
      },
      { status: 'failed', failure: { reason: 'dependencyFailed', entryId: 'delivery' } },
    ]);
    expect(app.getQuantities()).toEqual({ line: 2 });
  });

  it('retries an entry together with its dependents', async () => {
    await enqueueRefusedDeliveryAndReturns();
    app.server.interceptors.clear();
    await app.store.dispatch(retryQueueEntry('delivery'));
    await advanceTime();
    expect(app.server.recordIds).toEqual(['independent', 'delivery', 'dependent']);
  });

  it('discards a failed entry with its signature', async () => {
    await enqueueRefusedDeliveryAndReturns();
    await app.store.dispatch(discardQueueEntry('delivery'));
    expect(app.getStoredKeys('queue:')).toEqual(['queue:tina:dependent']);
    expect(app.services.signatureStore.fileNames.size).toBe(0);
  });

  it('does not discard a pending entry', async () => {
    app.server.isReachable = false;
    await app.enqueueReturn();
    await app.store.dispatch(discardQueueEntry('return'));
    expect(getEntryState('return')?.status).toBe('pending');
  });

  it('fails an entry whose signature file is missing', async () => {
    app.server.isReachable = false;
    await app.enqueueSignedDelivery();
    app.services.signatureStore.fileNames.clear();
    await app.reconnect();
    expect(getEntryState('delivery')).toMatchObject({ failure: { reason: 'unreadableSignature' } });
  });

  it('fails an entry after five 500 responses from a ready server', async () => {
    app.server.interceptors.set('returns', () => createErrorResponse(500));
    await app.enqueueReturn();
    await advanceTime(300_000);
    expect(app.server.getRequests('returns')).toHaveLength(5);
    expect(getEntryState('return')).toMatchObject({ failure: { reason: 'serverError' } });
  });

  it('does not count 500 responses during an outage', async () => {
    app.server.interceptors.set('returns', () => createErrorResponse(500));
    app.server.interceptors.set('readyz', () => createErrorResponse(503));
    await app.enqueueReturn();
    await advanceTime(300_000);
    expect(getEntryState('return')).toEqual({ status: 'pending', serverErrorCount: 0 });
  });
});
