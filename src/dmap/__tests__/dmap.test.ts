import fc from 'fast-check';
import sortBy from 'lodash/sortBy';

import { getFuzzOptions } from '@dev/testing/fuzz-options';

import { encodeElement } from '../encode-element';
import { parseDmap } from '../parse-dmap';
import { RowTable } from '../row-table';
import { forEachIndex, sortIndexesByKey } from '../time-slices';

const INVALID_REPLY = { code: 'invalidReply' };

const encodeHex = (tag, hex) => encodeElement(tag, Buffer.from(hex, 'hex'));
const encodeText = (tag, text) => encodeElement(tag, Buffer.from(text));
const parseChildren = (...children) => parseDmap(encodeElement('root', ...children), ['root']);

function nestLists(levelCount) {
  const bytes = Buffer.alloc(levelCount * 8, 'mlcl....');
  for (let offset = 0; offset < bytes.length; offset += 8) {
    bytes.writeUInt32BE(bytes.length - offset - 8, offset + 4);
  }
  return bytes;
}

describe('values', () => {
  it.each(['2a', '002a', '0000002a', '000000000000002a'])('reads %s as 42', async (hex) => {
    expect((await parseChildren(encodeHex('miid', hex))).getNumber('miid')).toBe(42);
  });

  it('keeps every digit of a 64-bit id', async () => {
    const root = await parseChildren(encodeHex('mper', 'fffffffffffffffe'));
    expect(root.getId('mper')).toBe('18446744073709551614');
  });

  it('reads a negative position', async () => {
    expect((await parseChildren(encodeHex('ceQi', 'ffffff38'))).getSignedNumber('ceQi')).toBe(-200);
  });

  it('strips the terminator from text', async () => {
    expect((await parseChildren(encodeText('minm', 'Zoë\0'))).getText('minm')).toBe('Zoë');
  });

  it('reads the rows of a browse list as text', async () => {
    const root = await parseChildren(encodeElement('abgn', encodeText('mlit', 'Drum and Bass')));
    expect((await RowTable.fromReply(root)).getRow(0).toText()).toBe('Drum and Bass');
  });

  it('reads any rows back as they were encoded', async () => {
    const row = fc.record({
      name: fc.string({ unit: 'grapheme' }),
      id: fc.bigInt(1n, 2n ** 64n - 1n),
    });
    const property = fc.asyncProperty(fc.array(row), async (rows) => {
      const encodedRows = rows.map(({ name, id }) =>
        encodeElement(
          'mlit',
          encodeText('minm', name),
          encodeHex('mper', id.toString(16).padStart(16, '0')),
        ),
      );
      const table = await RowTable.fromReply(
        await parseChildren(encodeElement('mlcl', ...encodedRows)),
      );
      const readRow = (node) => ({ name: node.getText('minm'), id: BigInt(node.getId('mper')) });
      expect(await table.mapRows(readRow)).toEqual(rows);
    });
    await fc.assert(property, getFuzzOptions());
  });
});

describe('structure', () => {
  it('accepts 16 levels', async () => {
    expect((await parseChildren(nestLists(15))).findChild('mlcl')).toBeDefined();
  });

  it.each([17, 100_000])('rejects %i levels', async (levelCount) => {
    await expect(parseChildren(nestLists(levelCount - 1))).rejects.toMatchObject(INVALID_REPLY);
  });

  it('rejects a body that is not DMAP', async () => {
    await expect(parseDmap(Buffer.from('<html></html>'), ['cmst'])).rejects.toMatchObject(
      INVALID_REPLY,
    );
  });

  it('rejects a body that is truncated at any byte', async () => {
    const body = encodeElement('root', encodeHex('mstt', '000000c8'), nestLists(2));
    for (let length = 0; length < body.length; length++) {
      await expect(parseDmap(body.subarray(0, length), ['root'])).rejects.toMatchObject(
        INVALID_REPLY,
      );
    }
  });

  it('rejects a child that extends past its parent', async () => {
    const list = encodeElement('mlcl', encodeText('minm', 'long name').subarray(0, 10));
    await expect(parseChildren(list, nestLists(2))).rejects.toMatchObject(INVALID_REPLY);
  });

  it('reads past an understated root length', async () => {
    const body = Buffer.concat([encodeElement('root'), encodeHex('mstt', '000000c8')]);
    expect((await parseDmap(body, ['root'])).getNumber('mstt')).toBe(200);
  });
});

describe('time slices', () => {
  afterEach(() => jest.restoreAllMocks());

  it('sorts stably', async () => {
    const property = fc.asyncProperty(fc.array(fc.nat(20), { size: 'large' }), async (keys) => {
      const expected = sortBy([...keys.keys()], (index) => keys[index]);
      expect([...(await sortIndexesByKey(keys))]).toEqual(expected);
    });
    await fc.assert(property, getFuzzOptions());
  });

  it('lets a timer run during long work', async () => {
    let visitedCount = 0;
    jest.spyOn(Date, 'now').mockImplementation(() => visitedCount);
    const countAtTimer = new Promise((resolve) => setTimeout(() => resolve(visitedCount), 0));
    await forEachIndex(2000, () => visitedCount++);
    expect(await countAtTimer).toBeLessThan(2000);
  });
});
