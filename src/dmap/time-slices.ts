const SLICE_MS = 10;
const STEPS_PER_CLOCK_READ = 256;

/**
 * Calls `runStep` until it returns false, and yields the JS thread whenever a slice of time is
 * used up. One step must take only microseconds.
 */
export async function runInSlices(runStep: () => boolean): Promise<void> {
  let deadlineMs = Date.now() + SLICE_MS;
  for (let stepCount = 1; runStep(); stepCount++) {
    if (stepCount % STEPS_PER_CLOCK_READ === 0 && Date.now() >= deadlineMs) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      deadlineMs = Date.now() + SLICE_MS;
    }
  }
}

export function forEachIndex(count: number, visit: (index: number) => void): Promise<void> {
  let index = 0;
  return runInSlices(() => {
    if (index < count) visit(index++);
    return index < count;
  });
}

/**
 * Returns the indexes of `keys` in ascending order of key, with ties in their original order. It is
 * a merge sort because `Array.prototype.sort` cannot yield.
 */
export async function sortIndexesByKey(keys: (string | number)[]): Promise<Uint32Array> {
  const count = keys.length;
  let source = new Uint32Array(count);
  let target = new Uint32Array(count);
  await forEachIndex(count, (index) => (source[index] = index));

  let runLength = 1;
  let [written, left, leftEnd, right, rightEnd] = [0, 0, 0, 0, 0];
  await runInSlices(() => {
    if (runLength >= count) return false;
    if (written === rightEnd) {
      left = written;
      right = leftEnd = Math.min(left + runLength, count);
      rightEnd = Math.min(right + runLength, count);
    }
    const leftIndex = source[left] ?? 0;
    const rightIndex = source[right] ?? 0;
    const isLeftNext =
      right === rightEnd || (left < leftEnd && (keys[leftIndex] ?? 0) <= (keys[rightIndex] ?? 0));
    target[written++] = isLeftNext ? leftIndex : rightIndex;
    if (isLeftNext) left++;
    else right++;
    if (written === count) {
      [source, target] = [target, source];
      written = rightEnd = 0;
      runLength *= 2;
    }
    return true;
  });
  return source;
}
