/** Calls the API over HTTP. An object goes as JSON; FormData goes as multipart. */
export function apiClient(baseUrl: string, token?: string) {
  const call =
    (method: string) =>
    async (path: string, body?: unknown, headers: Record<string, string> = {}) => {
      const isJson = body !== undefined && !(body instanceof FormData);
      const response = await fetch(baseUrl + path, {
        method,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(isJson && { 'content-type': 'application/json' }),
          ...headers,
        },
        body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
      });
      const text = await response.text();
      const isJsonReply = response.headers.get('content-type')?.includes('json');
      return {
        status: response.status,
        headers: response.headers,
        body: isJsonReply ? JSON.parse(text) : text,
      };
    };
  return {
    get: call('GET'),
    post: call('POST'),
    put: call('PUT'),
    patch: call('PATCH'),
    delete: call('DELETE'),
  };
}

export type ApiClient = ReturnType<typeof apiClient>;
