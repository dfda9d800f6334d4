import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { buildLine, buildPpeFile } from '../../domain/__tests__/builders';
import { refreshData } from '../../store';
import { advanceTime, StoreHarness } from '../../store/__tests__/StoreHarness';
import { useClock } from '../useClock';
import { useEmployeeSearch } from '../useEmployeeSearch';
import { useOpenAlertCounts, useOpenAlerts } from '../useOpenAlerts';
import { useTimeline } from '../useTimeline';

let app: StoreHarness;

beforeEach(async () => {
  app = await StoreHarness.start();
});

afterEach(async () => {
  await act(() => app.dispose());
  jest.restoreAllMocks();
});

async function renderStoreHook<Result>(useHook: () => Result) {
  const view = renderHook(useHook, {
    wrapper: ({ children }) => <Provider store={app.store}>{children}</Provider>,
  });
  await act(() => advanceTime());
  return view;
}

describe('open alerts', () => {
  const documentAlert = { kind: 'document_expiry', refId: 'report', dueDate: '2000-01-01' };

  beforeEach(() => {
    const getAlerts = () =>
      app.server.recordIds.length === 0 ? [{ refId: 'line', employee: { id: 'joao' } }] : [];
    const respondAfterDelay = (createBody: () => unknown) => async () => {
      await new Promise(resolve => setTimeout(resolve, 30));
      return Response.json(createBody());
    };
    app.server.interceptors.set('alerts', (_respond, { url }) =>
      respondAfterDelay(() => ({
        items: url.searchParams.get('kind') === 'document_expiry' ? [documentAlert] : getAlerts(),
        nextCursor: null,
      }))(),
    );
    app.server.interceptors.set(
      'alert-counts',
      respondAfterDelay(() => ({ replacementDue: { overdue: 0, upcoming: getAlerts().length } })),
    );
  });

  /** Renders the list and the counts, and records "<list length>/<count>" of every render. */
  async function observeAlerts() {
    const renders: string[] = [];
    const view = await renderStoreHook(() => {
      renders.push(
        `${useOpenAlerts({ kind: 'replacement_due' }).items.length}/${useOpenAlertCounts()?.replacementDue.upcoming}`,
      );
    });
    await act(() => advanceTime());
    return { renders, unmount: view.unmount };
  }

  it('keeps the alert of a partly returned line', async () => {
    const { renders } = await observeAlerts();
    app.server.isReachable = false;
    await act(() => app.enqueueReturn({ quantity: 1 }));
    expect(renders.at(-1)).toBe('1/1');
  });

  it('hides the alert of a closed line from the enqueue until after the sync', async () => {
    const { renders } = await observeAlerts();
    app.server.isReachable = false;
    await act(() => app.enqueueReturn({ quantity: 3 }));
    expect(renders.at(-1)).toBe('0/0');
    renders.length = 0;
    app.server.isReachable = true;
    app.services.networkMonitor.emitReconnect();
    for (let step = 0; step < 20; step++) {
      await act(() => advanceTime(10));
    }
    expect(app.server.recordIds).toEqual(['return']);
    expect(new Set(renders)).toEqual(new Set(['0/0']));
  });

  it('hides a cached alert whose line the snapshot has closed since', async () => {
    (await observeAlerts()).unmount();
    await app.enqueueReturn({ quantity: 3 });
    app.server.isReachable = false;
    const { result } = await renderStoreHook(() => useOpenAlerts({ kind: 'replacement_due' }));
    expect(result.current).toMatchObject({ items: [], error: undefined, isLoading: false });
  });

  it('counts the cached document alerts while offline', async () => {
    (await observeAlerts()).unmount();
    app.server.isReachable = false;
    await app.enqueueReturn({ quantity: 1 });
    const { result } = await renderStoreHook(useOpenAlertCounts);
    expect(result.current?.documentExpiry).toEqual({ overdue: 1, upcoming: 0 });
  });
});

it('appends the next page of a timeline', async () => {
  app.server.interceptors.set('timeline', (_respond, { url }) =>
    Response.json(
      url.searchParams.has('cursor')
        ? { items: [{ id: 'older' }], nextCursor: null }
        : { items: [{ id: 'newer' }], nextCursor: 'next' },
    ),
  );
  const { result } = await renderStoreHook(() => useTimeline('joao'));
  act(() => result.current.loadMore());
  await act(() => advanceTime());
  expect(result.current).toMatchObject({
    items: [{ id: 'newer' }, { id: 'older' }],
    hasMore: false,
  });
});

it('filters employees by query and status', async () => {
  app.server.putFile(buildPpeFile({ id: 'match', name: 'Ana Silva', status: 'on_leave' }));
  app.server.putFile(buildPpeFile({ id: 'other', name: 'Rui Souza', status: 'on_leave' }));
  await app.store.dispatch(refreshData());
  const { result } = await renderStoreHook(() => useEmployeeSearch('silva', 'on_leave'));
  expect(result.current.map(file => file.employee.id)).toEqual(['match']);
});

it('never dates a return before its delivery', async () => {
  const { deliveredAt } = buildLine({ deliveredAt: '2026-02-01T20:00:00Z' });
  const { result } = await renderStoreHook(useClock);
  expect(result.current.getTimestampForDate('2026-02-01', deliveredAt)).toBe(deliveredAt);
});
