import { fork } from 'node:child_process';
import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { z } from 'zod';

/** Each group gets a new process and database, which bounds memory and disk use. */
const SEEDS_PER_GROUP = 50;

const countSchema = z.coerce.number().int().min(1);
const optionsSchema = z.object({
  first: countSchema.default(1),
  count: countSchema.default(1000),
  steps: countSchema.optional(),
  processes: countSchema.default(2),
});

const { values } = parseArgs({
  options: Object.fromEntries(
    Object.keys(optionsSchema.shape).map(name => [name, { type: 'string' }]),
  ),
});
const options = optionsSchema.parse(values);
const remainingSeeds = Array.from(
  { length: options.count },
  (_value, index) => options.first + index,
);
const groupSize = Math.min(
  SEEDS_PER_GROUP,
  Math.ceil(options.count / options.processes),
);
const failedSeeds = [];
const eventCounts = {};

async function runGroup(seeds) {
  const worker = fork(new URL('./seedWorker.ts', import.meta.url), [
    JSON.stringify({ seeds, stepCount: options.steps }),
  ]);
  // A worker that crashes sends no report, and so fails its whole group.
  let report = { failedSeeds: seeds, eventCounts: {} };
  worker.on('message', message => (report = message));
  await once(worker, 'close');
  failedSeeds.push(...report.failedSeeds);
  for (const [name, count] of Object.entries(report.eventCounts)) {
    eventCounts[name] = (eventCounts[name] ?? 0) + count;
  }
  console.log(
    `Seeds ${seeds[0]} to ${seeds.at(-1)}: ${report.failedSeeds.length} failed`,
  );
}

await Promise.all(
  Array.from({ length: options.processes }, async () => {
    while (remainingSeeds.length > 0) {
      await runGroup(remainingSeeds.splice(0, groupSize));
    }
  }),
);
console.table(Object.fromEntries(Object.entries(eventCounts).sort()));
console.log(
  `${options.count - failedSeeds.length} of ${options.count} seeds passed.`,
);
if (failedSeeds.length > 0) {
  console.error(`Failed seeds: ${failedSeeds.join(', ')}`);
  process.exitCode = 1;
}
