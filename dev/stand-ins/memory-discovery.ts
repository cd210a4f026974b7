import type {
  BrowseListener,
  DiscoveredService,
  Discovery,
  LocalNetworkPermission,
} from '@/device/discovery';

export interface MemoryDiscovery extends Discovery {
  permission: LocalNetworkPermission;
  getServices(type: string): DiscoveredService[];
  getBrowseCount(): number;
}

/** An in-process DNS-SD registry that the fake players and the app share. It sends no packet. */
export function createMemoryDiscovery(): MemoryDiscovery {
  const registrations = new Set<{ type: string; service: DiscoveredService }>();
  const browses = new Set<{ type: string; listener: BrowseListener }>();

  function getListeners(type: string) {
    return [...browses].filter((browse) => browse.type === type).map(({ listener }) => listener);
  }

  const discovery: MemoryDiscovery = {
    permission: 'granted',
    checkPermission: async () => discovery.permission,
    getBrowseCount: () => browses.size,
    getServices: (type) =>
      [...registrations].filter((entry) => entry.type === type).map(({ service }) => service),

    browse(type, listener) {
      const browse = { type, listener };
      browses.add(browse);
      // A real browse never reports synchronously.
      void Promise.resolve().then(() => {
        for (const service of discovery.getServices(type)) {
          if (browses.has(browse)) listener.onFound(service);
        }
      });
      return () => void browses.delete(browse);
    },

    async advertise({ type, ...options }) {
      const registration = { type, service: { ...options, host: '127.0.0.1' } };
      registrations.add(registration);
      for (const listener of getListeners(type)) listener.onFound(registration.service);
      return {
        async stop() {
          if (!registrations.delete(registration)) return;
          for (const listener of getListeners(type)) listener.onLost(options.name);
        },
      };
    },
  };
  return discovery;
}
