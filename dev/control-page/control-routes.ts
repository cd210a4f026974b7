import { readFile } from 'node:fs/promises';
import type { IncomingMessage, ServerResponse } from 'node:http';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { build } from 'esbuild';

import type { FakePlayer } from '@dev/fake-player/fake-player';
import { PREVIEW_PATHS } from '@dev/preview/preview-paths';

import { createPlayerControls, type PlayerCommand } from './player-controls';

type RouteHandler = (request: IncomingMessage, response: ServerResponse) => Promise<void>;

const servePage: RouteHandler = async (_request, response) => {
  const html = await readFile(path.join(__dirname, 'control-page.html'));
  response.setHeader('Content-Type', 'text/html').end(html);
};

const serveScript: RouteHandler = async (_request, response) => {
  const entryPoints = [path.join(__dirname, 'control-page.tsx')];
  const { outputFiles } = await build({
    entryPoints,
    bundle: true,
    write: false,
    jsx: 'automatic',
  });
  response.setHeader('Content-Type', 'text/javascript').end(outputFiles[0]?.contents);
};

/** The handlers of the control page, by path. */
export function createControlRoutes(players: FakePlayer[]): Map<string, RouteHandler> {
  const controls = players.map(createPlayerControls);

  const servePlayers: RouteHandler = async (request, response) => {
    if (request.method === 'POST') {
      const { playerIndex, action, code }: PlayerCommand = JSON.parse(await text(request));
      await controls[playerIndex]?.actions[action](code);
    }
    response.end(JSON.stringify(controls.map(({ getSummary }) => getSummary())));
  };

  return new Map([
    [PREVIEW_PATHS.controlPage, servePage],
    [PREVIEW_PATHS.controlScript, serveScript],
    [PREVIEW_PATHS.players, servePlayers],
  ]);
}
