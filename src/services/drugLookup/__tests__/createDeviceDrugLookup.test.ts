import { INGREDIENTS } from '@/core/medication/catalog';

import { createDeviceDrugLookup } from '../createDeviceDrugLookup';

const originalFetch = globalThis.fetch;
const fetchMock = jest.fn();

function mockResponse(getBody: (url: string) => unknown, status = 200): void {
  fetchMock.mockImplementation(async (url: string) => ({
    ok: status === 200,
    status,
    json: async () => getBody(url),
  }));
}

beforeEach(() => {
  fetchMock.mockReset();
  globalThis.fetch = fetchMock;
});

afterEach(() => {
  globalThis.fetch = originalFetch;
  jest.useRealTimers();
});

it('requests every catalog ingredient in a fixed order', async () => {
  mockResponse(() => ({ idGroup: {} }));
  await createDeviceDrugLookup().findRxcuis();
  expect(fetchMock.mock.calls.map(([url]) => url)).toEqual(
    INGREDIENTS.map((name) => `https://rxnav.nlm.nih.gov/REST/rxcui.json?name=${name}&search=2`),
  );
});

it('keeps the first id of a match and omits unknown ingredients', async () => {
  mockResponse((url) => ({
    idGroup: url.includes('semaglutide') ? { rxnormId: ['1991302', '1'] } : {},
  }));
  expect(await createDeviceDrugLookup().findRxcuis()).toEqual({
    status: 'found',
    rxcuis: { semaglutide: '1991302' },
  });
});

it.each([
  ['a rate limit', () => mockResponse(() => ({ idGroup: {} }), 403)],
  ['an unexpected body', () => mockResponse(() => ({ idGroup: { rxnormId: [''] } }))],
  ['no network', () => fetchMock.mockRejectedValue(new TypeError('Network request failed'))],
])('reports %s as unavailable', async (_, arrangeFailure) => {
  arrangeFailure();
  expect(await createDeviceDrugLookup().findRxcuis()).toMatchObject({ status: 'unavailable' });
});

it('reports a timeout of 8 seconds as unavailable', async () => {
  jest.useFakeTimers();
  fetchMock.mockImplementation(
    (_: string, { signal }: RequestInit) =>
      new Promise((_resolve, reject) => signal?.addEventListener('abort', reject)),
  );
  const resultPromise = createDeviceDrugLookup().findRxcuis();
  jest.advanceTimersByTime(8000);
  expect(await resultPromise).toMatchObject({ status: 'unavailable' });
});
