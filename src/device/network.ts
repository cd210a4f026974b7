import type { Unsubscribe } from './unsubscribe';

/** The default route only: under a VPN or as a hotspot the player can be reachable regardless. */
export type NetworkType = 'wifi' | 'ethernet' | 'cellular' | 'vpn' | 'none' | 'unknown';

export interface Network {
  /** The last reported type, or `unknown` before the first report. */
  getType(): NetworkType;
  /** Also fires with an unchanged type, such as on a move between two Wi-Fi networks. */
  subscribe(listener: (type: NetworkType) => void): Unsubscribe;
}
