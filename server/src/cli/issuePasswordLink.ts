import { parseArgs } from 'node:util';
import { z } from 'zod';
import { parseInput } from '../http/parseInput';
import { emailSchema } from '../http/schemas';
import { issueOperatorPasswordLink } from '../modules/organisation/setupService';
import { runCommand, withContext } from './runCommand';

await runCommand(async () => {
  const { values } = parseArgs({ options: { email: { type: 'string' } } });
  const { email } = parseInput(z.object({ email: emailSchema }), values);
  await withContext(async context => {
    const { url } = await issueOperatorPasswordLink(context, email);
    console.log(
      `Open this one-time link to set the password of ${email}:\n${url}`,
    );
  });
});
