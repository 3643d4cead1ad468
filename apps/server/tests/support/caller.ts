type Fetch = (path: string, init?: RequestInit) => Promise<Response>;

/** Calls the API with JSON. Each reply is `{ status, headers, body }`. */
export function createCaller(fetch: Fetch, headers: Record<string, string> = {}) {
  /** For bodies and replies that are not JSON. */
  const raw: Fetch = (path, init) =>
    fetch(path, { ...init, headers: { ...headers, ...init?.headers } });

  async function send(method: string, path: string, json?: unknown, extraHeaders = {}) {
    const response = await raw(path, {
      method,
      body: JSON.stringify(json),
      headers: {
        ...(json !== undefined && { 'content-type': 'application/json' }),
        ...extraHeaders,
      },
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    const body = await (isJson ? response.json() : response.text());
    return { status: response.status, headers: response.headers, body };
  }

  return {
    raw,
    send,
    get: (path: string) => send('GET', path),
    post: (path: string, json?: unknown) => send('POST', path, json),
    put: (path: string, json?: unknown) => send('PUT', path, json),
    patch: (path: string, json?: unknown) => send('PATCH', path, json),
    delete: (path: string, json?: unknown) => send('DELETE', path, json),
  };
}

export type Caller = ReturnType<typeof createCaller>;
