import {
  enqueueDelivery,
  enqueueEmployee,
  enqueueSignature,
  selectAllQueueEntries,
  selectEmployeeCounts,
  selectIsOffline,
  selectPpeFile,
  selectPpeFiles,
  waitForEntryFailure,
} from '..';
import { buildDeliveryInput, NOW } from '../../domain/__tests__/builders';
import { createErrorResponse } from './FakeApiServer';
import { advanceTime, StoreHarness } from './StoreHarness';

let app: StoreHarness;

beforeEach(async () => {
  app = await StoreHarness.start();
});

afterEach(async () => {
  await app.dispose();
  jest.restoreAllMocks();
});

const getStates = () => selectAllQueueEntries(app.state).map(entry => entry.state);

it('goes offline as soon as the network monitor reports a loss', async () => {
  app.server.isReachable = false;
  app.services.networkMonitor.emitDisconnect();
  await advanceTime();
  expect(selectIsOffline(app.state)).toBe(true);
});

describe('a new employee', () => {
  async function enqueueAna(unitId = 'plant') {
    const names = { name: 'Ana Souza', registrationNo: '002', jobTitle: 'Welder' };
    const input = { id: 'ana', ...names, unitId, hireDate: '2026-03-01' };
    await app.store.dispatch(enqueueEmployee({ input }));
    await advanceTime();
  }

  it('is listed in name order and counted after an offline restart', async () => {
    app.server.isReachable = false;
    await enqueueAna();
    await app.restart();
    expect(selectPpeFiles(app.state).map(file => file.employee.id)).toEqual(['ana', 'joao']);
    expect(selectEmployeeCounts(app.state).active).toBe(2);
  });

  it('is not listed in another unit', async () => {
    app.server.isReachable = false;
    await enqueueAna('other-unit');
    expect(selectPpeFile(app.state, 'ana')).toBeUndefined();
  });

  it('fails its deliveries when it is refused', async () => {
    app.server.isReachable = false;
    await enqueueAna();
    await app.enqueueSignedDelivery({ employeeId: 'ana' });
    app.server.interceptors.set('employees', () => createErrorResponse(409));
    await app.reconnect();
    expect(getStates()).toMatchObject([
      { failure: { reason: 'refused' } },
      { failure: { reason: 'dependencyFailed', entryId: 'ana' } },
    ]);
  });

  it('stays queued when the server does not answer within the outcome timeout', async () => {
    app.server.interceptors.set('employees', () => new Promise(() => {}));
    await enqueueAna();
    const outcome = app.store.dispatch(waitForEntryFailure('ana'));
    await advanceTime(4_000);
    expect(await outcome).toBeNull();
    expect(getStates()).toMatchObject([{ status: 'pending' }]);
  });
});

describe('the signature of a queued delivery', () => {
  beforeEach(async () => {
    app.server.isReachable = false;
    const input = buildDeliveryInput({ confirmMethod: 'online' });
    await app.store.dispatch(enqueueDelivery({ input }));
    const signatureFileName = await app.services.signatureStore.captureSignature();
    const signature = { deliveryId: 'delivery', revision: 1, signedAt: NOW, signatureFileName };
    await app.store.dispatch(enqueueSignature({ employeeId: 'joao', ...signature }));
    await advanceTime();
  });

  it('removes the delivery from the unconfirmed ones', () => {
    expect(selectPpeFile(app.state, 'joao')?.unconfirmedDeliveries).toEqual([]);
  });

  it('is sent after the delivery', async () => {
    app.server.interceptors.set('signature', () =>
      app.server.recordIds.includes('delivery')
        ? Response.json({ id: 'delivery' })
        : createErrorResponse(404),
    );
    await app.reconnect();
    expect(app.server.getRequests('signature')).toHaveLength(1);
    expect(getStates()).toEqual([]);
  });

  it('is never sent for a delivery that was edited afterwards', async () => {
    app.server.interceptors.set('deliveries', () => createErrorResponse(422));
    await app.reconnect();
    app.server.interceptors.delete('deliveries');
    await app.enqueueSignedDelivery();
    expect(app.server.recordIds).toEqual(['delivery']);
    expect(app.server.getRequests('signature')).toEqual([]);
    expect(app.getStoredKeys('queue:')).toEqual([]);
  });

  it('fails with the delivery', async () => {
    app.server.interceptors.set('deliveries', () => createErrorResponse(422));
    await app.reconnect();
    expect(getStates()[1]).toMatchObject({ failure: { reason: 'dependencyFailed' } });
  });
});

describe('an edit of a failed delivery', () => {
  const editedLines = [{ id: 'new-line', ppeItemId: 'gloves', quantity: 5 }];

  beforeEach(async () => {
    app.server.interceptors.set('deliveries', () => createErrorResponse(422));
    app.server.isReachable = false;
    await app.enqueueSignedDelivery();
    await app.enqueueReturn({ lineId: 'new-line' });
    await app.reconnect();
    app.server.interceptors.delete('deliveries');
  });

  it('is sent before the entries that depend on it', async () => {
    await app.enqueueSignedDelivery({ lines: editedLines });
    expect(app.server.recordIds).toEqual(['delivery', 'return']);
    expect(app.getQuantities()).toEqual({ line: 3, 'new-line': 4 });
  });

  it('leaves the failed entry intact when it cannot be stored', async () => {
    const entries = selectAllQueueEntries(app.state);
    app.failWrites('queue:');
    await expect(app.enqueueSignedDelivery({ lines: editedLines })).rejects.toThrow('Disk full');
    expect(selectAllQueueEntries(app.state)).toEqual(entries);
  });

  it('moves behind a later entry whose line it now replaces', async () => {
    app.server.isReachable = false;
    const laterLine = { id: 'later-line', ppeItemId: 'gloves', quantity: 1 };
    await app.enqueueSignedDelivery({ id: 'later', lines: [laterLine] });
    const replacedLine = { returnId: 'closing', lineId: 'later-line', reason: 'worn' } as const;
    await app.enqueueSignedDelivery({
      lines: editedLines.map(line => ({ ...line, replacedLine })),
    });
    await app.reconnect();
    expect(app.server.recordIds).toEqual(['later', 'delivery', 'return']);
  });
});
