// Independent of src/dmap on purpose: a codec shared with the client would hide its own mistakes.

export type DmapValue = string | number | bigint | boolean | Buffer | Iterable<DmapElement>;

/** An element whose value is `undefined` is not encoded. */
export type DmapElement = readonly [tag: string, value: DmapValue | undefined];

/** Byte lengths of integer tags. */
export type TagWidths = Record<string, number>;

const TAGS_BY_WIDTH = {
  1: `muty msed mslr msal msau msup mspi msex msbr msqy msix msrs mikd abpl aeSP aePP aePS aeSG
      f?ch asur asdb asdk asco ashp aeHV aeMK aeGs aeMQ aeTr aeSL aeSR aeFR apsm aprm cmik cmsp
      cmsv cmrl cass caov casu caSG ceSG caps cash carp cafs cafe cavs cave cavc casc caks ceGS
      ceQu caia caiv cahp`,
  2: 'ated asgr mshc astn asdn asyr ased asac',
  4: `mstt mlid musr cmsr mtco mrco miid mimc mctc mshi mshn mpro apro aeSV cmpr capr mstm msdc
      mdbk aeCs mpco mcti meds astm asda asdr aspc agac aeMk aeSU aeES aeRS aeRD caas caar cast
      cant cmmk casa cmvo ceQi ceQm ceQI`,
  8: 'mper asai asri aeIM ceSX msma',
};

const STANDARD_WIDTHS = Object.entries(TAGS_BY_WIDTH).flatMap(([width, tags]) =>
  tags.split(/\s+/).map((tag) => [tag, Number(width)] as const),
);

const HEADER_BYTES = 8;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

export function encodeDmap(root: DmapElement, widthOverrides: TagWidths = {}): Buffer {
  const widths = new Map([...STANDARD_WIDTHS, ...Object.entries(widthOverrides)]);
  let buffer = Buffer.allocUnsafe(4096);
  let offset = 0;

  function ensureCapacity(byteCount: number) {
    if (offset + byteCount <= buffer.length) return;
    buffer = Buffer.concat([buffer], 2 * (offset + byteCount));
  }

  function writeInteger(tag: string, value: number | bigint | boolean) {
    const width = widths.get(tag);
    if (width === undefined) throw new Error(`No integer width for tag "${tag}"`);
    ensureCapacity(width);
    offset =
      width === 8
        ? buffer.writeBigUInt64BE(BigInt(value), offset)
        : buffer.writeUIntBE(Number(value) >>> 0, offset, width);
  }

  function writeElement([tag, value]: DmapElement) {
    if (value === undefined) return;
    ensureCapacity(HEADER_BYTES);
    for (let index = 0; index < 4; index++) buffer[offset + index] = tag.charCodeAt(index);
    offset += HEADER_BYTES;
    const payloadOffset = offset;

    if (typeof value === 'string') {
      ensureCapacity(value.length * MAX_UTF8_BYTES_PER_CODE_UNIT);
      offset += buffer.write(value, offset);
    } else if (typeof value !== 'object') {
      writeInteger(tag, value);
    } else if (Buffer.isBuffer(value)) {
      ensureCapacity(value.length);
      offset += value.copy(buffer, offset);
    } else {
      for (const child of value) writeElement(child);
    }
    buffer.writeUInt32BE(offset - payloadOffset, payloadOffset - 4);
  }

  writeElement(root);
  return buffer.subarray(0, offset);
}

/** The payload of `canp` and `ceQs`: consecutive unsigned 32-bit ids. */
export function packIds(ids: number[]): Buffer {
  const buffer = Buffer.alloc(4 * ids.length);
  ids.forEach((id, index) => buffer.writeUInt32BE(id, 4 * index));
  return buffer;
}
