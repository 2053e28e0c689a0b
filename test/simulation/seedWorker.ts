import { startEnvironment } from './environment';
import { runSeed } from './runSeed';

const { seeds, stepCount } = JSON.parse(process.argv[2]);
const environment = await startEnvironment();
const eventCounts = {};
const failedSeeds = [];

for (const seed of seeds) {
  await runSeed(environment, seed, { stepCount, eventCounts }).catch(error => {
    failedSeeds.push(seed);
    console.error(error.message);
  });
}
await environment.stop();
process.send({ failedSeeds, eventCounts }, () => process.exit());
