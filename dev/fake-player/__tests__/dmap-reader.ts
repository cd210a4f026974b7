const CONTAINER_TAGS = `msrv mlog mupd avdb aply apso adbs agal agar abro abar abal abgn abcp mlcl
  mlit mshl mdcl msml caci cmst cmgt casp cacr ceQR ceQS`.split(/\s+/);
const TEXT_TAGS = `minm msts mlit asar asaa asal asgn ascp aeSN cann cana canl cang ceQn ceQr ceQa
  ceQg ceQl ceQh`.split(/\s+/);
const NAME_LIST_PATH = /ab(ar|al|gn|cp)\/$/;

/** Returns `{ tag, path, payload }` for every element that is not a container, in order. */
function readLeaves(bytes, parentPath = '') {
  const buffer = Buffer.from(bytes);
  const leaves = [];
  for (let offset = 0; offset < buffer.length;) {
    const tag = buffer.toString('latin1', offset, offset + 4);
    const payload = buffer.subarray(offset + 8, offset + 8 + buffer.readUInt32BE(offset + 4));
    const path = parentPath + tag;
    const isContainer = CONTAINER_TAGS.includes(tag) && !NAME_LIST_PATH.test(parentPath);
    leaves.push(isContainer ? readLeaves(payload, `${path}/`) : [{ tag, path, payload }]);
    offset += 8 + payload.length;
  }
  return leaves.flat();
}

function isDmap(bytes) {
  return CONTAINER_TAGS.includes(Buffer.from(bytes).toString('latin1', 0, 4));
}

function readPayloads(bytes, tag) {
  const leaves = isDmap(bytes) ? readLeaves(bytes) : [];
  return leaves.filter((leaf) => leaf.tag === tag).map((leaf) => leaf.payload);
}

export function readTexts(bytes, tag) {
  return readPayloads(bytes, tag).map(String);
}

export function readNumbers(bytes, tag) {
  return readPayloads(bytes, tag).map((payload) => payload.readUIntBE(0, payload.length));
}

/** The distinct tag paths, sorted, with the width of each one that is not text. */
export function readStructure(bytes, ignoredTags = []) {
  const paths = (isDmap(bytes) ? readLeaves(bytes) : [])
    .filter(({ tag }) => !ignoredTags.includes(tag))
    .map(({ tag, path, payload }) =>
      TEXT_TAGS.includes(tag) ? path : `${path}:${payload.length}`,
    );
  return [...new Set(paths)].sort();
}

/** The rows of a list as payloads by tag. Every row must start with the same tag. */
export function readRows(bytes) {
  const leaves = readLeaves(bytes).filter(({ path }) => path.includes('mlcl/mlit/'));
  const rows = [];
  for (const { tag, payload } of leaves) {
    if (tag === leaves[0].tag) rows.push({});
    rows.at(-1)[tag] = payload;
  }
  return rows;
}
