// Runs axios's XHR adapter and React Native's own XMLHttpRequest against a loopback server.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { setServerPort } from '../../../test/fakes/nativeNetworking';

jest.mock('react-native/Libraries/Network/RCTNetworking', () =>
  jest.requireActual('../../../test/fakes/nativeNetworking'),
);

// axios looks for XMLHttpRequest when it is imported.
global.XMLHttpRequest = jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default;
const { pageFetcher } = jest.requireActual('../system/pageFetcher');

const PAGE_URL = 'https://pages.test/';
const HTML_HEADERS = { 'Content-Type': 'text/html; charset=utf-8' };
const OVERSIZED_BODY = '<title>Tea</title>'.padEnd(300 * 1024, 'x');

let server;

beforeEach(async () => {
  server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  setServerPort(server.address().port);
});

afterEach(() => {
  jest.useRealTimers();
  server.closeAllConnections();
  server.close();
});

function servePage(status, headers, body) {
  server.on('request', (_request, response) => response.writeHead(status, headers).end(body));
}

/** Never ends the response. Resolves when the client disconnects. */
async function serveUnfinishedPage(status, headers, body) {
  const [, response] = await once(server, 'request');
  response.writeHead(status, headers).write(body);
  await once(response, 'close');
}

async function captureRequestHeaders() {
  servePage(200, HTML_HEADERS, '');
  const [[request]] = await Promise.all([once(server, 'request'), pageFetcher.fetchPage(PAGE_URL)]);
  return request.headers;
}

it.each([200, 206])('returns the HTML of a %i response', async (status) => {
  servePage(status, HTML_HEADERS, '<title>Thé 🍵</title>');
  expect(await pageFetcher.fetchPage(PAGE_URL)).toEqual({
    url: PAGE_URL,
    html: '<title>Thé 🍵</title>',
  });
});

it('returns the URL after a redirect', async () => {
  server.on('request', (request, response) => {
    if (request.url === '/') {
      response.writeHead(302, { Location: '/blog/post/' }).end();
    } else {
      response.writeHead(200, HTML_HEADERS).end();
    }
  });
  expect((await pageFetcher.fetchPage(PAGE_URL)).url).toBe('https://pages.test/blog/post/');
});

it('requests an http URL over https', async () => {
  servePage(200, HTML_HEADERS, '');
  expect((await pageFetcher.fetchPage('http://pages.test/')).url).toBe(PAGE_URL);
});

it('sends no cookie', async () => {
  expect(await captureRequestHeaders()).not.toHaveProperty('cookie');
});

it('requests the first 200 KB', async () => {
  expect(await captureRequestHeaders()).toHaveProperty('range', 'bytes=0-204799');
});

it('disconnects at 200 KB when the server ignores Range', async () => {
  const disconnection = serveUnfinishedPage(200, HTML_HEADERS, OVERSIZED_BODY);
  const page = await pageFetcher.fetchPage(PAGE_URL);
  await disconnection;
  expect(page).toEqual({ url: PAGE_URL, html: OVERSIZED_BODY.slice(0, 200 * 1024) });
});

it('disconnects from a response that is not HTML', async () => {
  const disconnection = serveUnfinishedPage(200, { 'Content-Type': 'video/mp4' }, 'frames');
  await expect(pageFetcher.fetchPage(PAGE_URL)).rejects.toThrow('video/mp4');
  await disconnection;
});

it.each([
  ['short', 'Not found'],
  ['oversized', OVERSIZED_BODY],
])('rejects an error status when the body is %s', async (_description, body) => {
  servePage(404, HTML_HEADERS, body);
  await expect(pageFetcher.fetchPage(PAGE_URL)).rejects.toThrow('404');
});

it('rejects when the connection is reset', async () => {
  server.on('request', (request) => request.socket.destroy());
  await expect(pageFetcher.fetchPage(PAGE_URL)).rejects.toThrow('Network Error');
});

it('times out after 8 s', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const page = pageFetcher.fetchPage(PAGE_URL);
  await once(server, 'request');
  jest.advanceTimersByTime(8000);
  await expect(page).rejects.toThrow('timed out after 8000 ms');
});
