import once from 'lodash/once';
import { AppState } from 'react-native';
import Zeroconf from 'react-native-zeroconf';

import type { Discovery, LocalNetworkPermission } from '@/device/discovery';

/** On iOS the check advertises a service. Under the default type it would be listed as a player. */
const PERMISSION_CHECK_TYPE = 'divan-check';

async function waitForPermissionAnswer(zeroconf: Zeroconf): Promise<LocalNetworkPermission> {
  const permission = await zeroconf.checkLocalNetworkAccess({ type: PERMISSION_CHECK_TYPE });
  // The library reports `denied` after 5 s although iOS's prompt is still unanswered.
  const isPromptOpen = permission === 'denied' && AppState.currentState === 'inactive';
  return isPromptOpen ? waitForPermissionAnswer(zeroconf) : permission;
}

function stopScan(zeroconf: Zeroconf) {
  zeroconf.stop();
  zeroconf.removeDeviceListeners();
}

/** Each call has its own `Zeroconf`, because one instance runs one scan. */
export const nativeDiscovery: Discovery = {
  async checkPermission() {
    const zeroconf = new Zeroconf();
    try {
      return await waitForPermissionAnswer(zeroconf);
    } catch {
      return 'unknown';
    } finally {
      zeroconf.removeDeviceListeners();
    }
  },

  browse(type, listener) {
    const zeroconf = new Zeroconf();
    zeroconf.on('resolved', ({ name, addresses, port, txt }) => {
      // IPv4 addresses come first. The service's `host` is a .local name that may not resolve.
      const [host] = addresses;
      if (host) listener.onFound({ name, host, port, txt });
    });
    zeroconf.on('remove', (name) => listener.onLost(name));
    zeroconf.on('error', (error) => {
      // An error with a serviceName concerns one resolve or advertisement; the scan goes on.
      if (!error.serviceName) listener.onError(error);
    });
    zeroconf.scan({ type });
    return once(() => stopScan(zeroconf));
  },

  async advertise(options) {
    const zeroconf = new Zeroconf();
    // Only a scan holds Android's multicast lock, without which Wi-Fi may drop the player's queries.
    zeroconf.scan({ type: options.type });
    try {
      // The published name differs from options.name after a name conflict.
      const { name } = await zeroconf.publishService({ ...options, protocol: 'tcp' });
      return {
        stop: once(async () => {
          stopScan(zeroconf);
          await zeroconf.unpublishService(name);
        }),
      };
    } catch (error) {
      stopScan(zeroconf);
      throw error;
    }
  },
};
