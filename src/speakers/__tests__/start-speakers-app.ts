import { startSimulatedApp } from '@dev/testing/test-app';
import { waitForPromise } from '@dev/testing/wait-until';

export const HOUSE_SPEAKERS = [
  { name: 'Computer', isActive: true, level: 60 },
  { name: 'Kitchen', isActive: true, level: 30 },
  { name: 'Bedroom', level: 45 },
  { name: 'Den TV', level: 20, isTvBox: true },
];

/** The levels of the active speakers in one `speakerLog` entry, by name. */
export function getActiveLevels(fakeSpeakers) {
  const activeSpeakers = fakeSpeakers.filter(({ isActive }) => isActive);
  return Object.fromEntries(activeSpeakers.map(({ name, level }) => [name, level]));
}

/** A simulated app whose speakers were read. Its commands take names and advance the clock. */
export async function startSpeakersApp(options = {}) {
  const app = await startSimulatedApp({ speakers: HOUSE_SPEAKERS, ...options });
  const { player } = app;
  const getId = (name) => player.getSpeaker(name).id;
  const getState = () => app.services.speakers.store.getState();
  const getScene = (name) => getState().scenes.find((scene) => scene.name === name);
  const runCommand = (name, ...args) => waitForPromise(app.services.speakers[name](...args));
  await runCommand('refreshSpeakers');

  return Object.assign(app, {
    getState,
    getScene,
    getLevels: () => getActiveLevels(player.getSpeakers()),
    /** The highest level that `name` played at since `clearLog`. */
    getPeakLevel: (name) =>
      Math.max(0, ...player.speakerLog.map((entry) => getActiveLevels(entry)[name] ?? 0)),
    clearLog() {
      player.speakerLog.length = 0;
      player.requests.length = 0;
    },
    refreshSpeakers: () => runCommand('refreshSpeakers'),
    setMaster: (volume) => runCommand('setMasterVolume', volume),
    stepMaster: (direction) => runCommand('stepMasterVolume', direction),
    setMuted: (isMuted) => runCommand('setMuted', isMuted),
    setLevel: (name, level) => runCommand('setSpeakerVolume', getId(name), level),
    setActive: (name, isActive) =>
      runCommand('setSpeakerActive', player.getSpeaker(name), isActive),
    setCap: (name, cap) => runCommand('setVolumeCap', getId(name), cap),
    recallScene: (name) => runCommand('recallScene', getScene(name)),
  });
}
