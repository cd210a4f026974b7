import type { EncodedImage } from '@/device/image-cache';
import type { HttpResponse } from '@/http/response-parser';
import type { LibraryArtworkSource } from '@/player/artwork-ref';
import type { ArtworkClient } from '@/player/player-client';
import { PlayerError } from '@/player/player-error';

import { CONTROL_PATH } from './connection/requester';
import type { ControlContext } from './control/control-context';
import type { LibraryStore } from './library/library-store';
import { buildItemsRequest, readItemId } from './library/list-request';
import { buildEqualsTerm, FIELDS, formatPath } from './query-language';

const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47];
const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

const ENDPOINTS = {
  item: { resource: 'items', groupType: undefined },
  album: { resource: 'groups', groupType: 'albums' },
  artist: { resource: 'groups', groupType: 'artists' },
  container: { resource: 'containers', groupType: undefined },
};
const OWNER_FIELDS = { item: FIELDS.persistentId, album: FIELDS.albumId, artist: FIELDS.artistId };

type ArtworkLocation = Pick<LibraryArtworkSource, 'type' | 'libraryId' | 'id'>;

/** Goes by the bytes: players mislabel images, and say "no cover" with 204, 404 or 500. */
function readImage({ status, body }: HttpResponse): EncodedImage | null {
  const startsWith = (signature: number[]) =>
    status === 200 && signature.every((byte, index) => body[index] === byte);
  if (startsWith(PNG_SIGNATURE)) return { mimeType: 'image/png', bytes: body };
  if (startsWith(JPEG_SIGNATURE)) return { mimeType: 'image/jpeg', bytes: body };
  return null;
}

/** An id from an earlier session may now be another album's, whose cover would be cached for good. */
async function locateArtwork(
  store: LibraryStore,
  source: LibraryArtworkSource,
  signal?: AbortSignal,
): Promise<ArtworkLocation | undefined> {
  if (source.sessionStartedAtMs === store.requester.session.startedAtMs) return source;
  const { owner } = source;
  if (!owner) return undefined;
  const database = await store.catalog.getDatabase(source.libraryId);
  const libraryId = database.id;

  if (owner.type === 'container') {
    const containers = await store.catalog.getContainers(database);
    const container = containers.find(({ persistentId }) => persistentId === owner.persistentId);
    return container && { type: 'container', libraryId, id: String(container.id) };
  }
  const base = await store.catalog.findContainer(database, 'base');
  const clauses = [[buildEqualsTerm(OWNER_FIELDS[owner.type], owner.persistentId)]];
  const request = { ...buildItemsRequest(libraryId, base?.id), clauses };
  const table = await store.fetchTable(request, { signal });
  if (table.rowCount === 0) return undefined;
  return { type: 'item', libraryId, id: String(readItemId(table.getRow(0))) };
}

export function createArtworkClient({ requester, store, status }: ControlContext): ArtworkClient {
  return {
    getArtwork: ({ source, cacheKey }, sizePx, signal) =>
      requester.runWithRelogin(async () => {
        const size = { mw: Math.ceil(sizePx), mh: Math.ceil(sizePx) };
        if (source.type === 'nowPlaying') {
          const path = formatPath(`${CONTROL_PATH}nowplayingartwork`, size);
          const image = readImage(await requester.fetchArtwork(path, signal));
          // One URL serves every track, so the image may already be that of the next one.
          if ((await status.getStatus()).nowPlaying.artwork?.cacheKey === cacheKey) return image;
          throw new PlayerError('notFound', 'The track of the artwork is no longer loaded');
        }

        const location = await locateArtwork(store, source, signal);
        if (!location) return null;
        const { resource, groupType } = ENDPOINTS[location.type];
        const path = formatPath(
          `/databases/${location.libraryId}/${resource}/${location.id}/extra_data/artwork`,
          { ...size, 'group-type': groupType },
        );
        return readImage(await requester.fetchArtwork(path, signal));
      }),
  };
}
