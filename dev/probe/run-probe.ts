import { createDacpClient } from '@/dacp/dacp-client';
import type { PlayerClient } from '@/player/player-client';
import { hasErrorCode } from '@/player/player-error';
import { createNodeSockets } from '@dev/node/node-sockets';

import { parseArguments, type ProbeArguments, type ProbeSubject } from './parse-arguments';
import {
  readComingEntries,
  readFirstPage,
  readNowPlaying,
  readSearchResults,
  readSpeakerList,
} from './readings';
import { buildReport, describeFailure } from './report';

const FAILURE_EXIT_CODE = 1;
const PAIRING_REFUSED_EXIT_CODE = 2;

export interface ProbeOutput {
  exitCode: number;
  stdout: string;
  stderr: string;
}

async function readSubject(client: PlayerClient, subject: ProbeSubject): Promise<unknown> {
  const login = await client.logIn();
  switch (subject.type) {
    case 'status':
      return readNowPlaying(client);
    case 'speakers':
      return readSpeakerList(client);
    case 'queue':
      return readComingEntries(client);
    case 'list':
      return readFirstPage(client, subject.section);
    case 'search':
      return readSearchResults(client, subject.text);
    case 'all':
      return buildReport(client, login);
  }
}

async function probePlayer({ address, pairingGuid, subject }: ProbeArguments): Promise<unknown> {
  const sockets = createNodeSockets();
  const client = createDacpClient({ sockets, address, authorizeLogin: () => pairingGuid });
  try {
    const result = await readSubject(client, subject);
    // A session that cannot be ended expires by itself.
    await Promise.allSettled([client.logOut()]);
    return result;
  } finally {
    client.close();
  }
}

/** Reads a player through the app's own client and changes nothing on it. */
export async function runProbe(commandLineArguments: string[]): Promise<ProbeOutput> {
  try {
    const result = await probePlayer(parseArguments(commandLineArguments));
    return { exitCode: 0, stdout: `${JSON.stringify(result, null, 2)}\n`, stderr: '' };
  } catch (error) {
    const isRefused = hasErrorCode(error, 'pairingRevoked', 'loginRefused');
    const exitCode = isRefused ? PAIRING_REFUSED_EXIT_CODE : FAILURE_EXIT_CODE;
    return { exitCode, stdout: '', stderr: `${describeFailure(error)}\n` };
  }
}
