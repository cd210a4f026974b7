import type { ArtworkRef } from '@/player/artwork-ref';

/** Few sizes, so that rows, cards and heroes of slightly different widths share their files. */
const BUCKET_SIZES_PX = [192, 384, 640, 1200] as const;
const MAX_BUCKET_SIZE_PX = Math.max(...BUCKET_SIZES_PX);
export const MAX_INDEX_ENTRY_COUNT = 2000;

/** A URI, null when there is no cover to show, or undefined while that is not known. */
export type ArtworkUri = string | null | undefined;

export function getBucketSizePx(sizePx: number): number {
  return BUCKET_SIZES_PX.find((bucketSizePx) => bucketSizePx >= sizePx) ?? MAX_BUCKET_SIZE_PX;
}

interface IndexEntry {
  /** By ascending size. */
  images: { sizePx: number; uri: string }[];
  /**
   * By source type, since a track can lack the cover that its album has. The value is the version
   * for which the player said so, or null after a failed load.
   */
  misses: Partial<Record<ArtworkRef['source']['type'], string | null>>;
}

/** A reference from an earlier session can miss a cover that a current one finds. */
function getMissVersion({ source }: ArtworkRef, libraryRevision: number): string {
  return `${libraryRevision}:${source.type === 'nowPlaying' ? '' : source.sessionStartedAtMs}`;
}

/** What is known about one server's most recently used covers. */
export class ArtworkIndex {
  /** Least recently used first. */
  private readonly entries = new Map<string, IndexEntry>();

  /** Falls back to a smaller image, which stands in until the requested size has loaded. */
  getUri({ cacheKey, source }: ArtworkRef, sizePx: number): ArtworkUri {
    const entry = this.entries.get(cacheKey);
    if (!entry) return undefined;
    const image = entry.images.find((candidate) => candidate.sizePx >= sizePx);
    return (image ?? entry.images.at(-1))?.uri ?? (source.type in entry.misses ? null : undefined);
  }

  needsLoad(artwork: ArtworkRef, sizePx: number, libraryRevision: number): boolean {
    const { images, misses } = this.touchEntry(artwork);
    const hasImage = images.some((image) => image.sizePx >= sizePx);
    return !hasImage && misses[artwork.source.type] !== getMissVersion(artwork, libraryRevision);
  }

  addImage(artwork: ArtworkRef, sizePx: number, uri: string): void {
    const { images } = this.touchEntry(artwork);
    images.push({ sizePx, uri });
    images.sort((first, second) => first.sizePx - second.sizePx);
  }

  removeImage(artwork: ArtworkRef, uri: string): void {
    const entry = this.touchEntry(artwork);
    entry.images = entry.images.filter((image) => image.uri !== uri);
  }

  recordNoCover(artwork: ArtworkRef, libraryRevision: number): void {
    this.touchEntry(artwork).misses[artwork.source.type] = getMissVersion(artwork, libraryRevision);
  }

  recordFailure(artwork: ArtworkRef): void {
    this.touchEntry(artwork).misses[artwork.source.type] = null;
  }

  private touchEntry({ cacheKey }: ArtworkRef): IndexEntry {
    const entry = this.entries.get(cacheKey) ?? { images: [], misses: {} };
    this.entries.delete(cacheKey);
    this.entries.set(cacheKey, entry);
    for (const oldestKey of this.entries.keys()) {
      if (this.entries.size <= MAX_INDEX_ENTRY_COUNT) break;
      this.entries.delete(oldestKey);
    }
    return entry;
  }
}
