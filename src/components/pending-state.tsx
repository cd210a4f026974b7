import { createNotConnectedError } from '@/session/operation-gate';
import { useSession, useSessionState } from '@/session/session-provider';

import { ErrorState } from './error-state';
import { LoadingState } from './loading-state';

/** The offline, error or loading state of a list that has not loaded. */
export function PendingState({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const session = useSession();
  const canLoad = useSessionState((state) => state.areControlsEnabled);
  if (!canLoad) return <ErrorState error={createNotConnectedError()} onRetry={session.retry} />;
  return error ? <ErrorState error={error} onRetry={onRetry} /> : <LoadingState />;
}
