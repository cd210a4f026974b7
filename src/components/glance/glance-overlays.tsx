import { useGlance } from '@/glance/glance-provider';

import { NotificationPrompt } from './notification-prompt';
import { VolumeOverlay } from './volume-overlay';

/** Mount it once, above every screen. */
export function GlanceOverlays() {
  const { permissions } = useGlance();
  return (
    <>
      <VolumeOverlay />
      {permissions && <NotificationPrompt permissions={permissions} />}
    </>
  );
}
