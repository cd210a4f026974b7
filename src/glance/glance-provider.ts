import { createRequiredContext } from '@/context/create-required-context';

import type { Glance } from './glance';

export const [GlanceProvider, useGlance] = createRequiredContext<Glance>('Glance');
