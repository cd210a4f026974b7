import type { Unsubscribe } from './unsubscribe';

/** A resolved DNS-SD service. */
export interface DiscoveredService {
  /** The instance name. */
  name: string;
  host: string;
  port: number;
  txt: Record<string, string>;
}

export interface BrowseListener {
  /** Fires again for the same `name` when its address or TXT record changes. */
  onFound(service: DiscoveredService): void;
  onLost(name: string): void;
  onError(error: Error): void;
}

export interface AdvertisementOptions {
  /** The service type without underscore or protocol, such as `touch-remote`. */
  type: string;
  name: string;
  port: number;
  txt: Record<string, string>;
}

export interface Advertisement {
  stop(): Promise<void>;
}

export type LocalNetworkPermission = 'granted' | 'denied' | 'unknown';

export interface Discovery {
  /** May show the system's permission prompt. Never rejects. */
  checkPermission(): Promise<LocalNetworkPermission>;
  /** Several browses may run at once. `type` is as in `AdvertisementOptions`. */
  browse(type: string, listener: BrowseListener): Unsubscribe;
  advertise(options: AdvertisementOptions): Promise<Advertisement>;
}
