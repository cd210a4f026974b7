import type { Emitter } from '@/async/emitter';
import type { Notices } from '@/notices/notices';
import type { Session } from '@/session/session';

import type { QueueRefresher } from './queue-refresher';
import type { QueueStateStore } from './queue-state';
import type { QueueTasks } from './queue-tasks';
import type { UndoStack } from './undo-stack';

/** What the queue's commands share. */
export interface QueueContext {
  session: Session;
  notices: Notices;
  store: QueueStateStore;
  tasks: QueueTasks;
  refresher: QueueRefresher;
  undoStack: UndoStack;
  playbackStarts: Emitter<void>;
}
