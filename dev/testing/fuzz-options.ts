const DEFAULT_SEED = 3689;
const LONG_RUN_TIMEOUT_MS = 3_600_000;

if (process.env.FUZZ_RUNS) jest.setTimeout(LONG_RUN_TIMEOUT_MS);

/**
 * The fast-check parameters of every property test. A failure prints its seed: `FUZZ_SEED` replays
 * it, and `FUZZ_RUNS` replaces `defaultRunCount` for a longer search.
 */
export function getFuzzOptions(defaultRunCount = 100) {
  return {
    seed: Number(process.env.FUZZ_SEED ?? DEFAULT_SEED),
    numRuns: Number(process.env.FUZZ_RUNS ?? defaultRunCount),
  };
}
