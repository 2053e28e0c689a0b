import { renewDatabaseEpoch } from '../database/epoch';
import { runCommand, withContext } from './runCommand';

await runCommand(() =>
  withContext(async ({ database }) => {
    await renewDatabaseEpoch(database.$client);
    console.log(
      'The restore is finished. Each phone resends its records at its next sync.',
    );
  }),
);
