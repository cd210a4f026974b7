import { createEmitter } from '@/async/emitter';
import type { PlayerProfile } from '@/dacp/player-profile';
import type { DmapNode } from '@/dmap/dmap-node';
import { createHttpClient, type HttpClient } from '@/http/http-client';
import type { HttpResponse } from '@/http/response-parser';
import type { PlayerClientOptions } from '@/player/player-client';
import { hasErrorCode, PlayerError } from '@/player/player-error';
import type { ServerInfo } from '@/player/server-info';

import { Authenticator, type Session } from './authenticator';
import {
  ARTWORK_SETTINGS,
  assertSuccess,
  COMMAND_SETTINGS,
  LIST_SETTINGS,
  parseReply,
  READ_SETTINGS,
  type RequestSettings,
} from './exchange';
import { Lifetime } from './lifetime';
import { TransferQueue } from './transfer-queue';

/** The `1` is fixed. It is not a database id. */
export const CONTROL_PATH = '/ctrl-int/1/';

/** Only these commands report a failure in their body. */
const COMMANDS_WITH_REPLY = /^(cue|playqueue-edit)\b/;

export interface ListOptions {
  /** Set for a list that a command depends on. It does not wait behind other lists. */
  isUrgent?: boolean;
  signal?: AbortSignal;
}

/** Sends every request of one client, and owns its session. */
export class Requester {
  readonly lifetime = new Lifetime();
  /** Fires when a session replaces another. Revisions and `miid` values are then invalid. */
  readonly sessionChanges = createEmitter();

  private readonly http: HttpClient;
  private readonly authenticator: Authenticator;
  private readonly transfers = new TransferQueue();
  private currentSession: Session | undefined;
  private pendingLogin: Promise<Session> | undefined;
  private hasLoggedIn = false;

  constructor(options: PlayerClientOptions) {
    this.http = createHttpClient(options.sockets, options.address);
    this.authenticator = new Authenticator(this.http, options);
  }

  get session(): Session {
    if (!this.currentSession) throw new PlayerError('notConnected', 'The client is not logged in');
    return this.currentSession;
  }

  get profile(): PlayerProfile {
    return this.session.profile;
  }

  getServerInfo(): Promise<ServerInfo> {
    return this.authenticator.fetchServerInfo();
  }

  /** Concurrent callers share one login. */
  logIn(): Promise<Session> {
    this.pendingLogin ??= this.replaceSession().finally(() => (this.pendingLogin = undefined));
    return this.pendingLogin;
  }

  async logOut(): Promise<void> {
    if (!this.currentSession) return;
    const request = this.sendInSession('/logout', COMMAND_SETTINGS);
    this.currentSession = undefined;
    await request;
  }

  close(): void {
    this.lifetime.close();
    this.http.close();
  }

  /**
   * Runs `operation`, and once more after a new login if the session had ended. The whole operation
   * is repeated because the ids in its requests may have ended with the session.
   */
  async runWithRelogin<Result>(operation: () => Promise<Result>): Promise<Result> {
    const session = this.pendingLogin ? await this.pendingLogin : this.session;
    try {
      return await operation();
    } catch (error) {
      if (!hasErrorCode(error, 'sessionRefused')) throw error;
    }
    if (this.session === session) await this.logIn();
    return operation();
  }

  /** `command` is relative to `CONTROL_PATH`. */
  async sendCommand(command: string): Promise<void> {
    const response = await this.runWithRelogin(() =>
      this.sendRequest(CONTROL_PATH + command, COMMAND_SETTINGS),
    );
    assertSuccess(response);
    if (response.body.length > 0 && COMMANDS_WITH_REPLY.test(command)) {
      await parseReply(response, ['cacr', 'ceQE']);
    }
  }

  /** Reads player state without waiting behind lists. `resource` is relative to `CONTROL_PATH`. */
  readControl(resource: string, rootTag: string): Promise<DmapNode> {
    return this.runWithRelogin(() =>
      this.fetchReply(CONTROL_PATH + resource, READ_SETTINGS, [rootTag]),
    );
  }

  /** For use inside `runWithRelogin`. */
  fetchList(path: string, rootTags: string[], options: ListOptions): Promise<DmapNode> {
    const send = () => this.fetchReply(path, LIST_SETTINGS, rootTags);
    return options.isUrgent ? send() : this.transfers.runList(send, options.signal);
  }

  /** For use inside `runWithRelogin`. */
  fetchArtwork(path: string, signal?: AbortSignal): Promise<HttpResponse> {
    return this.transfers.runArtwork(async (preemptionSignal) => {
      const settings = { ...ARTWORK_SETTINGS, signal: preemptionSignal };
      const response = await this.sendInSession(path, settings);
      // 404 means no cover, even on a player that also gives it to an expired session.
      if (response.status !== 404) this.assertSessionAccepted(response);
      return response;
    }, signal);
  }

  /** For use inside `runWithRelogin`. */
  async fetchReply(path: string, settings: RequestSettings, rootTags: string[]): Promise<DmapNode> {
    const response = await this.sendRequest(path, settings);
    // MonkeyTunes can swallow the error of an expired session and answer without content.
    if (response.status === 204) throw createSessionError(response);
    return parseReply(response, rootTags);
  }

  private async replaceSession(): Promise<Session> {
    const session = await this.authenticator.openSession();
    this.currentSession = session;
    if (this.hasLoggedIn) this.sessionChanges.emit();
    this.hasLoggedIn = true;
    return session;
  }

  private async sendRequest(path: string, settings: RequestSettings): Promise<HttpResponse> {
    const response = await this.sendInSession(path, settings);
    this.assertSessionAccepted(response);
    return response;
  }

  private async sendInSession(path: string, settings: RequestSettings): Promise<HttpResponse> {
    const sessionPath = `${path}${path.includes('?') ? '&' : '?'}session-id=${this.session.id}`;
    const { closesAfterNoContent } = this.profile.control;
    return this.http.sendRequest({ ...settings, closesAfterNoContent, path: sessionPath });
  }

  private assertSessionAccepted(response: HttpResponse): void {
    if (this.profile.expiredSessionStatuses.includes(response.status)) {
      throw createSessionError(response);
    }
  }
}

function createSessionError({ status }: HttpResponse): PlayerError {
  return new PlayerError('sessionRefused', `The session was refused with HTTP ${status}`);
}
