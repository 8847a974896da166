import { createFunctionsClient } from './createFunctionsClient';

const auth = { getIdToken: async () => ({ userId: 'ana', idToken: 'token' }) };
const { callFunction } = createFunctionsClient('https://functions.test', auth);
const fetchMock = jest.spyOn(globalThis, 'fetch');

beforeEach(() => fetchMock.mockReset());

it("sends nothing for one account with another account's token", async () => {
  await expect(callFunction('name', {}, { userId: 'ben' })).rejects.toMatchObject({
    code: 'unauthenticated',
  });
  expect(fetchMock).not.toHaveBeenCalled();
});

it('aborts a request at its timeout', async () => {
  fetchMock.mockImplementation(
    (_url, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
  );
  await expect(callFunction('name', {}, { timeoutMs: 1 })).rejects.toMatchObject({
    code: 'unreachable',
  });
});

it('reports the page of a captive portal as unreachable', async () => {
  fetchMock.mockResolvedValue({ ok: true, json: async () => JSON.parse('<html>') });
  await expect(callFunction('name', {})).rejects.toMatchObject({ code: 'unreachable' });
});

it("rethrows the server's code and message", async () => {
  const error = { code: 'rateLimited', message: 'Try again tomorrow.' };
  fetchMock.mockResolvedValue({ ok: false, json: async () => ({ error }) });
  await expect(callFunction('name', {})).rejects.toMatchObject(error);
});

it("reports the plain text of a crashed function as the server's failure", async () => {
  fetchMock.mockResolvedValue({ ok: false, status: 500, json: async () => JSON.parse('Crashed') });
  await expect(callFunction('name', {})).rejects.toMatchObject({ code: 'internal' });
});
