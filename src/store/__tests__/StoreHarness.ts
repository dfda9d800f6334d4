import {
  createAppStore,
  enqueueDelivery,
  enqueueReturns,
  scopeSelected,
  selectPpeFile,
  signIn,
  type AppStore,
} from '..';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { buildDeliveryInput, buildReturnInput, NOW } from '../../domain/__tests__/builders';
import type { DeliveryInput, ReturnInput } from '../../domain/types';
import { initializeI18n } from '../../i18n';
import { FakeApiServer } from './FakeApiServer';

export const SCOPE = { companyId: 'acme', unitId: 'plant' };

/** Runs the timers of the next `milliseconds` and every promise that they start. */
export const advanceTime = (milliseconds = 50) => jest.advanceTimersByTimeAsync(milliseconds);

/** A real store on fake services, fake timers and a FakeApiServer. */
export class StoreHarness {
  readonly services = createFakeServices();
  readonly server = new FakeApiServer();
  store: AppStore;

  private constructor() {
    initializeI18n(this.services.deviceInfo.getLanguageTag());
    jest.spyOn(globalThis, 'fetch').mockImplementation(this.server.fetch);
    this.store = createAppStore(this.services);
  }

  /** Starts signed in as "tina", with SCOPE pulled. */
  static async start(): Promise<StoreHarness> {
    jest.useFakeTimers({ now: Date.parse(NOW), doNotFake: ['nextTick', 'queueMicrotask'] });
    const harness = new StoreHarness();
    await advanceTime();
    await harness.signIn('tina');
    return harness;
  }

  get state() {
    return this.store.getState();
  }

  async signIn(email: string) {
    await this.store.dispatch(signIn({ email, password: 'password' }));
    this.store.dispatch(scopeSelected(SCOPE));
    await advanceTime();
  }

  async dispose() {
    await Promise.all([this.store.dispose(), advanceTime()]);
  }

  async restart() {
    await this.dispose();
    this.store = createAppStore(this.services);
    await advanceTime();
  }

  async reconnect() {
    this.server.isReachable = true;
    this.services.networkMonitor.emitReconnect();
    await advanceTime();
  }

  async enqueueReturn(overrides: Partial<ReturnInput> = {}) {
    const inputs = [buildReturnInput(overrides)];
    await this.store.dispatch(enqueueReturns({ employeeId: 'joao', inputs }));
    await advanceTime();
  }

  async enqueueSignedDelivery(overrides: Partial<DeliveryInput> = {}) {
    const signatureFileName = await this.services.signatureStore.captureSignature();
    await this.store.dispatch(
      enqueueDelivery({ input: buildDeliveryInput(overrides), signatureFileName }),
    );
    await advanceTime();
  }

  /** Returns the remaining quantity that screens show for each line of the default employee. */
  getQuantities() {
    const lines = selectPpeFile(this.state, 'joao')?.linesInUse ?? [];
    return Object.fromEntries(lines.map(line => [line.id, line.remainingQuantity]));
  }

  getStoredKeys(prefix: string) {
    return [...this.services.keyValueStore.items.keys()].filter(key => key.startsWith(prefix));
  }

  /** Makes the writes to keys that contain `keyPart` reject. Restore the returned spy to end it. */
  failWrites(keyPart: string) {
    const { keyValueStore } = this.services;
    return jest.spyOn(keyValueStore, 'setItem').mockImplementation(async (key, value) => {
      if (key.includes(keyPart)) {
        throw new Error('Disk full');
      }
      keyValueStore.items.set(key, value);
    });
  }
}
