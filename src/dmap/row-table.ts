import { type DmapNode, HEADER_BYTES } from './dmap-node';
import { NAME_LIST_TAGS } from './parse-dmap';
import { forEachIndex, runInSlices, sortIndexesByKey } from './time-slices';

const LIST_TAGS = ['mlcl', ...NAME_LIST_TAGS];

/**
 * The rows of a list reply, held as offsets into its bytes. Whatever visits every row yields the JS
 * thread as it goes, and a filtered or sorted table shares the bytes of its source.
 */
export class RowTable {
  private constructor(
    readonly reply: DmapNode,
    private readonly offsets: Uint32Array,
  ) {}

  static async fromReply(reply: DmapNode): Promise<RowTable> {
    const list = LIST_TAGS.map((tag) => reply.findChild(tag)).find(Boolean);
    const offsets: number[] = [];
    let row = list?.findChild('mlit');
    await runInSlices(() => {
      if (!row) return false;
      offsets.push(row.start - HEADER_BYTES);
      row = list?.findChild('mlit', row.end);
      return true;
    });
    return new RowTable(reply, await packNumbers(offsets.length, (index) => offsets[index]));
  }

  get rowCount(): number {
    return this.offsets.length;
  }

  getRow(index: number): DmapNode {
    const row = this.reply.getChildAt(this.offsets[index] ?? this.reply.end);
    if (!row) throw new RangeError(`Row index ${index} is outside 0 to ${this.rowCount - 1}`);
    return row;
  }

  sliceRows(start: number, end: number): RowTable {
    return new RowTable(this.reply, this.offsets.subarray(start, end));
  }

  forEachRow(visit: (row: DmapNode, index: number) => void): Promise<void> {
    return forEachIndex(this.rowCount, (index) => visit(this.getRow(index), index));
  }

  async mapRows<Value>(readRow: (row: DmapNode, index: number) => Value): Promise<Value[]> {
    const values: Value[] = [];
    await this.forEachRow((row, index) => values.push(readRow(row, index)));
    return values;
  }

  async filterRows(isMatch: (row: DmapNode, index: number) => boolean): Promise<RowTable> {
    const indexes: number[] = [];
    await this.forEachRow((row, index) => isMatch(row, index) && indexes.push(index));
    return this.selectRows(indexes);
  }

  /** Ascending and stable. */
  async sortRows(getKey: (row: DmapNode) => string | number): Promise<RowTable> {
    return this.selectRows(await sortIndexesByKey(await this.mapRows(getKey)));
  }

  private async selectRows(indexes: ArrayLike<number>): Promise<RowTable> {
    const offsets = await packNumbers(indexes.length, (index) => this.offsets[indexes[index] ?? 0]);
    return new RowTable(this.reply, offsets);
  }
}

async function packNumbers(count: number, getValue: (index: number) => number | undefined) {
  const values = new Uint32Array(count);
  await forEachIndex(count, (index) => (values[index] = getValue(index) ?? 0));
  return values;
}
