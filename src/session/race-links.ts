import { subscribeToAbort } from '@/async/abort';
import { formatAddress, type SocketAddress } from '@/device/sockets';
import type { Unsubscribe } from '@/device/unsubscribe';
import type { LoginResult } from '@/player/player-client';
import { hasErrorCode, PlayerError } from '@/player/player-error';

import type { Link } from './link';

export interface RaceOptions {
  /** Must not be empty at first. */
  getAddresses(): SocketAddress[];
  /** Reports that `getAddresses` may have a new entry. */
  subscribeToAddresses(listener: () => void): Unsubscribe;
  getLink(address: SocketAddress): Link;
  signal: AbortSignal;
}

/**
 * Opens a link to each address in parallel, including addresses that appear meanwhile. The first to
 * identify the player suspends the others, so that only one logs in.
 */
export function raceLinks(options: RaceOptions): Promise<{ link: Link; login: LoginResult }> {
  const { getAddresses, subscribeToAddresses, getLink, signal } = options;
  const triedAddresses = new Set<string>();
  const pendingLinks = new Set<Link>();
  const subscriptions: Unsubscribe[] = [];
  let winner: Link | undefined;
  let reportedError: unknown;

  function suspendLinks(keptLink?: Link) {
    for (const link of pendingLinks) {
      if (link === keptLink) continue;
      pendingLinks.delete(link);
      link.suspend();
    }
  }

  return new Promise<{ link: Link; login: LoginResult }>((resolve, reject) => {
    async function tryLink(link: Link) {
      pendingLinks.add(link);
      try {
        const login = await link.open(() => {
          winner ??= link;
          suspendLinks(winner);
        });
        if (link === winner) resolve({ link, login });
      } catch (error) {
        if (!pendingLinks.delete(link)) return;
        link.suspend();
        // An address that answered says more than one that did not.
        if (!reportedError || !hasErrorCode(error, 'unreachable')) reportedError = error;
        if (pendingLinks.size === 0) reject(link === winner ? error : reportedError);
      }
    }

    function tryNewAddresses() {
      if (winner || signal.aborted) return;
      for (const address of getAddresses()) {
        if (triedAddresses.has(formatAddress(address))) continue;
        triedAddresses.add(formatAddress(address));
        void tryLink(getLink(address));
      }
    }

    subscriptions.push(
      subscribeToAddresses(tryNewAddresses),
      subscribeToAbort(signal, () => {
        suspendLinks();
        reject(new PlayerError('cancelled', 'The connection attempt was aborted'));
      }),
    );
    tryNewAddresses();
  }).finally(() => {
    for (const unsubscribe of subscriptions) unsubscribe();
    suspendLinks(winner);
  });
}
