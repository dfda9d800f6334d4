import {
  buildLine,
  buildPpeFile,
  buildReferenceData,
  buildSnapshotPage,
} from '../../domain/__tests__/builders';
import { deductLineQuantity } from '../../domain/lines';
import type { DeliveryInput, PpeFile, ReturnInput } from '../../domain/types';

export interface RecordedRequest {
  /** The last segment of the path, such as "returns". */
  resource: string;
  url: URL;
  init: RequestInit;
}

/** `respond` runs the default handler, with its side effects. */
type Interceptor = (
  respond: () => Response,
  request: RecordedRequest,
) => Response | Promise<Response>;

export const createErrorResponse = (status: number, code = 'refused', message = 'Refused') =>
  Response.json({ code, message }, { status });

export function throwNetworkError(): never {
  throw new TypeError('Network request failed');
}

/** Replaces fetch with the part of the API that the store's sync depends on. */
export class FakeApiServer {
  readonly requests: RecordedRequest[] = [];
  /** The ids of the stored deliveries and returns, in order. */
  readonly recordIds: string[] = [];
  readonly interceptors = new Map<string, Interceptor>();
  isReachable = true;
  clockOffsetMs = 0;
  private readonly files = new Map<string, { file: PpeFile; sequence: number }>();
  private sequence = 0;
  private tokenVersion = 1;
  private locale = 'en';

  constructor() {
    this.putFile(buildPpeFile({}, { linesInUse: [buildLine()] }));
  }

  putFile(file: PpeFile) {
    this.files.set(file.employee.id, { file, sequence: ++this.sequence });
  }

  expireAccessTokens() {
    this.tokenVersion += 1;
  }

  getRequests(resource: string) {
    return this.requests.filter(request => request.resource === resource);
  }

  readonly fetch: typeof fetch = async (input, init = {}) => {
    const url = new URL(String(input));
    const request = { resource: url.pathname.split('/').at(-1) ?? '', url, init };
    this.requests.push(request);
    if (!this.isReachable) {
      throwNetworkError();
    }
    const respond = () => this.createResponse(request);
    return new Promise<Response>((resolve, reject) => {
      init.signal?.addEventListener('abort', () => reject(new Error('Aborted')));
      const interceptor = this.interceptors.get(request.resource) ?? respond;
      Promise.resolve(interceptor(respond, request)).then(resolve, reject);
    });
  };

  private createResponse({ resource, url, init }: RecordedRequest): Response {
    const json = init.body instanceof FormData ? init.body.get('delivery') : init.body;
    const body = JSON.parse(String(json ?? 'null'));
    if (resource === 'login' || resource === 'refresh') {
      const id = body.email ?? body.refreshToken;
      return Response.json({ accessToken: `${id} ${this.tokenVersion}`, refreshToken: id });
    }
    const [, userId, tokenVersion] =
      new Headers(init.headers).get('Authorization')?.split(' ') ?? [];
    if (Number(tokenVersion) !== this.tokenVersion) {
      return createErrorResponse(401);
    }
    switch (resource) {
      case 'me':
        this.locale = body?.locale ?? this.locale;
        return Response.json({ id: userId, name: userId, locale: this.locale });
      case 'snapshot':
        return Response.json(this.createPage(url.searchParams));
      case 'deliveries':
      case 'returns':
        this.storeRecord(body);
        return Response.json({ id: body.id });
      default:
        return new Response(null, { status: 204 });
    }
  }

  private createPage(params: URLSearchParams) {
    const cursor = Number(params.get('cursor'));
    const changes = [...this.files.values()]
      .filter(change => change.sequence > cursor)
      .sort((first, second) => first.sequence - second.sequence);
    const pageChanges = changes.slice(0, Number(params.get('limit')));
    return buildSnapshotPage({
      cursor: String(pageChanges.at(-1)?.sequence ?? cursor),
      hasMore: pageChanges.length < changes.length,
      isReset: cursor === 0,
      serverTime: new Date(Date.now() + this.clockOffsetMs).toISOString(),
      ppeFiles: pageChanges.map(change => change.file),
      referenceData: cursor === 0 ? buildReferenceData() : undefined,
    });
  }

  private storeRecord(input: DeliveryInput | ReturnInput) {
    const file = this.files.get('joao')?.file;
    if (file === undefined || this.recordIds.includes(input.id)) {
      return;
    }
    this.recordIds.push(input.id);
    const linesInUse =
      'lineId' in input
        ? deductLineQuantity(file.linesInUse, input.lineId, input.quantity)
        : file.linesInUse.concat(
            input.lines.map(({ id, quantity }) =>
              buildLine({ id, deliveryId: input.id, remainingQuantity: quantity }),
            ),
          );
    this.putFile({ ...file, linesInUse });
  }
}
