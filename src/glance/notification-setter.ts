import type { AndroidGlanceDevice } from '@/device/glance/glance-device';
import type { MediaSessionContent } from '@/device/glance/media-session';
import type { NotificationContent } from '@/device/glance/playback-notification';

import { skipRepeats } from './skip-repeats';
import { isSameMediaSession } from './surface-content';

/** Returns a function that sets the plain notification and the media session. Null removes one. */
export function createNotificationSetter({ notification, mediaSession }: AndroidGlanceDevice) {
  const setPlainContent = skipRepeats<NotificationContent | null>((content) =>
    content ? notification.show(content) : notification.hide(),
  );
  const setMediaContent = skipRepeats<MediaSessionContent | null>(
    (content) => (content ? mediaSession.update(content) : mediaSession.release()),
    isSameMediaSession,
  );

  return async (plain: NotificationContent | null, media: MediaSessionContent | null) => {
    // The outgoing notification goes first, so that both are never shown.
    if (!plain) await setPlainContent(null);
    await setMediaContent(media);
    await setPlainContent(plain);
  };
}
