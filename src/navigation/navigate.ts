import { type Href, router } from 'expo-router';

import type { SocketAddress } from '@/device/sockets';

/** Home is Now Playing, or Players while no server is selected. It is the root of the stack. */
export function goHome(): void {
  router.dismissTo('/');
}

/** Opens `href` directly above home, so that Back never walks through earlier sections. */
export function openTopLevelScreen(href: Href): void {
  goHome();
  if (href !== '/') router.push(href);
}

/** `address` is where the player that the user means was seen. */
export function openPairing(address?: SocketAddress): void {
  const params = address && { host: address.host, port: address.port };
  router.navigate({ pathname: '/pairing', params });
}
