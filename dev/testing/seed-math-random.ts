import { createRandom } from '@dev/fake-player/seeded-random';

import { getFuzzOptions } from './fuzz-options';

// Makes shuffles and pairing codes repeat. lodash keeps the function that it finds when it loads.
const random = createRandom(getFuzzOptions().seed);
Math.random = () => random.getFloat();
