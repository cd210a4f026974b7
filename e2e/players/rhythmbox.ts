import { execFile } from 'node:child_process';
import { setTimeout as delay } from 'node:timers/promises';
import { promisify } from 'node:util';

import { expect } from '@playwright/test';

export const LIBRARY_NAME = "Zoë's Test Library";

const REMOTE_SCHEMA =
  'org.gnome.rhythmbox.plugins.daap.dacp:/org/gnome/rhythmbox/plugins/daap/dacp/';
/** Rhythmbox gives no sign of having seen a new remote or a changed settings file. */
const SETTLE_MS = 2500;

async function runCommand(command, ...args) {
  const { stdout } = await promisify(execFile)(command, args);
  return stdout.trim();
}

/** The X server listens on an abstract socket, which belongs to the player's network namespace. */
function runXdotool(script) {
  return runCommand('ip', 'netns', 'exec', 'player', 'xdotool', ...script.split(' '));
}

// These read the player's true state through MPRIS, without DACP.
export const getPlayState = () => runCommand('playerctl', 'status');
export const getTitle = () => runCommand('playerctl', 'metadata', 'title').catch(() => null);
export const getVolume = async () => Math.round((await runCommand('playerctl', 'volume')) * 100);
export const stopPlayback = () => runCommand('playerctl', 'stop').catch(() => null);

export async function setKnownRemotes(pairingGuids) {
  const value = JSON.stringify(pairingGuids.map((guid) => `0x${guid}`));
  await runCommand('gsettings', 'set', REMOTE_SCHEMA, 'known-remotes', value);
  await delay(SETTLE_MS);
}

const getKnownRemotes = () => runCommand('gsettings', 'get', REMOTE_SCHEMA, 'known-remotes');

/** Clicks the only remote in the side pane and types `code`. It leaves the pairing page open. */
export async function typePairingCode(code) {
  const previousRemotes = await getKnownRemotes();
  await delay(SETTLE_MS);
  await runXdotool(
    `mousemove 80 302 click 1 sleep 1 mousemove 255 332 click 1 sleep 0.5 type --delay 150 ${code}`,
  );
  await expect.poll(getKnownRemotes).not.toBe(previousRemotes);
}
