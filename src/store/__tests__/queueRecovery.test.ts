import {
  enqueueDelivery,
  enqueueEmployee,
  enqueueSignature,
  reassignToExistingEmployee,
  recordBeforeTermination,
  retryQueueEntry,
  selectAcknowledgement,
  selectAllQueueEntries,
  selectExistingEmployee,
} from '..';
import { buildDeliveryInput, buildReferenceData, NOW } from '../../domain/__tests__/builders';
import { buildHistoryEntry } from '../../domain/history';
import { canRecordBeforeTermination } from '../../domain/queueEntry';
import type { DeliveryInput } from '../../domain/types';
import { createErrorResponse, type RecordedRequest } from './FakeApiServer';
import { advanceTime, StoreHarness } from './StoreHarness';

const SIGNED_AT = '2026-03-01T15:05:00.000Z';

let app: StoreHarness;

beforeEach(async () => {
  app = await StoreHarness.start();
  app.server.isReachable = false;
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

afterEach(async () => {
  await app.dispose();
  jest.restoreAllMocks();
});

const getEntries = () => selectAllQueueEntries(app.state);
const getSentDelivery = () => app.server.getRequests('deliveries').map(parseDelivery).at(-1);
const failDeletions = () =>
  jest.spyOn(app.services.keyValueStore, 'removeItem').mockRejectedValue(new Error('I/O error'));

function parseDelivery({ init: { body } }: RecordedRequest): DeliveryInput {
  return JSON.parse(String(body instanceof FormData ? body.get('delivery') : body));
}

async function enqueueDeliveryAndSignature() {
  await app.store.dispatch(
    enqueueDelivery({ input: buildDeliveryInput({ confirmMethod: 'online' }) }),
  );
  const signatureFileName = await app.services.signatureStore.captureSignature();
  const signature = { deliveryId: 'delivery', revision: 1, signedAt: SIGNED_AT, signatureFileName };
  await app.store.dispatch(enqueueSignature({ employeeId: 'joao', ...signature }));
  await advanceTime();
}

describe('a delivery with a signature entry, refused with employee_terminated', () => {
  beforeEach(async () => {
    await enqueueDeliveryAndSignature();
    app.server.interceptors.set('deliveries', (respond, request) => {
      const recovery = request.init.body instanceof FormData ? 'before_termination' : undefined;
      return recovery && parseDelivery(request).isBeforeTermination
        ? respond()
        : Response.json(
            { code: 'employee_terminated', message: 'Refused', recovery },
            { status: 422 },
          );
    });
  });

  async function expectRecovery() {
    expect(getEntries().map(canRecordBeforeTermination)).toEqual([true]);
    await app.store.dispatch(recordBeforeTermination('delivery'));
    await advanceTime();
    expect(getSentDelivery()).toMatchObject({
      confirmMethod: 'onsite',
      signedAt: SIGNED_AT,
      deliveredAt: NOW,
    });
    expect(app.server.recordIds).toEqual(['delivery']);
    expect(app.getStoredKeys('queue:')).toEqual([]);
  }

  it('can be recorded as delivered before the termination', async () => {
    await app.reconnect();
    await expectRecovery();
  });

  it.each([
    ['write', () => app.failWrites('queue:')],
    ['deletion', failDeletions],
  ])('is merged after a failed %s and a restart', async (_operation, injectFault) => {
    const fault = injectFault();
    await app.reconnect();
    fault.mockRestore();
    await app.restart();
    await expectRecovery();
  });
});

describe('an edit of a failed delivery with a signature entry', () => {
  const editDelivery = () =>
    app.enqueueSignedDelivery({ lines: [{ id: 'new-line', ppeItemId: 'gloves', quantity: 5 }] });

  beforeEach(async () => {
    await enqueueDeliveryAndSignature();
    app.server.interceptors.set('deliveries', () => createErrorResponse(422));
    await app.reconnect();
  });

  it('is rejected, with the signed content intact, when the signature row cannot be deleted', async () => {
    const fault = failDeletions();
    await expect(editDelivery()).rejects.toThrow('I/O error');
    fault.mockRestore();
    await app.restart();
    expect(getEntries()).toMatchObject([
      { signatureFileName: 'signature-1.png', input: { lines: [{ quantity: 2 }] } },
    ]);
    expect(app.services.signatureStore.fileNames).toContain('signature-1.png');
  });

  it('deletes the obsolete signature file', async () => {
    await editDelivery();
    expect([...app.services.signatureStore.fileNames]).toEqual(['signature-2.png']);
  });
});

describe('a new employee refused with duplicate_registration_no', () => {
  async function refuseEmployee(registrationNo: string) {
    const input = {
      id: 'copy',
      name: 'Joao',
      registrationNo,
      jobTitle: 'Welder',
      unitId: 'plant',
      hireDate: '2026-03-01',
    };
    await app.store.dispatch(enqueueEmployee({ input }));
    await app.enqueueSignedDelivery({ employeeId: 'copy' });
    app.server.interceptors.set('employees', () =>
      createErrorResponse(422, 'duplicate_registration_no'),
    );
    await app.reconnect();
  }

  it('has its deliveries resent for the existing employee', async () => {
    await refuseEmployee('001');
    await app.store.dispatch(reassignToExistingEmployee('copy'));
    await advanceTime();
    expect(getSentDelivery()).toMatchObject({ employeeId: 'joao' });
    expect(app.server.recordIds).toEqual(['delivery']);
    expect(app.getStoredKeys('queue:')).toEqual([]);
  });

  it('can still be reassigned after a failed write', async () => {
    await refuseEmployee('001');
    app.failWrites('queue:');
    await expect(app.store.dispatch(reassignToExistingEmployee('copy'))).rejects.toThrow(
      'Disk full',
    );
    expect(selectExistingEmployee(app.state, 'copy')?.id).toBe('joao');
  });

  it('has no existing employee when the snapshot lacks the registration number', async () => {
    await refuseEmployee('002');
    expect(selectExistingEmployee(app.state, 'copy')).toBeUndefined();
  });
});

describe('a signed delivery whose acknowledgement was edited while offline', () => {
  beforeEach(async () => {
    await app.enqueueSignedDelivery();
    const referenceData = {
      ...buildReferenceData(),
      acknowledgement: { version: 3, text: 'Edited.' },
    };
    app.server.interceptors.set('snapshot', async respond =>
      Response.json({ ...(await respond().json()), referenceData }),
    );
    // The refusal keeps the entry queued until the pull has loaded version 3.
    app.server.interceptors.set('deliveries', () => createErrorResponse(422));
    await app.reconnect();
  });

  it('does not block the pull of the edited version', () => {
    expect(selectAcknowledgement(app.state)?.version).toBe(3);
  });

  it('is sent with the signed version', async () => {
    await app.store.dispatch(retryQueueEntry('delivery'));
    await advanceTime();
    expect(getSentDelivery()?.acknowledgementVersion).toBe(2);
  });

  it('shows the signed version', () => {
    const context = { unitName: 'Plant 1', jobTitle: 'Welder', knownLines: [] };
    const acknowledgements = getEntries()
      .filter(entry => entry.kind === 'delivery')
      .map(entry => buildHistoryEntry(entry, context).delivery?.acknowledgement);
    expect(acknowledgements).toEqual([{ version: 2, text: 'Received.' }]);
  });
});
