import { useState, useSyncExternalStore } from 'react';

import type { NetworkType } from '@/device/network';
import type { Preview } from '@dev/preview/preview-device';

const NETWORKS: { type: NetworkType; label: string }[] = [
  { type: 'wifi', label: 'Wi-Fi' },
  { type: 'ethernet', label: 'Ethernet' },
  { type: 'cellular', label: 'Mobile data' },
  { type: 'none', label: 'No network' },
];

export function PhonePanel({ preview, onRestart }: { preview: Preview; onRestart(): void }) {
  const { network, lifecycle } = preview.device;
  const networkType = useSyncExternalStore(network.subscribe, network.getType);
  const isForeground = useSyncExternalStore(lifecycle.subscribe, lifecycle.isForeground);
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  function togglePermission() {
    preview.setLocalNetworkPermission(isPermissionDenied ? 'granted' : 'denied');
    setIsPermissionDenied(!isPermissionDenied);
  }

  function erasePhone() {
    preview.eraseStorage();
    onRestart();
  }

  return (
    <section>
      <h2>Phone</h2>
      <div className="row">
        {NETWORKS.map(({ type, label }) => (
          <button
            key={type}
            aria-pressed={type === networkType}
            onClick={() => network.setType(type)}
          >
            {label}
          </button>
        ))}
      </div>
      <div className="row">
        <button aria-pressed={!isForeground} onClick={() => lifecycle.setForeground(!isForeground)}>
          App in background
        </button>
        <button aria-pressed={isPermissionDenied} onClick={togglePermission}>
          Refuse local network
        </button>
        <button onClick={onRestart}>Restart app</button>
        <button onClick={erasePhone}>Start from an empty phone</button>
      </div>
    </section>
  );
}
