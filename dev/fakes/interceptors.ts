import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

export interface InterceptedRequest {
  /** The method, path and query, such as `PUT /records/access/<id>`. */
  line: string;
  config: InternalAxiosRequestConfig;
}

/** Stands between the app and the server. `forward` sends the request on. */
export type Interceptor = (
  request: InterceptedRequest,
  forward: () => Promise<AxiosResponse>,
) => Promise<AxiosResponse>;

export const createNetworkError = (config: InternalAxiosRequestConfig) =>
  new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

/** The request never reaches the server. */
export const dropRequest: Interceptor = ({ config }) => Promise.reject(createNetworkError(config));

/** The server handles the request, and its response is lost. */
export const dropResponse: Interceptor = async ({ config }, forward) => {
  await Promise.allSettled([forward()]);
  throw createNetworkError(config);
};

/** Answers in place of the server. A string `body` is sent as HTML, anything else as JSON. */
export function respondWith(status: number, body: unknown = ''): Interceptor {
  const isHtml = typeof body === 'string';
  return async ({ config }) => {
    const response: AxiosResponse = {
      status,
      statusText: '',
      headers: { 'content-type': isHtml ? 'text/html' : 'application/json' },
      data: isHtml ? body : JSON.stringify(body),
      config,
    };
    if (config.validateStatus?.(status) ?? true) return response;
    const code = status >= 500 ? AxiosError.ERR_BAD_RESPONSE : AxiosError.ERR_BAD_REQUEST;
    throw new AxiosError(`Request failed with status code ${status}`, code, config, {}, response);
  };
}

export const respondAsCaptivePortal = respondWith(200, '<html><h1>Wi-Fi login</h1></html>');

export function addLatency(roundTripMs: number): Interceptor {
  const delayOneWay = () => new Promise((resolve) => setTimeout(resolve, roundTripMs / 2));
  return (_request, forward) => delayOneWay().then(forward).finally(delayOneWay);
}

/**
 * Holds requests until `release` is called: before they reach the server (`request`), or after
 * the server has handled them (`response`). `reached` resolves when the first one is held.
 */
export function createHold(phase: 'request' | 'response') {
  let release = () => {};
  let markReached = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  const reached = new Promise<void>((resolve) => (markReached = resolve));
  function waitForRelease() {
    markReached();
    return released;
  }
  const interceptor: Interceptor = (_request, forward) =>
    phase === 'request' ? waitForRelease().then(forward) : forward().finally(waitForRelease);
  return { interceptor, reached, release };
}
