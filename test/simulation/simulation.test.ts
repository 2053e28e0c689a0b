import { afterAll, test } from 'vitest';
import { startEnvironment } from './environment';
import { runSeed } from './runSeed';

const QUICK_SEEDS = Array.from({ length: 12 }, (_value, index) => index + 1);

const environment = await startEnvironment();
afterAll(environment.stop);

test.each(QUICK_SEEDS)(
  'the five invariants hold under the faults of seed %i',
  seed => runSeed(environment, seed),
);
