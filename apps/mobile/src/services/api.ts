import type { ErrorBody } from '@callboard/contract';
import { create, isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import Constants from 'expo-constants';
import { endSession, useSession } from '@/stores/session';

/** In development the API runs beside the bundler. A built web app is served by the API itself. */
function defaultApiUrl() {
  if (!__DEV__) return '/api';
  const bundlerHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? '127.0.0.1';
  return `http://${bundlerHost}:4000/api`;
}

export const API_URL: string = Constants.expoConfig?.extra?.apiUrl ?? defaultApiUrl();

export class ApiError extends Error {
  readonly code: string;
  readonly fields: Record<string, string>;

  /** `status` is 0 when no reply came. */
  constructor(
    readonly status: number,
    body: ErrorBody,
  ) {
    super(body.message);
    this.code = body.code;
    this.fields = body.fields ?? {};
  }

  /** Whether the same request might succeed later, as opposed to having been refused. */
  get retryable() {
    return this.status === 0 || this.status >= 500;
  }
}

function toApiError(error: unknown) {
  if (!isAxiosError<Partial<ErrorBody> | undefined>(error) || isCancel(error)) return error;
  const { response } = error;
  const noReply = error.code === 'ECONNABORTED' ? 'took too long to answer' : 'can’t be reached';
  return new ApiError(response?.status ?? 0, {
    code: response?.data?.code ?? 'unreachable',
    message: response?.data?.message ?? `Callboard ${noReply}.`,
    fields: response?.data?.fields,
  });
}

// No cookie is used, and looking for an XSRF one would hold up every request.
const client = create({ baseURL: API_URL, timeout: 15_000, withXSRFToken: false });

async function request<T>(config: AxiosRequestConfig, idempotencyKey?: string) {
  const { token } = useSession.getState();
  const headers = {
    Authorization: token ? `Bearer ${token}` : undefined,
    'Idempotency-Key': idempotencyKey,
    ...config.headers,
  };
  try {
    return (await client.request<T>({ ...config, headers })).data;
  } catch (cause) {
    const error = toApiError(cause);
    // A late 401 for an earlier session must not end the current one.
    const isCurrent = token !== null && token === useSession.getState().token;
    if (isCurrent && error instanceof ApiError && error.status === 401) await endSession('expired');
    throw error;
  }
}

/** Each call resolves to the reply's body, or rejects with an ApiError. */
export const api = {
  get: <T>(url: string, params?: object, signal?: AbortSignal) =>
    request<T>({ url, params, signal }),
  post: <T>(url: string, data?: object, idempotencyKey?: string) =>
    request<T>({ method: 'POST', url, data }, idempotencyKey),
  /** For a session that the app has not started yet. */
  getAs: <T>(token: string, url: string) =>
    request<T>({ url, headers: { Authorization: `Bearer ${token}` } }),
  // A photo over a slow link needs longer than a request for data.
  upload: <T>(url: string, data: FormData) =>
    request<T>({
      method: 'POST',
      url,
      data,
      timeout: 60_000,
      headers: { 'Content-Type': 'multipart/form-data' },
    }),
  put: <T>(url: string, data: object) => request<T>({ method: 'PUT', url, data }),
  patch: <T>(url: string, data: object) => request<T>({ method: 'PATCH', url, data }),
  delete: <T = void>(url: string) => request<T>({ method: 'DELETE', url }),
};
