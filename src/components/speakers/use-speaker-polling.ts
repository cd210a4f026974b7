import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useDevice } from '@/device/device-provider';
import { useSessionState } from '@/session/session-provider';
import { useSpeakers } from '@/speakers/speakers-provider';

const POLL_INTERVAL_MS = 4000;

/** Reads the speakers while the screen is visible: players do not announce every change to them. */
export function useSpeakerPolling() {
  const { refreshSpeakers } = useSpeakers();
  const { lifecycle } = useDevice();
  const isConnected = useSessionState(({ state }) => state === 'connected');
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isConnected || !isFocused) return;
    function pollSpeakers() {
      if (lifecycle.isForeground()) void refreshSpeakers();
    }
    pollSpeakers();
    const timer = setInterval(pollSpeakers, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isConnected, isFocused, lifecycle, refreshSpeakers]);
}
