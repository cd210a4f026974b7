const cleanups: (() => unknown)[] = [];

/** Runs `cleanup` after the current test, latest first. An error in it fails the test. */
export function addCleanup(cleanup: () => unknown): void {
  cleanups.push(cleanup);
}

/** Property tests call this after each run. */
export async function runCleanups(): Promise<void> {
  const errors: unknown[] = [];
  for (const cleanup of cleanups.splice(0).reverse()) {
    try {
      await cleanup();
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) throw errors[0];
}

afterEach(runCleanups);
