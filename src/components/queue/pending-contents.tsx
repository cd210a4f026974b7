import { ErrorState } from '@/components/error-state';
import { LoadingState } from '@/components/loading-state';
import { createNotConnectedError } from '@/session/operation-gate';
import { useSession, useSessionState } from '@/session/session-provider';

/** Takes the place of a list that has not loaded. */
export function PendingContents({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const session = useSession();
  const canLoad = useSessionState((state) => state.areControlsEnabled);
  if (!canLoad) return <ErrorState error={createNotConnectedError()} onRetry={session.retry} />;
  return error ? <ErrorState error={error} onRetry={onRetry} /> : <LoadingState />;
}
