import { writeFile } from 'node:fs/promises';
import { createOpenApiDocument } from '../http/openApi';
import { resolveServerPath } from '../paths';
import { routes } from '../routes';

await writeFile(
  resolveServerPath('openapi.json'),
  `${JSON.stringify(createOpenApiDocument(routes), null, 2)}\n`,
);
