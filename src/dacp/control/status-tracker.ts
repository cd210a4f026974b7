import noop from 'lodash/noop';

import { createEmitter } from '@/async/emitter';
import type { Requester } from '@/dacp/connection/requester';
import { fetchItem } from '@/dacp/library/item-lookup';
import type { LibraryStore } from '@/dacp/library/library-store';
import type { DmapNode } from '@/dmap/dmap-node';
import type { MediaKind } from '@/player/library';
import type { PlayState } from '@/player/now-playing';

import { BufferingMask } from './buffering-mask';
import { readStatus, type StatusReading } from './read-status';
import { fetchStatusReply, startStatusPoll, type StatusPoll } from './status-poll';

/** Reads and long-polls the status, and corrects what the player misreports in it. */
export class StatusTracker {
  readonly buffering: BufferingMask;
  latest: StatusReading | undefined;

  private readonly invalidations = createEmitter();
  /** The status last passed on is outdated for a reason that wakes no poll. */
  private isInvalidated = false;
  private readonly pendingStarts = new Set<Promise<void>>();
  private poll: StatusPoll | undefined;
  private loadedItem: { itemId: string; kind: MediaKind } | undefined;

  constructor(
    private readonly requester: Requester,
    private readonly store: LibraryStore,
  ) {
    this.buffering = new BufferingMask(requester.lifetime, () => this.invalidateStatus());
    requester.sessionChanges.subscribe(() => {
      this.invalidateStatus();
      this.poll?.cancel();
      this.poll = this.loadedItem = undefined;
    });
  }

  async getStatus(): Promise<StatusReading> {
    const { requester } = this;
    const reply = await requester.runWithRelogin(() => fetchStatusReply(requester));
    return this.acceptReply(reply, this.poll !== undefined);
  }

  async getPlayState(): Promise<PlayState> {
    return (await this.getStatus()).nowPlaying.playState;
  }

  async waitForStatus(revision: number): Promise<StatusReading> {
    const reading = await this.requester.runWithRelogin(async () => {
      // Rhythmbox would hold a poll for a revision of an earlier session forever.
      const isCurrent = !this.isInvalidated && revision === this.latest?.revision;
      const polledReply = isCurrent ? await this.waitForPoll(revision) : undefined;
      this.isInvalidated = false;
      if (polledReply) return this.acceptReply(polledReply, true);
      return this.acceptReply(await fetchStatusReply(this.requester), this.poll !== undefined);
    });
    if (reading.nowPlaying.playState !== 'stopped' || this.pendingStarts.size === 0) return reading;
    await Promise.allSettled([...this.pendingStarts]);
    return this.getStatus();
  }

  /** A player stops before it starts something else. The long-poll does not pass that stop on. */
  async hideStopDuring(startPlayback: () => Promise<void>): Promise<void> {
    const start = startPlayback();
    this.pendingStarts.add(start);
    await start.finally(() => this.pendingStarts.delete(start));
  }

  /** Resolves to undefined on an invalidation. The poll then stays open for the next wait. */
  private waitForPoll(revision: number): Promise<DmapNode | undefined> {
    const poll = this.poll?.revision === revision ? this.poll : this.replacePoll(revision);
    // The kind only selects optional controls, so a failed lookup leaves it as reported.
    this.lookUpMediaKind().catch(noop);
    return this.requester.lifetime.waitForEvent((resolve, reject) => {
      poll.reply.then(resolve, reject);
      return this.invalidations.subscribe(() => resolve(undefined));
    });
  }

  private replacePoll(revision: number): StatusPoll {
    this.poll?.cancel();
    const poll = startStatusPoll(this.requester, revision);
    const forgetPoll = () => {
      if (this.poll === poll) this.poll = undefined;
    };
    poll.reply.then(forgetPoll, forgetPoll);
    this.poll = poll;
    return poll;
  }

  private invalidateStatus(): void {
    this.isInvalidated = true;
    this.invalidations.emit();
  }

  private async lookUpMediaKind(): Promise<void> {
    if (!this.requester.profile.control.reportsEveryKindAsSong || !this.latest) return;
    const { itemId, libraryId, kind } = this.latest.nowPlaying;
    if (itemId === null || libraryId === null || itemId === this.loadedItem?.itemId) return;
    const loadedItem = { itemId, kind };
    this.loadedItem = loadedItem;
    const item = await fetchItem(this.store, { libraryId, id: itemId });
    if (!item || item.kind === kind) return;
    loadedItem.kind = item.kind;
    this.invalidateStatus();
  }

  private acceptReply(reply: DmapNode, isWatched: boolean): StatusReading {
    const { profile } = this.requester;
    const reading = readStatus(reply, profile);
    const { nowPlaying } = reading;
    if (this.loadedItem?.itemId === nowPlaying.itemId) nowPlaying.kind = this.loadedItem.kind;
    if (this.store.catalog.isKnownAsShared(nowPlaying.libraryId)) nowPlaying.canRate = false;
    if (profile.control.reportsBufferingAsPaused) {
      reading.nowPlaying = this.buffering.correctPlayState(nowPlaying, isWatched);
    }
    this.latest = reading;
    return reading;
  }
}
