import clamp from 'lodash/clamp';

import type { AndroidGlanceDevice, GlanceDevice } from '@/device/glance/glance-device';
import type { MediaSessionCommand } from '@/device/glance/media-session';
import type { CallState } from '@/device/glance/phone-calls';
import type {
  CommandHandler,
  TransportAction,
  TransportButtons,
  TransportCommand,
} from '@/device/glance/transport-action';
import type { VolumeDirection } from '@/device/glance/volume-keys';
import type { WidgetCommand } from '@/device/glance/widgets';
import type { Lifecycle } from '@/device/lifecycle';
import type { System } from '@/device/system';

import { createSimulatedGlanceStore, type SimulatedGlanceStore } from './simulated-glance-state';
import { createSimulatedPermission } from './simulated-permission';

const MAX_PHONE_VOLUME = 15;

/** What the user and the system do to the phone. Pressing a control that is not shown throws. */
export interface GlanceControls {
  pressVolumeKey(direction: VolumeDirection): void;
  setCallState(state: CallState): void;
  pressNotificationButton(action: TransportAction): Promise<void>;
  /** The lock screen and a watch both send their commands to the media session. */
  sendSessionCommand(command: MediaSessionCommand): Promise<void>;
  /** Another app starts playing on the phone. */
  takeAudioFocus(): void;
  addWidget(): Promise<void>;
  pressWidgetButton(action: TransportAction | 'refresh'): Promise<void>;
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
  notification?: CommandHandler<TransportCommand>;
  mediaSession?: CommandHandler<MediaSessionCommand>;
  widget?: CommandHandler<WidgetCommand>;
  volumeKey?: (direction: VolumeDirection) => void;
  callState?: (state: CallState) => void;
}

function assertButtonShown(buttons: TransportButtons | undefined, action: TransportAction) {
  if (!buttons?.some((button) => button.action === action)) {
    throw new Error(`No "${action}" button is shown`);
  }
}

export function createSimulatedGlance(options: SimulatedGlanceOptions = {}): SimulatedGlance {
  const store = createSimulatedGlanceStore();
  const { getState, setState } = store;
  const isForeground = () => options.lifecycle?.isForeground() ?? true;
  let handlers: Handlers = {};
  /** A press on a notification lets the service start from the background. */
  let isHandlingNotificationPress = false;

  function getHandler<Name extends keyof Handlers>(name: Name) {
    const handler = handlers[name];
    if (!handler) throw new Error(`No ${name} handler is registered`);
    return handler;
  }

  const android: AndroidGlanceDevice = {
    notification: {
      permission: createSimulatedPermission(store, 'hasNotificationPermission', isForeground),
      async show(notification) {
        if (getState().hasNotificationPermission) setState({ notification });
      },
      hide: async () => setState({ notification: null }),
      setCommandHandler: (handler) => void (handlers.notification = handler),
    },
    mediaSession: {
      update: async (mediaSession) => setState({ mediaSession }),
      release: async () => setState({ mediaSession: null }),
      async requestAudioFocus() {
        if (isForeground() || getState().foregroundService) setState({ hasAudioFocus: true });
      },
      abandonAudioFocus: async () => setState({ hasAudioFocus: false }),
      setCommandHandler: (handler) => void (handlers.mediaSession = handler),
    },
    foregroundService: {
      async start(notice) {
        const { foregroundService, refusesBackgroundStart } = getState();
        const mayStart = isForeground() || isHandlingNotificationPress || !refusesBackgroundStart;
        if (!foregroundService && !mayStart) return false;
        setState({ foregroundService: notice });
        return true;
      },
      stop: async () => setState({ foregroundService: null }),
    },
    widgets: {
      hasPlacedWidget: async () => getState().hasWidget,
      async render(widget) {
        if (getState().hasWidget) setState({ widget });
      },
      setCommandHandler: (handler) => void (handlers.widget = handler),
    },
    phoneCalls: {
      permission: createSimulatedPermission(store, 'hasPhonePermission', isForeground),
      subscribe(listener) {
        handlers.callState = listener;
        return () => void (handlers.callState = undefined);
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
      // Android withholds broadcasts from a cached process.
      const isRunning = isForeground() || getState().foregroundService !== null;
      if (isRunning && getState().hasPhonePermission) handlers.callState?.(callState);
    },
    async pressNotificationButton(action) {
      assertButtonShown(getState().notification?.buttons, action);
      isHandlingNotificationPress = true;
      await getHandler('notification')({ type: action });
      isHandlingNotificationPress = false;
    },
    async sendSessionCommand(command) {
      const { mediaSession } = getState();
      if (!mediaSession) throw new Error('No media session is active');
      if (command.type === 'seek' && !mediaSession.canSeek) throw new Error('Seek is not offered');
      const isVolumeCommand = command.type === 'setVolume' || command.type === 'stepVolume';
      if (isVolumeCommand && mediaSession.remoteVolume === null) {
        throw new Error('The media session has no remote volume');
      }
      await getHandler('mediaSession')(command);
    },
    takeAudioFocus: () => setState({ hasAudioFocus: false }),
    async addWidget() {
      setState({ hasWidget: true, widget: null });
      await getHandler('widget')({ type: 'refresh' });
    },
    async pressWidgetButton(action) {
      const { widget } = getState();
      if (action !== 'refresh') {
        assertButtonShown(widget?.type === 'track' ? widget.buttons : undefined, action);
      }
      await getHandler('widget')({ type: action });
    },
    killProcess() {
      handlers = {};
      setState({
        mediaSession: null,
        hasAudioFocus: false,
        foregroundService: null,
        isCapturingVolumeKeys: false,
      });
    },
  };

  return {
    store,
    controls,
    android: options.platform === 'ios' ? null : android,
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
