import type { DeliveryInput, ReturnInput } from '../../domain/types';
import {
  createErrorResponse,
  throwNetworkError,
  type FakeApiServer,
  type RecordedRequest,
} from './FakeApiServer';

type Respond = () => Response;

/** Each fault replaces one response. Calling `respond` first stores the record. */
const FAULT_HANDLERS = {
  droppedRequest: throwNetworkError,
  lostResponse(respond: Respond) {
    respond();
    return throwNetworkError();
  },
  timeoutAfterStoring(respond: Respond) {
    respond();
    return new Promise<Response>(() => {});
  },
  gatewayErrorAfterStoring(respond: Respond) {
    respond();
    return new Response('Bad Gateway', { status: 502 });
  },
  internalError: () => createErrorResponse(500),
  unavailable: () => createErrorResponse(503),
  captivePortal: () => Response.json({ portal: 'login' }),
};

export type Fault = keyof typeof FAULT_HANDLERS;

export const FAULTS = Object.keys(FAULT_HANDLERS).filter(
  (key): key is Fault => key in FAULT_HANDLERS,
);

function getReferencedLineIds(input: DeliveryInput | ReturnInput): string[] {
  return 'lineId' in input
    ? [input.lineId]
    : input.lines.flatMap(line => line.replacedLine?.lineId ?? []);
}

/** Injects faults into the delivery and return endpoints, and records what reaches them. */
export class FaultyRecordEndpoints {
  /** Consumed from the front, one per request. */
  readonly faults: Fault[] = [];
  /** The records that the endpoints answer with 422. */
  readonly refusedIds = new Set<string>();
  readonly internalErrorCounts = new Map<string, number>();
  readonly signatureFileNames = new Map<string, unknown>();
  /** Describes each request that the real server would answer with 404 or 409. */
  readonly violations: string[] = [];
  private readonly bodiesById = new Map<string, string>();
  private readonly storedLineIds = new Set(['line']);

  constructor(server: FakeApiServer) {
    for (const resource of ['deliveries', 'returns']) {
      server.interceptors.set(resource, (respond, request) => this.handleRequest(respond, request));
    }
  }

  private handleRequest(respond: Respond, { init: { body } }: RecordedRequest) {
    const json = String(body instanceof FormData ? body.get('delivery') : body);
    const input: DeliveryInput | ReturnInput = JSON.parse(json);
    const { id } = input;
    if ((this.bodiesById.get(id) ?? json) !== json) {
      this.violations.push(`${id} was sent again with another body`);
    }
    this.bodiesById.set(id, json);
    if (getReferencedLineIds(input).some(lineId => !this.storedLineIds.has(lineId))) {
      this.violations.push(`${id} refers to a line that is not stored`);
    }

    const storeRecord = () => {
      if (this.refusedIds.has(id)) {
        return createErrorResponse(422);
      }
      const response = respond();
      if (response.ok && 'lines' in input) {
        input.lines.forEach(line => this.storedLineIds.add(line.id));
        this.signatureFileNames.set(id, body instanceof FormData ? body.get('signature') : null);
      }
      return response;
    };
    const fault = this.faults.shift();
    if (fault === 'internalError') {
      this.internalErrorCounts.set(id, (this.internalErrorCounts.get(id) ?? 0) + 1);
    }
    return fault === undefined ? storeRecord() : FAULT_HANDLERS[fault](storeRecord);
  }
}
