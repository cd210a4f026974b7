import { isIPv4 } from 'node:net';

import { Bonjour, type Service } from 'bonjour-service';

import type { BrowseListener, Discovery } from '@/device/discovery';

function reportService({ name, port, txt, addresses, referer }: Service, listener: BrowseListener) {
  const host = addresses?.find(isIPv4) ?? referer?.address;
  if (host) listener.onFound({ name, host, port, txt: txt ?? {} });
}

/** `Discovery` by real mDNS on the networks of this machine. */
export function createBonjourDiscovery(): Discovery & { close(): void } {
  const bonjour = new Bonjour();
  return {
    checkPermission: async () => 'granted',
    browse(type, listener) {
      const browser = bonjour.find({ type });
      browser.on('up', (service) => reportService(service, listener));
      browser.on('srv-update', (service) => reportService(service, listener));
      browser.on('down', (service) => listener.onLost(service.name));
      return () => browser.stop();
    },
    async advertise(options) {
      // The default host is this machine's bare name, which other responders cannot resolve.
      const service = bonjour.publish({
        ...options,
        host: `${options.name}.local`,
        disableIPv6: true,
      });
      return { stop: () => new Promise((resolve) => service.stop(resolve)) };
    },
    close: () => bonjour.destroy(),
  };
}
