import type { QueueEntry } from './engine/play-queue';
import type { PlayerState } from './engine/player-state';

const getTitles = (entries: QueueEntry[]) => entries.map(({ track }) => track.title);

export type PlayerReaders = ReturnType<typeof createPlayerReaders>;

/** The player's true state, whatever its profile reports over the network. */
export function createPlayerReaders(state: PlayerState) {
  const { catalog, queue, transport, mixer } = state;

  /** Searches the main library first, then the shared ones and radio. */
  function locateTrack(title: string) {
    for (const database of catalog.getDatabases()) {
      const track = database.list.tracks.find((candidate) => candidate.title === title);
      if (track) return { track, database };
    }
    throw new Error(`No track has the title "${title}"`);
  }

  return {
    locateTrack,
    getTrack: (title: string) => locateTrack(title).track,
    /** The tracks of the main library. */
    getTracks: () => catalog.getMainDatabase().list.tracks,
    /** 0 to 100. */
    getRating: (title: string) => catalog.getRating(locateTrack(title).track),

    getPlayback() {
      const track = queue.getCurrent()?.track ?? null;
      return {
        /** Already `playing` while `isBuffering`, when OwnTone still reports "paused". */
        state: transport.getState(),
        isBuffering: transport.isBuffering(),
        track,
        title: track?.title ?? null,
        positionMs: transport.getPositionMs(),
        volume: mixer.getMasterVolume(),
        shuffle: queue.isShuffled(),
        repeat: transport.getRepeatMode(),
        visualizer: state.isVisualizerOn,
      };
    },

    /** What follows the current track, in playing order. The whole queue when stopped. */
    getQueueTitles: () => getTitles(queue.getUpcoming()),
    /** Oldest first. */
    getHistoryTitles: () => getTitles(transport.getPlayedEntries()),

    getSpeakers: mixer.getSpeakers,
    getSpeaker(name: string) {
      const speaker = mixer.getSpeakers().find((candidate) => candidate.name === name);
      if (!speaker) throw new Error(`No speaker has the name "${name}"`);
      return speaker;
    },

    getPairedGuids: () => [...state.pairings.values()],
    getSessionCount: () => state.sessionIds.size,
    getHeldPollCount: state.statusRevision.getHeldPollCount,
  };
}
