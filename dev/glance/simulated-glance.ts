import clamp from 'lodash/clamp';

import { createEmitter } from '@/async/emitter';
import type { AndroidGlanceDevice, GlanceDevice } from '@/device/glance/glance-device';
import type { MediaSessionEvent } from '@/device/glance/media-session';
import type { CallState } from '@/device/glance/phone-calls';
import { getTransportActions, type TransportAction } from '@/device/glance/transport-action';
import type { VolumeDirection } from '@/device/glance/volume-keys';
import type { WidgetAction } from '@/device/glance/widgets';
import type { Lifecycle } from '@/device/lifecycle';
import type { System } from '@/device/system';

import { createSimulatedGlanceStore, type SimulatedGlanceStore } from './simulated-glance-state';
import { createSimulatedPermission } from './simulated-permission';

const MAX_PHONE_VOLUME = 15;

type SessionCommand = Exclude<MediaSessionEvent, { type: 'audioFocusLost' }>;

/** What the user and the system do to the phone. Pressing a control that is not shown throws. */
export interface GlanceControls {
  pressVolumeKey(direction: VolumeDirection): void;
  setCallState(state: CallState): void;
  pressNotificationButton(action: TransportAction): Promise<void>;
  pressMediaNotificationButton(action: TransportAction): Promise<void>;
  /** The lock screen and a watch both send their commands to the media session. */
  sendSessionCommand(command: SessionCommand): void;
  /** Another app starts playing on the phone. */
  takeAudioFocus(): void;
  addWidget(): Promise<void>;
  pressWidgetButton(action: WidgetAction): Promise<void>;
  /** Drops what dies with the process. The plain notification and the widgets stay. */
  killProcess(): void;
}

export interface SimulatedGlance extends GlanceDevice {
  store: SimulatedGlanceStore;
  controls: GlanceControls;
}

interface SimulatedGlanceOptions {
  /** Without it the app counts as always in the foreground. */
  lifecycle?: Lifecycle;
  platform?: System['platform'];
}

interface Handlers {
  notification?: (action: TransportAction) => Promise<void>;
  mediaNotification?: (action: TransportAction) => Promise<void>;
  widget?: (action: WidgetAction) => Promise<void>;
  volumeKey?: (direction: VolumeDirection) => void;
}

function assertButtonShown(content: { isPlaying: boolean } | null, action: TransportAction) {
  if (!content || !getTransportActions(content.isPlaying).includes(action)) {
    throw new Error(`No "${action}" button is shown`);
  }
}

export function createSimulatedGlance(options: SimulatedGlanceOptions = {}): SimulatedGlance {
  const store = createSimulatedGlanceStore();
  const { getState, setState } = store;
  const isForeground = () => options.lifecycle?.isForeground() ?? true;
  const sessionEvents = createEmitter<MediaSessionEvent>();
  const callStates = createEmitter<CallState>();
  let handlers: Handlers = {};

  function getHandler<Name extends keyof Handlers>(name: Name) {
    const handler = handlers[name];
    if (!handler) throw new Error(`No ${name} handler is registered`);
    return handler;
  }

  const android: AndroidGlanceDevice = {
    mediaSession: {
      update: async (mediaSession) => setState({ mediaSession }),
      release: async () => setState({ mediaSession: null }),
      async requestAudioFocus() {
        if (isForeground() || getState().foregroundService) setState({ hasAudioFocus: true });
      },
      abandonAudioFocus: async () => setState({ hasAudioFocus: false }),
      subscribe: sessionEvents.subscribe,
      setActionHandler: (handler) => void (handlers.mediaNotification = handler),
    },
    foregroundService: {
      async start(notice) {
        const { foregroundService, refusesBackgroundStart } = getState();
        if (!foregroundService && refusesBackgroundStart && !isForeground()) return false;
        setState({ foregroundService: notice });
        return true;
      },
      stop: async () => setState({ foregroundService: null }),
    },
    widgets: {
      getPlacedCount: async () => getState().widgetCount,
      async render(widget) {
        if (getState().widgetCount > 0) setState({ widget });
      },
      setActionHandler: (handler) => void (handlers.widget = handler),
    },
    phoneCalls: {
      permission: createSimulatedPermission(store, 'phonePermission', isForeground),
      subscribe(listener) {
        if (getState().phonePermission !== 'granted') throw new Error('READ_PHONE_STATE is denied');
        const unsubscribe = callStates.subscribe(listener);
        setState({ isObservingCalls: true });
        void Promise.resolve().then(() => callStates.emit(getState().callState));
        return () => {
          unsubscribe();
          setState({ isObservingCalls: false });
        };
      },
    },
  };

  const controls: GlanceControls = {
    pressVolumeKey(direction) {
      if (handlers.volumeKey && isForeground()) return handlers.volumeKey(direction);
      const phoneVolume = getState().phoneVolume + (direction === 'up' ? 1 : -1);
      setState({ phoneVolume: clamp(phoneVolume, 0, MAX_PHONE_VOLUME) });
    },
    setCallState(callState) {
      setState({ callState });
      callStates.emit(callState);
    },
    async pressNotificationButton(action) {
      assertButtonShown(getState().notification, action);
      await getHandler('notification')(action);
    },
    async pressMediaNotificationButton(action) {
      const { mediaSession } = getState();
      assertButtonShown(mediaSession?.hasNotification ? mediaSession : null, action);
      await getHandler('mediaNotification')(action);
    },
    sendSessionCommand(command) {
      const { mediaSession } = getState();
      if (!mediaSession) throw new Error('No media session is active');
      if (command.type === 'seek' && !mediaSession.canSeek) throw new Error('Seek is not offered');
      const isVolumeCommand = command.type === 'setVolume' || command.type === 'stepVolume';
      if (isVolumeCommand && mediaSession.remoteVolume === null) {
        throw new Error('The media session has no remote volume');
      }
      sessionEvents.emit(command);
    },
    takeAudioFocus() {
      if (!getState().hasAudioFocus) return;
      setState({ hasAudioFocus: false });
      sessionEvents.emit({ type: 'audioFocusLost' });
    },
    async addWidget() {
      setState({ widgetCount: getState().widgetCount + 1, widget: null });
      await getHandler('widget')('refresh');
    },
    async pressWidgetButton(action) {
      const { widget } = getState();
      if (action !== 'refresh') assertButtonShown(widget?.type === 'track' ? widget : null, action);
      await getHandler('widget')(action);
    },
    killProcess() {
      handlers = {};
      setState({ mediaSession: null, hasAudioFocus: false, foregroundService: null });
    },
  };

  return {
    store,
    controls,
    android: options.platform === 'ios' ? null : android,
    notification: {
      permission: createSimulatedPermission(store, 'notificationPermission', isForeground),
      async show(notification) {
        if (getState().notificationPermission === 'granted') setState({ notification });
      },
      hide: async () => setState({ notification: null }),
      setActionHandler: (handler) => void (handlers.notification = handler),
    },
    volumeKeys: {
      capture(onPress) {
        if (handlers.volumeKey) throw new Error('The volume keys are already captured');
        handlers.volumeKey = onPress;
        setState({ isCapturingVolumeKeys: true });
        return () => {
          handlers.volumeKey = undefined;
          setState({ isCapturingVolumeKeys: false });
        };
      },
    },
  };
}
