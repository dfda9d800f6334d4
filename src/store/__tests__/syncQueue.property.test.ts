import fc from 'fast-check';

import { enqueueDelivery, selectAuthStatus, selectUnsentQueueEntries } from '..';
import { buildDeliveryInput } from '../../domain/__tests__/builders';
import type { QueueEntry } from '../../domain/queueEntry';
import { SYNC_INTERVAL_MS } from '../sync/syncEngine';
import { FAULTS, FaultyRecordEndpoints } from './FaultyRecordEndpoints';
import { advanceTime, StoreHarness } from './StoreHarness';

const SEED = 20270111;
const RUN_COUNT = 100;
const TEST_TIMEOUT_MS = 180_000;
const MAX_DRAIN_INTERVAL_COUNT = 500;

const operationArbitrary = fc.record({
  type: fc.constantFrom('delivery', 'replacement', 'return'),
  /** Selects one of the lines that the screens show at that time, newest first. */
  lineIndex: fc.nat(3),
  isSigned: fc.boolean(),
  isRefused: fc.nat(7).map(value => value === 3),
});

const eventArbitrary = fc.oneof(
  fc.record({
    type: fc.constant('fault'),
    fault: fc.constantFrom(...FAULTS),
    requestCount: fc.integer({ min: 1, max: 6 }),
  }),
  fc.record({ type: fc.constant('wait'), milliseconds: fc.nat(SYNC_INTERVAL_MS) }),
  fc.record({ type: fc.constantFrom('disconnect', 'reconnect', 'expireTokens', 'restart') }),
);

const stepsArbitrary = fc.array(fc.oneof(operationArbitrary, eventArbitrary), {
  maxLength: 40,
  size: 'max',
});

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Operation = ValueOf<typeof operationArbitrary>;
type Step = ValueOf<typeof stepsArbitrary>[number];

/** One run of random steps, with the record of what the user was told is saved. */
class Simulation {
  readonly endpoints: FaultyRecordEndpoints;
  readonly savedIds: string[] = [];
  readonly signatureFileNames = new Map<string, string | null>();

  constructor(readonly app: StoreHarness) {
    this.endpoints = new FaultyRecordEndpoints(app.server);
  }

  get unsentEntries() {
    return selectUnsentQueueEntries(this.app.state);
  }

  async runStep(step: Step) {
    switch (step.type) {
      case 'fault':
        this.endpoints.faults.push(...Array(step.requestCount).fill(step.fault));
        return;
      case 'wait':
        return advanceTime(step.milliseconds);
      case 'disconnect':
        this.app.server.isReachable = false;
        return;
      case 'reconnect':
        return this.app.reconnect();
      case 'expireTokens':
        return this.app.server.expireAccessTokens();
      case 'restart':
        return this.app.restart();
      default:
        return this.saveOperation(step);
    }
  }

  /** Reconnects and waits until no entry is pending. The remaining faults still apply. */
  async drainQueue() {
    await this.app.reconnect();
    for (let count = 0; count < MAX_DRAIN_INTERVAL_COUNT; count++) {
      if (this.unsentEntries.every(entry => entry.state.status === 'failed')) {
        return;
      }
      await advanceTime(SYNC_INTERVAL_MS);
    }
  }

  hasFailureCause({ id, state }: QueueEntry): boolean {
    if (state.status !== 'failed') {
      return false;
    }
    const { failure } = state;
    switch (failure.reason) {
      case 'refused':
        return this.endpoints.refusedIds.has(id);
      case 'serverError':
        return (this.endpoints.internalErrorCounts.get(id) ?? 0) >= 5;
      case 'dependencyFailed':
        return this.unsentEntries.some(entry => entry.id === failure.entryId);
      default:
        return false;
    }
  }

  private async saveOperation({ type, lineIndex, isSigned, isRefused }: Operation) {
    const { app } = this;
    const id = `operation-${this.savedIds.length}`;
    const lineIds = Object.keys(app.getQuantities()).reverse();
    const lineId = type === 'delivery' ? undefined : lineIds[lineIndex % lineIds.length];
    if (isRefused) {
      this.endpoints.refusedIds.add(id);
    }
    this.savedIds.push(id);
    if (type === 'return' && lineId !== undefined) {
      return app.enqueueReturn({ id, lineId });
    }
    const replacedLine =
      lineId === undefined
        ? undefined
        : { returnId: `${id}-return`, lineId, reason: 'worn' as const };
    const input = buildDeliveryInput({
      id,
      confirmMethod: isSigned ? 'onsite' : 'online',
      lines: [{ id: `${id}-line`, ppeItemId: 'gloves', quantity: 2, replacedLine }],
    });
    const signatureFileName = isSigned
      ? await app.services.signatureStore.captureSignature()
      : null;
    this.signatureFileNames.set(id, signatureFileName);
    await app.store.dispatch(enqueueDelivery({ input, signatureFileName }));
    await advanceTime();
  }
}

it(
  'stores each operation exactly once and in order, or shows it as failed',
  async () => {
    async function verifySteps(steps: Step[]) {
      const app = await StoreHarness.start();
      try {
        const simulation = new Simulation(app);
        for (const step of steps) {
          await simulation.runStep(step);
        }
        await simulation.drainQueue();
        // A failure must also be visible after a restart.
        await app.restart();

        const { endpoints, savedIds, unsentEntries } = simulation;
        const storedIds = app.server.recordIds;
        const failedIds = unsentEntries.map(entry => entry.id);
        expect(selectAuthStatus(app.state)).toBe('signedIn');
        expect(endpoints.violations).toEqual([]);
        expect(unsentEntries.filter(entry => !simulation.hasFailureCause(entry))).toEqual([]);
        expect(savedIds.filter(id => !storedIds.includes(id) && !failedIds.includes(id))).toEqual(
          [],
        );
        expect(storedIds).toEqual(savedIds.filter(id => storedIds.includes(id)));
        endpoints.signatureFileNames.forEach((fileName, id) =>
          expect(fileName).toBe(simulation.signatureFileNames.get(id)),
        );
      } finally {
        await app.dispose();
        jest.restoreAllMocks();
      }
    }

    await fc.assert(fc.asyncProperty(stepsArbitrary, verifySteps), {
      seed: SEED,
      numRuns: RUN_COUNT,
    });
  },
  TEST_TIMEOUT_MS,
);
