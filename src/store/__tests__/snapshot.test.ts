import {
  getCorrectedTime,
  refreshData,
  scopeSelected,
  selectPpeFile,
  selectPpeFiles,
  selectSyncStatus,
  selectToday,
} from '..';
import {
  buildLine,
  buildPpeFile,
  buildReferenceData,
  buildSnapshotPage,
} from '../../domain/__tests__/builders';
import { api } from '../api/api';
import { SYNC_INTERVAL_MS } from '../sync/syncEngine';
import { throwNetworkError } from './FakeApiServer';
import { advanceTime, SCOPE, StoreHarness } from './StoreHarness';

let app: StoreHarness;

beforeEach(async () => {
  app = await StoreHarness.start();
});

afterEach(async () => {
  await app.dispose();
  jest.restoreAllMocks();
});

const pullSnapshot = () => app.store.dispatch(refreshData());

async function addEmployees(employeeCount: number) {
  for (let index = 0; index < employeeCount; index++) {
    const linesInUse = [buildLine(), buildLine(), buildLine()];
    app.server.putFile(buildPpeFile({ id: `employee-${index}` }, { linesInUse }));
  }
  await pullSnapshot();
}

async function restartOffline() {
  app.server.isReachable = false;
  await app.restart();
}

describe('storage', () => {
  it('restores 5,000 employees from rows of less than 200 KB', async () => {
    await addEmployees(4_999);
    await restartOffline();
    expect(selectPpeFiles(app.state)).toHaveLength(5_000);
    const rowLengths = [...app.services.keyValueStore.items.values()].map(row => row.length);
    expect(Math.max(...rowLengths)).toBeLessThan(200_000);
  });

  it('rewrites one part, then the manifest, for one changed employee', async () => {
    await addEmployees(1_000);
    await app.restart();
    const setItem = jest.spyOn(app.services.keyValueStore, 'setItem');
    app.server.putFile(buildPpeFile({ id: 'employee-500' }));
    await pullSnapshot();
    expect(setItem.mock.calls.map(([key]) => key)).toEqual([
      expect.stringMatching(/^snapshot:part:/),
      'snapshot:manifest',
    ]);
  });

  it('does not add a row per added employee', async () => {
    for (const id of ['a', 'b', 'c']) {
      app.server.putFile(buildPpeFile({ id }));
      await pullSnapshot();
    }
    // One part of files and one of catalog items.
    expect(app.getStoredKeys('snapshot:part:')).toHaveLength(2);
  });

  it('writes nothing for a pull without changes', async () => {
    const setItem = jest.spyOn(app.services.keyValueStore, 'setItem');
    app.server.requests.length = 0;
    await advanceTime(SYNC_INTERVAL_MS);
    expect(app.server.requests.map(request => request.resource)).toEqual(['snapshot']);
    expect(setItem).not.toHaveBeenCalled();
  });

  it('stays consistent with the queue when the manifest write fails', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    app.failWrites('snapshot:manifest');
    await app.enqueueReturn();
    await restartOffline();
    expect(app.state.snapshot.snapshot?.cursor).toBe('1');
    expect(app.getQuantities()).toEqual({ line: 2 });
  });

  it('pulls again from the beginning when a part is corrupt', async () => {
    app
      .getStoredKeys('snapshot:part:')
      .forEach(key => app.services.keyValueStore.items.set(key, '{'));
    await app.restart();
    expect(app.getQuantities()).toEqual({ line: 3 });
  });
});

describe('pulling', () => {
  it('keeps the current copy while a reset is incomplete', async () => {
    const page = buildSnapshotPage({
      cursor: 'reset',
      isReset: true,
      hasMore: true,
      referenceData: buildReferenceData(),
    });
    app.server.interceptors.set('snapshot', (_respond, { url }) =>
      url.searchParams.get('cursor') === 'reset' ? throwNetworkError() : Response.json(page),
    );
    await pullSnapshot();
    expect(selectPpeFiles(app.state)).toHaveLength(1);
  });

  it("shows none of the previous scope's data under a scope that failed to load", async () => {
    app.server.isReachable = false;
    app.store.dispatch(scopeSelected({ companyId: 'other', unitId: null }));
    await advanceTime();
    expect(selectSyncStatus(app.state).loadState).toBe('failed');
    expect(selectPpeFiles(app.state)).toEqual([]);
  });

  it('can return to the previous scope while offline', async () => {
    app.server.isReachable = false;
    app.store.dispatch(scopeSelected({ companyId: 'other', unitId: null }));
    await advanceTime();
    app.store.dispatch(scopeSelected(SCOPE));
    expect(selectPpeFiles(app.state)).toHaveLength(1);
  });

  it('completes before a direct mutation resolves', async () => {
    app.server.putFile(buildPpeFile({ name: 'Renamed' }));
    const employeeUpdate = {
      name: 'Renamed',
      registrationNo: '001',
      jobTitle: 'Welder',
      unitId: 'plant',
      hireDate: null,
    };
    await app.store.dispatch(
      api.endpoints.updateEmployee.initiate({
        companyId: 'acme',
        employeeId: 'joao',
        employeeUpdate,
      }),
    );
    expect(selectPpeFile(app.state, 'joao')?.employee.name).toBe('Renamed');
  });
});

describe('clock', () => {
  it("keeps the offset from the server's clock across a restart", async () => {
    app.server.clockOffsetMs = 86_400_000;
    await addEmployees(1);
    await restartOffline();
    expect(getCorrectedTime(app.state) - Date.now()).toBe(86_400_000);
    expect(selectToday(app.state)).toBe('2026-03-02');
  });

  it("changes today at the company's midnight", async () => {
    jest.setSystemTime(Date.parse('2026-03-02T02:59:50Z'));
    await pullSnapshot();
    await advanceTime(9_000);
    expect(selectToday(app.state)).toBe('2026-03-01');
    await advanceTime(1_000);
    expect(selectToday(app.state)).toBe('2026-03-02');
  });
});
