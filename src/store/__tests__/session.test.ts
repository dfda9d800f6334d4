import {
  languageSelected,
  refreshData,
  selectActiveScope,
  selectAuthStatus,
  selectPpeFiles,
  selectSyncStatus,
  signIn,
  signOut,
} from '..';
import { api } from '../api/api';
import { MAX_RESPONSE_CACHE_LENGTH } from '../slices/responseCache';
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

function fetchDelivery(deliveryId: string) {
  const request = { companyId: 'acme', deliveryId };
  return app.store.dispatch(api.endpoints.getDelivery.initiate(request, { subscribe: false }));
}

describe('session', () => {
  it('opens offline with the stored session and snapshot', async () => {
    app.server.isReachable = false;
    await app.restart();
    expect(selectAuthStatus(app.state)).toBe('signedIn');
    expect(selectSyncStatus(app.state)).toMatchObject({ loadState: 'ready', isOffline: true });
  });

  it('clears the tokens that outlived an uninstall', async () => {
    app.services.keyValueStore.items.clear();
    await app.restart();
    expect(selectAuthStatus(app.state)).toBe('signedOut');
    expect(app.services.tokenStore.tokens).toBeNull();
  });

  it("rejects a refused sign-in with the server's error", async () => {
    await app.store.dispatch(signOut());
    app.server.interceptors.set('login', () => createErrorResponse(401, 'invalid_credentials'));
    await expect(app.store.dispatch(signIn({ email: 'tina', password: 'wrong' }))).rejects.toEqual({
      kind: 'api',
      status: 401,
      code: 'invalid_credentials',
      message: 'Refused',
    });
  });

  it('leaves no company data in storage after a sign-out', async () => {
    await fetchDelivery('delivery');
    await app.store.dispatch(signOut());
    await advanceTime();
    expect([...app.services.keyValueStore.items.values()].join()).not.toMatch(/acme|tina/);
    expect(app.services.tokenStore.tokens).toBeNull();
  });

  it('ignores a pull that was in flight at sign-out', async () => {
    app.server.interceptors.set('snapshot', respond => {
      app.store.dispatch(signOut());
      return respond();
    });
    await app.enqueueReturn();
    expect(app.state.snapshot.snapshot).toBeNull();
    expect(app.getStoredKeys('snapshot:')).toEqual([]);
  });

  it('wipes the company data when the membership is lost', async () => {
    await fetchDelivery('delivery');
    app.server.interceptors.set('snapshot', () => createErrorResponse(403));
    await app.store.dispatch(refreshData());
    await advanceTime();
    expect(selectActiveScope(app.state)).toBeNull();
    expect([...app.services.keyValueStore.items.values()].join()).not.toContain('acme');
  });

  it('keeps the company data after a 403 that concerns only the role', async () => {
    app.server.interceptors.set('delivery', () => createErrorResponse(403));
    await fetchDelivery('delivery');
    await advanceTime();
    expect(selectPpeFiles(app.state)).toHaveLength(1);
  });
});

describe('token refresh', () => {
  beforeEach(() => app.server.expireAccessTokens());

  it('is shared by concurrent requests', async () => {
    const results = await Promise.all(['a', 'b', 'c'].map(fetchDelivery));
    expect(results.map(result => result.status)).toEqual(['fulfilled', 'fulfilled', 'fulfilled']);
    expect(app.server.getRequests('refresh')).toHaveLength(1);
    expect(app.services.tokenStore.tokens?.accessToken).toBe('tina 2');
  });

  it.each([
    ['a lost response', throwNetworkError],
    ['a 500', () => createErrorResponse(500)],
    ['a 429', () => createErrorResponse(429)],
  ])('keeps the user signed in after %s', async (_name, interceptor) => {
    app.server.interceptors.set('refresh', interceptor);
    expect((await fetchDelivery('a')).error).toEqual({ kind: 'offline' });
    expect(selectAuthStatus(app.state)).toBe('signedIn');
  });

  it('signs out when refused, and sends the queue at the next sign-in', async () => {
    app.server.interceptors.set('refresh', () => createErrorResponse(401));
    await app.enqueueReturn();
    expect(app.state.auth).toMatchObject({ status: 'signedOut', hasSessionExpired: true });
    await app.signIn('tina');
    expect(app.server.recordIds).toEqual(['return']);
  });
});

describe('requests', () => {
  it('carry the token, the language and the device', async () => {
    app.store.dispatch(languageSelected('pt-BR'));
    await fetchDelivery('a');
    expect(app.server.getRequests('a')[0]?.init.headers).toEqual({
      Authorization: 'Bearer tina 1',
      'Accept-Language': 'pt-BR',
      'X-Device': 'Test phone; Test OS 1; Gearproof 1.0.0',
    });
  });

  it('give a signature as a data URI', async () => {
    const headers = { 'Content-Type': 'image/png' };
    app.server.interceptors.set(
      'signature',
      () => new Response(new Uint8Array([137, 80, 78]), { headers }),
    );
    const request = api.endpoints.getSignatureDataUri.initiate({
      companyId: 'acme',
      deliveryId: 'a',
    });
    expect(await app.store.dispatch(request).unwrap()).toBe('data:image/png;base64,iVBO');
  });

  it('are served from the cache after an invalidation and an offline restart', async () => {
    app.server.interceptors.set('a', () => Response.json({ id: 'a' }));
    await fetchDelivery('a');
    await app.store.dispatch(refreshData());
    app.server.isReachable = false;
    await app.restart();
    expect((await fetchDelivery('a')).data).toEqual({ id: 'a' });
  });

  it('evict the oldest response from a full cache', async () => {
    const disputeNote = 'x'.repeat(MAX_RESPONSE_CACHE_LENGTH * 0.4);
    for (const id of ['a', 'b', 'c']) {
      app.server.interceptors.set(id, () => Response.json({ id, disputeNote }));
      await fetchDelivery(id);
    }
    const { responses } = app.state.responseCache.history;
    expect(responses.map(response => response.path.at(-1))).toEqual(['c', 'b']);
  });
});
