import { createApiClient } from './client';
import { getErrorMessage } from './errors';

const apiUrl = 'http://127.0.0.1';

afterEach(() => jest.useRealTimers());

it('sends the session token as a bearer header', async () => {
  const fetch = jest.fn().mockResolvedValue(Response.json({}));
  await createApiClient(
    { apiUrl, fetch },
    { getToken: () => 'abc', onUnauthorized: jest.fn() },
  ).GET('/sync');
  expect(fetch.mock.calls[0][0].headers.get('Authorization')).toBe('Bearer abc');
});

it('reports the token that a 401 refused', async () => {
  const onUnauthorized = jest.fn();
  const fetch = async () =>
    Response.json({ code: 'unauthorized', message: 'Sign in.' }, { status: 401 });
  const api = createApiClient({ apiUrl, fetch }, { getToken: () => 'abc', onUnauthorized });
  await expect(api.GET('/sync')).rejects.toMatchObject({ status: 401 });
  expect(onUnauthorized).toHaveBeenCalledWith('abc');
});

it('times out after 15 seconds', async () => {
  jest.useFakeTimers();
  const onError = jest.fn();
  createApiClient({ apiUrl, fetch: () => new Promise(jest.fn()) })
    .GET('/sync')
    .catch(onError);
  await jest.advanceTimersByTimeAsync(14_999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(getErrorMessage(onError.mock.calls[0][0])).toBe(
    'The server took too long to answer. Try again.',
  );
});

it("does not show a proxy's error page to the user", async () => {
  const fetch = async () => new Response('<h1>Bad Gateway</h1>', { status: 502 });
  const error = await createApiClient({ apiUrl, fetch })
    .GET('/sync')
    .catch((reason) => reason);
  expect(getErrorMessage(error)).toBe('Something went wrong. Try again.');
});
