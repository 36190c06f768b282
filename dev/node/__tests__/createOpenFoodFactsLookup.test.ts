// Runs in the Node project: the iOS and Android presets replace `fetch` with a mock.
import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createOpenFoodFactsLookup } from '@/services/foodLookup/createOpenFoodFactsLookup';
import type { FoodLookup } from '@/services/foodLookup/foodLookup';

const EAN_13 = { code: '0123456789012', upcECode: null };
const UPC_E = { code: '0042100005264', upcECode: '04252614' };
const USER_AGENT = 'Andante/1.0.0 (team@example.com)';
const FOUND_BODY = JSON.stringify({
  status: 1,
  product: {
    product_name: 'Greek yogurt',
    nutriments: { 'energy-kcal_serving': 100, proteins_serving: 17 },
  },
});
const NOT_FOUND_BODY = JSON.stringify({ status: 0, status_verbose: 'product not found' });
const HTML_BODY = '<html><body>Try again later</body></html>';

type Responder = (response: ServerResponse) => void;

let server: Server;
let requests: IncomingMessage[];

function respondWith(statusCode: number, body: string): Responder {
  return (response) => void response.writeHead(statusCode).end(body);
}

/** Starts a loopback server that answers its nth request with the nth responder. */
async function startLookup(responders: Responder[], timeoutMs = 8000): Promise<FoodLookup> {
  requests = [];
  server = createServer((request, response) => responders[requests.push(request) - 1](response));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return createOpenFoodFactsLookup({
    baseUrl: `http://127.0.0.1:${port}`,
    userAgent: USER_AGENT,
    timeoutMs,
  });
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

test('HTTP 200 returns the product', async () => {
  const lookup = await startLookup([respondWith(200, FOUND_BODY)]);
  expect(await lookup.findProduct(EAN_13, 'en')).toMatchObject({
    status: 'found',
    product: { name: 'Greek yogurt', kcalPerServing: 100, proteinGPerServing: 17 },
  });
});

test('the request identifies the app and names only the fields that are read', async () => {
  const lookup = await startLookup([respondWith(200, FOUND_BODY)]);
  await lookup.findProduct(EAN_13, 'pt-BR');
  expect(requests[0].headers['user-agent']).toBe(USER_AGENT);
  expect(requests[0].url).toBe(
    '/api/v2/product/0123456789012.json?fields=product_name_pt,product_name,product_name_en,brands,' +
      'serving_size,serving_quantity,serving_quantity_unit,nutrition_data_per,nutriments',
  );
});

test('regression 17: HTTP 404 is not found, not offline', async () => {
  const lookup = await startLookup([respondWith(404, NOT_FOUND_BODY)]);
  expect(await lookup.findProduct(EAN_13, 'en')).toEqual({ status: 'not_found' });
  expect(requests).toHaveLength(1);
});

test('HTTP 200 with status 0 is not found', async () => {
  const lookup = await startLookup([respondWith(200, NOT_FOUND_BODY)]);
  expect(await lookup.findProduct(EAN_13, 'en')).toEqual({ status: 'not_found' });
});

test('after HTTP 404, a UPC-E code is requested once in its 8-digit form', async () => {
  const lookup = await startLookup([
    respondWith(404, NOT_FOUND_BODY),
    respondWith(200, FOUND_BODY),
  ]);
  expect((await lookup.findProduct(UPC_E, 'en')).status).toBe('found');
  expect(requests.map(({ url }) => url?.match(/\d{8,}/)?.[0])).toEqual([
    UPC_E.code,
    UPC_E.upcECode,
  ]);
});

test.each([429, 503, 200])('HTTP %i with HTML is busy, and is not repeated', async (statusCode) => {
  const lookup = await startLookup([respondWith(statusCode, HTML_BODY)]);
  expect(await lookup.findProduct(UPC_E, 'en')).toEqual({ status: 'busy' });
  expect(requests).toHaveLength(1);
});

test('truncated JSON is busy', async () => {
  const lookup = await startLookup([respondWith(200, FOUND_BODY.slice(0, 40))]);
  expect(await lookup.findProduct(EAN_13, 'en')).toEqual({ status: 'busy' });
});

test('a server that sends no response times out', async () => {
  const lookup = await startLookup([(response) => void response.cork()], 100);
  expect(await lookup.findProduct(EAN_13, 'en')).toEqual({ status: 'timeout' });
});

test('a server that stalls in the body times out', async () => {
  const lookup = await startLookup([(response) => void response.write('{"status":')], 100);
  expect(await lookup.findProduct(EAN_13, 'en')).toEqual({ status: 'timeout' });
});

test('a dropped connection is offline', async () => {
  const lookup = await startLookup([(response) => void response.destroy()]);
  expect(await lookup.findProduct(EAN_13, 'en')).toEqual({ status: 'offline' });
});
