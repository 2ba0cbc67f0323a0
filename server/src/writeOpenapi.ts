import { writeFile } from 'node:fs/promises';
import { describeApi } from './http/openapi';

await writeFile(
  new URL('../../docs/openapi.json', import.meta.url),
  `${JSON.stringify(await describeApi(), null, 2)}\n`,
);
