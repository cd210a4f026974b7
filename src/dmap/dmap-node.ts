/** An element starts with a 4-byte tag and a 4-byte payload length. */
export const HEADER_BYTES = 8;

const textDecoder = new TextDecoder();

/** A tag's four Latin-1 characters as the number that they form on the wire. */
export function getTagCode(tag: string): number {
  const high = (tag.charCodeAt(0) << 24) | (tag.charCodeAt(1) << 16);
  return (high | (tag.charCodeAt(2) << 8) | tag.charCodeAt(3)) >>> 0;
}

/**
 * A view of one element's payload. The wire carries no types, so the caller picks the type, and
 * nothing is decoded before that. A missing child reads as 0 or as empty text.
 */
export class DmapNode {
  constructor(
    readonly view: DataView,
    readonly start: number,
    readonly end: number,
  ) {}

  /** The element whose header is at `offset`, or undefined if it does not fit in this payload. */
  getChildAt(offset: number): DmapNode | undefined {
    const start = offset + HEADER_BYTES;
    if (start > this.end) return undefined;
    const end = start + this.view.getUint32(offset + 4);
    return end > this.end ? undefined : new DmapNode(this.view, start, end);
  }

  /** The first child with `tag` whose header is at or after `fromOffset`. */
  findChild(tag: string, fromOffset = this.start): DmapNode | undefined {
    const { view, end } = this;
    const tagCode = getTagCode(tag);
    let offset = fromOffset;
    while (offset + HEADER_BYTES <= end) {
      if (view.getUint32(offset) === tagCode) return this.getChildAt(offset);
      offset += HEADER_BYTES + view.getUint32(offset + 4);
    }
    return undefined;
  }

  /** For short lists. `RowTable` reads those that grow with the library. */
  getChildren(tag: string): DmapNode[] {
    const children = [];
    for (let child = this.findChild(tag); child; child = this.findChild(tag, child.end)) {
      children.push(child);
    }
    return children;
  }

  /** Reads an unsigned integer at the width received, since players differ in it. */
  getNumber(tag: string, defaultValue = 0): number {
    const child = this.findChild(tag);
    return child ? Number(child.toInteger()) : defaultValue;
  }

  getSignedNumber(tag: string): number {
    return this.getNumber(tag) | 0;
  }

  getFlag(tag: string, defaultValue = false): boolean {
    return this.getNumber(tag, Number(defaultValue)) !== 0;
  }

  /** Reads an id of up to 64 bits in decimal. Null stands for a missing id and for 0. */
  getId(tag: string): string | null {
    const id = this.findChild(tag)?.toInteger();
    return id ? id.toString() : null;
  }

  /** Reads a payload of several 32-bit numbers. */
  getNumbers(tag: string, maxCount: number): number[] {
    const child = this.findChild(tag);
    if (!child) return [];
    const length = Math.min(maxCount, Math.floor((child.end - child.start) / 4));
    return Array.from({ length }, (_, index) => this.view.getUint32(child.start + index * 4));
  }

  getText(tag: string): string {
    return this.findChild(tag)?.toText() ?? '';
  }

  toText(): string {
    const { view, start } = this;
    let { end } = this;
    // Apple TV terminates its strings.
    while (end > start && view.getUint8(end - 1) === 0) end--;
    return textDecoder.decode(new Uint8Array(view.buffer, view.byteOffset + start, end - start));
  }

  private toInteger(): number | bigint {
    switch (this.end - this.start) {
      case 1:
        return this.view.getUint8(this.start);
      case 2:
        return this.view.getUint16(this.start);
      case 4:
        return this.view.getUint32(this.start);
      case 8:
        return this.view.getBigUint64(this.start);
      default:
        return 0;
    }
  }
}
