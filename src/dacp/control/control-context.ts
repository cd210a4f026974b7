import type { Requester } from '@/dacp/connection/requester';
import type { LibraryStore } from '@/dacp/library/library-store';

import type { StatusTracker } from './status-tracker';
import type { Transport } from './transport';

/** The stateful parts of one client, which its commands share. */
export interface ControlContext {
  requester: Requester;
  store: LibraryStore;
  status: StatusTracker;
  transport: Transport;
}
