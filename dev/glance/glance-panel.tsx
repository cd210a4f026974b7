import { useSyncExternalStore } from 'react';

import type { MediaSessionContent } from '@/device/glance/media-session';
import type { CallState } from '@/device/glance/phone-calls';

import type { GlanceControls, SimulatedGlance } from './simulated-glance';
import { SurfaceCard } from './surface-card';

const CALL_BUTTONS: { callState: CallState; label: string }[] = [
  { callState: 'ringing', label: 'Ring' },
  { callState: 'offHook', label: 'Answer' },
  { callState: 'idle', label: 'Hang up' },
];

export function GlancePanel({ glance: { store, controls } }: { glance: SimulatedGlance }) {
  const state = useSyncExternalStore(store.subscribe, store.getState);
  const { notification, mediaSession, widget, refusesPrompts, refusesBackgroundStart } = state;

  return (
    <>
      <section aria-label="Keys, calls and system">
        <h2>Keys, calls and system</h2>
        <p>
          Phone volume {state.phoneVolume} · service{' '}
          {state.foregroundService ? 'running' : 'stopped'} · audio focus{' '}
          {state.hasAudioFocus ? 'held' : 'not held'}
        </p>
        <div className="row">
          <button onClick={() => controls.pressVolumeKey('down')}>Volume down</button>
          <button onClick={() => controls.pressVolumeKey('up')}>Volume up</button>
          {CALL_BUTTONS.map(({ callState, label }) => (
            <button
              key={callState}
              disabled={callState === state.callState}
              onClick={() => controls.setCallState(callState)}
            >
              {label}
            </button>
          ))}
        </div>
        <div className="row">
          <button
            aria-pressed={refusesPrompts}
            onClick={() => store.setState({ refusesPrompts: !refusesPrompts })}
          >
            Refuse permissions
          </button>
          <button
            aria-pressed={refusesBackgroundStart}
            onClick={() => store.setState({ refusesBackgroundStart: !refusesBackgroundStart })}
          >
            Refuse background service starts
          </button>
          <button onClick={controls.takeAudioFocus}>Another app plays</button>
          <button disabled={state.hasWidget} onClick={controls.addWidget}>
            Add widget
          </button>
        </div>
      </section>
      {notification && (
        <SurfaceCard
          name="Notification"
          {...notification}
          subtitle={notification.artist}
          onPress={controls.pressNotificationButton}
        />
      )}
      {mediaSession && <MediaSessionCards content={mediaSession} controls={controls} />}
      {widget && (
        <SurfaceCard name="Widget" buttons={[]} {...widget} onPress={controls.pressWidgetButton}>
          {widget.type === 'message' && (
            <button onClick={() => controls.pressWidgetButton('refresh')}>
              {widget.refreshLabel}
            </button>
          )}
        </SurfaceCard>
      )}
    </>
  );
}

function MediaSessionCards({
  content,
  controls,
}: {
  content: MediaSessionContent;
  controls: GlanceControls;
}) {
  const { sendSessionCommand } = controls;
  const { artist, totalMs, remoteVolume } = content;

  return (
    <>
      {content.hasNotification && (
        <SurfaceCard
          name="Lock screen"
          {...content}
          subtitle={artist}
          onPress={(type) => sendSessionCommand({ type })}
        >
          {content.canSeek && (
            <button onClick={() => sendSessionCommand({ type: 'seek', elapsedMs: totalMs / 2 })}>
              Seek to half
            </button>
          )}
        </SurfaceCard>
      )}
      {remoteVolume !== null && (
        <SurfaceCard
          name="Watch"
          {...content}
          subtitle={`${artist} · volume ${remoteVolume}`}
          onPress={(type) => sendSessionCommand({ type })}
        >
          <button onClick={() => sendSessionCommand({ type: 'stepVolume', direction: 'down' })}>
            Quieter
          </button>
          <button onClick={() => sendSessionCommand({ type: 'stepVolume', direction: 'up' })}>
            Louder
          </button>
        </SurfaceCard>
      )}
    </>
  );
}
