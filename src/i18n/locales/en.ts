import common from './en/common.json';
import connection from './en/connection.json';
import errors from './en/errors.json';
import glance from './en/glance.json';
import library from './en/library.json';
import pairing from './en/pairing.json';
import playback from './en/playback.json';
import queue from './en/queue.json';
import search from './en/search.json';
import servers from './en/servers.json';
import settings from './en/settings.json';
import shell from './en/shell.json';
import speakers from './en/speakers.json';

export const en = {
  common,
  connection,
  errors,
  glance,
  library,
  pairing,
  playback,
  queue,
  search,
  servers,
  settings,
  shell,
  speakers,
};
