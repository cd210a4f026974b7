import { readServerInfo } from '@/dacp/identify-player';
import type { PlayerProfile } from '@/dacp/player-profile';
import { selectProfile } from '@/dacp/profiles';
import type { HttpClient } from '@/http/http-client';
import type { PlayerClientOptions } from '@/player/player-client';
import { PlayerError } from '@/player/player-error';
import type { ServerInfo } from '@/player/server-info';

import { COMMAND_SETTINGS, ignoreRefusal, parseReply, READ_SETTINGS } from './exchange';

const MISSING_ENDPOINT_STATUSES = [404, 500, 501];
const UP_NEXT_FEATURE_BIT = 1n;

export interface Session {
  id: number;
  serverInfo: ServerInfo;
  profile: PlayerProfile;
  startedAtMs: number;
}

/** Identifies the player and opens sessions on it. */
export class Authenticator {
  constructor(
    private readonly http: HttpClient,
    private readonly options: PlayerClientOptions,
  ) {}

  /** A reply with one of `toleratedStatuses` describes a player that reveals only its headers. */
  async fetchServerInfo(toleratedStatuses: number[] = []): Promise<ServerInfo> {
    const response = await this.http.sendRequest({ ...READ_SETTINGS, path: '/server-info' });
    const isMissing = toleratedStatuses.includes(response.status);
    const reply = isMissing ? undefined : await parseReply(response, ['msrv']);
    return readServerInfo(reply, response.headers, this.options.advertisedType);
  }

  async openSession(): Promise<Session> {
    const serverInfo = await this.fetchServerInfo(MISSING_ENDPOINT_STATUSES);
    const pairingGuid = this.options.authorizeLogin(serverInfo);
    const [id, profile] = await Promise.all([
      this.requestSessionId(pairingGuid),
      selectProfile(serverInfo, () => this.detectUpNext()),
    ]);
    return { id, serverInfo, profile, startedAtMs: Date.now() };
  }

  private async requestSessionId(pairingGuid: string): Promise<number> {
    // Players compare the GUID as upper-case text. It is never resent on a new connection, where
    // another player could be listening.
    const path = `/login?pairing-guid=0x${pairingGuid.toUpperCase()}`;
    const response = await this.http.sendRequest({ ...COMMAND_SETTINGS, path });
    const { status, body } = response;
    if (status === 401 || status === 403) {
      throw new PlayerError('pairingRevoked', `The login was refused with HTTP ${status}`);
    }
    const reply = body.length > 0 ? await ignoreRefusal(parseReply(response, ['mlog'])) : undefined;
    if (!reply?.findChild('mlid')) {
      throw new PlayerError('loginRefused', `The login got HTTP ${status} and no session id`);
    }
    return reply.getNumber('mlid');
  }

  private async detectUpNext(): Promise<boolean> {
    const response = await this.http.sendRequest({ ...READ_SETTINGS, path: '/ctrl-int' });
    const reply = await ignoreRefusal(parseReply(response, ['caci']));
    const featureMask = reply?.findChild('mlcl')?.findChild('mlit')?.getId('ceSX');
    return (BigInt(featureMask ?? 0) & UP_NEXT_FEATURE_BIT) !== 0n;
  }
}
