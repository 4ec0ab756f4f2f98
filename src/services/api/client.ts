import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';

import type { Device } from '../../device';
import { toIsoTime } from '../../domain/time';
import { ApiError, ConnectionError } from './errors';
import type { Method, RequestOptions, ResponseBody, Route } from './routeTypes';

const REQUEST_TIMEOUT_MS = 20_000;
/** A photo may take minutes on a weak signal, so its upload ends only when it stops advancing. */
const UPLOAD_STALL_TIMEOUT_MS = 45_000;

export interface ApiClientOptions {
  apiUrl: string;
  device: Pick<Device, 'clock' | 'network'>;
  /** The language of the e-mails that a request causes. */
  getLanguage(): string;
  getToken?(): Promise<string | null>;
  onUnauthorized?(): void;
  /** Ends every request under way, and fails every later one. */
  signal?: AbortSignal;
}

export type ApiClient = ReturnType<typeof createApiClient>;

/** Each method rejects with an `ApiError` or a `ConnectionError` when its request fails. */
export function createApiClient(options: ApiClientOptions) {
  const { apiUrl, device, signal } = options;
  const http = axios.create({
    baseURL: apiUrl,
    adapter: device.network.httpAdapter,
    validateStatus: null,
  });

  async function getAuthorizationHeader(): Promise<Record<string, string>> {
    const token = await options.getToken?.();
    return token ? { Authorization: `Bearer ${token}` } : {};
  }

  async function sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
    const headers = {
      ...(await getAuthorizationHeader()),
      'Accept-Language': options.getLanguage(),
      'X-Device-Time': toIsoTime(device.clock.getTimeMs()),
    };
    const response = await http.request({ ...config, headers }).catch(() => {
      throw new ConnectionError(null);
    });
    if (response.status === 401 && hasErrorBody(response)) {
      options.onUnauthorized?.();
    }
    return readBody(response);
  }

  /** Calls a route of the OpenAPI file, filling its `{placeholders}` from `path`. */
  function sendJson<M extends Method, R extends Route<M>>(
    method: M,
    route: R,
    requestOptions?: RequestOptions<M, R>,
  ): Promise<ResponseBody<M, R>> {
    const { path, query, body }: UntypedRequestOptions = requestOptions ?? {};
    return sendRequest({
      method,
      url: route.replace(/{(\w+)}/g, (_, name: string) => encodeURIComponent(path?.[name] ?? '')),
      params: query,
      data: body,
      timeout: REQUEST_TIMEOUT_MS,
      signal,
    });
  }

  /** Uploads the photo in `form` for `facilityId`, and resolves with its photoKey. */
  async function uploadPhoto(facilityId: string, form: FormData): Promise<string> {
    const controller = new AbortController();
    function abortUpload(): void {
      clearTimeout(stallTimer);
      controller.abort();
    }
    let stallTimer = setTimeout(abortUpload, UPLOAD_STALL_TIMEOUT_MS);
    signal?.addEventListener('abort', abortUpload);
    try {
      const { photoKey } = await sendRequest<ResponseBody<'post', '/media'>>({
        method: 'post',
        url: '/media',
        params: { facility: facilityId },
        data: form,
        signal: signal?.aborted ? signal : controller.signal,
        onUploadProgress: () => {
          clearTimeout(stallTimer);
          stallTimer = setTimeout(abortUpload, UPLOAD_STALL_TIMEOUT_MS);
        },
      });
      if (typeof photoKey !== 'string') {
        throw new ConnectionError(200);
      }
      return photoKey;
    } finally {
      clearTimeout(stallTimer);
      signal?.removeEventListener('abort', abortUpload);
    }
  }

  function getPhotoUrl(photoKey: string): string {
    return `${apiUrl}/media/${encodeURIComponent(photoKey)}`;
  }

  return { sendJson, uploadPhoto, getPhotoUrl, getAuthorizationHeader };
}

interface UntypedRequestOptions {
  path?: Record<string, string>;
  query?: object;
  body?: unknown;
}

function hasErrorBody({ data }: AxiosResponse): boolean {
  return typeof data?.code === 'string' && typeof data.message === 'string';
}

function readBody<Body>(response: AxiosResponse): Body {
  const { status, data } = response;
  const isJsonSuccess = status >= 200 && status < 300 && typeof data === 'object' && data !== null;
  if (status === 204 || isJsonSuccess) {
    return data;
  }
  throw hasErrorBody(response) ? new ApiError(status, data) : new ConnectionError(status);
}
