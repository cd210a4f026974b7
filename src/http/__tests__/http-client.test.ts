import net from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';
import { gzipSync } from 'node:zlib';

import { listenOnPort } from '@dev/node/listen-on-port';
import { createNodeSockets } from '@dev/node/node-sockets';

import { createHttpClient } from '../http-client';

const NO_CONTENT = 'HTTP/1.1 204 No Content\r\n\r\n';
const cleanups = [];

afterEach(() => cleanups.splice(0).forEach((cleanup) => cleanup()));

function buildResponse(body, extraHeader = '') {
  const head = `HTTP/1.1 200 OK\r\n${extraHeader}Content-Length: ${body.length}\r\n\r\n`;
  return Buffer.concat([Buffer.from(head), Buffer.from(body)]);
}

/** `handleRequest` receives the socket and the request's index. */
async function startServer(handleRequest) {
  const requests = [];
  const sockets = [];
  const server = net.createServer((socket) => {
    sockets.push(socket);
    socket.on('error', () => socket.destroy());
    socket.on('data', (data) => handleRequest(socket, requests.push(data.toString()) - 1));
  });
  const port = await listenOnPort(server);
  const client = createHttpClient(createNodeSockets(), { host: '127.0.0.1', port });
  cleanups.push(() => {
    client.close();
    server.close();
  });
  const sendRequest = (options = {}) =>
    client.sendRequest({
      path: '/',
      isIdempotent: true,
      timeoutMs: 10_000,
      maxBodyBytes: 1000,
      ...options,
    });
  return { client, server, sendRequest, requests, sockets };
}

const readBodyText = (response) => Buffer.from(response.body).toString();

describe('requests', () => {
  it('opens a new connection after a 204 from a server that closes unannounced', async () => {
    const { sendRequest, sockets } = await startServer((socket) => socket.write(NO_CONTENT));
    await sendRequest({ closesAfterNoContent: true });
    await sendRequest({ closesAfterNoContent: true });
    expect(sockets).toHaveLength(2);
  });

  it('sends quotes and plus signs unchanged', async () => {
    const { sendRequest, requests } = await startServer((socket) => socket.write(NO_CONTENT));
    await sendRequest({ path: "/items?query=('a:b%20c'+'d:e')" });
    expect(requests[0].split('\r\n')[0]).toBe("GET /items?query=('a:b%20c'+'d:e') HTTP/1.1");
  });

  it('refuses a path that could end the request line', async () => {
    const { sendRequest, requests } = await startServer((socket) => socket.write(NO_CONTENT));
    await expect(sendRequest({ path: '/a\r\nX: y' })).rejects.toThrow('not percent-encoded');
    expect(requests).toEqual([]);
  });

  it('reuses a kept-alive connection', async () => {
    const { sendRequest, sockets } = await startServer((socket) => socket.write(NO_CONTENT));
    await sendRequest();
    await sendRequest();
    expect(sockets).toHaveLength(1);
  });

  it('does not wait behind a request that is held open', async () => {
    const { sendRequest } = await startServer((socket, index) => {
      if (index > 0) socket.write(NO_CONTENT);
    });
    const heldRequest = sendRequest().catch((error) => error);
    expect(await Promise.race([heldRequest, sendRequest()])).toMatchObject({ status: 204 });
  });

  it('reports a closed port as unreachable', async () => {
    const { sendRequest, server } = await startServer(() => {});
    server.close();
    await expect(sendRequest()).rejects.toMatchObject({
      code: 'unreachable',
      cause: { reason: 'refused' },
    });
  });
});

describe('a connection that closes after the request was read', () => {
  const dropSecondRequest = (socket, index) =>
    index === 1 ? socket.destroy() : socket.write(NO_CONTENT);

  it('repeats an idempotent request', async () => {
    const { sendRequest } = await startServer(dropSecondRequest);
    await sendRequest();
    await expect(sendRequest()).resolves.toMatchObject({ status: 204 });
  });

  it('never repeats any other request', async () => {
    const { sendRequest, requests } = await startServer(dropSecondRequest);
    await sendRequest();
    await expect(sendRequest({ isIdempotent: false })).rejects.toMatchObject({
      code: 'connectionLost',
    });
    expect(requests).toHaveLength(2);
  });
});

describe('bodies', () => {
  it.each([
    ['sized', buildResponse('hello')],
    ['gzipped', buildResponse(gzipSync('hello'), 'Content-Encoding: gzip\r\n')],
    ['mislabelled', buildResponse('hello', 'Content-Encoding: utf-8\r\n')],
    ['chunked', 'HTTP/1.1 200 OK\r\nTransfer-Encoding: chunked\r\n\r\n5\r\nhello\r\n0\r\n\r\n'],
    ['close-delimited', 'HTTP/1.1 200 OK\r\n\r\nhello'],
  ])('reads a %s body', async (_name, reply) => {
    const { sendRequest } = await startServer((socket) => socket.end(reply));
    expect(readBodyText(await sendRequest())).toBe('hello');
  });

  const buildGzipResponse = (bytes) => buildResponse(bytes, 'Content-Encoding: gzip\r\n');

  it.each([
    ['a truncated body', buildResponse('hello').subarray(0, -2), 'connectionLost'],
    ['bytes that are not HTTP', 'SSH-2.0-OpenSSH\r\n', 'invalidReply'],
    ['invalid gzip', buildGzipResponse('this is not gzip data at all'), 'invalidReply'],
    ['truncated gzip', buildGzipResponse(gzipSync('hello world').subarray(0, 14)), 'invalidReply'],
    ['an oversized length', 'HTTP/1.1 200 OK\r\nContent-Length: 1001\r\n\r\n', 'replyTooLarge'],
    ['a gzip bomb', buildGzipResponse(gzipSync(Buffer.alloc(500_000))), 'replyTooLarge'],
  ])('rejects %s', async (_name, reply, code) => {
    const { sendRequest } = await startServer((socket) => socket.end(reply));
    await expect(sendRequest()).rejects.toMatchObject({ code });
  });
});

describe('timeouts and cancellation', () => {
  async function writeBytewise(socket) {
    for (const byte of buildResponse('hello')) {
      socket.write(Uint8Array.of(byte));
      await delay(50);
    }
  }

  it('times out a reply that outlasts the total timeout', async () => {
    const { sendRequest } = await startServer(writeBytewise);
    await expect(sendRequest({ timeoutMs: 200 })).rejects.toMatchObject({ code: 'timeout' });
  });

  it('restarts an idle timeout with each byte', async () => {
    const { sendRequest } = await startServer(writeBytewise);
    const response = await sendRequest({ timeoutMs: 1500, isIdleTimeout: true });
    expect(readBodyText(response)).toBe('hello');
  });

  it('cancels a request when its signal aborts', async () => {
    const controller = new AbortController();
    const { sendRequest } = await startServer(() => controller.abort());
    await expect(sendRequest({ signal: controller.signal })).rejects.toMatchObject({
      code: 'cancelled',
    });
  });

  it('cancels a pending request when the client closes', async () => {
    const { sendRequest, client } = await startServer(() => client.close());
    await expect(sendRequest()).rejects.toMatchObject({ code: 'cancelled' });
  });
});
