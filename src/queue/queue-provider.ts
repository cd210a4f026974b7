import { createRequiredContext } from '@/context/create-required-context';

import type { Queue } from './queue';

export const [QueueProvider, useQueue] = createRequiredContext<Queue>('Queue');
