import type { SocketAddress, Sockets } from '@/device/sockets';
import type { LoginResult, PlayerClient } from '@/player/player-client';
import type { ClientFactory } from '@/servers/probe-address';

import type { LoginGuard } from './login-guard';
import { createSuspendableSockets } from './suspendable-sockets';

/** One client at one address. */
export interface Link {
  address: SocketAddress;
  client: PlayerClient;
  /**
   * Checks who answers, calls `onIdentified`, and logs in unless this link already has a session.
   * The client replaces a session that has expired meanwhile.
   */
  open(onIdentified: () => void): Promise<LoginResult>;
  /** Closes the sockets and keeps the session. Pending requests fail as on a lost connection. */
  suspend(): void;
}

export interface LinkOptions {
  createClient: ClientFactory;
  sockets: Sockets;
  address: SocketAddress;
  advertisedType: string | undefined;
  guard: LoginGuard;
  /** Not called for silent logins, which the client reports as a library change. */
  onLogin(): void;
}

export function createLink(options: LinkOptions): Link {
  const { createClient, address, advertisedType, guard, onLogin } = options;
  const sockets = createSuspendableSockets(options.sockets);
  let login: LoginResult | undefined;
  let notifyIdentified: (() => void) | undefined;

  const client = createClient({
    sockets,
    address,
    advertisedType,
    authorizeLogin(serverInfo) {
      const pairingGuid = guard.authorizeLogin({ address, serverInfo });
      notifyIdentified?.();
      return pairingGuid;
    },
  });

  return {
    address,
    client,
    suspend: sockets.suspend,
    async open(onIdentified) {
      sockets.resume();
      if (!login) {
        notifyIdentified = onIdentified;
        login = await client.logIn();
        onLogin();
        return login;
      }
      const serverInfo = await client.getServerInfo();
      guard.checkIdentity({ address, serverInfo });
      onIdentified();
      return { ...login, serverInfo };
    },
  };
}
