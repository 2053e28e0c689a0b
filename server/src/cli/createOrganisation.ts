import { parseArgs } from 'node:util';
import { z } from 'zod';
import { parseInput } from '../http/parseInput';
import { emailSchema, nameSchema } from '../http/schemas';
import { createOrganisation } from '../modules/organisation/setupService';
import { runCommand, withContext } from './runCommand';

await runCommand(async () => {
  const { values } = parseArgs({
    options: {
      name: { type: 'string' },
      email: { type: 'string' },
      'display-name': { type: 'string' },
    },
  });
  const {
    name,
    email,
    'display-name': displayName,
  } = parseInput(
    z.object({
      name: nameSchema,
      email: emailSchema,
      'display-name': nameSchema,
    }),
    values,
  );
  await withContext(async context => {
    const { url } = await createOrganisation(context, {
      name,
      email,
      displayName,
    });
    console.log(
      `Created ${name}. Open this one-time link to set the password of ${email}:\n${url}`,
    );
  });
});
