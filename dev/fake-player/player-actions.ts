import type { SpeakerFailure } from './engine/mixer';
import { createEntries } from './engine/play-queue';
import { expireSessions, type PlayerState } from './engine/player-state';
import { enqueueLast, enqueueNext, removeAtPosition, replaceQueue } from './engine/queue-commands';
import type { Database } from './library/databases';
import type { Track } from './library/track';
import type { PlayerReaders } from './player-readers';

export interface RevokeOptions {
  /** Replaces the profile's status for a refused login. 200 is a response without a session id. */
  status?: number;
  /** Real players let open sessions live on. By default the fake ends them. */
  keepsSessions?: boolean;
}

/** What a person at the computer, or another remote, can do. Tracks are named by title. */
export function createPlayerActions(state: PlayerState, readers: PlayerReaders) {
  const { catalog, queue, transport, mixer } = state;
  const getSpeakerId = (name: string) => readers.getSpeaker(name).id;

  function createEntriesByTitle(titles: string[]) {
    return titles
      .map(readers.locateTrack)
      .flatMap(({ track, database }) => createEntries([track], database));
  }

  function createAlbumEntries({ albumId }: Track, database: Database) {
    const tracks = database.list.findByField('daap.songalbumid', albumId);
    return createEntries(catalog.collator.sortTracks(tracks, 'album'), database);
  }

  return {
    /** A song is followed by the rest of its album. */
    playTrack(title: string) {
      const { track, database } = readers.locateTrack(title);
      const entries =
        track.kind === 'song' ? createAlbumEntries(track, database) : createEntriesByTitle([title]);
      const firstEntry = entries.find((entry) => entry.track === track);
      replaceQueue(state, entries, firstEntry);
    },

    playAlbum(name: string) {
      const database = catalog.getMainDatabase();
      const [track] = database.list.findByField('daap.songalbum', name);
      if (!track) throw new Error(`No album has the name "${name}"`);
      replaceQueue(state, createAlbumEntries(track, database));
    },

    /** Replaces the queue with exactly these tracks, and plays the first. */
    playTracks(titles: string[]) {
      const entries = createEntriesByTitle(titles);
      replaceQueue(state, entries, entries[0]);
    },

    pause: transport.pause,
    resume: () => void transport.play(),
    stopPlayback: transport.stop,
    seek: transport.seek,
    skipToNext: () => void transport.skipToNext(),
    endTrack: transport.finishTrack,
    setShuffle: queue.setShuffled,
    setRepeat: transport.setRepeatMode,
    setRating: (title: string, rating: number) =>
      catalog.setRating(readers.getTrack(title), rating),

    addToQueue: (titles: string[]) => enqueueLast(state, createEntriesByTitle(titles)),
    playNext: (titles: string[]) => enqueueNext(state, createEntriesByTitle(titles)),
    /** Position 1 is the next track. */
    removeFromQueue: (position: number) => removeAtPosition(state, position),
    /** The entry ends up at `toPosition`. */
    moveInQueue(fromPosition: number, toPosition: number) {
      queue.move(fromPosition, toPosition < fromPosition ? toPosition - 1 : toPosition);
    },
    clearQueue: () => queue.removeWhere((entry) => entry !== queue.getCurrent()),

    setVolume: mixer.setMasterVolume,
    addSpeaker: mixer.addSpeaker,
    removeSpeaker: (name: string) => mixer.removeSpeaker(getSpeakerId(name)),
    setSpeakerLevel(name: string, level: number) {
      mixer.updateSpeaker(getSpeakerId(name), { level });
    },
    setSpeakerActive(name: string, isActive: boolean) {
      mixer.updateSpeaker(getSpeakerId(name), { isActive });
    },
    /** A failing speaker also drops out. Null lets it be activated again. */
    setSpeakerFailure(name: string, failure: SpeakerFailure | null) {
      mixer.updateSpeaker(getSpeakerId(name), { failure, ...(failure && { isActive: false }) });
    },

    addTracks: catalog.addTracks,
    removeTracks: catalog.removeTracks,

    revokePairings({ status, keepsSessions = false }: RevokeOptions = {}) {
      state.pairings.clear();
      state.loginRefusalStatus = status ?? state.profile.session.loginRefusalStatus;
      if (!keepsSessions) expireSessions(state);
      state.changes.emit('pairing');
    },
  };
}
