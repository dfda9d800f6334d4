import type { Delivery, DeliveryInput, TokenPair } from '../../src/domain/types';

/** A minimal API client for the seed and for arranging end-to-end tests. */
export class ApiClient {
  constructor(
    private readonly baseUrl: string,
    private readonly accessToken?: string,
  ) {}

  withTokens(tokens: TokenPair): ApiClient {
    return new ApiClient(this.baseUrl, tokens.accessToken);
  }

  /** Returns a client whose paths are relative to `/companies/{companyId}`. */
  forCompany(companyId: string): ApiClient {
    return new ApiClient(`${this.baseUrl}/companies/${companyId}`, this.accessToken);
  }

  get<Result>(path: string): Promise<Result> {
    return this.sendRequest('GET', path);
  }

  post<Result = void>(path: string, body?: object): Promise<Result> {
    return this.sendRequest('POST', path, body);
  }

  put<Result>(path: string, body: object): Promise<Result> {
    return this.sendRequest('PUT', path, body);
  }

  patch<Result>(path: string, body: object): Promise<Result> {
    return this.sendRequest('PATCH', path, body);
  }

  postSignedDelivery(delivery: DeliveryInput, signaturePng: Uint8Array): Promise<Delivery> {
    const form = new FormData();
    form.append('delivery', new Blob([JSON.stringify(delivery)], { type: 'application/json' }));
    form.append('signature', new Blob([Uint8Array.from(signaturePng)], { type: 'image/png' }));
    return this.post('/deliveries', form);
  }

  async download(path: string): Promise<Buffer> {
    const headers = { Authorization: `Bearer ${this.accessToken}` };
    const response = await fetch(this.baseUrl + path, { headers });
    if (!response.ok) {
      throw new Error(`GET ${path} returned ${response.status}`);
    }
    return Buffer.from(await response.arrayBuffer());
  }

  private async sendRequest<Result>(method: string, path: string, body?: object): Promise<Result> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(this.baseUrl + path, {
      method,
      headers: {
        ...(this.accessToken && { Authorization: `Bearer ${this.accessToken}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const responseText = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${responseText}`);
    }
    return responseText === '' ? (undefined as Result) : JSON.parse(responseText);
  }
}
