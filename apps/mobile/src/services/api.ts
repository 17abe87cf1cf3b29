import type { ErrorBody } from '@callboard/contract';
import { create, isAxiosError, isCancel } from 'axios';
import Constants from 'expo-constants';
import { ApiError } from '@/lib/api-error';
import { endSession, useSession } from '@/stores/session';
import type { BareRoute, Body, Method, Only, Parts, Query, Reply, Route } from './api-shapes';
import { watchReach } from './reachability';

/** In development the API runs beside the bundler. A built web app is served by the API itself. */
function defaultApiUrl() {
  if (!__DEV__) return '/api';
  const bundlerHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? '127.0.0.1';
  return `http://${bundlerHost}:4000/api`;
}

export const API_URL: string = Constants.expoConfig?.extra?.apiUrl ?? defaultApiUrl();

function toApiError(error: unknown) {
  if (!isAxiosError<Partial<ErrorBody> | undefined>(error) || isCancel(error)) return error;
  const { response } = error;
  const noReply = error.code === 'ECONNABORTED' ? 'took too long to answer' : 'can’t be reached';
  return new ApiError(response?.status ?? 0, {
    code: response?.data?.code ?? 'unreachable',
    message: response?.data?.message ?? `Callboard ${noReply}.`,
    fields: response?.data?.fields,
    reason: response?.data?.reason,
  });
}

// No cookie is used, and looking for an XSRF one would hold up every request.
const client = create({ baseURL: API_URL, timeout: 15_000, withXSRFToken: false });

const HEALTH_TIMEOUT_MS = 5_000;

/** Nothing came back, or only a proxy's error page. */
const isUnanswered = (error: unknown) => error instanceof ApiError && error.code === 'unreachable';

export const checkReach = watchReach(() =>
  client.get('/health', { timeout: HEALTH_TIMEOUT_MS }).then(
    () => true,
    (cause) => !isUnanswered(toApiError(cause)),
  ),
);

interface Sending {
  /** The `Idempotency-Key` of a request that creates something. */
  key?: string;
  signal?: AbortSignal;
  /** For a session that the app has not started yet, or has left. */
  as?: string;
  /** Files, for a multipart route. */
  form?: FormData;
  /** For a reply that takes longer than most, in milliseconds. */
  timeout?: number;
}

type AnyParts = Sending & { path?: Record<string, string>; query?: unknown; body?: unknown };

// A file over a slow link needs longer than a request for data.
const UPLOAD_TIMEOUT_MS = 60_000;

async function request(method: Method, route: string, parts: AnyParts = {}) {
  const { path = {}, query, body, key, signal, as, form, timeout } = parts;
  const { token } = useSession.getState();
  const bearer = as ?? token;
  try {
    const reply = await client.request({
      method,
      url: route.replace(/\{(\w+)\}/g, (_, name: string) => encodeURIComponent(path[name])),
      params: query,
      data: form ?? body,
      signal,
      timeout: form ? UPLOAD_TIMEOUT_MS : timeout,
      headers: {
        Authorization: bearer ? `Bearer ${bearer}` : undefined,
        'Idempotency-Key': key,
        // Left to itself, axios may call a POST with no body a form, which the API refuses.
        'Content-Type': form ? 'multipart/form-data' : 'application/json',
      },
    });
    return reply.data;
  } catch (cause) {
    const error = toApiError(cause);
    if (isUnanswered(error)) void checkReach();
    // A late 401 for an earlier session must not end the current one.
    const isCurrent = bearer !== null && bearer === useSession.getState().token;
    if (isCurrent && error instanceof ApiError && error.status === 401)
      await endSession(error.message);
    throw error;
  }
}

interface Caller<M extends Method> {
  <R extends BareRoute<M> & Route<M>>(route: R): Promise<Reply<M, R>>;
  <R extends Route<M>, GivenQuery, GivenBody>(
    route: R,
    parts: NoInfer<Parts<M, R>> &
      Sending & {
        query?: GivenQuery & NoInfer<Only<GivenQuery, Query<M, R>>>;
        body?: GivenBody & NoInfer<Only<GivenBody, Body<M, R>>>;
      },
  ): Promise<Reply<M, R>>;
}

const caller = (method: Method) => (route: string, parts?: object) => request(method, route, parts);

/** Each call resolves to the reply's body, or rejects with an ApiError. */
export const api: { [M in Method]: Caller<M> } = {
  get: caller('get'),
  post: caller('post'),
  put: caller('put'),
  patch: caller('patch'),
  delete: caller('delete'),
};
