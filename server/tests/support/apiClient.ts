import type { RecordBody } from './builders.js';

// eslint-disable-next-line @typescript-eslint/no-explicit-any -- tests assert on untyped JSON
export type Json = any;

export interface ApiResponse {
  status: number;
  headers: Headers;
  body: Json;
}

/** Calls the API over HTTP. A string or `FormData` body is sent as it is, anything else as JSON. */
export class ApiClient {
  constructor(
    readonly apiUrl: string,
    readonly token?: string,
  ) {}

  async request(method: string, path: string, body?: unknown, headers = {}): Promise<ApiResponse> {
    const isForm = body instanceof FormData;
    const response = await fetch(this.apiUrl + path, {
      method,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(body !== undefined && !isForm && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isForm || typeof body === 'string' ? body : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.startsWith('application/json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(bytes.toString()) : bytes,
    };
  }

  get(path: string) {
    return this.request('GET', path);
  }

  post(path: string, body?: unknown, headers = {}) {
    return this.request('POST', path, body, headers);
  }

  patch(path: string, body: unknown) {
    return this.request('PATCH', path, body);
  }

  putRecord(record: RecordBody, headers = {}) {
    return this.request('PUT', `/records/${record.kind}/${record.id}`, record, headers);
  }

  async putBatch(records: unknown[]): Promise<Json[]> {
    return (await this.post('/records/batch', { records })).body.results;
  }

  async listVersions({ kind, id }: RecordBody): Promise<Json[]> {
    return (await this.get(`/records/${kind}/${id}/revisions`)).body.versions;
  }

  /** Reads the feed from the cursor `since` to its end. */
  async listRecords(facilityId: string, since = '0'): Promise<Json[]> {
    const { body } = await this.get(`/facilities/${facilityId}/records?limit=1000&since=${since}`);
    if (!body.hasMore) return body.records;
    return [...body.records, ...(await this.listRecords(facilityId, body.cursor))];
  }

  uploadPhoto(facilityId: string, bytes: Uint8Array) {
    return this.post(`/media?facility=${facilityId}`, buildPhotoForm(bytes));
  }
}

export function buildPhotoForm(bytes: Uint8Array): FormData {
  const form = new FormData();
  form.set('photo', new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}
