import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'dotenv';
import { settingNames } from '../src/config/phoneSettings';
import { root } from './root';

/** The phone settings as written. The environment wins over the file. */
export function readVariables(
  file = path.join(root, '.env'),
  environment = process.env,
): Record<string, string | undefined> {
  const written = existsSync(file) ? parse(readFileSync(file)) : {};
  const chosen = settingNames.map(name => [
    name,
    environment[name] ?? written[name],
  ]);
  return { ...written, ...Object.fromEntries(chosen) };
}
