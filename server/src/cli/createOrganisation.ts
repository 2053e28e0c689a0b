import { parseArgs } from 'node:util';
import { z } from 'zod';
import { parseConfig } from '../config';
import { createContext } from '../context';
import { parseInput } from '../http/parseInput';
import { emailSchema, nameSchema } from '../http/schemas';
import { createOrganisation } from '../modules/organisation/setupService';

const { values } = parseArgs({
  options: {
    name: { type: 'string' },
    email: { type: 'string' },
    'display-name': { type: 'string' },
  },
});
const options = parseInput(
  z.object({
    name: nameSchema,
    email: emailSchema,
    'display-name': nameSchema,
  }),
  values,
);
const context = createContext(parseConfig(process.env));

try {
  const { url } = await createOrganisation(context, {
    name: options.name,
    email: options.email,
    displayName: options['display-name'],
  });
  console.log(
    `Created ${options.name}. Open this one-time link to set the password of ${options.email}:\n${url}`,
  );
} finally {
  await context.database.$client.end();
}
