import ky from 'ky';
import createClient, { type Client } from 'openapi-fetch';

import type { Services } from '@/services/services';

import { ConnectionError, parseApiError } from './errors';
import type { paths } from './schema.gen';

const REQUEST_TIMEOUT_MS = 15_000;

export type ApiClient = Client<paths>;

interface Credentials {
  getToken(): string | undefined;
  /** Receives the token that the server refused. */
  onUnauthorized(token: string): void;
}

/** Creates a client whose calls reject with `ApiError` or `ConnectionError`. */
export function createApiClient(
  { apiUrl, fetch }: Pick<Services, 'apiUrl' | 'fetch'>,
  credentials?: Credentials,
): ApiClient {
  // TanStack Query and the sync engine own retries.
  const http = ky.create({ fetch, timeout: REQUEST_TIMEOUT_MS, retry: 0, throwHttpErrors: false });

  async function sendRequest(request: Request): Promise<Response> {
    const token = credentials?.getToken();
    if (token) request.headers.set('Authorization', `Bearer ${token}`);

    const response = await http(request).catch((cause: unknown) => {
      throw new ConnectionError(cause);
    });
    if (response.ok) return response;

    if (response.status === 401 && token) credentials?.onUnauthorized(token);
    throw parseApiError(response.status, await response.text().catch(() => ''));
  }

  return createClient<paths>({ baseUrl: apiUrl, fetch: sendRequest });
}

/** Resolves to the body of a call that returns one. */
export async function readData<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await call;
  if (data === undefined) throw new Error('readData: the response has no body');
  return data;
}
