export interface QueueCapabilities {
  /** `upNext` has sections and history; `playQueue` is a third-party player's flat list. */
  listing: 'upNext' | 'playQueue' | 'none';
  canAppend: boolean;
  canPlayNext: boolean;
  canJump: boolean;
  canRemove: boolean;
  canMove: boolean;
  canClear: boolean;
}

/**
 * What a player can do for a whole session. Flags that change with the track are in `NowPlaying`,
 * and the available sections come from `LibraryClient.getSections`.
 */
export interface Capabilities {
  queue: QueueCapabilities;
  canSelectSpeakers: boolean;
  canSortByDateAdded: boolean;
  /** Whether `PlayRequest.mode` may be `shuffle`. */
  canPlayShuffled: boolean;
}
