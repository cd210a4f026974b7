import fc from 'fast-check';

const splices = fc.record({
  offset: fc.noBias(fc.nat()),
  removedCount: fc.nat(4),
  insertedBytes: fc.uint8Array({ maxLength: 4 }),
  /** Keeping the length keeps most of the structure valid, so that the damage reaches deeper code. */
  keepsLength: fc.boolean(),
});

function applySplice(bytes, { offset, removedCount, insertedBytes, keepsLength }) {
  const start = offset % (bytes.length + 1);
  const end = start + (keepsLength ? insertedBytes.length : removedCount);
  return Buffer.concat([bytes.subarray(0, start), insertedBytes, bytes.subarray(end)]);
}

/** An arbitrary of the values of `originals` with a few bytes replaced, inserted or removed. */
export function createMutations(originals: fc.Arbitrary<Uint8Array>): fc.Arbitrary<Uint8Array> {
  return fc
    .tuple(originals, fc.array(splices, { minLength: 1, maxLength: 3 }))
    .map(([bytes, edits]) => edits.reduce(applySplice, bytes));
}
