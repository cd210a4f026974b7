import http from 'node:http';

import pickBy from 'lodash/pickBy';

import { listenOnPort } from '@dev/node/listen-on-port';
import { addCleanup } from '@dev/testing/test-cleanup';

/**
 * Answers each request with the named recording that has its path, whatever its query, and any other
 * request with 404. `routes` maps further paths to recording names.
 */
export async function startReplayServer({ getRecording }, names, routes = {}) {
  const getPath = (target) => target.split('?')[0];
  const namesByPath = {
    ...Object.fromEntries(names.map((name) => [getPath(getRecording(name).request), name])),
    ...routes,
  };
  const targets = [];
  const server = http.createServer((request, response) => {
    targets.push(request.url);
    const name = namesByPath[getPath(request.url)];
    if (!name) return response.writeHead(404).end();
    const { status, responseHeaders, body } = getRecording(name);
    response.writeHead(
      status ?? 200,
      pickBy(responseHeaders, (_, header) => header.endsWith('-Server')),
    );
    response.end(body);
  });
  const port = await listenOnPort(server);
  addCleanup(() => server.close());
  return { address: { host: '127.0.0.1', port }, targets };
}
