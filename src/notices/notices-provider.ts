import { createRequiredContext } from '@/context/create-required-context';

import type { Notices } from './notices';

export const [NoticesProvider, useNotices] = createRequiredContext<Notices>('Notices');
