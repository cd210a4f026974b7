import { PlayerError } from '@/player/player-error';

import { DmapNode, getTagCode, HEADER_BYTES } from './dmap-node';
import { runInSlices } from './time-slices';

const MAX_DEPTH = 16;

/** Their `mlit` children are strings. Everywhere else `mlit` is a container. */
export const NAME_LIST_TAGS = ['abar', 'abal', 'abgn', 'abcp'];

const NAME_LIST_CODES = new Set(NAME_LIST_TAGS.map(getTagCode));
const CONTAINER_CODES = new Set(
  ['mlcl', 'mlit', 'mshl', 'mdcl', 'msml', 'ceQS', ...NAME_LIST_TAGS].map(getTagCode),
);

function createDmapError(reason: string): PlayerError {
  return new PlayerError('invalidReply', `The reply is not valid DMAP: ${reason}`);
}

/** Checks that every element lies within its parent, without decoding any payload. */
function validateStructure({ view, start, end }: DmapNode): Promise<void> {
  const ancestorEnds: number[] = [];
  let parentEnd = end;
  let nameListEnd = 0;
  let offset = start;

  return runInSlices(() => {
    if (offset === parentEnd) {
      parentEnd = ancestorEnds.pop() ?? end;
      return offset < end;
    }
    const payloadStart = offset + HEADER_BYTES;
    if (payloadStart > parentEnd) throw createDmapError(`truncated header at byte ${offset}`);
    const payloadEnd = payloadStart + view.getUint32(offset + 4);
    if (payloadEnd > parentEnd) throw createDmapError(`truncated element at byte ${offset}`);

    const tagCode = view.getUint32(offset);
    if (offset < nameListEnd || !CONTAINER_CODES.has(tagCode)) {
      offset = payloadEnd;
      return true;
    }
    ancestorEnds.push(parentEnd);
    if (ancestorEnds.length >= MAX_DEPTH) throw createDmapError(`over ${MAX_DEPTH} levels deep`);
    if (NAME_LIST_CODES.has(tagCode)) nameListEnd = payloadEnd;
    parentEnd = payloadEnd;
    offset = payloadStart;
    return true;
  });
}

/** Resolves to the root element. Rejects with `invalidReply` unless its tag is in `rootTags`. */
export async function parseDmap(body: Uint8Array, rootTags: string[]): Promise<DmapNode> {
  const view = new DataView(body.buffer, body.byteOffset, body.length);
  if (body.length < HEADER_BYTES || !rootTags.map(getTagCode).includes(view.getUint32(0))) {
    throw createDmapError(`expected the root tag ${rootTags.join(' or ')}`);
  }
  if (HEADER_BYTES + view.getUint32(4) > body.length) throw createDmapError('truncated root');
  // forked-daapd understates some root lengths, so the root extends to the end of the body.
  const root = new DmapNode(view, HEADER_BYTES, body.length);
  await validateStructure(root);
  return root;
}
