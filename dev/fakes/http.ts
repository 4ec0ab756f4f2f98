import axios, {
  AxiosError,
  CanceledError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import type { FakeContext } from './context';
import { createNetworkError, type InterceptedRequest, type Interceptor } from './interceptors';

export interface InterceptorFilter {
  /** Tested against the request line, such as `POST /media?facility=<id>`. Default: all. */
  match?: RegExp;
  /** How many requests to intercept. Default: no limit. */
  maxCount?: number;
}

interface Rule {
  interceptor: Interceptor;
  match?: RegExp;
  remainingCount: number;
}

function formatRequestLine(config: InternalAxiosRequestConfig) {
  const { pathname, search } = new URL(axios.getUri(config));
  return `${config.method?.toUpperCase()} ${pathname}${search}`;
}

/** Sends real HTTP requests, through the interceptors and only while the phone is online. */
export function createFakeHttp({ appProcess, settings }: FakeContext) {
  const realAdapter = axios.getAdapter(['xhr', 'fetch']);
  const rules = new Set<Rule>();
  const requestLines: string[] = [];
  const pendingDisconnects = new Set<() => void>();

  function sendToServer(config: InternalAxiosRequestConfig) {
    // As on a phone, the transport sets the multipart type with its boundary.
    if (config.data instanceof FormData) config.headers.delete('Content-Type');
    return realAdapter(config);
  }

  function sendThroughRules(request: InterceptedRequest, isFinished: () => boolean) {
    const matchingRules = [...rules].filter(
      (rule) => rule.remainingCount > 0 && (rule.match?.test(request.line) ?? true),
    );
    matchingRules.forEach((rule) => (rule.remainingCount -= 1));

    async function forwardFrom(ruleIndex: number): Promise<AxiosResponse> {
      if (isFinished() || appProcess.isKilled() || !settings.get().isOnline) {
        throw createNetworkError(request.config);
      }
      const rule = matchingRules[ruleIndex];
      if (!rule) return sendToServer(request.config);
      return rule.interceptor(request, () => forwardFrom(ruleIndex + 1));
    }
    return forwardFrom(0);
  }

  /** Fails on abort, timeout and loss of connection, even while an interceptor holds the request. */
  async function sendRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const line = formatRequestLine(config);
    requestLines.push(line);
    let isFinished = false;
    let removeListeners = () => {};
    const interruption = new Promise<never>((_resolve, reject) => {
      const rejectAsCanceled = () => reject(new CanceledError(undefined, config));
      const rejectAsOffline = () => reject(createNetworkError(config));
      const rejectAsTimeout = () =>
        reject(new AxiosError('timeout', AxiosError.ECONNABORTED, config));
      const timer = config.timeout ? setTimeout(rejectAsTimeout, config.timeout) : undefined;
      config.signal?.addEventListener?.('abort', rejectAsCanceled);
      removeListeners = () => {
        clearTimeout(timer);
        config.signal?.removeEventListener?.('abort', rejectAsCanceled);
        pendingDisconnects.delete(rejectAsOffline);
      };
      pendingDisconnects.add(rejectAsOffline);
    });
    try {
      return await Promise.race([
        interruption,
        sendThroughRules({ line, config }, () => isFinished),
      ]);
    } finally {
      isFinished = true;
      removeListeners();
    }
  }

  const httpAdapter: AxiosAdapter = (config) => appProcess.runOperation(() => sendRequest(config));

  return {
    httpAdapter,
    failPendingRequests: () => pendingDisconnects.forEach((rejectAsOffline) => rejectAsOffline()),
    /** The line of every request that the app has attempted since this launch. */
    requestLines,
    /** Returns the function that removes `interceptor`. Interceptors run in the order added. */
    addInterceptor(interceptor: Interceptor, { match, maxCount }: InterceptorFilter = {}) {
      const rule: Rule = { interceptor, match, remainingCount: maxCount ?? Infinity };
      rules.add(rule);
      return () => void rules.delete(rule);
    },
  };
}
